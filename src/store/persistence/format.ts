import type { Diary } from '../../domain/diary';

import { NewerFormatError } from './errors';

export interface StorageFormat {
  version: number;
  /** migrations[n] converts a diary of version n - 1 to version n. */
  migrations: Readonly<Record<number, (diary: Diary) => Diary>>;
}

/** Raising the version requires a migration and a fixture; see docs/storage-format.md. */
export const CURRENT_FORMAT: StorageFormat = { version: 1, migrations: {} };

export function assertVersionSupported(storedVersion: number, format: StorageFormat): void {
  if (storedVersion > format.version) throw new NewerFormatError(storedVersion, format.version);
}

export function migrateDiary(diary: Diary, storedVersion: number, format: StorageFormat): Diary {
  let migratedDiary = diary;
  for (let version = storedVersion + 1; version <= format.version; version += 1) {
    const migrate = format.migrations[version];
    if (!migrate) throw new Error(`No migration to formatVersion=${version}`);
    migratedDiary = migrate(migratedDiary);
  }
  return migratedDiary;
}
