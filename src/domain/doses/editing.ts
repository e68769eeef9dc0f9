import { addDays } from '../dates/localDate';
import type { LocalDate } from '../dates/localDate';
import { getToday, toInstant, toTimestamp } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';

import { listDosesFrom } from './queries';
import { getScheduleOnDate, listScheduledWeekdays } from './schedule';
import { isAnswered, isUpcoming } from './status';
import { MAX_DATE_SHIFT_DAYS, reconcileDoses } from './synchronization';
import type { DoseDiary } from './synchronization';
import type {
  Medication,
  MedicationChange,
  MedicationChangeType,
  PreviousSchedule,
  Schedule,
} from './types';

export type MedicationInput = Omit<Medication, 'previousSchedule' | 'createdAt' | 'updatedAt'>;

export interface EditContext {
  now: ZonedTime;
  createId: () => string;
}

function normalizeSchedule({ frequency, weekdays, reminderTimes }: Schedule): Schedule {
  return {
    frequency,
    weekdays: frequency === 'weekdays' ? [...new Set(weekdays)].sort() : [],
    reminderTimes: frequency === 'asNeeded' ? [] : [...new Set(reminderTimes)].sort(),
  };
}

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  const [firstKey, secondKey] = [first, second]
    .map(normalizeSchedule)
    .map((schedule) => [listScheduledWeekdays(schedule), schedule.reminderTimes].join('/'));
  return firstKey === secondKey;
}

/** Returns today, or the day after the last date with a due or answered dose of the medication. */
export function getScheduleChangeDate(
  doses: DoseDiary['doses'],
  medicationId: string,
  now: ZonedTime,
): LocalDate {
  const today = getToday(now);
  // Later dates hold answers only when they were given under a clock that ran ahead.
  const lastDate = addDays(today, MAX_DATE_SHIFT_DAYS);
  const startedDose = listDosesFrom(doses, today)
    .filter((dose) => dose.medicationId === medicationId && dose.localDate <= lastDate)
    .filter((dose) => isAnswered(dose) || !isUpcoming(dose, now.epochMs))
    .at(-1);
  return startedDose ? addDays(startedDose.localDate, 1) : today;
}

function getPreviousSchedule(
  stored: Medication,
  schedule: Schedule,
  doses: DoseDiary['doses'],
  now: ZonedTime,
): PreviousSchedule | null {
  if (isSameSchedule(stored, schedule)) return stored.previousSchedule;
  const endDate = addDays(getScheduleChangeDate(doses, stored.id, now), -1);
  return { ...normalizeSchedule(getScheduleOnDate(stored, endDate)), endDate };
}

function listChangeTypes(
  stored: Medication | undefined,
  medication: Medication,
  changes: readonly MedicationChange[],
): MedicationChangeType[] {
  if (!stored) return medication.active ? ['started'] : [];
  const hasStarted =
    stored.active || changes.some(({ medicationId }) => medicationId === stored.id);
  if (!hasStarted) return medication.active ? ['started'] : [];
  const types: MedicationChangeType[] = [];
  if (stored.dosage !== medication.dosage) types.push('dosageChanged');
  if (stored.active !== medication.active) types.push(medication.active ? 'resumed' : 'paused');
  return types;
}

function createChange(
  type: MedicationChangeType,
  medication: Medication,
  previousDosage: string | null,
  { now, createId }: EditContext,
): MedicationChange {
  return {
    id: createId(),
    medicationId: medication.id,
    medicationName: medication.name,
    type,
    dosage: medication.dosage,
    previousDosage: type === 'dosageChanged' ? previousDosage : null,
    changedAt: toTimestamp(now),
    updatedAt: toInstant(now.epochMs),
  };
}

/** The diary must be synchronized to now, so that the edit reaches only future doses. */
function applyEdit(
  diary: DoseDiary,
  medications: readonly Medication[],
  newChanges: MedicationChange[],
  now: ZonedTime,
): DoseDiary {
  const { medicationChanges, doseSynchronization } = diary;
  const editedDiary = {
    ...diary,
    medications,
    medicationChanges:
      newChanges.length > 0 ? [...medicationChanges, ...newChanges] : medicationChanges,
    doseSynchronization: {
      ...doseSynchronization,
      synchronizedAt: toInstant(now.epochMs),
      timeZoneId: now.timeZone.id,
    },
  };
  return reconcileDoses(editedDiary, now);
}

/** Adds the medication, or replaces the one with its id, and updates its future doses. */
export function applyMedicationSave(
  storedDiary: DoseDiary,
  input: MedicationInput,
  context: EditContext,
): DoseDiary {
  const { now } = context;
  const diary = reconcileDoses(storedDiary, now);
  const stored = diary.medications.find(({ id }) => id === input.id);
  const updatedAt = toInstant(now.epochMs);
  const medication: Medication = {
    ...input,
    ...normalizeSchedule(input),
    previousSchedule: stored ? getPreviousSchedule(stored, input, diary.doses, now) : null,
    createdAt: stored?.createdAt ?? updatedAt,
    updatedAt,
  };
  const medications = stored
    ? diary.medications.map((other) => (other === stored ? medication : other))
    : [...diary.medications, medication];
  const changes = listChangeTypes(stored, medication, diary.medicationChanges).map((type) =>
    createChange(type, medication, stored?.dosage ?? null, context),
  );
  return applyEdit(diary, medications, changes, now);
}

/** Removes the medication and its future doses. Its other logs stay. */
export function applyMedicationDeletion(
  storedDiary: DoseDiary,
  medicationId: string,
  context: EditContext,
): DoseDiary {
  const diary = reconcileDoses(storedDiary, context.now);
  const stored = diary.medications.find(({ id }) => id === medicationId);
  if (!stored) return diary;
  const medications = diary.medications.filter((other) => other !== stored);
  const changes = [createChange('stopped', stored, null, context)];
  return applyEdit(diary, medications, changes, context.now);
}
