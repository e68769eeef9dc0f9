import { useMemo } from 'react';

import type { Metric, ReadingByMetric } from '../domain/readings/types';
import { createMetricDefinition } from '../i18n/metrics/metricDefinition';
import type { MetricDefinition } from '../i18n/metrics/types';

import { useFormatter } from './useFormatter';

export function useMetricDefinition<TMetric extends Metric>(
  metric: TMetric,
): MetricDefinition<ReadingByMetric[TMetric]> {
  const formatter = useFormatter();
  return useMemo(() => createMetricDefinition(metric, formatter), [metric, formatter]);
}
