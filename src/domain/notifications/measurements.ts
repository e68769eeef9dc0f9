import type { MeasurementReminder } from '../monitoring/reminders';

export function createMeasurementIdentifier({
  planId,
  date,
  dayPart,
}: MeasurementReminder): string {
  return ['measurement', date, dayPart, planId].join('/');
}

/** True when the request with this identifier belongs to a session that can still be measured. */
export function hasUnfinishedSession(
  identifier: string,
  reminders: readonly MeasurementReminder[],
): boolean {
  return reminders.some((reminder) => createMeasurementIdentifier(reminder) === identifier);
}
