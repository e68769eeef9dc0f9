import { createSlice } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';

const initialState: Diary['damagedRows'] = [];

const damagedRowsSlice = createSlice({ name: 'damagedRows', initialState, reducers: {} });

export const damagedRowsReducer = damagedRowsSlice.reducer;
