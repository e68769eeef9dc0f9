import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ProgressState } from '../../components/common/ProgressState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import { BackupRefusalError, MAX_BACKUP_MEGABYTES } from '../../domain/backup/types';
import type { Instant } from '../../domain/dates/timestamp';
import { hideFlashMessage, showFlashMessage } from '../../hooks/flashMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import type { ScreenProps } from '../../navigation/routes';
import { confirmBackup, createBackup } from '../../store/thunks/backup';

import { useLastBackupText } from './useLastBackupText';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const lastBackupText = useLastBackupText();
  const { progress, runTask } = useTaskProgress();
  /** The createdAt of a file that went to the share sheet, until the user says what became of it. */
  const [unconfirmedAt, setUnconfirmedAt] = useState<Instant>();

  const { save: shareBackup, isSaving: isSharing } = useSave(async () => {
    hideFlashMessage();
    try {
      setUnconfirmedAt(await runTask((onProgress) => dispatch(createBackup(onProgress))));
    } catch (error) {
      const text =
        error instanceof BackupRefusalError
          ? t('backup.diaryTooLarge', { megabytes: MAX_BACKUP_MEGABYTES })
          : t('backup.createFailed');
      showFlashMessage({ text, isError: true });
    }
  });

  const { save: confirmSaved } = useSave(async (createdAt: Instant) => {
    await dispatch(confirmBackup(createdAt));
    system.playHaptic('success');
    showFlashMessage({ text: t('backup.saved') });
    if (navigation.isFocused()) navigation.goBack();
  });

  useAnnouncement(unconfirmedAt ? t('backup.confirmTitle') : null);

  const header = <StackHeader title={t('backup.backUp')} />;
  if (progress !== null) {
    return (
      <Screen header={header}>
        <ProgressState title={t('backup.creating')} progress={progress} />
      </Screen>
    );
  }
  // Not a dialog: iOS cannot present one while the share sheet is still closing.
  if (unconfirmedAt) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button label={t('backup.confirmSaved')} onPress={() => confirmSaved(unconfirmedAt)} />
            <Button
              label={t('backup.confirmNotSaved')}
              variant="secondary"
              onPress={() => setUnconfirmedAt(undefined)}
            />
          </>
        }
      >
        <EmptyState
          icon="document-text"
          title={t('backup.confirmTitle')}
          message={t('backup.confirmMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('backup.create')}
          icon="share"
          isLoading={isSharing}
          onPress={shareBackup}
        />
      }
    >
      <DamagedRowsNotice />
      <EmptyState
        icon="archive"
        title={t('backup.introTitle')}
        message={t('backup.introMessage')}
      />
      <ListCard>
        <ListRow icon="time" title={lastBackupText} />
        <ListRow icon="cloud" title={t('backup.whereTitle')} caption={t('backup.whereCaption')} />
        <ListRow
          icon="lock-open"
          title={t('backup.privateTitle')}
          caption={t('backup.privateCaption')}
        />
      </ListCard>
    </Screen>
  );
}
