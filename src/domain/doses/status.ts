import { MS_PER_HOUR } from '../dates/localDate';
import { getEpochMs, getLocalDate, toInstant, toTimestamp } from '../dates/timestamp';
import type { Timestamp } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';

import type { DoseLog, Medication } from './types';

/** A pending dose is missed from exactly this long after its scheduled time. */
const MISSED_AFTER_MS = 2 * MS_PER_HOUR;

export type DoseAnswer = 'taken' | 'skipped';

export function isAnswered(dose: DoseLog): boolean {
  return dose.status === 'taken' || dose.status === 'skipped';
}

export function isUpcoming({ scheduledAt }: DoseLog, epochMs: number): boolean {
  return scheduledAt !== null && getEpochMs(scheduledAt) > epochMs;
}

export function isOverdue({ scheduledAt }: DoseLog, epochMs: number): boolean {
  return scheduledAt !== null && getEpochMs(scheduledAt) + MISSED_AFTER_MS <= epochMs;
}

export function answerDose(
  dose: DoseLog,
  status: DoseAnswer,
  now: ZonedTime,
  actedAt: Timestamp = toTimestamp(now),
): DoseLog {
  return { ...dose, status, actedAt, updatedAt: toInstant(now.epochMs) };
}

/** Returns a scheduled dose to pending, or to missed when it is overdue. */
export function clearAnswer(dose: DoseLog, now: ZonedTime): DoseLog {
  const status = isOverdue(dose, now.epochMs) ? 'missed' : 'pending';
  return { ...dose, status, actedAt: null, updatedAt: toInstant(now.epochMs) };
}

export function createAsNeededDose(id: string, medication: Medication, now: ZonedTime): DoseLog {
  const actedAt = toTimestamp(now);
  return {
    id,
    medicationId: medication.id,
    medicationName: medication.name,
    dosage: medication.dosage,
    localDate: getLocalDate(actedAt),
    reminderTime: null,
    scheduledAt: null,
    status: 'taken',
    actedAt,
    updatedAt: toInstant(now.epochMs),
  };
}

/** A scheduled dose keeps its date when it is corrected; an as-needed dose moves with actedAt. */
export function correctDose(
  dose: DoseLog,
  status: DoseAnswer,
  now: ZonedTime,
  actedAt: Timestamp,
): DoseLog {
  const localDate = dose.scheduledAt === null ? getLocalDate(actedAt) : dose.localDate;
  return { ...answerDose(dose, status, now, actedAt), localDate };
}
