import { MS_PER_MINUTE } from '../dates/localDate';
import type { ZonedTime } from '../dates/timeZone';
import { hasReminders } from '../doses/schedule';
import { isAnswered } from '../doses/status';
import type { DoseDiary } from '../doses/synchronization';
import type { DoseLog, Medication } from '../doses/types';

import type { DoseReminder } from './doseReminders';
import { findSubjectDoses } from './responses';
import type { NotificationRequest } from './types';

export const SNOOZE_MINUTES = 15;

export interface Snooze {
  doses: DoseLog[];
  epochMs: number;
}

export function createSnooze(doses: DoseLog[], now: ZonedTime): Snooze {
  return { doses, epochMs: now.epochMs + SNOOZE_MINUTES * MS_PER_MINUTE };
}

/** Snoozes are not stored in the diary; the scheduled requests are their only record. */
export function readSnoozes(
  requests: readonly NotificationRequest[],
  doses: DoseDiary['doses'],
): Snooze[] {
  return requests.flatMap(({ subject, trigger }) =>
    subject.type === 'snooze' && trigger.type === 'date'
      ? { doses: findSubjectDoses(doses, subject), epochMs: trigger.epochMs }
      : [],
  );
}

/** Returns the medications that still expect an answer to one of the doses. */
export function listAwaitedMedications(
  doses: readonly DoseLog[],
  medications: readonly Medication[],
): Medication[] {
  return medications.filter(
    (medication) =>
      hasReminders(medication) &&
      doses.some((dose) => dose.medicationId === medication.id && !isAnswered(dose)),
  );
}

/** Snoozes of one date and time are merged, and the last in the list sets the delivery time. */
export function createSnoozeReminders(
  snoozes: readonly Snooze[],
  medications: readonly Medication[],
): DoseReminder[] {
  const reminders = new Map<string, DoseReminder>();
  for (const { doses, epochMs } of snoozes) {
    const [firstDose] = doses;
    const awaitedMedications = listAwaitedMedications(doses, medications);
    if (!firstDose?.reminderTime || awaitedMedications.length === 0) continue;
    const { localDate: date, reminderTime: time } = firstDose;
    const key = `${date}/${time}`;
    const earlierMedications = reminders.get(key)?.medications ?? [];
    reminders.set(key, {
      trigger: { type: 'date', epochMs },
      time,
      date,
      medications: medications.filter(
        (medication) =>
          awaitedMedications.includes(medication) || earlierMedications.includes(medication),
      ),
      isAlwaysDue: true,
    });
  }
  return [...reminders.values()];
}
