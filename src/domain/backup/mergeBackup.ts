import { sum } from 'd3-array';

import { getEpochMs, toInstant } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';
import { PARTITIONED_COLLECTIONS } from '../diary';
import type { BackupStatus, Diary, PartitionedCollection } from '../diary';
import { DOSE_SCHEME } from '../doses/partitionScheme';
import { isAnswered, isOverdue, isUpcoming } from '../doses/status';
import { reconcileDoses } from '../doses/synchronization';
import type { DoseLog, Medication } from '../doses/types';
import type { Partitions } from '../partitions';
import type { ProgressListener } from '../progress';
import { scaleProgress } from '../progress';
import { READING_SCHEME } from '../readings/partitionScheme';
import type { ReadingBase } from '../readings/types';
import type { Settings } from '../settings';

import { mergeDamagedRows } from './mergeDamagedRows';
import { mergeMedications } from './mergeMedications';
import { isUpdatedLater, mergeList, mergePartitions } from './mergeRecords';
import type { Backup } from './types';

function replacesDose(incoming: DoseLog, stored: DoseLog): boolean {
  if (isAnswered(incoming) !== isAnswered(stored)) return isAnswered(incoming);
  return isUpdatedLater(incoming, stored);
}

/**
 * The outcome of a pending dose that elapsed after the backup is unknown, and future doses are
 * generated again. Only one that was already due and is still open is kept.
 */
function listRestorableDoses(
  backup: Backup,
  restoredMedications: readonly Medication[],
  now: ZonedTime,
): DoseLog[] {
  const backupEpochMs = getEpochMs(backup.createdAt);
  const medicationIds = new Set(restoredMedications.map(({ id }) => id));
  return backup.doses.filter(
    (dose) =>
      dose.status !== 'pending' ||
      (medicationIds.has(dose.medicationId) &&
        !isUpcoming(dose, backupEpochMs) &&
        !isOverdue(dose, now.epochMs)),
  );
}

function mergeSettings(stored: Settings, { settings }: Backup): Settings {
  const isFirstLaunch = !stored.disclaimerAccepted;
  return {
    ...stored,
    ...(isFirstLaunch && settings),
    analyticsEnabled: stored.analyticsEnabled && settings.analyticsEnabled,
    showsMedicineNames: stored.showsMedicineNames ?? settings.showsMedicineNames,
  };
}

/** The backup counts as the last one only where the diary holds no entries besides its own. */
function mergeBackupStatus(diary: Diary, backup: Backup, now: ZonedTime): BackupStatus {
  const hasEntries = PARTITIONED_COLLECTIONS.some((name) => Object.keys(diary[name]).length > 0);
  if (hasEntries) return diary.backupStatus;
  const lastBackupAt = toInstant(Math.min(getEpochMs(backup.createdAt), now.epochMs));
  return { ...diary.backupStatus, lastBackupAt };
}

/** Gives each collection a share of the progress in proportion to its record count. */
function getCollectionProgress(
  backup: Backup,
  collection: PartitionedCollection,
  onProgress: ProgressListener,
): ProgressListener {
  const counts = PARTITIONED_COLLECTIONS.map((name) => backup[name].length);
  const index = PARTITIONED_COLLECTIONS.indexOf(collection);
  const getFraction = (endIndex: number): number => sum(counts.slice(0, endIndex)) / sum(counts);
  return scaleProgress(onProgress, getFraction(index), getFraction(index + 1));
}

/** Returns the diary with the backup merged in; docs/backup.md lists the rules. */
export async function mergeBackup(
  storedDiary: Diary,
  backup: Backup,
  now: ZonedTime,
  onProgress: ProgressListener,
): Promise<Diary> {
  // The diary's own elapsed doses are backfilled before synchronizedAt moves past them.
  const diary = { ...storedDiary, ...reconcileDoses(storedDiary, now) };
  const { medications, restored } = mergeMedications(diary, backup);

  function mergeReadings<TReading extends ReadingBase>(
    metric: PartitionedCollection,
    partitions: Partitions<TReading>,
    readings: readonly TReading[],
  ): Promise<Partitions<TReading>> {
    const listener = getCollectionProgress(backup, metric, onProgress);
    return mergePartitions<TReading>(
      partitions,
      readings,
      READING_SCHEME,
      isUpdatedLater,
      listener,
    );
  }

  const merged: Diary = {
    bloodPressure: await mergeReadings('bloodPressure', diary.bloodPressure, backup.bloodPressure),
    pulse: await mergeReadings('pulse', diary.pulse, backup.pulse),
    glucose: await mergeReadings('glucose', diary.glucose, backup.glucose),
    bmi: await mergeReadings('bmi', diary.bmi, backup.bmi),
    doses: await mergePartitions(
      diary.doses,
      listRestorableDoses(backup, restored, now),
      DOSE_SCHEME,
      replacesDose,
      getCollectionProgress(backup, 'doses', onProgress),
    ),
    medications,
    medicationChanges: mergeList(
      diary.medicationChanges,
      backup.medicationChanges,
      isUpdatedLater,
      ({ updatedAt }) => updatedAt,
    ),
    monitoringPlans: mergeList(
      diary.monitoringPlans,
      backup.monitoringPlans,
      isUpdatedLater,
      ({ createdAt }) => createdAt,
    ),
    // An import record is never edited, so the stored version always stays.
    imports: mergeList(
      diary.imports,
      backup.imports,
      () => false,
      ({ importedAt }) => importedAt,
    ),
    damagedRows: mergeDamagedRows(diary, backup),
    doseSynchronization: {
      ...diary.doseSynchronization,
      synchronizedAt: toInstant(now.epochMs),
      timeZoneId: now.timeZone.id,
    },
    backupStatus: mergeBackupStatus(diary, backup, now),
    settings: mergeSettings(diary.settings, backup),
  };
  return { ...merged, ...reconcileDoses(merged, now) };
}
