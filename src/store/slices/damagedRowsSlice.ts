import { createSlice } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';

const initialState: Diary['damagedRows'] = [];

// Only loading adds rows, and only a restore removes them; both replace the whole diary.
const damagedRowsSlice = createSlice({ name: 'damagedRows', initialState, reducers: {} });

export const damagedRowsReducer = damagedRowsSlice.reducer;
