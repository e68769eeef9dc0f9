import type { Diary } from '../diary';
import type { Medication } from '../doses/types';

import { isUpdatedLater, mergeList } from './mergeRecords';

type MedicationRecords = Pick<Diary, 'medications' | 'medicationChanges'>;

export interface MedicationMerge {
  medications: readonly Medication[];
  /** The medications whose version in the backup is used. */
  restored: Medication[];
  /** Held by one side and recorded as stopped later by the other; absent from medications. */
  stopped: Medication[];
}

/** A deletion leaves a `stopped` change, which competes with updatedAt like an edit. */
function listStoppedLater(holder: MedicationRecords, other: MedicationRecords): Medication[] {
  const otherIds = new Set(other.medications.map(({ id }) => id));
  const stops = other.medicationChanges.filter(({ type }) => type === 'stopped');
  return holder.medications.filter(
    ({ id, updatedAt }) =>
      !otherIds.has(id) &&
      stops.some((stop) => stop.medicationId === id && stop.updatedAt >= updatedAt),
  );
}

export function mergeMedications(
  diary: MedicationRecords,
  backup: MedicationRecords,
): MedicationMerge {
  const stopped = [...listStoppedLater(diary, backup), ...listStoppedLater(backup, diary)];
  const merged = mergeList(
    diary.medications,
    backup.medications.filter((medication) => !stopped.includes(medication)),
    isUpdatedLater,
    ({ createdAt }) => createdAt,
  );
  const kept = merged.filter((medication) => !stopped.includes(medication));
  return {
    medications: kept.length === merged.length ? merged : kept,
    restored: kept.filter((medication) => !diary.medications.includes(medication)),
    stopped,
  };
}
