import type { ValueAxis } from '../../domain/charts/chartGeometry';
import type { SeriesValues } from '../../domain/readings/statistics';
import type { Formatter } from '../formatter';

/** A category as a word and a colour. */
export interface Status {
  label: string;
  color: string;
}

/** A figure beside a period's lowest and highest, such as the morning average. */
export interface Breakdown {
  label: string;
  /** Null when no reading of the period belongs to it. */
  text: string | null;
}

/** What differs between the metrics, for one language and choice of units. */
export interface MetricDefinition<TReading> extends ValueAxis {
  name: string;
  icon: 'speedometer' | 'heart' | 'water' | 'scale';
  color: string;
  series: readonly { label: string; color: string }[];
  /** Empty for BMI. */
  unit: string;
  fractionDigits: number;
  /** `128/82` or `5.6`, without the unit. */
  formatValues: (values: SeriesValues) => string;
  getStatus: (reading: TReading) => Status | null;
  /** Null where one scale does not apply to all of the readings. */
  getAverageStatus: (mean: SeriesValues, readings: readonly TReading[]) => Status | null;
  /** The reading's context, without its note. */
  listDetails: (reading: TReading) => string[];
  /** Takes a period's readings, oldest first. */
  listBreakdowns: (readings: readonly TReading[]) => Breakdown[];
}

export type MetricDefinitionFactory<TReading> = (
  formatter: Formatter,
) => MetricDefinition<TReading>;
