import { createSlice } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';
import { INITIAL_DOSE_SYNCHRONIZATION } from '../../domain/doses/types';

const initialState: Diary['doseSynchronization'] = INITIAL_DOSE_SYNCHRONIZATION;

const doseSynchronizationSlice = createSlice({
  name: 'doseSynchronization',
  initialState,
  reducers: {},
});

export const doseSynchronizationReducer = doseSynchronizationSlice.reducer;
