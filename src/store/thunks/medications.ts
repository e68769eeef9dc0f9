import { applyMedicationDeletion, applyMedicationSave } from '../../domain/doses/editing';
import type { MedicationInput } from '../../domain/doses/editing';
import type { DoseSynchronization } from '../../domain/doses/types';
import type { AppThunk } from '../types';

import { trackEvent } from './analytics';
import { commitDoseDiary } from './doses';

/** Saving the same id again replaces the first copy, so a retry cannot add a duplicate. */
export function saveMedication(input: MedicationInput): AppThunk {
  return async (dispatch, getState, { system: { createId } }) => {
    const isNew = getState().diary.medications.every(({ id }) => id !== input.id);
    await dispatch(
      commitDoseDiary((diary, now) => applyMedicationSave(diary, input, { now, createId })),
    );
    if (isNew) dispatch(trackEvent('entryAdded', { type: 'medication' }));
  };
}

export function deleteMedication(medicationId: string): AppThunk {
  return (dispatch, _getState, { system: { createId } }) =>
    dispatch(
      commitDoseDiary((diary, now) =>
        applyMedicationDeletion(diary, medicationId, { now, createId }),
      ),
    );
}

function updateNotices(change: Partial<DoseSynchronization>): AppThunk {
  return commitDoseDiary((diary) => ({
    ...diary,
    doseSynchronization: { ...diary.doseSynchronization, ...change },
  }));
}

export function dismissTimeZoneNotice(): AppThunk {
  return updateNotices({ hasTimeZoneNotice: false });
}

export function dismissExactAlarmNotice(): AppThunk {
  return updateNotices({ isExactAlarmNoticeDismissed: true });
}
