import { useState } from 'react';

import type { ImportPreview } from '../../domain/csv/import/createPreview';
import type { ImportAnswers } from '../../domain/csv/import/types';
import type { TextEncoding } from '../../domain/csv/table/decodeText';
import { readCsvFile } from '../../domain/csv/table/readCsvFile';
import { CsvRefusalError, MAX_CSV_BYTES } from '../../domain/csv/table/refusal';
import type { CsvRefusalReason } from '../../domain/csv/table/refusal';
import type { CsvTable } from '../../domain/csv/table/types';
import type { ImportRecord } from '../../domain/diary';
import type { PartitionKey } from '../../domain/partitions';
import type { ProgressListener } from '../../domain/progress';
import { scaleProgress } from '../../domain/progress';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import { RowSizeError } from '../../store/persistence/errors';
import { importCsvEntries, previewCsvImport } from '../../store/thunks/csvImport';

export interface CsvFile {
  name: string;
  bytes: Uint8Array;
  /** Null until the user chooses one. */
  encoding: TextEncoding | null;
}

export interface PreviewState {
  step: 'preview';
  file: CsvFile;
  tables: CsvTable[];
  answers: ImportAnswers;
  preview: ImportPreview;
}

export type Refusal =
  | { reason: Exclude<CsvRefusalReason, 'encodingRequired'> | 'unreadable' }
  | { reason: 'monthTooLarge'; month: PartitionKey };

type ImportState =
  | { step: 'start' }
  | { step: 'refused'; refusal: Refusal }
  | { step: 'encoding'; file: CsvFile }
  | PreviewState
  | { step: 'done'; record: ImportRecord; preview: ImportPreview };

export interface CsvImport {
  state: ImportState;
  progress: number | null;
  isSaving: boolean;
  chooseFile: () => void;
  readFile: (file: CsvFile) => void;
  changePreview: (change: Partial<Pick<PreviewState, 'tables' | 'answers'>>) => void;
  save: (heightCm: number | null) => void;
  reset: () => void;
}

const PARSING_PROGRESS = 0.25;

function refuseMonth(month: PartitionKey): ImportState {
  return { step: 'refused', refusal: { reason: 'monthTooLarge', month } };
}

export function useCsvImport(): CsvImport {
  const dispatch = useAppDispatch();
  const { files, system } = useServices();
  const { progress, runTask } = useTaskProgress();
  const [state, setState] = useState<ImportState>({ step: 'start' });

  function advance(task: (onProgress: ProgressListener) => Promise<ImportState>): void {
    runTask(task).then(
      (nextState) => nextState && setState(nextState),
      () => setState({ step: 'refused', refusal: { reason: 'unreadable' } }),
    );
  }

  async function loadPreview(
    { file, tables, answers }: Pick<PreviewState, 'file' | 'tables' | 'answers'>,
    onProgress: ProgressListener,
  ): Promise<ImportState> {
    const preview = await dispatch(previewCsvImport(tables, answers, onProgress));
    if (preview.oversizedMonth !== null) return refuseMonth(preview.oversizedMonth);
    return { step: 'preview', file, tables, answers, preview };
  }

  async function loadFile(file: CsvFile, onProgress: ProgressListener): Promise<ImportState> {
    try {
      const tables = await readCsvFile(
        file.bytes,
        file.encoding,
        scaleProgress(onProgress, 0, PARSING_PROGRESS),
      );
      return await loadPreview(
        { file, tables, answers: {} },
        scaleProgress(onProgress, PARSING_PROGRESS, 1),
      );
    } catch (error) {
      if (!(error instanceof CsvRefusalError)) throw error;
      if (error.reason === 'encodingRequired') return { step: 'encoding', file };
      return { step: 'refused', refusal: { reason: error.reason } };
    }
  }

  // useSave ignores a second tap, for which the system's picker would reject.
  const { save: chooseFile } = useSave(async () => {
    const pickedFile = await files.pickFile().catch(() => 'unreadable' as const);
    if (pickedFile === null) return;
    advance(async (onProgress) => {
      if (pickedFile === 'unreadable') return { step: 'refused', refusal: { reason: pickedFile } };
      if (pickedFile.byteCount > MAX_CSV_BYTES)
        return { step: 'refused', refusal: { reason: 'tooLarge' } };
      const bytes = await pickedFile.readBytes();
      return loadFile({ name: pickedFile.name, bytes, encoding: null }, onProgress);
    });
  });

  const { save, isSaving } = useSave(async (heightCm: number | null) => {
    if (state.step !== 'preview') return;
    const { file, preview } = state;
    const request = { fileName: file.name, entries: preview.entries, heightCm };
    try {
      const record = await runTask((onProgress) => dispatch(importCsvEntries(request, onProgress)));
      if (!record) return;
      system.playHaptic('success');
      setState({ step: 'done', record, preview });
    } catch (error) {
      if (!(error instanceof RowSizeError) || error.partitionKey === null) throw error;
      setState(refuseMonth(error.partitionKey));
    }
  });

  return {
    state,
    progress,
    isSaving,
    chooseFile: () => chooseFile(),
    readFile: (file) => advance((onProgress) => loadFile(file, onProgress)),
    changePreview(change) {
      if (state.step === 'preview')
        advance((onProgress) => loadPreview({ ...state, ...change }, onProgress));
    },
    save,
    reset: () => setState({ step: 'start' }),
  };
}
