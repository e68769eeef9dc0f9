import { extent, max } from 'd3-array';

import { countDaysBetween, fromWallClockMs, MS_PER_DAY } from '../dates/localDate';
import type { LocalDate } from '../dates/localDate';
import { getEpochMs, getLocalDate } from '../dates/timestamp';
import type { Timestamp } from '../dates/timestamp';
import type { Diary, PartitionedCollection } from '../diary';
import type { DoseLog } from '../doses/types';
import { getPartitionKey, listPartitionKeys } from '../partitions';
import type { Partitions } from '../partitions';
import { METRICS } from '../readings/types';
import type { ReadingBase } from '../readings/types';

const SUGGESTION_DAY_COUNT = 30;

function getDoseTime(dose: DoseLog): Timestamp | null {
  return dose.status === 'pending' ? null : (dose.scheduledAt ?? dose.actedAt);
}

/** Returns the dates of entries after sinceMs, from only the first and last month with any. */
function listOuterDates<TRecord>(
  partitions: Partitions<TRecord>,
  getTime: (record: TRecord) => Timestamp | null,
  sinceMs: number,
): LocalDate[] {
  // A local date is less than a day behind its UTC date.
  const firstKey = getPartitionKey(fromWallClockMs(sinceMs - MS_PER_DAY).date);
  const keys = listPartitionKeys(partitions).filter((key) => key >= firstKey);

  function findDates(orderedKeys: readonly string[]): LocalDate[] {
    for (const key of orderedKeys) {
      const dates = (partitions[key] ?? [])
        .map(getTime)
        .filter((time): time is Timestamp => time !== null && getEpochMs(time) > sinceMs)
        .map(getLocalDate);
      if (dates.length > 0) return dates;
    }
    return [];
  }

  return [...findDates(keys), ...findDates([...keys].reverse())];
}

/** True when the entries since the last backup or dismissal span SUGGESTION_DAY_COUNT days. */
export function isBackupDue(diary: Pick<Diary, PartitionedCollection | 'backupStatus'>): boolean {
  const { lastBackupAt, suggestionDismissedAt } = diary.backupStatus;
  const since = max([lastBackupAt, suggestionDismissedAt], (instant) => instant ?? undefined);
  const sinceMs = since === undefined ? 0 : getEpochMs(since);
  const [firstDate, lastDate] = extent([
    ...METRICS.flatMap((metric) =>
      listOuterDates<ReadingBase>(diary[metric], ({ measuredAt }) => measuredAt, sinceMs),
    ),
    ...listOuterDates(diary.doses, getDoseTime, sinceMs),
  ]);
  if (firstDate === undefined) return false;
  return countDaysBetween(firstDate, lastDate) + 1 >= SUGGESTION_DAY_COUNT;
}
