import type { Instant } from './dates/timestamp';
import { INITIAL_DOSE_SYNCHRONIZATION } from './doses/types';
import type { DoseLog, DoseSynchronization, Medication, MedicationChange } from './doses/types';
import type { MonitoringPlan } from './monitoring/types';
import type { PartitionKey, Partitions } from './partitions';
import { METRICS } from './readings/types';
import type { Metric, ReadingByMetric } from './readings/types';
import type { Settings } from './settings';

export type ReadingPartitions = { [TMetric in Metric]: Partitions<ReadingByMetric[TMetric]> };

/** A stored row that could not be parsed. Its text stays in storage under a quarantine key. */
export interface DamagedRow {
  collection: Collection;
  /** Null for a collection that is stored as one row. */
  partitionKey: PartitionKey | null;
}

export interface BackupStatus {
  lastBackupAt: Instant | null;
  suggestionDismissedAt: Instant | null;
}

/** A CSV import that can still be undone. */
export interface ImportRecord {
  id: string;
  fileName: string;
  readingCount: number;
  importedAt: Instant;
}

/** Everything that the app stores. */
export interface Diary extends ReadingPartitions {
  doses: Partitions<DoseLog>;
  medications: readonly Medication[];
  medicationChanges: readonly MedicationChange[];
  monitoringPlans: readonly MonitoringPlan[];
  imports: readonly ImportRecord[];
  damagedRows: readonly DamagedRow[];
  doseSynchronization: DoseSynchronization;
  backupStatus: BackupStatus;
  settings: Settings;
}

export type Collection = keyof Diary;

export const PARTITIONED_COLLECTIONS = [...METRICS, 'doses'] as const;
export type PartitionedCollection = (typeof PARTITIONED_COLLECTIONS)[number];

export const INITIAL_BACKUP_STATUS: BackupStatus = {
  lastBackupAt: null,
  suggestionDismissedAt: null,
};

export function createEmptyDiary(settings: Settings): Diary {
  return {
    bloodPressure: {},
    pulse: {},
    glucose: {},
    bmi: {},
    doses: {},
    medications: [],
    medicationChanges: [],
    monitoringPlans: [],
    imports: [],
    damagedRows: [],
    doseSynchronization: INITIAL_DOSE_SYNCHRONIZATION,
    backupStatus: INITIAL_BACKUP_STATUS,
    settings,
  };
}
