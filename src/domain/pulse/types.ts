import type { SignalQuality } from '../readings/types';

/** The channel means of one camera frame, each from 0 to 255. */
export interface FrameSample {
  /** Capture time on a monotonic clock with any origin. */
  timestampMs: number;
  red: number;
  green: number;
  blue: number;
}

export type Channel = 'red' | 'green';

export interface PulseEstimate {
  /** The integer that the app saves. */
  bpm: number;
  quality: SignalQuality;
}

/** `waiting` precedes the first finger contact and follows a reset; `paused` keeps the progress. */
export type PulseCheckPhase = 'waiting' | 'measuring' | 'paused' | 'finished';

export type PulseHint = 'placeFinger' | 'coverFlash' | 'moving' | 'weakSignal';

/** -1 asks the camera to lower its exposure bias, 1 to raise it. */
export type ExposureDirection = -1 | 0 | 1;

export interface PulseCheckStatus {
  phase: PulseCheckPhase;
  /** Time with a finger present, up to CHECK_DURATION_MS. */
  validDurationMs: number;
  /** The running estimate; null while no pulse is established. */
  bpm: number | null;
  hint: PulseHint | null;
  exposureDirection: ExposureDirection;
  /** Null before the `finished` phase, and in that phase when no pulse was found. */
  result: PulseEstimate | null;
}
