import { addDays, getWeekday, WEEKDAYS } from '../dates/localDate';
import type { LocalDate, LocalTime, Weekday } from '../dates/localDate';
import { resolveEpochMs } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';
import { listPendingDoses } from '../doses/queries';
import {
  getScheduleOnDate,
  hasReminders,
  isScheduledDose,
  listScheduledWeekdays,
} from '../doses/schedule';
import { isUpcoming } from '../doses/status';
import type { DoseDiary } from '../doses/synchronization';
import type { Medication } from '../doses/types';

import { DAYS_PER_WEEK, getNextOccurrence } from './occurrences';
import type { NotificationTrigger } from './types';

/** How far one-off reminders replace a weekly one after a schedule change. */
const MAX_REPLACEMENT_WEEK_COUNT = 12;

/** A dose notification before it has text. */
export interface DoseReminder {
  trigger: NotificationTrigger;
  time: LocalTime;
  /** Null when the trigger repeats. */
  date: LocalDate | null;
  medications: Medication[];
  /** False when it also fires on a day when not all of its medications are due. */
  isAlwaysDue: boolean;
  /** Why a weekly reminder is suspended. Set on the last one-off reminder that replaces it. */
  suspensionCause?: 'earlyAnswer' | 'scheduleChange';
}

/** One time of day, for one medication or for all that share it. */
export interface TimeSlot {
  time: LocalTime;
  /** The medications whose current schedule has this time. */
  medications: Medication[];
  /** The medications with an upcoming pending dose at this time, by date. */
  pendingByDate: Map<LocalDate, Medication[]>;
}

/** Returns the slots in order of time. Only active, scheduled medications appear in them. */
export function listTimeSlots(
  { medications, doses }: Pick<DoseDiary, 'medications' | 'doses'>,
  now: ZonedTime,
  isMerged: boolean,
): TimeSlot[] {
  const slots = new Map<string, TimeSlot>();
  function getSlot(medication: Medication, time: LocalTime): TimeSlot {
    const key = isMerged ? time : `${time}/${medication.id}`;
    const slot = slots.get(key) ?? { time, medications: [], pendingByDate: new Map() };
    slots.set(key, slot);
    return slot;
  }

  const upcomingDoses = listPendingDoses(doses)
    .filter(isScheduledDose)
    .filter((dose) => isUpcoming(dose, now.epochMs));
  for (const medication of medications.filter(hasReminders)) {
    for (const time of medication.reminderTimes) {
      getSlot(medication, time).medications.push(medication);
    }
    for (const { medicationId, localDate, reminderTime } of upcomingDoses) {
      if (medicationId !== medication.id) continue;
      const { pendingByDate } = getSlot(medication, reminderTime);
      pendingByDate.set(localDate, [...(pendingByDate.get(localDate) ?? []), medication]);
    }
  }
  return [...slots.values()].sort((first, second) => first.time.localeCompare(second.time));
}

function listMedicationsOnWeekday(slot: TimeSlot, weekday: Weekday): Medication[] {
  return slot.medications.filter((medication) =>
    listScheduledWeekdays(medication).includes(weekday),
  );
}

function isSameList(first: Medication[], second: Medication[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

function createOneOffReminders(
  time: LocalTime,
  date: LocalDate,
  medications: Medication[],
  now: ZonedTime,
): DoseReminder[] {
  if (medications.length === 0) return [];
  const epochMs = resolveEpochMs(date, time, now.timeZone);
  return [{ trigger: { type: 'date', epochMs }, time, date, medications, isAlwaysDue: true }];
}

/**
 * Returns one weekly reminder per weekday. A repeating request cannot omit one occurrence, so where
 * the next one differs from the schedule, one-off reminders cover it and the following week.
 */
export function createWeeklyReminders(slot: TimeSlot, now: ZonedTime): DoseReminder[] {
  const { time } = slot;
  return WEEKDAYS.flatMap((weekday) => {
    const trigger = { type: 'weekly', weekday, time } as const;
    const { date } = getNextOccurrence(trigger, now);
    const medications = listMedicationsOnWeekday(slot, weekday);
    const pendingMedications = slot.pendingByDate.get(date) ?? [];
    if (medications.length > 0 && isSameList(medications, pendingMedications)) {
      return { trigger, time, date: null, medications, isAlwaysDue: true };
    }
    const hasScheduleChange = [...medications, ...pendingMedications].some(
      (medication) => getScheduleOnDate(medication, date) !== medication,
    );
    const suspensionCause = hasScheduleChange ? 'scheduleChange' : 'earlyAnswer';
    return [
      ...createOneOffReminders(time, date, pendingMedications, now),
      ...createOneOffReminders(time, addDays(date, DAYS_PER_WEEK), medications, now).map(
        (reminder): DoseReminder => ({ ...reminder, suspensionCause }),
      ),
    ];
  });
}

/**
 * Spends the spare capacity on further weeks of the reminders that a schedule change suspended,
 * since a user who only reads the notifications may not open the app again.
 */
export function extendSuspendedReminders(
  reminders: DoseReminder[],
  capacity: number,
  now: ZonedTime,
): DoseReminder[] {
  const suspendedCount = reminders.filter(
    ({ suspensionCause }) => suspensionCause === 'scheduleChange',
  ).length;
  if (suspendedCount === 0) return reminders;
  const extraWeekCount = Math.floor((capacity - reminders.length) / suspendedCount);
  const weekCount = Math.min(1 + extraWeekCount, MAX_REPLACEMENT_WEEK_COUNT);

  return reminders.flatMap((reminder) => {
    const { time, date, medications, suspensionCause } = reminder;
    if (suspensionCause !== 'scheduleChange' || date === null) return reminder;
    return Array.from({ length: weekCount }, (_, index) => addDays(date, index * DAYS_PER_WEEK))
      .flatMap((laterDate) => createOneOffReminders(time, laterDate, medications, now))
      .map((oneOff, index) => (index === weekCount - 1 ? { ...oneOff, suspensionCause } : oneOff));
  });
}

/** Returns null unless something is due at the slot's time on every weekday. */
export function createDailyReminder(slot: TimeSlot, now: ZonedTime): DoseReminder | null {
  const { time } = slot;
  if (WEEKDAYS.some((weekday) => listMedicationsOnWeekday(slot, weekday).length === 0)) return null;

  const trigger = { type: 'daily', time } as const;
  const firstDate = getNextOccurrence(trigger, now).date;
  const dates = WEEKDAYS.map((_, dayIndex) => addDays(firstDate, dayIndex));
  const isAlwaysDue = dates.every(
    (date) =>
      isSameList(slot.medications, listMedicationsOnWeekday(slot, getWeekday(date))) &&
      isSameList(slot.medications, slot.pendingByDate.get(date) ?? []),
  );
  // A medication that leaves this time tomorrow still has today's dose here.
  const medications = [...new Set([slot.medications, ...slot.pendingByDate.values()].flat())];
  return { trigger, time, date: null, medications, isAlwaysDue };
}
