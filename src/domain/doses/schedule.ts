import { getWeekday, WEEKDAYS } from '../dates/localDate';
import type { LocalDate, LocalTime, Weekday } from '../dates/localDate';
import { listDates } from '../dates/period';
import type { DateRange } from '../dates/period';
import { resolveTimestamp } from '../dates/timestamp';
import type { Timestamp } from '../dates/timestamp';
import type { TimeZone } from '../dates/timeZone';

import type { DoseLog, Medication, Schedule } from './types';

export interface ScheduledDose extends DoseLog {
  reminderTime: LocalTime;
  scheduledAt: Timestamp;
}

export function isScheduledDose(dose: DoseLog): dose is ScheduledDose {
  return dose.scheduledAt !== null;
}

/** The id holds the dose's whole identity, so a repeated generation cannot duplicate it. */
export function createDoseId(medicationId: string, date: LocalDate, time: LocalTime): string {
  return `${medicationId}/${date}/${time}`;
}

export function hasReminders(medication: Pick<Medication, 'active' | 'frequency'>): boolean {
  return medication.active && medication.frequency !== 'asNeeded';
}

export function listScheduledWeekdays({ frequency, weekdays }: Schedule): readonly Weekday[] {
  if (frequency === 'asNeeded') return [];
  return frequency === 'daily' ? WEEKDAYS : weekdays;
}

export function getScheduleOnDate(medication: Medication, date: LocalDate): Schedule {
  const { previousSchedule } = medication;
  return previousSchedule && date <= previousSchedule.endDate ? previousSchedule : medication;
}

export function listReminderTimes(medication: Medication, date: LocalDate): LocalTime[] {
  if (!hasReminders(medication)) return [];
  const schedule = getScheduleOnDate(medication, date);
  return listScheduledWeekdays(schedule).includes(getWeekday(date)) ? schedule.reminderTimes : [];
}

/** Returns a pending dose for each reminder in the range; none for a paused medication. */
export function generateDoses(
  medication: Medication,
  range: DateRange,
  timeZone: TimeZone,
): ScheduledDose[] {
  return listDates(range).flatMap((date) =>
    listReminderTimes(medication, date).map((time) => ({
      id: createDoseId(medication.id, date, time),
      medicationId: medication.id,
      medicationName: medication.name,
      dosage: medication.dosage,
      localDate: date,
      reminderTime: time,
      scheduledAt: resolveTimestamp(date, time, timeZone),
      status: 'pending',
      actedAt: null,
      // Only the user's answer advances updatedAt, so it wins a merge against a generated log.
      updatedAt: medication.updatedAt,
    })),
  );
}
