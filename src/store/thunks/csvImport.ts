import { createPreview } from '../../domain/csv/import/createPreview';
import type { ImportPreview } from '../../domain/csv/import/createPreview';
import { createReadings } from '../../domain/csv/import/createReadings';
import type { ImportAnswers, ImportEntry } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/types';
import { ALL_DATES } from '../../domain/dates/period';
import { toInstant } from '../../domain/dates/timestamp';
import type { ImportRecord } from '../../domain/diary';
import type { ProgressListener } from '../../domain/progress';
import { scaleProgress } from '../../domain/progress';
import { getReadingsInRange } from '../../domain/readings/queries';
import { METRICS } from '../../domain/readings/types';
import { MAX_ROW_BYTES } from '../persistence/rowChanges';
import { importAdded, importRemoved } from '../slices/importsSlice';
import { readingsChanged } from '../slices/readingsSlice';
import type { AppThunk } from '../types';

import { commitChange } from './commitChange';

interface CsvImportRequest {
  fileName: string;
  entries: readonly ImportEntry[];
  /** Required when an entry is a weight without a height. */
  heightCm: number | null;
}

/** The rest is the write, which reports no progress. */
const CREATION_PROGRESS = 0.7;

export function previewCsvImport(
  tables: readonly CsvTable[],
  answers: ImportAnswers,
  onProgress: ProgressListener,
): AppThunk<Promise<ImportPreview>> {
  return (_dispatch, getState, { clock }) => {
    const context = { diary: getState().diary, now: clock.getNow(), maxRowBytes: MAX_ROW_BYTES };
    return createPreview(tables, answers, context, onProgress);
  };
}

/** Saves all of the entries or none. */
export function importCsvEntries(
  { fileName, entries, heightCm }: CsvImportRequest,
  onProgress: ProgressListener,
): AppThunk<Promise<ImportRecord>> {
  return async (dispatch, _getState, { clock, system }) => {
    const importId = system.createId();
    const importedAt = toInstant(clock.getNow().epochMs);
    const readings = await createReadings(
      entries,
      { importId, importedAt, heightCm },
      system.createId,
      scaleProgress(onProgress, 0, CREATION_PROGRESS),
    );
    const record = { id: importId, fileName, readingCount: entries.length, importedAt };
    const changes = METRICS.map((metric) => readingsChanged({ metric, saved: readings[metric] }));
    await dispatch(commitChange([...changes, importAdded(record)]));
    return record;
  };
}

/** Removes every reading that the import added, also those that were edited since. */
export function undoCsvImport(importId: string): AppThunk {
  return commitChange((diary) => [
    ...METRICS.map((metric) => {
      const readings = getReadingsInRange(diary, metric, ALL_DATES);
      const removed = readings.filter((reading) => reading.importId === importId);
      return readingsChanged({ metric, removed });
    }),
    importRemoved(importId),
  ]);
}
