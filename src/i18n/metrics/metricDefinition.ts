import type { Metric, ReadingByMetric } from '../../domain/readings/types';
import type { Formatter } from '../formatter';

import { defineBloodPressure } from './bloodPressure';
import { defineBmi } from './bmi';
import { defineGlucose } from './glucose';
import { definePulse } from './pulse';
import type { MetricDefinition, MetricDefinitionFactory } from './types';

const FACTORIES: { [TMetric in Metric]: MetricDefinitionFactory<ReadingByMetric[TMetric]> } = {
  bloodPressure: defineBloodPressure,
  pulse: definePulse,
  glucose: defineGlucose,
  bmi: defineBmi,
};

export function createMetricDefinition<TMetric extends Metric>(
  metric: TMetric,
  formatter: Formatter,
): MetricDefinition<ReadingByMetric[TMetric]> {
  return FACTORIES[metric](formatter);
}
