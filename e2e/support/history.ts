import type { Period } from '../../src/domain/dates/period';
import type { Metric } from '../../src/domain/readings/types';

import type { PreviewPage } from './preview';

/** Opens a metric's History from Home. */
export async function openHistory(
  { t, press }: PreviewPage,
  metric: Metric,
  period: Period = 'week',
): Promise<void> {
  await press(new RegExp(`^${t(`readings.metric.${metric}`)}, `));
  await press(t(`common.period.${period}`), 'radio');
}
