import { resolveEpochMs } from '../src/domain/dates/timestamp';
import { getTimeZone } from '../src/domain/dates/timeZone';
import { applyMedicationSave } from '../src/domain/doses/editing';
import { DOSE_SCHEME } from '../src/domain/doses/partitionScheme';
import { answerDose } from '../src/domain/doses/status';
import { reconcileDoses } from '../src/domain/doses/synchronization';
import { INITIAL_DOSE_SYNCHRONIZATION } from '../src/domain/doses/types';
import { changePartitions } from '../src/domain/partitions';

export const TASHKENT = 'Asia/Tashkent';
export const NEW_YORK = 'America/New_York';
export const BERLIN = 'Europe/Berlin';

export const EMPTY_DOSE_DIARY = {
  medications: [],
  medicationChanges: [],
  doses: {},
  doseSynchronization: INITIAL_DOSE_SYNCHRONIZATION,
};

/** Parses a wall-clock time such as `2027-01-12 07:00`. */
export function parseTime(text, timeZoneId = TASHKENT) {
  const [date, time] = text.split(' ');
  const timeZone = getTimeZone(timeZoneId);
  return { epochMs: resolveEpochMs(date, time, timeZone), timeZone };
}

export function createMedicationInput(overrides = {}) {
  return {
    id: 'amlodipine',
    name: 'Amlodipine',
    dosage: '5 mg',
    frequency: 'daily',
    weekdays: [],
    reminderTimes: ['08:00'],
    notes: '',
    active: true,
    ...overrides,
  };
}

let idCount = 0;

export function createEditContext(now) {
  return { now, createId: () => `id-${idCount++}` };
}

export function saveInto(diary, now, overrides = {}) {
  return applyMedicationSave(diary, createMedicationInput(overrides), createEditContext(now));
}

export function listDoses(diary, date?) {
  const doses = Object.keys(diary.doses)
    .sort()
    .flatMap((partitionKey) => diary.doses[partitionKey]);
  return date ? doses.filter((dose) => dose.localDate === date) : doses;
}

/** Returns entries such as `08:00 pending`. */
export function describeDoses(diary, date) {
  return listDoses(diary, date).map((dose) => `${dose.reminderTime} ${dose.status}`);
}

export function takeDose(storedDiary, now, doseId) {
  const diary = reconcileDoses(storedDiary, now);
  const dose = listDoses(diary).find(({ id }) => id === doseId);
  const saved = [answerDose(dose, 'taken', now)];
  return { ...diary, doses: changePartitions(diary.doses, { saved }, DOSE_SCHEME) };
}
