import type { LocalDate } from './dates/localDate';
import { isDateInRange } from './dates/period';
import type { DateRange } from './dates/period';

/** A calendar month: `2027-01`. */
export type PartitionKey = string;

/** Records by month. A partition is never empty, and is replaced only when its records change. */
export type Partitions<TRecord> = Readonly<Record<PartitionKey, readonly TRecord[]>>;

/** How one record type is assigned to a month and ordered within it. */
export interface PartitionScheme<TRecord> {
  getDate: (record: TRecord) => LocalDate;
  getSortKey: (record: TRecord) => number;
}

export interface PartitionChange<TRecord> {
  /** Inserted, replacing a record with the same id in the same month. */
  saved?: readonly TRecord[];
  /** Removed first. To move a record to another month, list its stored version here. */
  removed?: readonly TRecord[];
}

export function getPartitionKey(date: LocalDate): PartitionKey {
  return date.slice(0, 7);
}

export function listPartitionKeys(partitions: Partitions<unknown>): PartitionKey[] {
  return Object.keys(partitions).sort();
}

export function isPartitionInRange(partitionKey: PartitionKey, range: DateRange): boolean {
  return (
    partitionKey >= getPartitionKey(range.startDate) &&
    partitionKey <= getPartitionKey(range.endDate)
  );
}

function getNextPartitionKey(partitionKey: PartitionKey): PartitionKey {
  const year = Number(partitionKey.slice(0, 4));
  const month = Number(partitionKey.slice(5));
  return month === 12 ? `${year + 1}-01` : `${year}-${String(month + 1).padStart(2, '0')}`;
}

/** Returns the non-empty partitions that the range touches, oldest first. */
function getPartitionsInRange<TRecord>(
  partitions: Partitions<TRecord>,
  range: DateRange,
): (readonly TRecord[])[] {
  const firstKey = getPartitionKey(range.startDate);
  const lastKey = getPartitionKey(range.endDate);
  // A range within two months is looked up directly, so its cost does not grow with the diary.
  const partitionKeys =
    lastKey <= getNextPartitionKey(firstKey)
      ? [...new Set([firstKey, lastKey])]
      : listPartitionKeys(partitions).filter((key) => isPartitionInRange(key, range));
  return partitionKeys.map((key) => partitions[key]).filter((records) => records !== undefined);
}

/** Returns the records of the range, by month and then in the scheme's order. */
export function getRecordsInRange<TRecord>(
  partitions: Partitions<TRecord>,
  range: DateRange,
  scheme: PartitionScheme<TRecord>,
): TRecord[] {
  const touchedPartitions = getPartitionsInRange(partitions, range);
  const lastIndex = touchedPartitions.length - 1;
  const recordLists = touchedPartitions.map((records, index) =>
    index === 0 || index === lastIndex
      ? records.filter((record) => isDateInRange(scheme.getDate(record), range))
      : records,
  );
  return ([] as TRecord[]).concat(...recordLists);
}

function groupByPartition<TRecord>(
  records: readonly TRecord[],
  scheme: PartitionScheme<TRecord>,
): Map<PartitionKey, TRecord[]> {
  const groups = new Map<PartitionKey, TRecord[]>();
  for (const record of records) {
    const partitionKey = getPartitionKey(scheme.getDate(record));
    const group = groups.get(partitionKey);
    if (group) group.push(record);
    else groups.set(partitionKey, [record]);
  }
  return groups;
}

export function sortRecords<TRecord>(
  records: readonly TRecord[],
  scheme: PartitionScheme<TRecord>,
): TRecord[] {
  return records
    .map((record) => ({ record, sortKey: scheme.getSortKey(record) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ record }) => record);
}

/** Returns new partitions with the change applied. Other months keep their references. */
export function changePartitions<TRecord extends { id: string }>(
  partitions: Partitions<TRecord>,
  { saved = [], removed = [] }: PartitionChange<TRecord>,
  scheme: PartitionScheme<TRecord>,
): Partitions<TRecord> {
  if (saved.length === 0 && removed.length === 0) return partitions;

  const savedGroups = groupByPartition(saved, scheme);
  const removedGroups = groupByPartition(removed, scheme);
  const result = { ...partitions };
  for (const partitionKey of new Set([...savedGroups.keys(), ...removedGroups.keys()])) {
    const recordsById = new Map(partitions[partitionKey]?.map((record) => [record.id, record]));
    removedGroups.get(partitionKey)?.forEach((record) => recordsById.delete(record.id));
    savedGroups.get(partitionKey)?.forEach((record) => recordsById.set(record.id, record));
    if (recordsById.size === 0) delete result[partitionKey];
    // Frozen values are skipped by immer, which would otherwise visit every record.
    else result[partitionKey] = Object.freeze(sortRecords([...recordsById.values()], scheme));
  }
  return Object.freeze(result);
}
