import type { DamagedRow, Diary } from '../diary';
import { METRICS } from '../readings/types';

import type { Backup } from './types';

function includesRow(rows: readonly DamagedRow[], row: DamagedRow): boolean {
  return rows.some(
    ({ collection, partitionKey }) =>
      collection === row.collection && partitionKey === row.partitionKey,
  );
}

function isHeldByDiary(diary: Diary, { collection, partitionKey }: DamagedRow): boolean {
  const value = diary[collection];
  return partitionKey === null ? Object.keys(value).length > 0 : partitionKey in value;
}

function isHeldByBackup(backup: Backup, { collection, partitionKey }: DamagedRow): boolean {
  if (partitionKey === null) {
    const value: unknown = backup[collection as keyof Backup];
    return Array.isArray(value) && value.length > 0;
  }
  const metric = METRICS.find((name) => name === collection);
  if (metric) return backup[metric].some(({ measuredAt }) => measuredAt.startsWith(partitionKey));
  // Pending doses are generated a week ahead, so they do not show that a month was recorded.
  return backup.doses.some(
    ({ localDate, status }) => status !== 'pending' && localDate.startsWith(partitionKey),
  );
}

/** A row stays damaged unless the other side holds records for it and does not list it too. */
export function mergeDamagedRows(diary: Diary, backup: Backup): readonly DamagedRow[] {
  const remainingRows = diary.damagedRows.filter(
    (row) => includesRow(backup.damagedRows, row) || !isHeldByBackup(backup, row),
  );
  const inheritedRows = backup.damagedRows.filter(
    (row) => !includesRow(diary.damagedRows, row) && !isHeldByDiary(diary, row),
  );
  return [...remainingRows, ...inheritedRows];
}
