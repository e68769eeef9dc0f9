import type { DateRange } from '../dates/period';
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
