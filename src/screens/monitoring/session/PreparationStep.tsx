import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import type { GridCell } from '../../../domain/monitoring/grid';
import { REST_DURATION_SEC } from '../../../domain/monitoring/timer';
import type { Timer } from '../../../domain/monitoring/timer';
import { useServices } from '../../../hooks/useServices';

import { Countdown } from './Countdown';
import { PostureDrawing } from './PostureDrawing';
import { SessionLayout } from './SessionLayout';

const INSTRUCTIONS = [
  { key: 'rest', icon: 'hourglass' },
  { key: 'sit', icon: 'body' },
  { key: 'arm', icon: 'heart' },
  { key: 'medicines', icon: 'medkit' },
] as const;

interface PreparationStepProps {
  cell: GridCell;
  onReady: () => void;
}

/** Shows how to measure and offers a timer for the rest. */
export function PreparationStep({ cell, onReady }: PreparationStepProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [restTimer, setRestTimer] = useState<Timer | null>(null);

  if (restTimer) {
    return (
      <SessionLayout
        cell={cell}
        footer={
          <Button
            label={t('monitoring.instructions.ready')}
            variant="secondary"
            onPress={onReady}
          />
        }
      >
        <Countdown
          timer={restTimer}
          title={t('monitoring.session.resting')}
          message={t('monitoring.instructions.sitCaption')}
          onFinish={onReady}
        />
      </SessionLayout>
    );
  }
  return (
    <SessionLayout
      cell={cell}
      footer={<Button label={t('monitoring.instructions.ready')} onPress={onReady} />}
    >
      <PostureDrawing />
      <ListCard>
        {INSTRUCTIONS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`monitoring.instructions.${key}Title`)}
            caption={t(`monitoring.instructions.${key}Caption`)}
          />
        ))}
      </ListCard>
      <Button
        label={t('monitoring.instructions.startTimer')}
        variant="secondary"
        icon="timer-outline"
        onPress={() =>
          setRestTimer({ startMs: clock.getNow().epochMs, durationSec: REST_DURATION_SEC })
        }
      />
    </SessionLayout>
  );
}
