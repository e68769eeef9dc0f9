import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_BACKUP_STATUS } from '../../domain/diary';
import type { Diary } from '../../domain/diary';

const initialState: Diary['backupStatus'] = INITIAL_BACKUP_STATUS;

const backupStatusSlice = createSlice({ name: 'backupStatus', initialState, reducers: {} });

export const backupStatusReducer = backupStatusSlice.reducer;
