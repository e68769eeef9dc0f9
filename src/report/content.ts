import { isDateInRange } from '../domain/dates/period';
import { getLocalDate, getWallClockMs } from '../domain/dates/timestamp';
import type { Diary } from '../domain/diary';
import { DOSE_SCHEME } from '../domain/doses/partitionScheme';
import type { DoseLog, Medication, MedicationChange } from '../domain/doses/types';
import { getRecordsInRange } from '../domain/partitions';
import { getReadingsInRange } from '../domain/readings/queries';
import { METRICS } from '../domain/readings/types';
import type { Metric, ReadingByMetric, ReadingLists } from '../domain/readings/types';
import type { EntryCollection } from '../i18n/damagedRows';

import type { ReportScope } from './types';

/** With more readings than this, over all selected metrics, the tables list daily averages. */
export const MAX_LISTED_READING_COUNT = 1000;

/** The records within a scope. Whatever the scope excludes is empty. */
export interface ReportContent {
  readings: ReadingLists;
  readingCount: number;
  listsDailyAverages: boolean;
  medications: readonly Medication[];
  /** In wall-clock order. */
  changes: readonly MedicationChange[];
  doses: readonly DoseLog[];
}

export function collectContent(diary: Diary, scope: ReportScope): ReportContent {
  const { range, metrics, includesMedications } = scope;
  const getReadings = <TMetric extends Metric>(metric: TMetric): ReadingByMetric[TMetric][] =>
    metrics.includes(metric) ? getReadingsInRange(diary, metric, range) : [];
  const readings = {
    bloodPressure: getReadings('bloodPressure'),
    pulse: getReadings('pulse'),
    glucose: getReadings('glucose'),
    bmi: getReadings('bmi'),
  };
  const readingCount = METRICS.reduce((sum, metric) => sum + readings[metric].length, 0);
  const content = {
    readings,
    readingCount,
    listsDailyAverages: readingCount > MAX_LISTED_READING_COUNT,
  };
  if (!includesMedications) return { ...content, medications: [], changes: [], doses: [] };

  return {
    ...content,
    medications: diary.medications,
    changes: diary.medicationChanges
      .filter((change) => isDateInRange(getLocalDate(change.changedAt), range))
      .sort((first, second) => getWallClockMs(first.changedAt) - getWallClockMs(second.changedAt)),
    doses: getRecordsInRange(diary.doses, range, DOSE_SCHEME),
  };
}

export function isContentEmpty({ readingCount, doses }: ReportContent): boolean {
  return readingCount === 0 && doses.every((dose) => dose.status === 'pending');
}

/** The collections whose unreadable rows would be missing from the report. */
export function listCollections({ metrics, includesMedications }: ReportScope): EntryCollection[] {
  const collections: EntryCollection[] = [...metrics];
  if (metrics.includes('bloodPressure')) collections.push('monitoringPlans');
  if (includesMedications) collections.push('medications', 'medicationChanges', 'doses');
  return collections;
}
