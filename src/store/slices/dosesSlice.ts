import { createSlice } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';

const initialState: Diary['doses'] = {};

const dosesSlice = createSlice({ name: 'doses', initialState, reducers: {} });

export const dosesReducer = dosesSlice.reducer;
