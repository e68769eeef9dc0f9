import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Diary } from '../domain/diary';
import type { Services } from '../services/services';

import type { DiaryPersistence } from './persistence/diaryPersistence';
import type { SerialQueue } from './serialQueue';
import type { ReminderStatus } from './slices/reminderStatusSlice';

export interface RootState {
  diary: Diary;
  /** Not persisted. */
  reminderStatus: ReminderStatus;
}

/** The services that need no React, so the store also runs under Node. */
export type StoreServices = Omit<Services, 'pulseCamera' | 'dateTimePicker'>;

export interface ThunkContext extends StoreServices {
  persistence: DiaryPersistence;
  /** Keeps changes to the scheduled notifications from overlapping. */
  enqueueReminderTask: SerialQueue;
}

export type AppThunk<TResult = Promise<void>> = ThunkAction<
  TResult,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
