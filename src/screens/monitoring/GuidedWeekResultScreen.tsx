import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenBackground } from '../../components/common/ScreenBackground';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import { getPlanRange } from '../../domain/monitoring/plan';
import { MIN_RESULT_READING_COUNT } from '../../domain/monitoring/result';
import type { MonitoringPlan } from '../../domain/monitoring/types';
import { showFlashMessage } from '../../hooks/flashMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectPlan } from '../../store/selectors/monitoring';
import { deletePlan } from '../../store/thunks/monitoring';

import { ConfirmedButton } from './ConfirmedButton';
import { ReadingTable } from './ReadingTable';
import { ResultCard } from './ResultCard';
import { ThresholdSetting } from './ThresholdSetting';
import { usePlanResult } from './usePlanResult';

function WeekResult({ plan }: { plan: MonitoringPlan }): ReactElement {
  const { t, formatDateRange } = useFormatter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const today = useToday();
  const result = usePlanResult(plan);
  const range = getPlanRange(plan);
  const { save: deleteWeek } = useSave(async () => {
    await dispatch(deletePlan(plan.id));
    system.playHaptic('warning');
    showFlashMessage({ text: t('monitoring.delete.done') });
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader title={t('monitoring.result.title')} />}
      footer={
        <Button
          label={t('monitoring.result.report')}
          icon="document-text-outline"
          onPress={() => navigation.navigate('Report', { range })}
        />
      }
    >
      <Text variant="bodyStrong" isCentered>
        {formatDateRange(range, today)}
        {plan.stoppedOn !== null && ` · ${t('monitoring.result.stopped')}`}
      </Text>
      <DamagedRowsNotice collections={['bloodPressure']} range={range} />
      {result.type === 'averages' ? (
        <>
          <ResultCard result={result} />
          <ThresholdSetting />
        </>
      ) : (
        <Notice
          tone="info"
          title={t('monitoring.result.tooFewTitle')}
          message={t('monitoring.result.tooFewMessage', {
            minimum: MIN_RESULT_READING_COUNT,
            actual: result.readingCount,
          })}
        />
      )}
      <ReadingTable plan={plan} />
      <ConfirmedButton action="delete" onConfirm={deleteWeek} />
    </Screen>
  );
}

export function GuidedWeekResultScreen({ route }: ScreenProps<'GuidedWeekResult'>): ReactElement {
  const plan = useAppSelector((state) => selectPlan(state, route.params.planId));
  // The plan is missing between its deletion and the end of the closing transition.
  return plan ? <WeekResult plan={plan} /> : <ScreenBackground />;
}
