import { addDays } from '../dates/localDate';
import type { LocalDate } from '../dates/localDate';
import {
  getEpochMs,
  getToday,
  resolveEpochMs,
  resolveTimestamp,
  toInstant,
} from '../dates/timestamp';
import { getDeviceTimeZone } from '../dates/timeZone';
import type { ZonedTime } from '../dates/timeZone';
import type { Diary } from '../diary';
import { changePartitions } from '../partitions';

import { DOSE_SCHEME } from './partitionScheme';
import { listDosesFrom, listPendingDoses } from './queries';
import { generateDoses, isScheduledDose, listReminderTimes } from './schedule';
import type { ScheduledDose } from './schedule';
import { isOverdue, isUpcoming } from './status';
import type { DoseLog, DoseSynchronization, Medication } from './types';

export type DoseDiary = Pick<
  Diary,
  'medications' | 'medicationChanges' | 'doses' | 'doseSynchronization'
>;

const HORIZON_DAYS = 7;
/** Bounds the work after the clock is set years ahead. */
const MAX_BACKFILL_DAYS = 366;
/** A time-zone change can move the local date back by this much. */
export const MAX_DATE_SHIFT_DAYS = 2;

export function isClockSetBack({ synchronizedAt }: DoseSynchronization, now: ZonedTime): boolean {
  return synchronizedAt !== null && getEpochMs(synchronizedAt) > now.epochMs;
}

/** Returns the time and zone of the previous synchronization, never later than now. */
function getPreviousTime(
  { synchronizedAt, timeZoneId }: DoseSynchronization,
  now: ZonedTime,
): ZonedTime {
  return {
    epochMs: synchronizedAt ? Math.min(getEpochMs(synchronizedAt), now.epochMs) : now.epochMs,
    timeZone: timeZoneId ? getDeviceTimeZone(timeZoneId) : now.timeZone,
  };
}

function isOnSchedule(dose: ScheduledDose, medication: Medication, today: LocalDate): boolean {
  return (
    dose.localDate <= addDays(today, HORIZON_DAYS + MAX_DATE_SHIFT_DAYS) &&
    listReminderTimes(medication, dose.localDate).includes(dose.reminderTime)
  );
}

function markIfOverdue(dose: ScheduledDose, now: ZonedTime): ScheduledDose {
  return { ...dose, status: isOverdue(dose, now.epochMs) ? 'missed' : 'pending' };
}

/** Returns the up-to-date form of an unanswered dose, or null when it must be removed. */
function reviseDose(
  dose: ScheduledDose,
  medication: Medication | undefined,
  previousTime: ZonedTime,
  now: ZonedTime,
): ScheduledDose | null {
  // The previous run would have marked it, so it came from a backup and its outcome is unknown.
  if (isOverdue(dose, previousTime.epochMs)) return null;

  const isScheduled = medication && isOnSchedule(dose, medication, getToday(now));
  if (!isScheduled) return isUpcoming(dose, previousTime.epochMs) ? null : markIfOverdue(dose, now);

  const scheduledAt = resolveTimestamp(dose.localDate, dose.reminderTime, now.timeZone);
  const movedDose = markIfOverdue({ ...dose, scheduledAt }, now);
  if (!isUpcoming(movedDose, now.epochMs)) return movedDose;
  return { ...movedDose, medicationName: medication.name, dosage: medication.dosage };
}

function isSameRevision(first: DoseLog, second: DoseLog): boolean {
  return (
    first.status === second.status &&
    first.scheduledAt === second.scheduledAt &&
    first.medicationName === second.medicationName &&
    first.dosage === second.dosage
  );
}

function reviseUnansweredDoses(
  { doses, medications }: DoseDiary,
  previousTime: ZonedTime,
  now: ZonedTime,
): DoseDiary['doses'] {
  // A missed dose lies in the future only after a clock that ran ahead was corrected.
  const prematureDoses = listDosesFrom(doses, addDays(getToday(now), -MAX_DATE_SHIFT_DAYS)).filter(
    (dose) => dose.status === 'missed' && isUpcoming(dose, now.epochMs),
  );
  const saved: DoseLog[] = [];
  const removed: DoseLog[] = [];
  for (const dose of [...listPendingDoses(doses), ...prematureDoses].filter(isScheduledDose)) {
    const medication = medications.find(({ id }) => id === dose.medicationId);
    const revisedDose = reviseDose(dose, medication, previousTime, now);
    if (!revisedDose) removed.push(dose);
    else if (!isSameRevision(dose, revisedDose)) saved.push(revisedDose);
  }
  return changePartitions(doses, { saved, removed }, DOSE_SCHEME);
}

function generateAbsentDoses(
  { doses, medications }: DoseDiary,
  previousTime: ZonedTime,
  now: ZonedTime,
): DoseLog[] {
  const today = getToday(now);
  const previousDate = getToday(previousTime);
  const earliestDate = addDays(today, -MAX_BACKFILL_DAYS);
  const firstDate = previousDate < today ? previousDate : today;
  const range = {
    startDate: firstDate > earliestDate ? firstDate : earliestDate,
    endDate: addDays(today, HORIZON_DAYS),
  };
  const storedDoses = listDosesFrom(doses, range.startDate).filter(isScheduledDose);
  const storedIds = new Set(storedDoses.map(({ id }) => id));

  function isNew(dose: ScheduledDose): boolean {
    if (storedIds.has(dose.id)) return false;
    if (isUpcoming(dose, now.epochMs)) return true;
    // Compared in the previous zone, so that travel cannot backfill a time before an edit.
    const epochMs = resolveEpochMs(dose.localDate, dose.reminderTime, previousTime.timeZone);
    return epochMs > previousTime.epochMs;
  }

  return medications.flatMap((medication) => {
    const newDoses = generateDoses(medication, range, now.timeZone).filter(isNew);
    if (newDoses.length === 0) return [];
    const dates = storedDoses
      .filter((dose) => dose.medicationId === medication.id)
      .map((dose) => dose.localDate);
    return newDoses.flatMap((dose) => {
      // A date that has logs at other times (a restore, or travel after an edit) is not doubled.
      const doseCount = dates.filter((date) => date === dose.localDate).length;
      if (doseCount >= listReminderTimes(medication, dose.localDate).length) return [];
      dates.push(dose.localDate);
      return markIfOverdue(dose, now);
    });
  });
}

/**
 * Backfills elapsed doses, marks missed ones and extends the logs to 7 days ahead. Returns the same
 * object when there is nothing to store.
 */
export function reconcileDoses(diary: DoseDiary, now: ZonedTime): DoseDiary {
  const { doseSynchronization, medications } = diary;
  const previousTime = getPreviousTime(doseSynchronization, now);
  const revisedDoses = reviseUnansweredDoses(diary, previousTime, now);
  const saved = generateAbsentDoses({ ...diary, doses: revisedDoses }, previousTime, now);
  const doses = changePartitions(revisedDoses, { saved }, DOSE_SCHEME);
  const isRecordValid =
    doseSynchronization.timeZoneId === now.timeZone.id && !isClockSetBack(doseSynchronization, now);
  if (doses === diary.doses && (isRecordValid || medications.length === 0)) return diary;

  const hasOffsetChanged =
    previousTime.timeZone.getOffsetMinutes(now.epochMs) !==
    now.timeZone.getOffsetMinutes(now.epochMs);
  return {
    ...diary,
    doses,
    doseSynchronization: {
      ...doseSynchronization,
      synchronizedAt: toInstant(now.epochMs),
      timeZoneId: now.timeZone.id,
      hasTimeZoneNotice:
        doseSynchronization.hasTimeZoneNotice ||
        (hasOffsetChanged && medications.some((medication) => medication.active)),
    },
  };
}
