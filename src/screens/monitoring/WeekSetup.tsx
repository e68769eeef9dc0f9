import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { IconCircle } from '../../components/common/IconCircle';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import { sortNewestFirst } from '../../domain/monitoring/queries';
import type { ReminderTimes } from '../../domain/monitoring/types';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectMonitoringPlans } from '../../store/selectors/monitoring';
import { startPlan } from '../../store/thunks/monitoring';
import { METRIC_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

import { PastWeeks } from './PastWeeks';
import { ReminderTimeFields } from './ReminderTimeFields';

const DEFAULT_TIMES: ReminderTimes = { morningTime: '07:30', eveningTime: '20:00' };

const OVERVIEW_ITEMS = [
  { key: 'schedule', icon: 'calendar' },
  { key: 'readings', icon: 'speedometer' },
  { key: 'result', icon: 'document-text' },
] as const;

/** Explains the guided week and starts one, with the previous week's reminder times as defaults. */
export function WeekSetup(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const [previousPlan] = sortNewestFirst(useAppSelector(selectMonitoringPlans));
  const [times, setTimes] = useState<ReminderTimes>(previousPlan ?? DEFAULT_TIMES);
  const { save: startWeek, isSaving } = useSave(async () => {
    await dispatch(startPlan(times));
    system.playHaptic('success');
  });

  return (
    <Screen
      header={<StackHeader title={t('monitoring.title')} />}
      footer={
        <Button label={t('monitoring.start.action')} isLoading={isSaving} onPress={startWeek} />
      }
    >
      <DamagedRowsNotice collections={['monitoringPlans']} />
      <Card>
        <Text variant="heading">{t('monitoring.start.heading')}</Text>
        <Text tone="secondary">{t('monitoring.start.message')}</Text>
        <Divider />
        {OVERVIEW_ITEMS.map(({ key, icon }) => (
          <Row key={key} gap={SPACING.md}>
            <IconCircle name={icon} color={METRIC_COLORS.bloodPressure} />
            <Text>{t(`monitoring.start.${key}`)}</Text>
          </Row>
        ))}
      </Card>
      <ReminderTimeFields times={times} onChange={(change) => setTimes({ ...times, ...change })} />
      <PastWeeks />
    </Screen>
  );
}
