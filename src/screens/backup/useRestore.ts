import { useState } from 'react';

import { BackupRefusalError } from '../../domain/backup/types';
import type { Backup, BackupRefusalReason } from '../../domain/backup/types';
import type { PartitionKey } from '../../domain/partitions';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import { RowSizeError } from '../../store/persistence/errors';
import { readBackup, restoreBackup } from '../../store/thunks/backup';

export type Refusal =
  | { reason: BackupRefusalReason | 'unreadable' }
  | { reason: 'monthTooLarge'; partitionKey: PartitionKey };

type RestoreState =
  | { step: 'start' }
  | { step: 'reading' }
  | { step: 'preview'; backup: Backup }
  | { step: 'refused'; refusal: Refusal }
  | { step: 'done' };

interface RestoreControls {
  state: RestoreState;
  /** From 0 to 1; undefined until a task has run long enough to report it. */
  progress: number | undefined;
  isRestoring: boolean;
  chooseFile: () => void;
  restore: () => void;
}

export function useRestore(): RestoreControls {
  const dispatch = useAppDispatch();
  const { files, system } = useServices();
  const { progress, runTask } = useTaskProgress();
  const [state, setState] = useState<RestoreState>({ step: 'start' });

  // useSave ignores a second tap, for which the system's picker would reject.
  const { save: chooseFile } = useSave(async () => {
    try {
      const file = await files.pickFile();
      if (file === null) return;
      setState({ step: 'reading' });
      const backup = await runTask((onProgress) => readBackup(file, onProgress));
      if (backup) setState({ step: 'preview', backup });
    } catch (error) {
      const reason = error instanceof BackupRefusalError ? error.reason : 'unreadable';
      setState({ step: 'refused', refusal: { reason } });
    }
  });

  const { save: restore, isSaving: isRestoring } = useSave(async () => {
    if (state.step !== 'preview') return;
    try {
      await runTask((onProgress) => dispatch(restoreBackup(state.backup, onProgress)));
      system.playHaptic('success');
      setState({ step: 'done' });
    } catch (error) {
      if (!(error instanceof RowSizeError) || error.partitionKey === null) throw error;
      const { partitionKey } = error;
      setState({ step: 'refused', refusal: { reason: 'monthTooLarge', partitionKey } });
    }
  });

  return { state, progress: progress ?? undefined, isRestoring, chooseFile, restore };
}
