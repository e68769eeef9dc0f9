import { reminderStatusChanged } from '../slices/reminderStatusSlice';
import type { AppThunk } from '../types';

import { configureScheduler, synchronizeDoses } from './synchronizeDoses';

/** Shows the system prompt where that is still possible, and schedules what it allows. */
export function requestReminderPermission(): AppThunk {
  return async (dispatch, _getState, { notificationScheduler }) => {
    await dispatch(configureScheduler());
    dispatch(
      reminderStatusChanged({ permission: await notificationScheduler.requestPermission() }),
    );
    void dispatch(synchronizeDoses());
  };
}

export function openExactAlarmSettings(): AppThunk {
  return async (dispatch, _getState, { notificationScheduler, system }) => {
    // Rejects when no activity handles the intent; the app's settings page has the switch too.
    await notificationScheduler.openExactAlarmSettings().catch(() => system.openSettings());
    // Alarms that were set before the permission stay inexact until they are set again.
    await dispatch(synchronizeDoses({ rearmsAll: true }));
  };
}
