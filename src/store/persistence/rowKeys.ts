import type { Collection } from '../../domain/diary';
import type { PartitionKey } from '../../domain/partitions';

export const INDEX_ROW_NAME = 'index';

const QUARANTINE_PREFIX = 'quarantine:';
const ROW_KEY_PATTERN = /^diary:(\d+):(\d+):(.+)$/;

/** Identifies a row across revisions: `settings`, or `bloodPressure:2027-01`. */
export type RowName = string;

export interface RowAddress {
  collection: Collection;
  partitionKey: PartitionKey | null;
}

export interface RowKey {
  text: string;
  formatVersion: number;
  revision: number;
  rowName: RowName;
}

export function formatRowName({ collection, partitionKey }: RowAddress): RowName {
  return partitionKey === null ? collection : `${collection}:${partitionKey}`;
}

export function parseRowName(rowName: RowName): RowAddress {
  const [collection, partitionKey = null] = rowName.split(':');
  return { collection: collection as Collection, partitionKey };
}

export function formatRowKey(formatVersion: number, revision: number, rowName: RowName): string {
  return `diary:${formatVersion}:${revision}:${rowName}`;
}

/** Ignores keys that are not the diary's, and quarantine keys. */
export function parseRowKeys(keys: readonly string[]): RowKey[] {
  return keys.flatMap((text) => {
    const [, formatVersion, revision, rowName] = ROW_KEY_PATTERN.exec(text) ?? [];
    if (rowName === undefined) return [];
    return { text, formatVersion: Number(formatVersion), revision: Number(revision), rowName };
  });
}

export function toQuarantineKey(key: string): string {
  return QUARANTINE_PREFIX + key;
}

export function isQuarantineKey(key: string): boolean {
  return key.startsWith(QUARANTINE_PREFIX);
}
