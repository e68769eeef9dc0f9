import { group, sort } from 'd3-array';

import type { Instant } from '../dates/timestamp';
import { changePartitions, getPartitionKey } from '../partitions';
import type { PartitionScheme, Partitions } from '../partitions';
import type { ProgressListener } from '../progress';
import { forEachInChunks, scaleProgress } from '../progress';

interface Identified {
  id: string;
}

/** Decides between two versions of one record. A tie must keep the stored one. */
export type ReplacementRule<TRecord> = (incoming: TRecord, stored: TRecord) => boolean;

export function isUpdatedLater(
  incoming: { updatedAt: Instant },
  stored: { updatedAt: Instant },
): boolean {
  return incoming.updatedAt > stored.updatedAt;
}

/** Returns stored itself when nothing changes. Two lists are interleaved by getSortKey. */
export function mergeList<TRecord extends Identified>(
  stored: readonly TRecord[],
  incoming: readonly TRecord[],
  replaces: ReplacementRule<TRecord>,
  getSortKey: (record: TRecord) => Instant,
): readonly TRecord[] {
  const recordsById = new Map(stored.map((record) => [record.id, record]));
  const saved = incoming.filter((record) => {
    const storedRecord = recordsById.get(record.id);
    return !storedRecord || replaces(record, storedRecord);
  });
  if (saved.length === 0) return stored;
  if (stored.length === 0) return saved;
  saved.forEach((record) => recordsById.set(record.id, record));
  return sort(recordsById.values(), getSortKey);
}

async function indexRecords<TRecord extends Identified>(
  partitions: Partitions<TRecord>,
  onProgress: ProgressListener,
): Promise<Map<string, TRecord>> {
  const recordsById = new Map<string, TRecord>();
  await forEachInChunks(Object.values(partitions).flat(), onProgress, (record) =>
    recordsById.set(record.id, record),
  );
  return recordsById;
}

/** Applies the change one month at a time, so that progress is reported between months. */
async function changeEachPartition<TRecord extends Identified>(
  partitions: Partitions<TRecord>,
  change: { saved: TRecord[]; removed: TRecord[] },
  scheme: PartitionScheme<TRecord>,
  onProgress: ProgressListener,
): Promise<Partitions<TRecord>> {
  const getKey = (record: TRecord): string => getPartitionKey(scheme.getDate(record));
  const savedGroups = group(change.saved, getKey);
  const removedGroups = group(change.removed, getKey);
  const partitionKeys = [...new Set([...savedGroups.keys(), ...removedGroups.keys()])];
  const result = { ...partitions };
  for (const [index, key] of partitionKeys.entries()) {
    const monthChange = { saved: savedGroups.get(key), removed: removedGroups.get(key) };
    const records = changePartitions({ [key]: partitions[key] ?? [] }, monthChange, scheme)[key];
    if (records) result[key] = records;
    else delete result[key];
    await onProgress((index + 1) / partitionKeys.length);
  }
  return Object.freeze(result);
}

/**
 * Merges by id across all months, because editing a date moves a record to another month. Months
 * that do not change keep their references.
 */
export async function mergePartitions<TRecord extends Identified>(
  partitions: Partitions<TRecord>,
  incoming: readonly TRecord[],
  scheme: PartitionScheme<TRecord>,
  replaces: ReplacementRule<TRecord>,
  onProgress: ProgressListener,
): Promise<Partitions<TRecord>> {
  if (incoming.length === 0) return partitions;
  const storedById = await indexRecords(partitions, scaleProgress(onProgress, 0, 0.2));
  const saved: TRecord[] = [];
  const removed: TRecord[] = [];
  await forEachInChunks(incoming, scaleProgress(onProgress, 0.2, 0.4), (record) => {
    const storedRecord = storedById.get(record.id);
    if (storedRecord && !replaces(record, storedRecord)) return;
    if (storedRecord) removed.push(storedRecord);
    saved.push(record);
  });
  if (saved.length === 0) return partitions;
  const onChangeProgress = scaleProgress(onProgress, 0.4, 1);
  return changeEachPartition(partitions, { saved, removed }, scheme, onChangeProgress);
}
