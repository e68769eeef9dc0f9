import { combineReducers, createAction } from '@reduxjs/toolkit';
import type { Reducer } from '@reduxjs/toolkit';

import type { Diary } from '../domain/diary';

import { backupStatusReducer } from './slices/backupStatusSlice';
import { damagedRowsReducer } from './slices/damagedRowsSlice';
import { dosesReducer } from './slices/dosesSlice';
import { doseSynchronizationReducer } from './slices/doseSynchronizationSlice';
import { importsReducer } from './slices/importsSlice';
import { medicationChangesReducer } from './slices/medicationChangesSlice';
import { medicationsReducer } from './slices/medicationsSlice';
import { monitoringPlansReducer } from './slices/monitoringPlansSlice';
import { createReadingsReducer } from './slices/readingsSlice';
import { settingsReducer } from './slices/settingsSlice';

export const diaryReplaced = createAction<Diary>('diary/diaryReplaced');

const collectionsReducer = combineReducers({
  bloodPressure: createReadingsReducer('bloodPressure'),
  pulse: createReadingsReducer('pulse'),
  glucose: createReadingsReducer('glucose'),
  bmi: createReadingsReducer('bmi'),
  doses: dosesReducer,
  medications: medicationsReducer,
  medicationChanges: medicationChangesReducer,
  monitoringPlans: monitoringPlansReducer,
  imports: importsReducer,
  damagedRows: damagedRowsReducer,
  doseSynchronization: doseSynchronizationReducer,
  backupStatus: backupStatusReducer,
  settings: settingsReducer,
});

export const diaryReducer: Reducer<Diary> = (diary, action) =>
  diaryReplaced.match(action) ? action.payload : collectionsReducer(diary, action);
