import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useForegroundEffect } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import type { CameraPermission, PulseCamera } from '../../services/pulseCamera';

export type CheckFailure = 'cameraError' | 'interrupted' | 'noPulse';
export type MeasureProblem = CheckFailure | 'permissionDenied' | 'noCamera' | 'noTorch';
export type MeasureStage = 'preparing' | 'intro' | 'running' | MeasureProblem;

interface MeasureStageControls {
  stage: MeasureStage;
  /** Changes with each `start`. */
  attemptCount: number;
  start: () => void;
  requestPermission: () => void;
  reportFailure: (failure: CheckFailure) => void;
}

const STAGES_BY_PERMISSION: Record<CameraPermission, MeasureStage> = {
  undetermined: 'intro',
  granted: 'running',
  denied: 'permissionDenied',
};

async function getStartStage(camera: PulseCamera): Promise<MeasureStage> {
  const availability = await camera.getAvailability();
  return availability === 'available' ? STAGES_BY_PERMISSION[camera.getPermission()] : availability;
}

async function getStageAfterPrompt(camera: PulseCamera): Promise<MeasureStage> {
  // Android reports `undetermined` again after a first refusal.
  return (await camera.requestPermission()) === 'granted' ? 'running' : 'permissionDenied';
}

export function useMeasureStage(): MeasureStageControls {
  const { pulseCamera } = useServices();
  const [stage, setStage] = useState<MeasureStage>('preparing');
  const [attemptCount, setAttemptCount] = useState(0);

  const start = useCallback(() => {
    setStage('preparing');
    setAttemptCount((count) => count + 1);
    getStartStage(pulseCamera).then(setStage, () => setStage('cameraError'));
  }, [pulseCamera]);

  function requestPermission(): void {
    getStageAfterPrompt(pulseCamera).then(setStage, () => setStage('cameraError'));
  }

  // A check never continues after another screen has covered this one.
  useFocusEffect(start);

  useForegroundEffect(() => {
    if (stage === 'permissionDenied' && pulseCamera.getPermission() === 'granted') start();
  });

  return { stage, attemptCount, start, requestPermission, reportFailure: setStage };
}
