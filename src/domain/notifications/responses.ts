import { MS_PER_MINUTE } from '../dates/localDate';
import type { LocalDate } from '../dates/localDate';
import { getDeviceTimeZone } from '../dates/timeZone';
import type { TimeZone, ZonedTime } from '../dates/timeZone';
import { findDose } from '../doses/queries';
import { createDoseId } from '../doses/schedule';
import { isUpcoming } from '../doses/status';
import type { DoseLog } from '../doses/types';
import type { Partitions } from '../partitions';

import { getLatestOccurrence } from './occurrences';
import type { DeliveredNotification, DoseSubject, NotificationRequest } from './types';

/** A notification can be stamped slightly before the minute of its trigger. */
const EARLY_DELIVERY_TOLERANCE_MS = MS_PER_MINUTE;

function getDoseDate(
  { request, deliveredAtMs }: DeliveredNotification,
  subject: DoseSubject,
  timeZone: TimeZone,
): LocalDate | null {
  const { trigger, timeZoneId } = request;
  if (trigger.type === 'date') return subject.date;
  // After a zone change, Android fires once more in the request's zone. The zone in which the
  // notification fired is the one whose occurrence is closest to the delivery.
  const epochMs = deliveredAtMs + EARLY_DELIVERY_TOLERANCE_MS;
  const current = getLatestOccurrence(trigger, { epochMs, timeZone });
  const original = getLatestOccurrence(trigger, {
    epochMs,
    timeZone: getDeviceTimeZone(timeZoneId),
  });
  return original.epochMs > current.epochMs ? original.date : current.date;
}

export function findSubjectDoses(
  doses: Partitions<DoseLog>,
  { medicationIds, date, time }: DoseSubject,
): DoseLog[] {
  if (date === null) return [];
  return medicationIds.flatMap(
    (medicationId) =>
      findDose(doses, { id: createDoseId(medicationId, date, time), localDate: date }) ?? [],
  );
}

/** Returns the logs, answered or not, that a delivered notification is about. */
export function findNotifiedDoses(
  doses: Partitions<DoseLog>,
  notification: DeliveredNotification,
  timeZone: TimeZone,
): DoseLog[] {
  const { subject } = notification.request;
  if (subject.type === 'measurement') return [];
  return findSubjectDoses(doses, {
    ...subject,
    date: getDoseDate(notification, subject, timeZone),
  });
}

/** True while the request's latest occurrence is due and unanswered, so its alarm may be late. */
export function isRequestDue(
  doses: Partitions<DoseLog>,
  request: NotificationRequest,
  now: ZonedTime,
): boolean {
  return findNotifiedDoses(doses, { request, deliveredAtMs: now.epochMs }, now.timeZone).some(
    (dose) => dose.status === 'pending' && !isUpcoming(dose, now.epochMs),
  );
}
