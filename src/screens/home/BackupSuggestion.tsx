import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsBackupDue } from '../../store/selectors/backup';
import { dismissBackupSuggestion } from '../../store/thunks/backup';

export function BackupSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isDue = useAppSelector(selectIsBackupDue);
  const { save: dismiss } = useSave(() => dispatch(dismissBackupSuggestion()));
  if (!isDue) return null;
  return (
    <Notice
      tone="info"
      icon="archive"
      title={t('backup.suggestionTitle')}
      message={t('backup.suggestionMessage')}
    >
      <Button label={t('common.notNow')} variant="secondary" size="small" onPress={dismiss} />
      <Button
        label={t('backup.backUp')}
        size="small"
        onPress={() => navigation.navigate('Backup')}
      />
    </Notice>
  );
}
