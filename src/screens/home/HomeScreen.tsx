import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import type { LocalTime } from '../../domain/dates/localDate';
import { getDayPart, getLocalDate, getLocalTime, toTimestamp } from '../../domain/dates/timestamp';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/layout';

import { BackupSuggestion } from './BackupSuggestion';
import { GuidedWeekCard } from './GuidedWeekCard';
import { MetricCard } from './MetricCard';
import { TodayDoses } from './TodayDoses';

/** What fits between the icon and the button of a half-width card. */
const MAX_HALF_CARD_NAME_LENGTH = 7;
const MIN_HALF_CARD_SCREEN_WIDTH = 385;

function getGreeting(time: LocalTime): 'morning' | 'afternoon' | 'evening' | 'night' {
  return getDayPart(time) ?? (time < '12:00' ? 'night' : 'afternoon');
}

export function HomeScreen(): ReactElement {
  const { t, formatDate } = useFormatter();
  const navigation = useNavigation();
  const { width, fontScale } = useLayout();
  const timestamp = toTimestamp(useNow());
  const hasHalfCards =
    width / fontScale >= MIN_HALF_CARD_SCREEN_WIDTH &&
    t('readings.metric.glucose').length <= MAX_HALF_CARD_NAME_LENGTH;

  return (
    <Screen>
      <TabHeader
        caption={formatDate(getLocalDate(timestamp), 'weekdayDayMonth')}
        title={t(`home.greeting.${getGreeting(getLocalTime(timestamp))}`)}
      />
      <DamagedRowsNotice collections={['medications']} />
      <GuidedWeekCard placement="top" />
      <MetricCard metric="bloodPressure" size="main" />
      <MetricCard
        metric="pulse"
        size="full"
        action={
          <Button
            label={t('home.measure')}
            aria-label={t('home.measurePulse')}
            icon="pulse"
            size="small"
            onPress={() => navigation.navigate('PulseMeasure')}
          />
        }
      />
      <View style={[styles.pair, hasHalfCards && styles.sideBySide]}>
        <MetricCard metric="glucose" size={hasHalfCards ? 'half' : 'full'} />
        <MetricCard metric="bmi" size={hasHalfCards ? 'half' : 'full'} />
      </View>
      <TodayDoses />
      <GuidedWeekCard placement="bottom" />
      <BackupSuggestion />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
});
