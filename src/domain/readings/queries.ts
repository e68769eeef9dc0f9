import type { LocalDate } from '../dates/localDate';
import type { DateRange } from '../dates/period';
import { getLocalDate } from '../dates/timestamp';
import type { ReadingPartitions } from '../diary';
import { getRecordsInRange, listPartitionKeys, sortRecords } from '../partitions';
import type { Partitions } from '../partitions';

import { READING_SCHEME } from './partitionScheme';
import type { Metric, ReadingBase, ReadingByMetric } from './types';

/** Returns the readings whose wall-clock date is in the range, oldest first. */
export function getReadingsInRange<TMetric extends Metric>(
  diary: ReadingPartitions,
  metric: TMetric,
  range: DateRange,
): ReadingByMetric[TMetric][] {
  return getRecordsInRange<ReadingByMetric[TMetric]>(diary[metric], range, READING_SCHEME);
}

/** Returns up to maxCount of the newest readings by instant, oldest first. */
export function getLatestReadings<TReading extends ReadingBase>(
  partitions: Partitions<TReading>,
  maxCount: number,
): TReading[] {
  const partitionKeys = listPartitionKeys(partitions);
  const candidates: TReading[] = [];
  // One month more than needed is read: after travel it can hold the later instant.
  let hasEnough = false;
  for (const partitionKey of partitionKeys.reverse()) {
    candidates.unshift(...(partitions[partitionKey] ?? []).slice(-maxCount));
    if (hasEnough) break;
    hasEnough = candidates.length >= maxCount;
  }
  return sortRecords<TReading>(candidates, READING_SCHEME).slice(-maxCount);
}

/** Groups by wall-clock date, oldest date first, keeping the order within each date. */
export function groupByDate<TReading extends ReadingBase>(
  readings: readonly TReading[],
): { date: LocalDate; readings: TReading[] }[] {
  const readingsByDate = new Map<LocalDate, TReading[]>();
  for (const reading of readings) {
    const date = getLocalDate(reading.measuredAt);
    const group = readingsByDate.get(date);
    if (group) group.push(reading);
    else readingsByDate.set(date, [reading]);
  }
  return [...readingsByDate.keys()]
    .sort()
    .map((date) => ({ date, readings: readingsByDate.get(date) ?? [] }));
}
