import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';

import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';

import type { LiveCheck, LiveStatus } from './liveCheck';
import type { CheckFailure } from './useMeasureStage';

const FRAME_TIMEOUT_MS = 3000;

interface LivePreviewProps {
  check: LiveCheck;
  status: LiveStatus;
  onFailure: (failure: CheckFailure) => void;
}

/** While mounted, the camera feeds `check`, the torch is on and the screen stays awake. */
export function LivePreview({ check, status, onFailure }: LivePreviewProps): ReactElement {
  const { CameraView } = useServices().pulseCamera;
  const reportTimeout = useEffectEvent(() => onFailure('cameraError'));

  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useAppStateChange((appState) => {
    if (appState !== 'active') onFailure('interrupted');
  });

  useEffect(() => {
    let timeoutId = setTimeout(() => reportTimeout(), FRAME_TIMEOUT_MS);
    const unsubscribe = check.subscribe(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => reportTimeout(), FRAME_TIMEOUT_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [check]);

  return (
    <CameraView
      exposureDirection={status.exposureDirection}
      isFingerPresent={status.phase === 'measuring'}
      onFrame={check.addFrame}
      onError={() => onFailure('cameraError')}
      onInterruption={() => onFailure('interrupted')}
    />
  );
}
