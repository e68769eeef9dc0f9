import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ProgressState } from '../../components/common/ProgressState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { FORMAT_NAME } from '../../domain/backup/serializeBackup';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { STATUS_COLORS } from '../../theme/colors';

import { BackupPreview } from './BackupPreview';
import { useRestore } from './useRestore';
import type { Refusal } from './useRestore';

function RefusalState({ refusal }: { refusal: Refusal }): ReactElement {
  const { t, formatDate } = useFormatter();
  const message =
    refusal.reason === 'monthTooLarge'
      ? t('backup.refusal.monthTooLarge', {
          month: formatDate(`${refusal.partitionKey}-01`, 'monthYear'),
        })
      : t(`backup.refusal.${refusal.reason}`, { megabytes: MAX_BACKUP_MEGABYTES });
  useAnnouncement(`${t('backup.refusedTitle')}. ${message}`);
  return (
    <EmptyState
      icon="alert-circle"
      iconColor={STATUS_COLORS.elevated}
      title={t('backup.refusedTitle')}
      message={message}
    >
      <Text variant="bodyStrong" isCentered>
        {t('backup.unchanged')}
      </Text>
    </EmptyState>
  );
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { t } = useFormatter();
  const { state, progress, isRestoring, chooseFile, restore } = useRestore();
  // Leaving during the write would hide whether it succeeded.
  usePreventRemove(isRestoring, () => undefined);
  useAnnouncement(state.step === 'done' ? t('backup.restoredTitle') : null);

  const header = <StackHeader title={t('backup.restore')} exitStyle="close" />;
  const chooseButton = (
    <Button label={t('backup.chooseFile')} icon="folder-open" onPress={chooseFile} />
  );
  if (state.step === 'reading' || isRestoring) {
    const title = t(isRestoring ? 'backup.restoring' : 'backup.reading');
    return (
      <Screen header={header}>
        <ProgressState title={title} progress={progress} />
      </Screen>
    );
  }
  switch (state.step) {
    case 'start':
      return (
        <Screen header={header} footer={chooseButton}>
          <EmptyState
            icon="refresh"
            title={t('backup.restoreIntroTitle')}
            message={t('backup.restoreIntroMessage', { fileName: FORMAT_NAME })}
          />
        </Screen>
      );
    case 'refused':
      return (
        <Screen header={header} footer={chooseButton}>
          <RefusalState refusal={state.refusal} />
        </Screen>
      );
    case 'preview':
      return (
        <Screen
          header={header}
          footer={<Button label={t('backup.confirmRestore')} onPress={restore} />}
        >
          <BackupPreview backup={state.backup} />
          <Button label={t('backup.chooseAnother')} variant="secondary" onPress={chooseFile} />
        </Screen>
      );
    case 'done':
      return (
        <Screen
          header={header}
          footer={<Button label={t('common.continue')} onPress={() => navigation.goBack()} />}
        >
          <EmptyState
            icon="checkmark"
            title={t('backup.restoredTitle')}
            message={t('backup.restoredMessage')}
          />
        </Screen>
      );
  }
}
