import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeading } from '../../components/common/SectionHeading';
import { useActivePlan } from '../../components/monitoring/useActivePlan';
import { getPlanRange } from '../../domain/monitoring/plan';
import { sortNewestFirst } from '../../domain/monitoring/queries';
import type { MonitoringPlan } from '../../domain/monitoring/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectMonitoringPlans } from '../../store/selectors/monitoring';

import { usePlanResult } from './usePlanResult';

function PastWeekRow({ plan }: { plan: MonitoringPlan }): ReactElement {
  const { t, formatDateRange } = useFormatter();
  const { formatValues, unit, color } = useMetricDefinition('bloodPressure');
  const navigation = useNavigation();
  const today = useToday();
  const result = usePlanResult(plan);
  const details = [
    result.type === 'averages'
      ? `${formatValues(result.overall.mean)} ${unit}`
      : t('monitoring.result.tooFewTitle'),
    plan.stoppedOn === null
      ? t('readings.count', { count: result.readingCount })
      : t('monitoring.result.stopped'),
  ];
  return (
    <ListRow
      icon="calendar"
      iconColor={color}
      title={formatDateRange(getPlanRange(plan), today)}
      caption={details.join(' · ')}
      onPress={() => navigation.navigate('GuidedWeekResult', { planId: plan.id })}
    />
  );
}

export function PastWeeks(): ReactElement | null {
  const { t } = useTranslation();
  const activePlanId = useActivePlan()?.plan.id;
  const plans = useAppSelector(selectMonitoringPlans).filter(({ id }) => id !== activePlanId);
  if (plans.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('monitoring.pastWeeks')} />
      <ListCard>
        {sortNewestFirst(plans).map((plan) => (
          <PastWeekRow key={plan.id} plan={plan} />
        ))}
      </ListCard>
    </>
  );
}
