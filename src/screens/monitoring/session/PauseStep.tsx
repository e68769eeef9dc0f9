import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ReadingCareNotice } from '../../../components/readings/ReadingCareNotice';
import type { GridCell } from '../../../domain/monitoring/grid';
import { getPauseTimer, REST_DURATION_SEC } from '../../../domain/monitoring/timer';
import type { BPReading } from '../../../domain/readings/types';

import { Countdown } from './Countdown';
import { SessionLayout } from './SessionLayout';

interface PauseStepProps {
  cell: GridCell;
  firstReading: BPReading;
  onFinish: () => void;
}

/** Has no footer: the second tap of a double tap on Save would land on it and skip the minute. */
export function PauseStep({ cell, firstReading, onFinish }: PauseStepProps): ReactElement {
  const { t } = useTranslation();
  const timer = getPauseTimer(firstReading);
  const isRest = timer.durationSec === REST_DURATION_SEC;
  return (
    <SessionLayout cell={cell}>
      <ReadingCareNotice metric="bloodPressure" reading={firstReading} />
      <Countdown
        timer={timer}
        title={t(isRest ? 'monitoring.instructions.restTitle' : 'monitoring.session.waitTitle')}
        message={t('monitoring.session.waitMessage')}
        onFinish={onFinish}
      >
        <Button
          label={t('monitoring.session.skipWait')}
          variant="secondary"
          size="small"
          onPress={onFinish}
        />
      </Countdown>
    </SessionLayout>
  );
}
