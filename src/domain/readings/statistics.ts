import { getDayPart, getLocalTime } from '../dates/timestamp';
import type { DayPart } from '../dates/timestamp';

import type { GlucoseReading, Metric, ReadingBase, ReadingByMetric } from './types';

/** One number per series, in stored units. Blood pressure has two: systolic, then diastolic. */
export type SeriesValues = readonly number[];

/** Each series has its own min and max, so they can come from different readings. */
export interface Statistics {
  count: number;
  mean: SeriesValues;
  min: SeriesValues;
  max: SeriesValues;
}

const SERIES_ACCESSORS: {
  [TMetric in Metric]: readonly ((reading: ReadingByMetric[TMetric]) => number)[];
} = {
  bloodPressure: [(reading) => reading.systolic, (reading) => reading.diastolic],
  pulse: [(reading) => reading.bpm],
  glucose: [(reading) => reading.valueMgDl],
  bmi: [(reading) => reading.bmi],
};

export function getSeriesValues<TMetric extends Metric>(
  metric: TMetric,
  reading: ReadingByMetric[TMetric],
): SeriesValues {
  return SERIES_ACCESSORS[metric].map((getValue) => getValue(reading));
}

/** Returns null when there are no readings. */
export function calculateStatistics<TMetric extends Metric>(
  metric: TMetric,
  readings: readonly ReadingByMetric[TMetric][],
): Statistics | null {
  if (readings.length === 0) return null;
  const statistics = {
    count: readings.length,
    mean: [] as number[],
    min: [] as number[],
    max: [] as number[],
  };
  for (const getValue of SERIES_ACCESSORS[metric]) {
    let sum = 0;
    let min = Infinity;
    let max = -Infinity;
    for (const reading of readings) {
      const value = getValue(reading);
      sum += value;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    statistics.mean.push(sum / readings.length);
    statistics.min.push(min);
    statistics.max.push(max);
  }
  return statistics;
}

export function filterByDayPart<TReading extends ReadingBase>(
  readings: readonly TReading[],
  dayPart: DayPart,
): TReading[] {
  return readings.filter((reading) => getDayPart(getLocalTime(reading.measuredAt)) === dayPart);
}

/** An imported reading without a context counts among the others. */
export function splitByFasting(
  readings: readonly GlucoseReading[],
): Record<'fasting' | 'other', GlucoseReading[]> {
  return {
    fasting: readings.filter((reading) => reading.context === 'fasting'),
    other: readings.filter((reading) => reading.context !== 'fasting'),
  };
}
