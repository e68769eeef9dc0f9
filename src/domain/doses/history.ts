import type { LocalDate } from '../dates/localDate';
import { isDateInRange } from '../dates/period';
import type { DateRange } from '../dates/period';
import { getLocalDate } from '../dates/timestamp';
import { getRecordsInRange } from '../partitions';

import { calculateAdherence } from './adherence';
import type { Adherence } from './adherence';
import { DOSE_SCHEME } from './partitionScheme';
import type { DoseDiary } from './synchronization';
import type { DoseLog, MedicationChange } from './types';

export interface HistoryDay {
  date: LocalDate;
  changes: MedicationChange[];
  doses: DoseLog[];
}

export interface DoseHistory {
  /** Newest first. */
  days: HistoryDay[];
  adherence: Adherence;
}

interface HistoryFilter {
  range: DateRange;
  /** Null selects every medication. */
  medicationId: string | null;
  today: LocalDate;
}

/** Pending doses of later days are left out. */
export function createDoseHistory(
  diary: Pick<DoseDiary, 'doses' | 'medicationChanges'>,
  { range, medicationId, today }: HistoryFilter,
): DoseHistory {
  const isSelected = (record: { medicationId: string }): boolean =>
    medicationId === null || record.medicationId === medicationId;
  const days = new Map<LocalDate, HistoryDay>();
  function getDay(date: LocalDate): HistoryDay {
    const day = days.get(date) ?? { date, changes: [], doses: [] };
    days.set(date, day);
    return day;
  }

  const doses = getRecordsInRange(diary.doses, range, DOSE_SCHEME).filter(
    (dose) => isSelected(dose) && (dose.localDate <= today || dose.status !== 'pending'),
  );
  for (const dose of doses) getDay(dose.localDate).doses.push(dose);
  for (const change of diary.medicationChanges.filter(isSelected)) {
    const date = getLocalDate(change.changedAt);
    if (isDateInRange(date, range)) getDay(date).changes.push(change);
  }
  return {
    days: [...days.values()].sort((first, second) => (first.date < second.date ? 1 : -1)),
    adherence: calculateAdherence(doses),
  };
}
