import { getToday, toInstant } from '../../domain/dates/timestamp';
import { linkReading } from '../../domain/monitoring/linkReading';
import { createPlan } from '../../domain/monitoring/plan';
import { findActivePlan } from '../../domain/monitoring/queries';
import type { MonitoringPlan, ReminderTimes, SessionKey } from '../../domain/monitoring/types';
import type { BPReading } from '../../domain/readings/types';
import { planChanged, planDeleted, planStarted } from '../slices/monitoringPlansSlice';
import { readingsChanged } from '../slices/readingsSlice';
import type { AppThunk } from '../types';

import { trackEvent } from './analytics';
import { commitChange } from './commitChange';
import { requestReminderPermission } from './reminderPermission';

/** Starts a week today unless one is active, then asks for the permission to remind. */
export function startPlan(times: ReminderTimes): AppThunk {
  return async (dispatch, _getState, { clock, system }) => {
    const now = clock.getNow();
    await dispatch(
      commitChange(({ monitoringPlans, bloodPressure }) =>
        findActivePlan(monitoringPlans, bloodPressure, now)
          ? []
          : planStarted(createPlan(system.createId(), times, now)),
      ),
    );
    // The week is saved, so this is no failed write; its screen shows that reminders are off.
    await dispatch(requestReminderPermission()).catch(() => undefined);
  };
}

function changePlan(planId: string, change: Partial<MonitoringPlan>): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const updatedAt = toInstant(clock.getNow().epochMs);
    return dispatch(
      commitChange(({ monitoringPlans }) => {
        const plan = monitoringPlans.find(({ id }) => id === planId);
        return plan ? planChanged({ ...plan, ...change, updatedAt }) : [];
      }),
    );
  };
}

export function changeReminderTimes(planId: string, times: Partial<ReminderTimes>): AppThunk {
  return changePlan(planId, times);
}

export function stopPlan(planId: string): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(changePlan(planId, { stoppedOn: getToday(clock.getNow()) }));
}

/** The week's readings stay in the diary. */
export function deletePlan(planId: string): AppThunk {
  return commitChange(planDeleted(planId));
}

/** Writes the reading and its link together. A reading that the session refuses is still saved. */
export function saveSessionReading(planId: string, key: SessionKey, reading: BPReading): AppThunk {
  return async (dispatch) => {
    await dispatch(
      commitChange(({ monitoringPlans, bloodPressure }) => {
        const readingSaved = readingsChanged({ metric: 'bloodPressure', saved: [reading] });
        const plan = monitoringPlans.find(({ id }) => id === planId);
        if (!plan) return readingSaved;
        return [readingSaved, planChanged(linkReading(plan, key, reading, bloodPressure))];
      }),
    );
    dispatch(trackEvent('entryAdded', { type: 'bloodPressure' }));
  };
}
