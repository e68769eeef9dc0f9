import { createSelector } from '@reduxjs/toolkit';

import { isBackupDue } from '../../domain/backup/suggestion';
import type { BackupStatus } from '../../domain/diary';
import type { RootState } from '../types';

export function selectBackupStatus(state: RootState): BackupStatus {
  return state.diary.backupStatus;
}

export const selectIsBackupDue = createSelector(
  [
    (state: RootState) => state.diary.bloodPressure,
    (state: RootState) => state.diary.pulse,
    (state: RootState) => state.diary.glucose,
    (state: RootState) => state.diary.bmi,
    (state: RootState) => state.diary.doses,
    (state: RootState) => state.diary.imports,
    selectBackupStatus,
  ],
  (bloodPressure, pulse, glucose, bmi, doses, imports, backupStatus) =>
    isBackupDue({ bloodPressure, pulse, glucose, bmi, doses, imports, backupStatus }),
);
