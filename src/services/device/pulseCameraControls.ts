import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import type { CameraController, CameraDevice, MeteringMode } from 'react-native-vision-camera';
import { VisionCamera } from 'react-native-vision-camera';

import { clampToRange } from '../../domain/numbers';
import type { ExposureDirection } from '../../domain/pulse/types';

/** On a scale of 0 to 1. Full strength heats the fingertip and is refused by a warm iPhone. */
const IOS_TORCH_STRENGTH = 0.5;
/** Long enough for auto-exposure to apply one step before the next. */
const EXPOSURE_STEP_INTERVAL_MS = 700;
const MAX_EXPOSURE_STEP_COUNT = 4;
const IOS_EXPOSURE_STEP_EV = 0.5;
/** Lets auto-exposure converge on the fingertip before it is locked. */
const METERING_LOCK_DELAY_MS = 1000;

/** Android rejects a request that a later one supersedes or that meets a closing session. */
function ignoreRejection(): void {}

function enableTorch(controller: CameraController): Promise<void> {
  // Android's default strength is already the one that the manufacturer rates for continuous use.
  return Platform.OS === 'ios' && controller.device.supportsTorchStrength
    ? controller.enableTorchWithStrength(IOS_TORCH_STRENGTH)
    : controller.setTorchMode('on');
}

/** iOS takes EV. Android takes an integer index whose range usually spans 2 EV each way. */
function getExposureBias(device: CameraDevice, stepCount: number): number {
  const range = { min: device.minExposureBias, max: device.maxExposureBias };
  const stepSize =
    Platform.OS === 'ios'
      ? IOS_EXPOSURE_STEP_EV
      : Math.max(1, Math.round(range.max / MAX_EXPOSURE_STEP_COUNT));
  return clampToRange(stepCount * stepSize, range);
}

function getMeteringModes(device: CameraDevice): MeteringMode[] {
  const modes: MeteringMode[] = [];
  if (device.supportsExposureMetering) modes.push('AE');
  if (device.supportsFocusMetering) modes.push('AF');
  if (device.supportsWhiteBalanceMetering) modes.push('AWB');
  return modes;
}

/** Each hook takes `controller` only once its session has started; Android rejects earlier calls. */
export function useTorch(
  controller: CameraController | undefined,
  onError: (error: Error) => void,
): void {
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (controller === undefined) return;
    enableTorch(controller).catch((error: Error) => reportError(error));
    return () => {
      controller.setTorchMode('off').catch(ignoreRejection);
    };
  }, [controller]);
}

export function useExposureBias(
  controller: CameraController | undefined,
  exposureDirection: ExposureDirection,
): void {
  const stepCountRef = useRef(0);

  const applyStep = useEffectEvent((activeController: CameraController) => {
    const stepCount = stepCountRef.current + exposureDirection;
    if (exposureDirection === 0 || Math.abs(stepCount) > MAX_EXPOSURE_STEP_COUNT) return;
    stepCountRef.current = stepCount;
    const bias = getExposureBias(activeController.device, stepCount);
    activeController.setExposureBias(bias).catch(ignoreRejection);
  });

  // The direction is polled: near a threshold it changes with every beat and would restart a timer.
  useEffect(() => {
    if (controller === undefined || !controller.device.supportsExposureBias) return;
    // iOS keeps the bias of the previous check on the capture device.
    controller.setExposureBias(0).catch(ignoreRejection);
    stepCountRef.current = 0;
    const intervalId = setInterval(() => applyStep(controller), EXPOSURE_STEP_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [controller]);
}

/** A check also works without the lock, on a noisier signal, so a failure is not an error. */
export function useMeteringLock(
  controller: CameraController | undefined,
  isFingerPresent: boolean,
): void {
  useEffect(() => {
    if (controller === undefined || !isFingerPresent) return;
    const modes = getMeteringModes(controller.device);
    if (modes.length === 0) return;
    const timeoutId = setTimeout(() => {
      // The lockCurrent* methods throw on Android.
      const center = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
      controller
        .focusTo(center, { modes, adaptiveness: 'locked', autoResetAfter: null })
        .catch(ignoreRejection);
    }, METERING_LOCK_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.resetFocus().catch(ignoreRejection);
    };
  }, [controller, isFingerPresent]);
}
