import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="refresh"
      title={t('backup.restore')}
      caption={t('backup.restoreCaption')}
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
