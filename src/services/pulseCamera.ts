import type { ComponentType } from 'react';

import type { ExposureDirection, FrameSample } from '../domain/pulse/types';

/** `undetermined` means that the system prompt can be shown; `denied` needs the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type CameraAvailability = 'available' | 'noCamera' | 'noTorch';

export interface PulseCameraViewProps {
  exposureDirection: ExposureDirection;
  /** While true, focus, exposure and white balance are locked so that they do not offset beats. */
  isFingerPresent: boolean;
  onFrame: (frame: FrameSample) => void;
  onError: (error: Error) => void;
  /** The system took the camera, for example for a call. */
  onInterruption: () => void;
}

export interface PulseCamera {
  getPermission: () => CameraPermission;
  requestPermission: () => Promise<CameraPermission>;
  getAvailability: () => Promise<CameraAvailability>;
  /**
   * Runs the rear camera and the torch while mounted, and fills its parent with the live preview.
   * A camera can stall without an error, so the caller needs a timeout on `onFrame`.
   */
  CameraView: ComponentType<PulseCameraViewProps>;
}
