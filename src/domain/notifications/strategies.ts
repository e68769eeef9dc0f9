import type { ZonedTime } from '../dates/timeZone';
import type { DoseDiary } from '../doses/synchronization';
import type { Medication } from '../doses/types';

import {
  createDailyReminder,
  createWeeklyReminders,
  extendSuspendedReminders,
  listTimeSlots,
} from './doseReminders';
import type { DoseReminder, TimeSlot } from './doseReminders';
import { getNextOccurrence } from './occurrences';

export interface ReminderSelection {
  reminders: DoseReminder[];
  /** Medications with at least one reminder that exceeds the capacity. */
  uncoveredMedications: Medication[];
}

/** Lower values are kept first: a daily reminder covers seven doses, and then the soonest. */
function getPriority({ trigger }: DoseReminder, now: ZonedTime): number {
  if (trigger.type === 'daily') return 0;
  return trigger.type === 'date' ? trigger.epochMs : getNextOccurrence(trigger, now).epochMs;
}

function createCompactReminders(
  slots: TimeSlot[],
  capacity: number,
  now: ZonedTime,
): DoseReminder[] {
  const options = slots.map((slot) => ({
    daily: createDailyReminder(slot, now),
    weekly: createWeeklyReminders(slot, now),
  }));
  let spareCount = options.reduce(
    (count, { daily, weekly }) => count - (daily ? 1 : weekly.length),
    capacity,
  );
  return options.flatMap(({ daily, weekly }) => {
    if (!daily) return weekly;
    // Weekly reminders can omit an answered dose, so spare requests go where that matters.
    const extraCount = weekly.length - 1;
    if (daily.isAlwaysDue || extraCount > spareCount) return daily;
    spareCount -= extraCount;
    return weekly;
  });
}

/** Returns the reminders of the first strategy that needs at most `capacity` requests. */
export function selectDoseReminders(
  diary: Pick<DoseDiary, 'medications' | 'doses'>,
  { capacity, showsMedicineNames }: { capacity: number; showsMedicineNames: boolean },
  now: ZonedTime,
): ReminderSelection {
  // Without names, separate notifications for one time could not be told apart.
  for (const isMerged of showsMedicineNames ? [false, true] : [true]) {
    const slots = listTimeSlots(diary, now, isMerged);
    const reminders = slots.flatMap((slot) => createWeeklyReminders(slot, now));
    if (reminders.length <= capacity) {
      return {
        reminders: extendSuspendedReminders(reminders, capacity, now),
        uncoveredMedications: [],
      };
    }
  }

  const reminders = createCompactReminders(listTimeSlots(diary, now, true), capacity, now)
    .map((reminder) => ({ reminder, priority: getPriority(reminder, now) }))
    .sort((first, second) => first.priority - second.priority)
    .map(({ reminder }) => reminder);
  const uncoveredMedications = reminders.slice(capacity).flatMap(({ medications }) => medications);
  return {
    reminders: extendSuspendedReminders(reminders.slice(0, capacity), capacity, now),
    uncoveredMedications: [...new Set(uncoveredMedications)],
  };
}
