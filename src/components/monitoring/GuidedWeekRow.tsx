import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METRIC_COLORS } from '../../theme/colors';
import { ListRow } from '../common/ListRow';

import { useActivePlan } from './useActivePlan';

/** Opens the active week, or the screen that starts one. */
export function GuidedWeekRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activePlan = useActivePlan();
  return (
    <ListRow
      icon="calendar"
      iconColor={METRIC_COLORS.bloodPressure}
      title={t('monitoring.title')}
      caption={
        activePlan
          ? t('monitoring.dayOfWeek', { day: activePlan.dayNumber })
          : t('monitoring.invitation')
      }
      onPress={() => navigation.navigate('GuidedWeek')}
    />
  );
}
