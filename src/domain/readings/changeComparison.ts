import { addDays, MS_PER_DAY } from '../dates/localDate';
import { getEpochMs, getLocalDate } from '../dates/timestamp';
import type { Timestamp } from '../dates/timestamp';
import { getRecordsInRange } from '../partitions';
import type { Partitions } from '../partitions';

import { READING_SCHEME } from './partitionScheme';
import { calculateStatistics } from './statistics';
import type { SeriesValues } from './statistics';
import type { BPReading } from './types';

const WINDOW_DAY_COUNT = 14;
const MIN_READING_COUNT = 5;
/** Wall-clock dates of one instant differ by up to two days between time zones. */
const TIME_ZONE_MARGIN_DAYS = 2;

export interface ChangeComparison {
  beforeCount: number;
  afterCount: number;
  /** Null unless each side has at least MIN_READING_COUNT readings. */
  means: { before: SeriesValues; after: SeriesValues } | null;
}

/** Compares blood pressure in the 14 days before a medication change with the 14 days after it. */
export function compareAroundChange(
  partitions: Partitions<BPReading>,
  changedAt: Timestamp,
): ChangeComparison {
  const date = getLocalDate(changedAt);
  const dayCount = WINDOW_DAY_COUNT + TIME_ZONE_MARGIN_DAYS;
  const range = { startDate: addDays(date, -dayCount), endDate: addDays(date, dayCount) };
  const candidates = getRecordsInRange<BPReading>(partitions, range, READING_SCHEME);
  const windowMs = WINDOW_DAY_COUNT * MS_PER_DAY;

  const [before, after] = [-windowMs, 0].map((startOffsetMs) => {
    const readings = candidates.filter((reading) => {
      const offsetMs = getEpochMs(reading.measuredAt) - getEpochMs(changedAt);
      return offsetMs >= startOffsetMs && offsetMs < startOffsetMs + windowMs;
    });
    return calculateStatistics('bloodPressure', readings);
  });
  const isComparable = before && after && Math.min(before.count, after.count) >= MIN_READING_COUNT;
  return {
    beforeCount: before?.count ?? 0,
    afterCount: after?.count ?? 0,
    means: isComparable ? { before: before.mean, after: after.mean } : null,
  };
}
