import { createSlice } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';

const initialState: Diary['monitoringPlans'] = [];

const monitoringPlansSlice = createSlice({ name: 'monitoringPlans', initialState, reducers: {} });

export const monitoringPlansReducer = monitoringPlansSlice.reducer;
