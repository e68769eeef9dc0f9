import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { TextField } from '../../components/common/TextField';
import { isConfirmationWord } from '../../domain/confirmationWord';
import { hideFlashMessage, showFlashMessage } from '../../hooks/flashMessage';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { deleteAllData, removeDeletedData } from '../../store/thunks/deleteAllData';
import type { DeletionResult } from '../../store/thunks/deleteAllData';
import { useLastBackupText } from '../backup/useLastBackupText';

export function DeleteAllDataScreen({ navigation }: ScreenProps<'DeleteAllData'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const lastBackupText = useLastBackupText();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.deleteAll.word');

  // The first-launch screen has replaced this one by now, so the result is a flash message.
  function showResult({ isComplete }: DeletionResult): void {
    if (isComplete) {
      showFlashMessage({ text: t('settings.deleteAll.done') });
      return;
    }
    showFlashMessage({
      text: t('settings.deleteAll.incomplete'),
      isError: true,
      action: {
        label: t('common.tryAgain'),
        onPress: () => void dispatch(removeDeletedData()).then(showResult),
      },
    });
  }

  const { save: deleteData, isSaving } = useSave(async () => {
    // An Undo or a retry that is still shown would write its record into the new diary.
    hideFlashMessage();
    showResult(await dispatch(deleteAllData()));
    system.playHaptic('warning');
  });

  return (
    <Screen
      header={<StackHeader title={t('settings.deleteAll.title')} exitStyle="close" />}
      footer={
        <Button
          label={t('settings.deleteAll.confirm')}
          variant="danger"
          icon="trash"
          isDisabled={!isConfirmationWord(typedText, word)}
          isLoading={isSaving}
          onPress={deleteData}
        />
      }
    >
      <Notice
        tone="urgent"
        title={t('settings.deleteAll.warningTitle')}
        message={t('settings.deleteAll.warningMessage')}
      />
      <ListCard>
        <ListRow
          icon="archive"
          title={t('settings.deleteAll.backUpFirst')}
          caption={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
      <TextField
        label={t('settings.deleteAll.wordLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
      />
    </Screen>
  );
}
