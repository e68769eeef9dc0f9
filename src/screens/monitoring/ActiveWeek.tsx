import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { ExactAlarmNotice } from '../../components/medications/ExactAlarmNotice';
import { MeasureButton } from '../../components/monitoring/MeasureButton';
import { MeasurementReminderWarning } from '../../components/monitoring/MeasurementReminderWarning';
import { NextMeasurement } from '../../components/monitoring/NextMeasurement';
import { ProgressGrid } from '../../components/monitoring/ProgressGrid';
import { getToday, toTimestamp } from '../../domain/dates/timestamp';
import { listCells } from '../../domain/monitoring/grid';
import { getPlanRange } from '../../domain/monitoring/plan';
import { getSessionStatus } from '../../domain/monitoring/progress';
import type { ActivePlan } from '../../domain/monitoring/queries';
import type { ReminderTimes } from '../../domain/monitoring/types';
import { showFlashMessage } from '../../hooks/flashMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { changeReminderTimes, stopPlan } from '../../store/thunks/monitoring';

import { ConfirmedButton } from './ConfirmedButton';
import { PastWeeks } from './PastWeeks';
import { ReadingTable } from './ReadingTable';
import { ReminderTimeFields } from './ReminderTimeFields';

export function ActiveWeek({ activePlan }: { activePlan: ActivePlan }): ReactElement {
  const { t, formatDateRange } = useFormatter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { plan, grid, dayNumber, isDue } = activePlan;
  const hasMissedSession = listCells(grid).some(
    (cell) => getSessionStatus(cell, false, toTimestamp(now)) === 'missed',
  );

  const { save: saveTimes } = useSave(async (change: Partial<ReminderTimes>) => {
    await dispatch(changeReminderTimes(plan.id, change));
    showFlashMessage({ text: t('monitoring.reminders.changed') });
  });
  const { save: stopWeek } = useSave(async () => {
    await dispatch(stopPlan(plan.id));
    navigation.navigate('GuidedWeekResult', { planId: plan.id });
  });

  return (
    <Screen
      header={<StackHeader title={t('monitoring.title')} />}
      footer={isDue ? <MeasureButton activePlan={activePlan} /> : undefined}
    >
      <MeasurementReminderWarning />
      <ExactAlarmNotice />
      <Card>
        <Row isSpread wraps>
          <Text variant="heading">{t('monitoring.dayOfWeek', { day: dayNumber })}</Text>
          <Text variant="caption" tone="secondary">
            {formatDateRange(getPlanRange(plan), getToday(now))}
          </Text>
        </Row>
        <ProgressGrid grid={grid} hasLegend />
        {hasMissedSession && (
          <Text variant="caption" tone="secondary" isCentered>
            {t('monitoring.missedAdvice')}
          </Text>
        )}
        <Divider />
        <NextMeasurement activePlan={activePlan} />
      </Card>
      <ReadingTable plan={plan} />
      <ReminderTimeFields times={plan} onChange={saveTimes} />
      <PastWeeks />
      <ConfirmedButton action="stop" onConfirm={stopWeek} />
    </Screen>
  );
}
