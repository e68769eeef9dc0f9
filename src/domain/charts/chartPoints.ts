import { MS_PER_DAY, toWallClockMs } from '../dates/localDate';
import { getDateRange } from '../dates/period';
import type { DateRange, Period } from '../dates/period';
import { getWallClockMs } from '../dates/timestamp';
import type { Timestamp } from '../dates/timestamp';
import { groupByDate } from '../readings/queries';
import { calculateStatistics } from '../readings/statistics';
import type { Statistics } from '../readings/statistics';
import type { Metric, ReadingByMetric } from '../readings/types';

/** A month of four readings a day still shows every reading, and ten years show every month. */
export const MAX_CHART_POINT_COUNT = 130;

const BUCKET_PERIODS = ['day', 'week', 'month', 'year'] as const;

export interface ChartPoint extends Statistics {
  wallClockMs: number;
  dates: DateRange;
  /** Set when the point is a single reading. */
  measuredAt: Timestamp | null;
}

export interface ChartData {
  /** In wall-clock order. */
  points: ChartPoint[];
  /** From the first reading to the last; null when there are none. */
  dates: DateRange | null;
  /** What one point averages; null when each point is a reading. */
  bucketPeriod: (typeof BUCKET_PERIODS)[number] | null;
}

interface Bucket<TReading> {
  dates: DateRange;
  readings: TReading[];
}

/** Merges buckets into calendar periods. The dates shrink to those that have readings. */
function mergeBuckets<TReading>(
  buckets: readonly Bucket<TReading>[],
  period: Period,
): Bucket<TReading>[] {
  const merged: Bucket<TReading>[] = [];
  let periodEndDate = '';
  for (const { dates, readings } of buckets) {
    const current = merged.at(-1);
    if (current && dates.startDate <= periodEndDate) {
      current.dates.endDate = dates.endDate;
      current.readings.push(...readings);
    } else {
      periodEndDate = getDateRange(period, dates.startDate).endDate;
      merged.push({ dates: { ...dates }, readings: [...readings] });
    }
  }
  return merged;
}

function createPoint<TMetric extends Metric>(
  metric: TMetric,
  { dates, readings }: Bucket<ReadingByMetric[TMetric]>,
): ChartPoint[] {
  const statistics = calculateStatistics(metric, readings);
  if (statistics === null) return [];
  const measuredAt = readings.length === 1 ? (readings[0]?.measuredAt ?? null) : null;
  const middleMs = (toWallClockMs(dates.startDate) + toWallClockMs(dates.endDate) + MS_PER_DAY) / 2;
  const wallClockMs = measuredAt === null ? middleMs : getWallClockMs(measuredAt);
  return [{ ...statistics, wallClockMs, dates, measuredAt }];
}

/** Returns at most MAX_CHART_POINT_COUNT points, by averaging the shortest period that fits. */
export function createChartData<TMetric extends Metric>(
  metric: TMetric,
  readings: readonly ReadingByMetric[TMetric][],
): ChartData {
  const days = groupByDate(readings).map((day) => ({
    dates: { startDate: day.date, endDate: day.date },
    readings: day.readings,
  }));
  const firstDay = days[0];
  const lastDay = days.at(-1);
  const dates =
    firstDay && lastDay
      ? { startDate: firstDay.dates.startDate, endDate: lastDay.dates.endDate }
      : null;
  if (readings.length <= MAX_CHART_POINT_COUNT) {
    const points = days
      .flatMap((day) => day.readings.map((reading) => ({ dates: day.dates, readings: [reading] })))
      .flatMap((bucket) => createPoint(metric, bucket))
      .sort((first, second) => first.wallClockMs - second.wallClockMs);
    return { points, dates, bucketPeriod: null };
  }

  let bucketPeriod: (typeof BUCKET_PERIODS)[number] = 'day';
  let buckets = days;
  for (const period of BUCKET_PERIODS.slice(1)) {
    if (buckets.length <= MAX_CHART_POINT_COUNT) break;
    // This many days cannot fit into the maximum number of weeks.
    if (period === 'week' && days.length > 7 * MAX_CHART_POINT_COUNT) continue;
    bucketPeriod = period;
    buckets = mergeBuckets(days, period);
  }
  return { points: buckets.flatMap((bucket) => createPoint(metric, bucket)), dates, bucketPeriod };
}
