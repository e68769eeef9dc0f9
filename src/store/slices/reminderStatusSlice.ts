import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '../../domain/notifications/types';
import type { Language } from '../../domain/settings';

export interface ReminderStatus {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** The language of the channels and buttons. */
  configuredLanguage: Language | null;
  /** Scheduled requests that may have no alarm, an inexact one or a late one. */
  unarmedIdentifiers: string[] | 'all';
  hasFailed: boolean;
  uncoveredMedicationNames: string[];
}

const initialState: ReminderStatus = {
  permission: null,
  configuredLanguage: null,
  // Android's Force stop removes alarms while the library still lists their requests.
  unarmedIdentifiers: 'all',
  hasFailed: false,
  uncoveredMedicationNames: [],
};

const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {
    reminderStatusChanged(status, action: PayloadAction<Partial<ReminderStatus>>) {
      const nextStatus = { ...status, ...action.payload };
      // A synchronization runs each minute; an equal status must not re-render anything.
      return JSON.stringify(nextStatus) === JSON.stringify(status) ? status : nextStatus;
    },
  },
});

export const { reminderStatusChanged } = reminderStatusSlice.actions;
export const reminderStatusReducer = reminderStatusSlice.reducer;
