import { createSelector } from '@reduxjs/toolkit';

import type { ZonedTime } from '../../domain/dates/timeZone';
import type { Diary } from '../../domain/diary';
import { getPlanGrid } from '../../domain/monitoring/grid';
import { findActivePlan } from '../../domain/monitoring/queries';
import type { MonitoringPlan } from '../../domain/monitoring/types';
import type { RootState } from '../types';

export function selectMonitoringPlans(state: RootState): Diary['monitoringPlans'] {
  return state.diary.monitoringPlans;
}

export function selectPlan(state: RootState, planId: string): MonitoringPlan | undefined {
  return selectMonitoringPlans(state).find(({ id }) => id === planId);
}

function selectBloodPressure(state: RootState): Diary['bloodPressure'] {
  return state.diary.bloodPressure;
}

export const selectPlanGrid = createSelector(
  [(_state: RootState, plan: MonitoringPlan) => plan, selectBloodPressure],
  getPlanGrid,
);

export const selectActivePlan = createSelector(
  [selectMonitoringPlans, selectBloodPressure, (_state: RootState, now: ZonedTime) => now],
  findActivePlan,
);
