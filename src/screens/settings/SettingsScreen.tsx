import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TabHeader } from '../../components/common/TabHeader';
import { useServices } from '../../hooks/useServices';
import { STATUS_COLORS } from '../../theme/colors';
import { RestoreRow } from '../backup/RestoreRow';
import { useLastBackupText } from '../backup/useLastBackupText';

import { AnalyticsSwitch } from './AnalyticsSwitch';
import { Disclaimer } from './Disclaimer';
import { LanguageAndUnits } from './LanguageAndUnits';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().system;
  const lastBackupText = useLastBackupText();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <LanguageAndUnits />
      <ReminderSettings />

      <SectionHeading title={t('settings.yourData')} />
      <ListCard>
        <ListRow
          icon="archive"
          title={t('backup.backUp')}
          caption={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <RestoreRow />
        <ListRow
          icon="download"
          title={t('csv.import.title')}
          caption={t('settings.importCaption')}
          onPress={() => navigation.navigate('CsvImport')}
        />
        <ListRow
          icon="share"
          title={t('csv.export.title')}
          caption={t('settings.exportCaption')}
          onPress={() => navigation.navigate('CsvExport')}
        />
      </ListCard>

      <SectionHeading title={t('settings.privacy.title')} />
      <ListCard>
        <AnalyticsSwitch />
        <ListRow
          icon="shield-checkmark"
          title={t('settings.privacy.link')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="trash"
          iconColor={STATUS_COLORS.high}
          title={t('settings.deleteAll.title')}
          onPress={() => navigation.navigate('DeleteAllData')}
        />
      </ListCard>

      <SectionHeading
        title={t('settings.about')}
        caption={t('settings.version', { version: appVersion })}
      />
      <Disclaimer />
    </Screen>
  );
}
