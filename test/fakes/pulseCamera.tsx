import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FrameSample } from '../../src/domain/pulse/types';
import type {
  CameraAvailability,
  CameraPermission,
  PulseCamera,
  PulseCameraViewProps,
} from '../../src/services/pulseCamera';

import type { FingerState } from './pulseSignal';
import { createPulseSignal } from './pulseSignal';

/** `startFailure` reports an error when the camera starts; `noFrames` stalls without one. */
export type CameraFault = 'none' | 'startFailure' | 'noFrames';

export interface FakePulseCameraState {
  permission: CameraPermission;
  /** The user's answer to the system prompt. */
  promptResult: CameraPermission;
  availability: CameraAvailability;
  fault: CameraFault;
  finger: FingerState;
  bpm: number;
  /** False gives noise on a red level. */
  hasPulse: boolean;
  /** Replaces the generated signal, from its first frame at each camera start. */
  recording: readonly FrameSample[] | null;
}

export interface FakePulseCamera extends PulseCamera {
  getState: () => FakePulseCameraState;
  setState: (changes: Partial<FakePulseCameraState>) => void;
  subscribe: (listener: () => void) => () => void;
  isTorchOn: () => boolean;
  /** Takes the camera away, as a call does. */
  interrupt: () => void;
  /** Delivers the next `durationMs` of frames at once. */
  fastForward: (durationMs: number) => void;
}

type CameraSession = Pick<FakePulseCamera, 'interrupt' | 'fastForward'>;

const DEFAULT_STATE: FakePulseCameraState = {
  permission: 'granted',
  promptResult: 'granted',
  availability: 'available',
  fault: 'none',
  finger: 'present',
  bpm: 72,
  hasPulse: true,
  recording: null,
};

const FRAME_INTERVAL_MS = 33;
const PULSE_LEVELS = { pulseAmplitude: 3, noiseAmplitude: 0.05 };
const NOISE_LEVELS = { pulseAmplitude: 0, noiseAmplitude: 1 };
const PREVIEW_COLORS: Record<FingerState, string> = {
  present: '#D22D14',
  absent: '#696E64',
  dim: '#7D190C',
  saturated: '#FF4614',
};

/**
 * Returns a function that gives the frames of the next FRAME_INTERVAL_MS. Time is counted in
 * calls, so a slow machine delays the signal without distorting it.
 */
function createFrameSource(): (state: FakePulseCameraState) => FrameSample[] {
  const signal = createPulseSignal();
  let nowMs = 0;
  let recording: FakePulseCameraState['recording'] = null;
  let pendingFrames: FrameSample[] = [];

  return (state) => {
    nowMs += FRAME_INTERVAL_MS;
    if (state.recording !== recording) {
      recording = state.recording;
      const offsetMs = nowMs - (recording?.[0]?.timestampMs ?? 0);
      pendingFrames = (recording ?? []).map((frame) => ({
        ...frame,
        timestampMs: frame.timestampMs + offsetMs,
      }));
    }
    if (pendingFrames.length > 0) {
      const dueFrames = pendingFrames.filter((frame) => frame.timestampMs <= nowMs);
      pendingFrames = pendingFrames.slice(dueFrames.length);
      return dueFrames;
    }
    signal.updateSettings({
      ...(state.hasPulse ? PULSE_LEVELS : NOISE_LEVELS),
      bpm: state.bpm,
      // A generated pulse after the end of a recording would change that recording's result.
      finger: recording === null ? state.finger : 'absent',
    });
    return [signal.getFrameAt(nowMs)];
  };
}

export function createFakePulseCamera(
  initialState: Partial<FakePulseCameraState> = {},
): FakePulseCamera {
  let state = { ...DEFAULT_STATE, ...initialState };
  let session: CameraSession | null = null;
  const listeners = new Set<() => void>();

  function getState(): FakePulseCameraState {
    return state;
  }

  function setState(changes: Partial<FakePulseCameraState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function CameraView({ onFrame, onError, onInterruption }: PulseCameraViewProps): ReactElement {
    const { finger } = useSyncExternalStore(subscribe, getState);
    const reportFrame = useEffectEvent(onFrame);
    const reportError = useEffectEvent(onError);
    const reportInterruption = useEffectEvent(onInterruption);

    useEffect(() => {
      const { permission, availability, fault } = state;
      if (permission !== 'granted' || availability !== 'available' || fault === 'startFailure') {
        const details = `permission=${permission}, availability=${availability}, fault=${fault}`;
        reportError(new Error(`Camera start failed with ${details}`));
        return;
      }
      const getDueFrames = createFrameSource();
      function deliverFrames(durationMs: number): void {
        for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
          const frames = getDueFrames(state);
          if (state.fault !== 'noFrames') frames.forEach((frame) => reportFrame(frame));
        }
      }
      const intervalId = setInterval(() => deliverFrames(FRAME_INTERVAL_MS), FRAME_INTERVAL_MS);
      session = { fastForward: deliverFrames, interrupt: () => reportInterruption() };
      return () => {
        clearInterval(intervalId);
        session = null;
      };
    }, []);

    return <View style={[StyleSheet.absoluteFill, { backgroundColor: PREVIEW_COLORS[finger] }]} />;
  }

  return {
    getPermission: () => state.permission,
    requestPermission() {
      if (state.permission === 'undetermined') setState({ permission: state.promptResult });
      return Promise.resolve(state.permission);
    },
    getAvailability: () => Promise.resolve(state.availability),
    CameraView,
    getState,
    setState,
    subscribe,
    isTorchOn: () => session !== null,
    interrupt: () => session?.interrupt(),
    fastForward: (durationMs) => session?.fastForward(durationMs),
  };
}
