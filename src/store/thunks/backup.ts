import { mergeBackup } from '../../domain/backup/mergeBackup';
import { parseBackup } from '../../domain/backup/parseBackup';
import { FORMAT_NAME, serializeBackup } from '../../domain/backup/serializeBackup';
import { assertBackupSize } from '../../domain/backup/types';
import type { Backup, BackupFormat } from '../../domain/backup/types';
import { getToday, toInstant } from '../../domain/dates/timestamp';
import type { Instant } from '../../domain/dates/timestamp';
import { hasReminders } from '../../domain/doses/schedule';
import { listMeasurementReminders } from '../../domain/monitoring/reminders';
import { ignoreProgress, scaleProgress } from '../../domain/progress';
import type { PickedFile } from '../../services/files';
import { diaryReplaced } from '../diaryReducer';
import { CURRENT_FORMAT, migrateDiary } from '../persistence/format';
import { backupSaved, backupSuggestionDismissed } from '../slices/backupStatusSlice';
import type { AppThunk } from '../types';

import { commitChange } from './commitChange';
import { requestReminderPermission } from './reminderPermission';
import { synchronizeDoses } from './synchronizeDoses';

/** The remainder stands for the write, which reports no progress. */
const MERGE_PROGRESS_SHARE = 0.9;

const BACKUP_FORMAT: BackupFormat = {
  version: CURRENT_FORMAT.version,
  migrate: (diary, fileVersion) => migrateDiary(diary, fileVersion, CURRENT_FORMAT),
};

/**
 * Hands the file to the share sheet and resolves to its createdAt. The share sheet does not report
 * a cancellation, so the date is stored only by confirmBackup.
 */
export function createBackup(onProgress = ignoreProgress): AppThunk<Promise<Instant>> {
  return async (_dispatch, getState, { clock, files }) => {
    const now = clock.getNow();
    const createdAt = toInstant(now.epochMs);
    const header = { version: BACKUP_FORMAT.version, createdAt };
    await files.shareTextFile({
      name: `${FORMAT_NAME}-${getToday(now)}.json`,
      mimeType: 'application/json',
      chunks: await serializeBackup(getState().diary, header, onProgress),
    });
    return createdAt;
  };
}

export function confirmBackup(createdAt: Instant): AppThunk {
  return commitChange(backupSaved(createdAt));
}

export function dismissBackupSuggestion(): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(commitChange(backupSuggestionDismissed(toInstant(clock.getNow().epochMs))));
}

/** Changes nothing. Rejects with BackupRefusalError, or with the error of a failed read. */
export async function readBackup(file: PickedFile, onProgress = ignoreProgress): Promise<Backup> {
  assertBackupSize(file.byteCount);
  return parseBackup(await file.readBytes(), BACKUP_FORMAT, onProgress);
}

/** Writes all or nothing. Rejects with RowSizeError when a merged month is too large. */
export function restoreBackup(backup: Backup, onProgress = ignoreProgress): AppThunk {
  return async (dispatch, getState, { clock, persistence }) => {
    // commitChange takes a synchronous change, whereas this merge yields to report progress.
    await persistence.runWithWriter(async (writer) => {
      const onMergeProgress = scaleProgress(onProgress, 0, MERGE_PROGRESS_SHARE);
      const merged = await mergeBackup(getState().diary, backup, clock.getNow(), onMergeProgress);
      await writer.write(merged);
      dispatch(diaryReplaced(merged));
    });
    await dispatch(synchronizeDoses());

    const { medications, monitoringPlans, bloodPressure } = getState().diary;
    const needsPermission =
      medications.some(hasReminders) ||
      listMeasurementReminders(monitoringPlans, bloodPressure, clock.getNow()).length > 0;
    // The restore is stored either way, and Medications shows a banner while permission is missing.
    if (needsPermission) await dispatch(requestReminderPermission()).catch(() => undefined);
  };
}
