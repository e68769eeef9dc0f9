import type { Instant } from '../dates/timestamp';
import type { Diary } from '../diary';
import type { DoseLog } from '../doses/types';
import type { ReadingLists } from '../readings/types';
import type { Settings } from '../settings';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** The settings that belong to the user rather than to one installation. */
export type BackupSettings = Omit<Settings, 'anonymousId' | 'disclaimerAccepted' | 'updatedAt'>;

/** The validated contents of a backup file, in the current format version. */
export interface Backup
  extends
    ReadingLists,
    Pick<
      Diary,
      'medications' | 'medicationChanges' | 'monitoringPlans' | 'imports' | 'damagedRows'
    > {
  createdAt: Instant;
  doses: readonly DoseLog[];
  settings: BackupSettings;
}

/** The storage format's version and migrations, which backup files share. */
export interface BackupFormat {
  version: number;
  migrate: (diary: Diary, fileVersion: number) => Diary;
}

export type BackupRefusalReason =
  'tooLarge' | 'foreign' | 'incomplete' | 'newerVersion' | 'invalid';

export class BackupRefusalError extends Error {
  constructor(
    readonly reason: BackupRefusalReason,
    detail: string,
  ) {
    super(`Backup refused with reason=${reason}: ${detail}`);
    this.name = 'BackupRefusalError';
  }
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_BYTES) return;
  throw new BackupRefusalError(
    'tooLarge',
    `byteCount=${byteCount}; maximum is ${MAX_BACKUP_BYTES}`,
  );
}
