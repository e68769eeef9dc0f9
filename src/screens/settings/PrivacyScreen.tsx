import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { STATUS_COLORS } from '../../theme/colors';

import { AnalyticsSwitch } from './AnalyticsSwitch';

const NEVER_COLLECTED = [
  { key: 'neverReadings', icon: 'heart' },
  { key: 'neverMedicines', icon: 'medical' },
  { key: 'neverCamera', icon: 'camera' },
  { key: 'neverIdentity', icon: 'person' },
] as const;

/** One row for each event of AnalyticsEvents. */
const COLLECTED_EVENTS = [
  { key: 'screens', icon: 'phone-portrait' },
  { key: 'pulseChecks', icon: 'pulse' },
  { key: 'entryTypes', icon: 'add-circle' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      <EmptyState
        icon="shield-checkmark"
        title={t('settings.privacy.introTitle')}
        message={t('settings.privacy.introMessage')}
      />
      <SectionHeading title={t('settings.privacy.neverTitle')} />
      <ListCard>
        {NEVER_COLLECTED.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} title={t(`settings.privacy.${key}`)} />
        ))}
      </ListCard>
      <SectionHeading title={t('settings.privacy.statisticsTitle')} />
      <ListCard>
        {COLLECTED_EVENTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor={STATUS_COLORS.low}
            title={t(`settings.privacy.${key}`)}
          />
        ))}
        <ListRow
          icon="dice"
          iconColor={STATUS_COLORS.low}
          title={t('settings.privacy.identifier')}
          caption={t('settings.privacy.identifierCaption')}
        />
      </ListCard>
      <ListCard>
        <AnalyticsSwitch />
      </ListCard>
    </Screen>
  );
}
