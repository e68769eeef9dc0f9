import { sum } from 'd3-array';

import type { Instant } from '../dates/timestamp';
import { PARTITIONED_COLLECTIONS } from '../diary';
import type { Diary } from '../diary';
import { listPartitionKeys } from '../partitions';
import type { ProgressListener } from '../progress';

import { assertBackupSize, MAX_BACKUP_BYTES } from './types';

export const FORMAT_NAME = 'pulse-diary-backup';
/** The start of every backup, by which a truncated one is told from a foreign file. */
export const FILE_PREFIX = `{"format":"${FORMAT_NAME}",`;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** A file above the limit could not be restored, so it is not created. */
function assertRestorableSize(chunks: readonly string[]): void {
  const codeUnitCount = sum(chunks, (chunk) => chunk.length);
  if (codeUnitCount * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_BACKUP_BYTES) return;
  const encoder = new TextEncoder();
  assertBackupSize(sum(chunks, (chunk) => encoder.encode(chunk).length));
}

/** Returns the file's JSON text in chunks of at most one partition. */
export async function serializeBackup(
  diary: Diary,
  { version, createdAt }: { version: number; createdAt: Instant },
  onProgress: ProgressListener,
): Promise<string[]> {
  const { bloodPressure, pulse, glucose, bmi, doses, ...otherCollections } = diary;
  const { anonymousId, ...settings } = diary.settings;
  const otherMembers = JSON.stringify({ ...otherCollections, settings }).slice(1, -1);
  const chunks = [
    `${FILE_PREFIX}"version":${version},"createdAt":"${createdAt}","diary":{\n${otherMembers}`,
  ];

  const partitionCount = sum(PARTITIONED_COLLECTIONS, (name) => Object.keys(diary[name]).length);
  let serializedCount = 0;
  for (const collection of PARTITIONED_COLLECTIONS) {
    chunks.push(`,\n"${collection}":{`);
    for (const [index, partitionKey] of listPartitionKeys(diary[collection]).entries()) {
      const separator = index === 0 ? '' : ',';
      const records = diary[collection][partitionKey];
      chunks.push(`${separator}\n"${partitionKey}":${JSON.stringify(records)}`);
      serializedCount += 1;
      await onProgress(serializedCount / partitionCount);
    }
    chunks.push('}');
  }
  chunks.push('}}\n');
  assertRestorableSize(chunks);
  return chunks;
}
