import { z } from 'zod';

import { fromWallClockMs, MS_PER_HOUR, toWallClockMs, WEEKDAYS } from '../dates/localDate';
import type { LocalTime } from '../dates/localDate';
import { MAX_NOTE_LENGTH } from '../readings/types';

import { FREQUENCIES, MAX_DOSAGE_LENGTH, MAX_MEDICATION_NAME_LENGTH } from './types';
import type { Medication } from './types';

const ERROR_CODES = [
  'nameRequired',
  'textTooLong',
  'weekdayRequired',
  'timeRequired',
  'timeRepeated',
] as const;
type ErrorCode = (typeof ERROR_CODES)[number];

const SUGGESTED_TIMES = ['08:00', '20:00', '14:00'];

export const MEDICATION_FORM_SCHEMA = z
  .object({
    name: z.string().trim().min(1, 'nameRequired').max(MAX_MEDICATION_NAME_LENGTH, 'textTooLong'),
    dosage: z.string().trim().max(MAX_DOSAGE_LENGTH, 'textTooLong'),
    frequency: z.enum(FREQUENCIES),
    weekdays: z.array(z.literal(WEEKDAYS)),
    reminderTimes: z.array(z.string()),
    notes: z.string().trim().max(MAX_NOTE_LENGTH, 'textTooLong'),
    active: z.boolean(),
  })
  .superRefine(({ frequency, weekdays, reminderTimes }, context) => {
    function addError(field: string, message: ErrorCode): void {
      context.addIssue({ code: 'custom', path: [field], message });
    }
    if (frequency === 'asNeeded') return;
    if (frequency === 'weekdays' && weekdays.length === 0) addError('weekdays', 'weekdayRequired');
    if (reminderTimes.length === 0) addError('reminderTimes', 'timeRequired');
    if (new Set(reminderTimes).size < reminderTimes.length)
      addError('reminderTimes', 'timeRepeated');
  });

export type MedicationFormValues = z.infer<typeof MEDICATION_FORM_SCHEMA>;

export function parseErrorCode(message: string | undefined): ErrorCode | undefined {
  return ERROR_CODES.find((code) => code === message);
}

/** Returns a starting value for the picker that is not in the list, where one is left. */
export function suggestReminderTime(times: readonly LocalTime[]): LocalTime {
  const unusedTime = SUGGESTED_TIMES.find((time) => !times.includes(time));
  return (
    unusedTime ?? fromWallClockMs(toWallClockMs('2001-01-01', times.at(-1)) + MS_PER_HOUR).time
  );
}

export function createMedicationFormValues(medication?: Medication): MedicationFormValues {
  return {
    name: medication?.name ?? '',
    dosage: medication?.dosage ?? '',
    frequency: medication?.frequency ?? 'daily',
    weekdays: medication?.weekdays ?? [],
    reminderTimes: medication?.reminderTimes.length
      ? medication.reminderTimes
      : [suggestReminderTime([])],
    notes: medication?.notes ?? '',
    active: medication?.active ?? true,
  };
}
