import type { IconName } from '../../components/common/Icon';
import type { Metric } from '../../domain/readings/types';
import type { Formatter } from '../../i18n/formatter';
import { createMetricDefinition } from '../../i18n/metrics/metricDefinition';

export interface Appearance {
  name: string;
  icon: IconName;
  color: string;
}

/** A file holds weights, which the diary shows as BMI. */
export function getMetricAppearance(metric: Metric, formatter: Formatter): Appearance {
  const { name, icon, color } = createMetricDefinition(metric, formatter);
  return { name: metric === 'bmi' ? formatter.t('readings.weight') : name, icon, color };
}
