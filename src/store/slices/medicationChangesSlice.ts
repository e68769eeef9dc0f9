import { createSlice } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';

const initialState: Diary['medicationChanges'] = [];

const medicationChangesSlice = createSlice({
  name: 'medicationChanges',
  initialState,
  reducers: {},
});

export const medicationChangesReducer = medicationChangesSlice.reducer;
