import { createSlice } from '@reduxjs/toolkit';

export interface ReminderStatus {
  hasFailed: boolean;
}

const initialState: ReminderStatus = { hasFailed: false };

const reminderStatusSlice = createSlice({ name: 'reminderStatus', initialState, reducers: {} });

export const reminderStatusReducer = reminderStatusSlice.reducer;
