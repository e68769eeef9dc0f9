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

/** Returns the dates that getDate yields in only the first and the last month with any. */
function listOuterDates<TRecord>(
  partitions: Partitions<TRecord>,
  keys: readonly string[],
  getDate: (record: TRecord) => LocalDate | null,
): LocalDate[] {
  function findDates(orderedKeys: readonly string[]): LocalDate[] {
    for (const key of orderedKeys) {
      const dates = (partitions[key] ?? []).map(getDate).filter((date) => date !== null);
      if (dates.length > 0) return dates;
    }
    return [];
  }

  return [...findDates(keys), ...findDates([...keys].reverse())];
}

function listRecentDates<TRecord>(
  partitions: Partitions<TRecord>,
  getTime: (record: TRecord) => Timestamp | null,
  sinceMs: number,
): LocalDate[] {
  // A local date is less than a day behind its UTC date.
  const firstKey = getPartitionKey(fromWallClockMs(sinceMs - MS_PER_DAY).date);
  const keys = listPartitionKeys(partitions).filter((key) => key >= firstKey);
  return listOuterDates(partitions, keys, (record) => {
    const time = getTime(record);
    return time !== null && getEpochMs(time) > sinceMs ? getLocalDate(time) : null;
  });
}

/** Readings that were imported after a backup are missing from it, however old they are. */
function listImportedDates(
  partitions: Partitions<ReadingBase>,
  importIds: readonly string[],
): LocalDate[] {
  if (importIds.length === 0) return [];
  return listOuterDates(partitions, listPartitionKeys(partitions), ({ importId, measuredAt }) =>
    importId !== undefined && importIds.includes(importId) ? getLocalDate(measuredAt) : null,
  );
}

/** True when the entries since the last backup or dismissal span SUGGESTION_DAY_COUNT days. */
export function isBackupDue(
  diary: Pick<Diary, PartitionedCollection | 'imports' | 'backupStatus'>,
): boolean {
  const { lastBackupAt, suggestionDismissedAt } = diary.backupStatus;
  const since = max([lastBackupAt, suggestionDismissedAt], (instant) => instant ?? undefined);
  const sinceMs = since === undefined ? 0 : getEpochMs(since);
  const importIds = diary.imports
    .filter(({ importedAt }) => since !== undefined && importedAt > since)
    .map(({ id }) => id);
  const [firstDate, lastDate] = extent([
    ...METRICS.flatMap((metric) => [
      ...listRecentDates<ReadingBase>(diary[metric], ({ measuredAt }) => measuredAt, sinceMs),
      ...listImportedDates(diary[metric], importIds),
    ]),
    ...listRecentDates(diary.doses, getDoseTime, sinceMs),
  ]);
  if (firstDate === undefined) return false;
  return countDaysBetween(firstDate, lastDate) + 1 >= SUGGESTION_DAY_COUNT;
}
