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

export interface Medication {
  id: string;
  name: string;
  dosage: string;
  frequency: Frequency;
  weekdays: Weekday[];
  reminderTimes: LocalTime[];
  notes: string;
  active: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

/** A scheduled dose is identified by medicationId, localDate and reminderTime. */
export interface DoseLog {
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
}

export const INITIAL_DOSE_SYNCHRONIZATION: DoseSynchronization = {
  synchronizedAt: null,
  timeZoneId: null,
};
