import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import type { ImportRecord } from '../../domain/diary';
import { showFlashMessage } from '../../hooks/flashMessage';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { undoCsvImport } from '../../store/thunks/csvImport';

interface UndoImportButtonProps {
  record: ImportRecord;
  size: 'large' | 'small';
  onUndone?: () => void;
}

export function UndoImportButton({ record, size, onUndone }: UndoImportButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const { fileName } = record;
  const { save: undoImport, isSaving } = useSave(async () => {
    await dispatch(undoCsvImport(record.id));
    showFlashMessage({ text: t('csv.undo.done') });
    onUndone?.();
  });

  return (
    <>
      <Button
        label={t(size === 'large' ? 'csv.undo.action' : 'common.undo')}
        aria-label={t('csv.undo.actionFor', { fileName })}
        variant="secondary"
        size={size}
        icon="arrow-undo"
        isLoading={isSaving}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('csv.undo.title')}
          message={t('csv.undo.message', { fileName })}
          confirmLabel={t('csv.undo.action')}
          isDestructive
          onConfirm={() => {
            setIsAsking(false);
            undoImport();
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
