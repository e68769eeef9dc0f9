import type { Locator } from '@playwright/test';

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

export async function swipeRow(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover({ position: { x: 250, y: 20 } });
  const box = await row.boundingBox();
  await mouse.down();
  await mouse.move(box.x + 20, box.y + 20, { steps: 12 });
  await mouse.up();
}
