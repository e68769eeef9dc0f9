import { createSlice } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';

const initialState: Diary['imports'] = [];

const importsSlice = createSlice({ name: 'imports', initialState, reducers: {} });

export const importsReducer = importsSlice.reducer;
