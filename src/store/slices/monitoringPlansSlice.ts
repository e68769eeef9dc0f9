import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';
import type { MonitoringPlan } from '../../domain/monitoring/types';

const initialState: Diary['monitoringPlans'] = [];

const monitoringPlansSlice = createSlice({
  name: 'monitoringPlans',
  initialState,
  reducers: {
    planStarted(plans, { payload: plan }: PayloadAction<MonitoringPlan>) {
      plans.push(plan);
    },
    planChanged: (plans, { payload: changedPlan }: PayloadAction<MonitoringPlan>) =>
      plans.map((plan) => (plan.id === changedPlan.id ? changedPlan : plan)),
    planDeleted: (plans, { payload: planId }: PayloadAction<string>) =>
      plans.filter(({ id }) => id !== planId),
  },
});

export const { planStarted, planChanged, planDeleted } = monitoringPlansSlice.actions;
export const monitoringPlansReducer = monitoringPlansSlice.reducer;
