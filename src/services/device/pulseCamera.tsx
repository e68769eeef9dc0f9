import type { ReactElement } from 'react';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraDevice, Constraint, Frame, PermissionStatus } from 'react-native-vision-camera';
import {
  CommonResolutions,
  NativePreviewView,
  useCamera,
  useFrameOutput,
  usePreviewOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type {
  CameraAvailability,
  CameraPermission,
  PulseCamera,
  PulseCameraViewProps,
} from '../pulseCamera';

import { useExposureBias, useMeteringLock, useTorch } from './pulseCameraControls';
import { calculateFrameSample } from './pulseCameraFrames';

const CONSTRAINTS: Constraint[] = [{ fps: 30 }];

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

async function listRearCameras(): Promise<CameraDevice[]> {
  const { cameraDevices } = await VisionCamera.createDeviceFactory();
  return cameraDevices.filter((device) => device.position === 'back');
}

/**
 * A virtual device may switch lenses when one is covered, so a physical one is preferred.
 * Many Android phones expose their main camera only as a virtual device.
 */
function selectCamera(rearCameras: CameraDevice[]): CameraDevice | undefined {
  const candidates = rearCameras.filter((device) => device.hasTorch);
  return (
    candidates.find((device) => device.type === 'wide-angle' && !device.isVirtualDevice) ??
    candidates.find((device) => device.isVirtualDevice) ??
    candidates[0]
  );
}

async function getAvailability(): Promise<CameraAvailability> {
  const rearCameras = await listRearCameras();
  if (rearCameras.length === 0) return 'noCamera';
  return selectCamera(rearCameras) === undefined ? 'noTorch' : 'available';
}

function getPermission(): CameraPermission {
  return PERMISSIONS[VisionCamera.cameraPermissionStatus];
}

async function requestPermission(): Promise<CameraPermission> {
  await VisionCamera.requestCameraPermission();
  return getPermission();
}

function CameraSession({
  device,
  exposureDirection,
  isFingerPresent,
  onFrame,
  onError,
  onInterruption,
}: PulseCameraViewProps & { device: CameraDevice }): ReactElement {
  const [hasStarted, setHasStarted] = useState(false);

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        scheduleOnRN(onFrame, calculateFrameSample(frame));
      } finally {
        // The camera stalls when its few buffers are not returned.
        frame.dispose();
      }
    },
    [onFrame],
  );

  const previewOutput = usePreviewOutput();
  const frameOutput = useFrameOutput({
    pixelFormat: 'rgb',
    targetResolution: CommonResolutions.VGA_4_3,
    onFrame: processFrame,
  });
  const controller = useCamera({
    device,
    isActive: true,
    outputs: [previewOutput, frameOutput],
    constraints: CONSTRAINTS,
    // Channel means do not depend on orientation, so the motion sensor stays off.
    orientationSource: 'custom',
    onStarted: () => setHasStarted(true),
    onStopped: () => setHasStarted(false),
    onError,
    onInterruptionStarted: onInterruption,
  });

  const startedController = hasStarted ? controller : undefined;
  useTorch(startedController, onError);
  useExposureBias(startedController, exposureDirection);
  useMeteringLock(startedController, isFingerPresent);

  return (
    <NativePreviewView
      previewOutput={previewOutput}
      resizeMode="cover"
      // Android's default SurfaceView cannot be clipped to rounded corners.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}

function CameraView(props: PulseCameraViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const reportError = useEffectEvent(props.onError);

  // Selected once: a new device object would reconfigure the session in the middle of a check.
  useEffect(() => {
    listRearCameras().then(
      (rearCameras) => setDevice(selectCamera(rearCameras)),
      (error: Error) => reportError(error),
    );
  }, []);

  return device === undefined ? null : <CameraSession device={device} {...props} />;
}

export function createDevicePulseCamera(): PulseCamera {
  return { getPermission, requestPermission, getAvailability, CameraView };
}
