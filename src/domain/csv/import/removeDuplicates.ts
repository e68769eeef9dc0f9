import { addDays, MS_PER_MINUTE } from '../../dates/localDate';
import type { DateRange } from '../../dates/period';
import { getEpochMs, getLocalDate } from '../../dates/timestamp';
import type { Timestamp } from '../../dates/timestamp';
import type { ReadingPartitions } from '../../diary';
import { roundHalfUp } from '../../numbers';
import { getRecordsInRange } from '../../partitions';
import { forEachInChunks, scaleProgress } from '../../progress';
import type { ProgressListener } from '../../progress';
import { READING_SCHEME } from '../../readings/partitionScheme';
import { METRICS } from '../../readings/types';
import type { Reading } from '../../readings/types';

import type { EntryValues, ImportEntry } from './types';

/** Two zones differ by at most 26 hours. */
const ZONE_MARGIN_DAY_COUNT = 2;

export function getEntryDateRange(entries: readonly ImportEntry[]): DateRange | null {
  let earliest = entries[0]?.measuredAt;
  let latest = earliest;
  if (earliest === undefined || latest === undefined) return null;
  for (const { measuredAt } of entries) {
    if (measuredAt < earliest) earliest = measuredAt;
    if (measuredAt > latest) latest = measuredAt;
  }
  return { startDate: getLocalDate(earliest), endDate: getLocalDate(latest) };
}

/** Rounded, so that a value still matches after a spreadsheet has saved it with fewer digits. */
function getValueKey(values: EntryValues | Reading): string {
  if ('systolic' in values) return `${values.systolic}/${values.diastolic}/${values.pulse}`;
  if ('bpm' in values) return `p${values.bpm}`;
  if ('valueMgDl' in values) return `g${roundHalfUp(values.valueMgDl, 1)}`;
  return `w${roundHalfUp(values.weightKg, 2)}`;
}

/** An absolute time is compared by its instant, so a match survives a change of the phone's zone. */
function getMinuteKey(measuredAt: Timestamp, isAbsolute: boolean): string {
  if (!isAbsolute) return measuredAt.slice(0, 16);
  return String(Math.floor(getEpochMs(measuredAt) / MS_PER_MINUTE));
}

function addCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Returns false when the count is already zero. */
function decrementCount(counts: Map<string, number>, key: string): boolean {
  const count = counts.get(key) ?? 0;
  if (count > 0) counts.set(key, count - 1);
  return count > 0;
}

function listStoredReadings(diary: ReadingPartitions, entries: readonly ImportEntry[]): Reading[] {
  const range = getEntryDateRange(entries);
  if (range === null) return [];
  const widenedRange = {
    startDate: addDays(range.startDate, -ZONE_MARGIN_DAY_COUNT),
    endDate: addDays(range.endDate, ZONE_MARGIN_DAY_COUNT),
  };
  return METRICS.flatMap((metric) =>
    getRecordsInRange<Reading>(diary[metric], widenedRange, READING_SCHEME),
  );
}

/** Drops rows that repeat an earlier row in every field, as a faulty synchronization writes them. */
async function removeRepeatedRows(
  entries: readonly ImportEntry[],
  onProgress: ProgressListener,
): Promise<ImportEntry[]> {
  const linesByKey = new Map<string, number>();
  const distinctEntries: ImportEntry[] = [];
  await forEachInChunks(entries, onProgress, (entry) => {
    const { measuredAt, values, note, lineNumber } = entry;
    // Equal values on a day without times, or in the app's own export, are separate readings.
    if (entry.timeKind !== 'missing' && !entry.isOwnExport) {
      const context = values.metric === 'glucose' ? values.context : '';
      const key = `${measuredAt}|${getValueKey(values)}|${context}|${note}`;
      if ((linesByKey.get(key) ?? lineNumber) !== lineNumber) return;
      linesByKey.set(key, lineNumber);
    }
    distinctEntries.push(entry);
  });
  return distinctEntries;
}

/**
 * Returns the entries that the diary lacks. A stored reading cancels one entry with its minute and
 * values, preferring the one that also has its second and note.
 */
export async function removeDuplicates(
  fileEntries: readonly ImportEntry[],
  diary: ReadingPartitions,
  onProgress: ProgressListener,
): Promise<ImportEntry[]> {
  const entries = await removeRepeatedRows(fileEntries, scaleProgress(onProgress, 0, 0.3));
  const storedReadings = listStoredReadings(diary, entries);
  if (storedReadings.length === 0) return entries;

  const hasAbsoluteTimes = entries.some(({ timeKind }) => timeKind === 'absolute');
  const minuteCounts = new Map<string, number>();
  const exactCounts = new Map<string, number>();
  await forEachInChunks(storedReadings, scaleProgress(onProgress, 0.3, 0.6), (reading) => {
    const valueKey = getValueKey(reading);
    addCount(exactCounts, `${reading.measuredAt}|${valueKey}|${reading.note}`);
    addCount(minuteCounts, `${getMinuteKey(reading.measuredAt, false)}|${valueKey}`);
    if (hasAbsoluteTimes)
      addCount(minuteCounts, `${getMinuteKey(reading.measuredAt, true)}|${valueKey}`);
  });

  const cancelsByMinute = ({ measuredAt, timeKind, values }: ImportEntry): boolean =>
    decrementCount(
      minuteCounts,
      `${getMinuteKey(measuredAt, timeKind === 'absolute')}|${getValueKey(values)}`,
    );
  const unmatchedEntries: ImportEntry[] = [];
  await forEachInChunks(entries, scaleProgress(onProgress, 0.6, 0.85), (entry) => {
    const exactKey = `${entry.measuredAt}|${getValueKey(entry.values)}|${entry.note}`;
    if (decrementCount(exactCounts, exactKey)) cancelsByMinute(entry);
    else unmatchedEntries.push(entry);
  });
  const newEntries: ImportEntry[] = [];
  await forEachInChunks(unmatchedEntries, scaleProgress(onProgress, 0.85, 1), (entry) => {
    if (!cancelsByMinute(entry)) newEntries.push(entry);
  });
  return newEntries;
}
