import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '../../domain/dates/timestamp';
import { INITIAL_BACKUP_STATUS } from '../../domain/diary';

const backupStatusSlice = createSlice({
  name: 'backupStatus',
  initialState: INITIAL_BACKUP_STATUS,
  reducers: {
    backupSaved: (status, action: PayloadAction<Instant>) => ({
      ...status,
      lastBackupAt: action.payload,
    }),
    backupSuggestionDismissed: (status, action: PayloadAction<Instant>) => ({
      ...status,
      suggestionDismissedAt: action.payload,
    }),
  },
});

export const { backupSaved, backupSuggestionDismissed } = backupStatusSlice.actions;
export const backupStatusReducer = backupStatusSlice.reducer;
