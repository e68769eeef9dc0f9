import {
  createMedicationFormValues,
  MEDICATION_FORM_SCHEMA,
  suggestReminderTime,
} from '../medicationForm';

function listErrorCodes(overrides) {
  const values = { ...createMedicationFormValues(), name: 'Amlodipine', ...overrides };
  return MEDICATION_FORM_SCHEMA.safeParse(values).error?.issues.map(({ message }) => message) ?? [];
}

it.each([
  [{ name: '   ' }, 'nameRequired'],
  [{ name: 'a'.repeat(81) }, 'textTooLong'],
  [{ dosage: 'a'.repeat(41) }, 'textTooLong'],
  [{ frequency: 'weekdays' }, 'weekdayRequired'],
  [{ reminderTimes: [] }, 'timeRequired'],
  [{ reminderTimes: ['08:00', '08:00'] }, 'timeRepeated'],
])('refuses %j with %s', (overrides, errorCode) => {
  expect(listErrorCodes(overrides)).toEqual([errorCode]);
});

it('accepts an as-needed medication without times', () => {
  expect(listErrorCodes({ frequency: 'asNeeded', reminderTimes: [] })).toEqual([]);
});

it.each([
  [['08:00'], '20:00'],
  [['08:00', '14:00', '20:00'], '21:00'],
])('after %j suggests %s', (times, expected) => {
  expect(suggestReminderTime(times)).toBe(expected);
});
