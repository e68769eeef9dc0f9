import type { LocalDate, LocalTime, Weekday } from '../dates/localDate';
import type { Instant, Timestamp } from '../dates/timestamp';

export const MAX_MEDICATION_NAME_LENGTH = 80;
export const MAX_DOSAGE_LENGTH = 40;

export const FREQUENCIES = ['daily', 'weekdays', 'asNeeded'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const DOSE_STATUSES = ['pending', 'taken', 'skipped', 'missed'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export const MEDICATION_CHANGE_TYPES = [
  'started',
  'dosageChanged',
  'paused',
  'resumed',
  'stopped',
] as const;
export type MedicationChangeType = (typeof MEDICATION_CHANGE_TYPES)[number];

export interface Schedule {
  frequency: Frequency;
  /** Read only when frequency is weekdays. */
  weekdays: Weekday[];
  reminderTimes: LocalTime[];
}

export interface PreviousSchedule extends Schedule {
  /** The last date on which this schedule applies. */
  endDate: LocalDate;
}

export interface Medication extends Schedule {
  id: string;
  name: string;
  dosage: string;
  /** Keeps a day that has begun on its original times. Null until the schedule is edited. */
  previousSchedule: PreviousSchedule | null;
  notes: string;
  active: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

/** A scheduled dose is identified by medicationId, localDate and reminderTime. */
export interface DoseLog {
  /** From createDoseId for a scheduled dose; a UUID for an as-needed dose. */
  id: string;
  medicationId: string;
  /** A copy, so that the log outlives an edit or deletion of its medication. */
  medicationName: string;
  dosage: string;
  localDate: LocalDate;
  /** Null for an as-needed dose, like scheduledAt. */
  reminderTime: LocalTime | null;
  scheduledAt: Timestamp | null;
  status: DoseStatus;
  actedAt: Timestamp | null;
  updatedAt: Instant;
}

export interface MedicationChange {
  id: string;
  medicationId: string;
  medicationName: string;
  type: MedicationChangeType;
  dosage: string;
  /** Set only when type is dosageChanged. */
  previousDosage: string | null;
  changedAt: Timestamp;
  updatedAt: Instant;
}

export interface DoseSynchronization {
  /** Doses that elapsed after this instant are backfilled. Null before the first run. */
  synchronizedAt: Instant | null;
  timeZoneId: string | null;
  /** Set by a change of UTC offset between two zones, until the user dismisses the notice. */
  hasTimeZoneNotice: boolean;
  isExactAlarmNoticeDismissed: boolean;
}

export const INITIAL_DOSE_SYNCHRONIZATION: DoseSynchronization = {
  synchronizedAt: null,
  timeZoneId: null,
  hasTimeZoneNotice: false,
  isExactAlarmNoticeDismissed: false,
};
