import { createSelector } from '@reduxjs/toolkit';

import { addDays } from '../../domain/dates/localDate';
import type { LocalDate } from '../../domain/dates/localDate';
import { getDateRange, listDates } from '../../domain/dates/period';
import { calculateAdherence } from '../../domain/doses/adherence';
import { DOSE_SCHEME } from '../../domain/doses/partitionScheme';
import { hasReminders, isScheduledDose } from '../../domain/doses/schedule';
import type { DoseDiary } from '../../domain/doses/synchronization';
import { getRecordsInRange } from '../../domain/partitions';
import type { ReminderStatus } from '../slices/reminderStatusSlice';
import type { RootState } from '../types';

export function selectMedications(state: RootState): DoseDiary['medications'] {
  return state.diary.medications;
}

export function selectMedicationChanges(state: RootState): DoseDiary['medicationChanges'] {
  return state.diary.medicationChanges;
}

export function selectDoses(state: RootState): DoseDiary['doses'] {
  return state.diary.doses;
}

export function selectDoseSynchronization(state: RootState): DoseDiary['doseSynchronization'] {
  return state.diary.doseSynchronization;
}

export function selectReminderStatus(state: RootState): ReminderStatus {
  return state.reminderStatus;
}

export function selectHasReminders(state: RootState): boolean {
  return state.diary.medications.some(hasReminders);
}

function getTodayArgument(_state: RootState, today: LocalDate): LocalDate {
  return today;
}

/** Today's scheduled doses, after those of yesterday that are still open or were answered today. */
export const selectTodaysDoses = createSelector([selectDoses, getTodayArgument], (doses, today) =>
  getRecordsInRange(doses, { startDate: addDays(today, -1), endDate: today }, DOSE_SCHEME)
    .filter(isScheduledDose)
    .filter(
      (dose) =>
        dose.localDate === today || dose.status === 'pending' || dose.actedAt?.startsWith(today),
    ),
);

export const selectWeekAdherence = createSelector(
  [selectDoses, getTodayArgument],
  (doses, today) => {
    const range = getDateRange('week', today);
    const weekDoses = getRecordsInRange(doses, range, DOSE_SCHEME).filter(isScheduledDose);
    const days = listDates(range).map((date) => {
      const dayDoses = weekDoses.filter((dose) => dose.localDate === date);
      const { takenCount } = calculateAdherence(dayDoses);
      return { date, takenShare: takenCount / Math.max(1, dayDoses.length) };
    });
    return { adherence: calculateAdherence(weekDoses), days };
  },
);
