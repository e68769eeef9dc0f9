import { MS_PER_HOUR } from '../dates/localDate';
import type { LocalTime } from '../dates/localDate';
import { resolveEpochMs } from '../dates/timestamp';
import type { DayPart } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';
import type { DoseDiary } from '../doses/synchronization';
import type { Medication } from '../doses/types';
import type { MeasurementReminder } from '../monitoring/reminders';

import type { DoseReminder } from './doseReminders';
import { createMeasurementIdentifier, hasUnfinishedSession } from './measurements';
import { findSubjectDoses } from './responses';
import { createSnoozeReminders, listAwaitedMedications, readSnoozes } from './snoozes';
import type { Snooze } from './snoozes';
import { selectDoseReminders } from './strategies';
import type { DoseSubject, NotificationRequest, NotificationText } from './types';

const RESERVED_SNOOZE_COUNT = 4;
/** An inexact Android alarm can fire this late. */
const MAX_ALARM_DELAY_MS = MS_PER_HOUR;

export interface NotificationFormatter {
  formatNamedDose: (medications: readonly Medication[], time: LocalTime) => NotificationText;
  formatUnnamedDose: (time: LocalTime) => NotificationText;
  /** For a request that can fire when its doses are answered; it must not say to take them. */
  formatDoseCheck: (time: LocalTime) => NotificationText;
  /** Adds that the app must be opened for the reminder to continue. */
  formatLastReminder: (text: NotificationText) => NotificationText;
  formatMeasurement: (dayPart: DayPart) => NotificationText;
}

export interface PlanInput extends Pick<DoseDiary, 'medications' | 'doses'> {
  scheduledRequests: readonly NotificationRequest[];
  newSnoozes: readonly Snooze[];
  measurementReminders: readonly MeasurementReminder[];
  showsMedicineNames: boolean;
  requestLimit: number;
  formatter: NotificationFormatter;
  now: ZonedTime;
}

export interface NotificationPlan {
  requests: NotificationRequest[];
  uncoveredMedications: Medication[];
}

function formatReminder(reminder: DoseReminder, input: PlanInput): NotificationText {
  const { formatter, showsMedicineNames } = input;
  if (!reminder.isAlwaysDue) return formatter.formatDoseCheck(reminder.time);
  const text = showsMedicineNames
    ? formatter.formatNamedDose(reminder.medications, reminder.time)
    : formatter.formatUnnamedDose(reminder.time);
  return reminder.suspensionCause ? formatter.formatLastReminder(text) : text;
}

function createDoseRequest(
  type: DoseSubject['type'],
  reminder: DoseReminder,
  input: PlanInput,
): NotificationRequest {
  const { trigger, time, date } = reminder;
  const medicationIds = reminder.medications.map(({ id }) => id);
  const day = trigger.type === 'weekly' ? trigger.weekday : (date ?? 'daily');
  return {
    // No two requests of one day and time share a medication, so the first id is unique.
    identifier: [type, day, time, medicationIds[0]].join('/'),
    ...formatReminder(reminder, input),
    trigger,
    subject: { type, medicationIds, time, date },
    timeZoneId: input.now.timeZone.id,
  };
}

/** Returns the requests of the reminders whose time is still ahead. */
function createMeasurementRequests({
  measurementReminders,
  formatter,
  now,
}: PlanInput): NotificationRequest[] {
  return measurementReminders.flatMap((reminder) => {
    const epochMs = resolveEpochMs(reminder.date, reminder.time, now.timeZone);
    if (epochMs <= now.epochMs) return [];
    return {
      identifier: createMeasurementIdentifier(reminder),
      ...formatter.formatMeasurement(reminder.dayPart),
      trigger: { type: 'date', epochMs },
      subject: { type: 'measurement' },
      timeZoneId: now.timeZone.id,
    };
  });
}

/** True for a one-off request that is past its time, has not fired yet and is still needed. */
function isAwaitingDelivery(
  { identifier, trigger, subject, timeZoneId }: NotificationRequest,
  { doses, medications, measurementReminders, now }: PlanInput,
): boolean {
  if (trigger.type !== 'date' || subject.type === 'snooze') return false;
  const delayMs = now.epochMs - trigger.epochMs;
  if (delayMs < 0 || delayMs > MAX_ALARM_DELAY_MS || timeZoneId !== now.timeZone.id) return false;
  if (subject.type === 'measurement') return hasUnfinishedSession(identifier, measurementReminders);
  const awaitedMedications = listAwaitedMedications(findSubjectDoses(doses, subject), medications);
  return awaitedMedications.length === subject.medicationIds.length;
}

/** Returns every request that should be scheduled now. The doses must be synchronized. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { scheduledRequests, showsMedicineNames, requestLimit } = input;
  const snoozes = [...readSnoozes(scheduledRequests, input.doses), ...input.newSnoozes];
  const imminentRequests = [
    ...scheduledRequests.filter((request) => isAwaitingDelivery(request, input)),
    ...createSnoozeReminders(snoozes, input.medications).map((reminder) =>
      createDoseRequest('snooze', reminder, input),
    ),
  ];
  const measurementRequests = createMeasurementRequests(input);
  const reservedCount =
    Math.max(RESERVED_SNOOZE_COUNT, imminentRequests.length) + measurementRequests.length;
  const { reminders, uncoveredMedications } = selectDoseReminders(
    input,
    { capacity: Math.max(0, requestLimit - reservedCount), showsMedicineNames },
    input.now,
  );
  const requests = [
    ...imminentRequests,
    ...reminders.map((reminder) => createDoseRequest('dose', reminder, input)),
    ...measurementRequests,
  ];
  return { requests: requests.slice(0, requestLimit), uncoveredMedications };
}
