import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExitGuard } from '../../hooks/useExitGuard';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ guard }: { guard: ExitGuard }): ReactElement | null {
  const { t } = useTranslation();
  if (!guard.isAsking) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
