import type { DateRange } from '../../dates/period';
import type { ZonedTime } from '../../dates/timeZone';
import type { ReadingPartitions } from '../../diary';
import { getPartitionKey } from '../../partitions';
import type { PartitionKey } from '../../partitions';
import { forEachInChunks, scaleProgress } from '../../progress';
import type { ProgressListener } from '../../progress';
import type { Metric } from '../../readings/types';
import type { CsvTable } from '../table/types';

import { extractEntries } from './extractEntries';
import type { Extraction } from './extractEntries';
import { getEntryDateRange, removeDuplicates } from './removeDuplicates';
import type { ImportAnswers, ImportEntry } from './types';

interface EntrySummary {
  countsByMetric: Record<Metric, number>;
  missingTimeCount: number;
  truncatedNoteCount: number;
  /** Whether a weight comes without a height. */
  needsHeight: boolean;
  /** A month whose new readings alone cannot fit in a storage row. */
  oversizedMonth: PartitionKey | null;
}

/** What an import would add. Its entries are only those that the diary lacks. */
export interface ImportPreview extends Extraction, EntrySummary {
  duplicateCount: number;
  range: DateRange | null;
}

interface PreviewContext {
  diary: ReadingPartitions;
  now: ZonedTime;
  maxRowBytes: number;
}

/** The JSON of the smallest imported reading. The write itself checks the exact size. */
const MIN_READING_BYTES = 260;
const EXTRACTION_PROGRESS = 0.7;
const DEDUPLICATION_PROGRESS = 0.95;

async function summarizeEntries(
  entries: readonly ImportEntry[],
  maxRowBytes: number,
  onProgress: ProgressListener,
): Promise<EntrySummary> {
  const summary: EntrySummary = {
    countsByMetric: { bloodPressure: 0, pulse: 0, glucose: 0, bmi: 0 },
    missingTimeCount: 0,
    truncatedNoteCount: 0,
    needsHeight: false,
    oversizedMonth: null,
  };
  const byteCountsByRow = new Map<string, number>();
  await forEachInChunks(entries, onProgress, (entry) => {
    const { values } = entry;
    summary.countsByMetric[values.metric] += 1;
    if (entry.timeKind === 'missing') summary.missingTimeCount += 1;
    if (entry.isNoteTruncated) summary.truncatedNoteCount += 1;
    if (values.metric === 'bmi' && values.heightCm === null) summary.needsHeight = true;

    const month = getPartitionKey(entry.measuredAt);
    const rowName = values.metric + month;
    const byteCount = (byteCountsByRow.get(rowName) ?? 0) + MIN_READING_BYTES + entry.note.length;
    byteCountsByRow.set(rowName, byteCount);
    if (byteCount > maxRowBytes) summary.oversizedMonth ??= month;
  });
  return summary;
}

export async function createPreview(
  tables: readonly CsvTable[],
  answers: ImportAnswers,
  { diary, now, maxRowBytes }: PreviewContext,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  const extraction = await extractEntries(
    tables,
    answers,
    now,
    scaleProgress(onProgress, 0, EXTRACTION_PROGRESS),
  );
  const entries = await removeDuplicates(
    extraction.entries,
    diary,
    scaleProgress(onProgress, EXTRACTION_PROGRESS, DEDUPLICATION_PROGRESS),
  );
  return {
    ...extraction,
    ...(await summarizeEntries(
      entries,
      maxRowBytes,
      scaleProgress(onProgress, DEDUPLICATION_PROGRESS, 1),
    )),
    entries,
    duplicateCount: extraction.entries.length - entries.length,
    range: getEntryDateRange(entries),
  };
}
