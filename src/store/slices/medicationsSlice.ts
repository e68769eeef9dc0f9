import { createSlice } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';

const initialState: Diary['medications'] = [];

const medicationsSlice = createSlice({ name: 'medications', initialState, reducers: {} });

export const medicationsReducer = medicationsSlice.reducer;
