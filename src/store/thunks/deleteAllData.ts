import { createInitialDiary } from '../createInitialDiary';
import { diaryReplaced } from '../diaryReducer';
import type { AppThunk } from '../types';

import { synchronizeDoses } from './synchronizeDoses';

export interface DeletionResult {
  /** False when a row, notification or cached file of the deleted diary may remain. */
  isComplete: boolean;
}

/** Removes what the deleted diary left behind. Never rejects, and is safe to repeat later. */
export function removeDeletedData(): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, _getState, context) => {
    const { enqueueReminderTask, files, notificationScheduler, persistence } = context;
    const results = await Promise.allSettled([
      persistence.runWithWriter((writer) => writer.removeUnreferencedRows()),
      enqueueReminderTask(() => notificationScheduler.clearAll()),
      files.deleteCachedFiles(),
    ]);
    // By the time of a retry, the new diary can have reminders of its own.
    await dispatch(synchronizeDoses());
    return { isComplete: results.every(({ status }) => status === 'fulfilled') };
  };
}

/** Rejects only while the diary and its reminders are still untouched. */
export function deleteAllData(): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, _getState, context) => {
    await context.persistence.runWithWriter(async (writer) => {
      const diary = createInitialDiary(context);
      await writer.overwrite(diary);
      dispatch(diaryReplaced(diary));
    });
    return dispatch(removeDeletedData());
  };
}
