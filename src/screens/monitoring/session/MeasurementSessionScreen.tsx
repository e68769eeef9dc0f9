import { useState } from 'react';
import type { ReactElement } from 'react';

import { ScreenBackground } from '../../../components/common/ScreenBackground';
import { toTimestamp } from '../../../domain/dates/timestamp';
import { findCell } from '../../../domain/monitoring/grid';
import type { GridCell } from '../../../domain/monitoring/grid';
import { isSessionTime } from '../../../domain/monitoring/sessionWindow';
import {
  getRemainingSeconds,
  getPauseTimer,
  REST_DURATION_SEC,
} from '../../../domain/monitoring/timer';
import type { Timer } from '../../../domain/monitoring/timer';
import { READINGS_PER_SESSION } from '../../../domain/monitoring/types';
import type { BPReading } from '../../../domain/readings/types';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/routes';
import { selectPlan, selectPlanGrid } from '../../../store/selectors/monitoring';

import { PauseStep } from './PauseStep';
import { PreparationStep } from './PreparationStep';
import { ReadingStep } from './ReadingStep';
import { SummaryStep } from './SummaryStep';

/** The step follows from the saved readings, so a session resumes where it was left. */
function SessionSteps({ planId, cell }: { planId: string; cell: GridCell }): ReactElement {
  const { clock } = useServices();
  const hasEnded = !isSessionTime(cell, toTimestamp(useNow()));
  const [firstReading] = cell.readings;
  const pauseTimer = firstReading && getPauseTimer(firstReading);
  const isRunning = (timer: Timer): boolean =>
    getRemainingSeconds(timer, clock.getNow().epochMs) > 0;

  // Someone who resumes later than this has probably stood up, and needs to rest again.
  const [isPrepared, setIsPrepared] = useState(
    () => pauseTimer !== undefined && isRunning({ ...pauseTimer, durationSec: REST_DURATION_SEC }),
  );
  const [pauseEndedForId, setPauseEndedForId] = useState(() =>
    pauseTimer && isRunning(pauseTimer) ? undefined : firstReading?.id,
  );
  const [lateReading, setLateReading] = useState<BPReading | null>(null);

  if (cell.readings.length >= READINGS_PER_SESSION || lateReading || (hasEnded && !isPrepared)) {
    return <SummaryStep planId={planId} cell={cell} lateReading={lateReading} />;
  }
  if (!isPrepared) return <PreparationStep cell={cell} onReady={() => setIsPrepared(true)} />;
  if (firstReading && firstReading.id !== pauseEndedForId) {
    return (
      <PauseStep
        cell={cell}
        firstReading={firstReading}
        onFinish={() => setPauseEndedForId(firstReading.id)}
      />
    );
  }
  return (
    <ReadingStep
      planId={planId}
      cell={cell}
      hasEnded={hasEnded}
      onSaved={(reading) =>
        setLateReading(isSessionTime(cell, reading.measuredAt) ? null : reading)
      }
    />
  );
}

export function MeasurementSessionScreen({
  route,
}: ScreenProps<'MeasurementSession'>): ReactElement {
  const { planId } = route.params;
  const cell = useAppSelector((state) => {
    const plan = selectPlan(state, planId);
    return plan && findCell(selectPlanGrid(state, plan), route.params);
  });
  return cell ? <SessionSteps planId={planId} cell={cell} /> : <ScreenBackground />;
}
