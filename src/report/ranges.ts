import { min } from 'd3-array';

import { addDays } from '../domain/dates/localDate';
import type { LocalDate } from '../domain/dates/localDate';
import type { DateRange } from '../domain/dates/period';
import { getLocalDate } from '../domain/dates/timestamp';
import type { Diary } from '../domain/diary';
import { listPartitionKeys } from '../domain/partitions';
import type { Partitions } from '../domain/partitions';
import { METRICS } from '../domain/readings/types';
import type { Reading } from '../domain/readings/types';

/** The last dayCount days, today included. */
export function getRecentRange(dayCount: number, today: LocalDate): DateRange {
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

function getFirstPartition<TRecord>(partitions: Partitions<TRecord>): readonly TRecord[] {
  return partitions[listPartitionKeys(partitions)[0] ?? ''] ?? [];
}

/** From the first reading or dose until today. */
export function getDiaryRange(diary: Diary, today: LocalDate): DateRange {
  const readings = METRICS.flatMap((metric) => getFirstPartition<Reading>(diary[metric]));
  const dates = [
    ...readings.map((reading) => getLocalDate(reading.measuredAt)),
    ...getFirstPartition(diary.doses).map((dose) => dose.localDate),
    today,
  ];
  return { startDate: min(dates) ?? today, endDate: today };
}

/** Sets one bound. The other bound follows when the two would cross. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: LocalDate,
): DateRange {
  const newRange = { ...range, [bound]: date };
  return newRange.startDate <= newRange.endDate ? newRange : { startDate: date, endDate: date };
}

export function limitRangeToToday(range: DateRange, today: LocalDate): DateRange {
  return range.endDate > today ? setRangeBound(range, 'endDate', today) : range;
}
