import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { GuidedWeekRow } from '../../components/monitoring/GuidedWeekRow';
import { MeasureButton } from '../../components/monitoring/MeasureButton';
import { MeasurementReminderWarning } from '../../components/monitoring/MeasurementReminderWarning';
import { NextMeasurement } from '../../components/monitoring/NextMeasurement';
import { ProgressGrid } from '../../components/monitoring/ProgressGrid';
import { useActivePlan } from '../../components/monitoring/useActivePlan';
import { findRecentlyEndedPlan } from '../../domain/monitoring/queries';
import type { ActivePlan } from '../../domain/monitoring/queries';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasReminders } from '../../store/selectors/medications';
import { selectMonitoringPlans } from '../../store/selectors/monitoring';
import { SPACING } from '../../theme/layout';

function ActiveWeekCard({ activePlan }: { activePlan: ActivePlan }): ReactElement {
  // With dose reminders, TodayDoses already shows the same warnings.
  const hasDoseReminders = useAppSelector(selectHasReminders);
  return (
    <>
      {!hasDoseReminders && <MeasurementReminderWarning />}
      <ListCard>
        <GuidedWeekRow />
        <View style={styles.progress}>
          <ProgressGrid grid={activePlan.grid} />
          <NextMeasurement activePlan={activePlan} />
          {activePlan.isDue && <MeasureButton activePlan={activePlan} size="small" />}
        </View>
      </ListCard>
    </>
  );
}

function RecentResultCard({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="checkmark-done"
        title={t('monitoring.result.ready')}
        caption={t('monitoring.result.open')}
        onPress={() => navigation.navigate('GuidedWeekResult', { planId })}
      />
    </ListCard>
  );
}

interface GuidedWeekCardProps {
  /** `top` shows an active week or a new result, and `bottom` the invitation to start a week. */
  placement: 'top' | 'bottom';
}

export function GuidedWeekCard({ placement }: GuidedWeekCardProps): ReactElement | null {
  const activePlan = useActivePlan();
  const endedPlan = findRecentlyEndedPlan(useAppSelector(selectMonitoringPlans), useToday());
  if (activePlan) return placement === 'top' ? <ActiveWeekCard activePlan={activePlan} /> : null;
  if (placement === 'top') return endedPlan && <RecentResultCard planId={endedPlan.id} />;
  return (
    <ListCard>
      <GuidedWeekRow />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, paddingVertical: SPACING.md },
});
