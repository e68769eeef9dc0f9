import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { NextMeasurement } from '../../../components/monitoring/NextMeasurement';
import { ProgressGrid } from '../../../components/monitoring/ProgressGrid';
import { useActivePlan } from '../../../components/monitoring/useActivePlan';
import { CareNotice } from '../../../components/readings/CareNotice';
import type { GridCell } from '../../../domain/monitoring/grid';
import { READINGS_PER_SESSION } from '../../../domain/monitoring/types';
import { getPressureAdvice } from '../../../domain/readings/careAdvice';
import type { BPReading } from '../../../domain/readings/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ScreenProps } from '../../../navigation/routes';
import { COLORS, STATUS_COLORS } from '../../../theme/colors';
import { SessionReadingList } from '../SessionReadingList';

import { SessionLayout } from './SessionLayout';

interface SummaryStepProps {
  planId: string;
  cell: GridCell;
  /** A reading that was saved after the session had ended, and so is not one of cell.readings. */
  lateReading: BPReading | null;
}

/** Ends a session that is complete or whose time has passed. */
export function SummaryStep({ planId, cell, lateReading }: SummaryStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'MeasurementSession'>['navigation']>();
  const activePlan = useActivePlan();
  const isComplete = cell.readings.length >= READINGS_PER_SESSION;
  const title = t(
    isComplete ? 'monitoring.session.completeTitle' : 'monitoring.session.endedTitle',
  );
  const advices = [...cell.readings, ...(lateReading ? [lateReading] : [])].map(getPressureAdvice);
  useAnnouncement(title);

  const footer = activePlan ? (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <Button
      label={t('monitoring.result.open')}
      onPress={() => navigation.replace('GuidedWeekResult', { planId })}
    />
  );
  return (
    <SessionLayout cell={cell} footer={footer}>
      {[...new Set(advices)].map((advice) => (
        <CareNotice key={advice} advice={advice} />
      ))}
      <EmptyState
        icon={isComplete ? 'checkmark' : 'time'}
        iconColor={isComplete ? COLORS.accent : STATUS_COLORS.elevated}
        title={title}
        message={lateReading ? t('monitoring.session.savedOutside') : undefined}
      />
      {cell.readings.length > 0 && <SessionReadingList readings={cell.readings} />}
      {activePlan && (
        <Card>
          <ProgressGrid grid={activePlan.grid} />
          <NextMeasurement activePlan={activePlan} />
        </Card>
      )}
    </SessionLayout>
  );
}
