import { classifyFingerContact, getExposureDirection } from './fingerContact';
import { createMeasurement } from './measurement';
import type { FrameSample, PulseCheckStatus } from './types';

export { WAVEFORM_POINT_COUNT } from './waveform';

export const CHECK_DURATION_MS = 25_000;
/** A longer time without a finger, or without frames, resets the check. */
const MAX_PAUSE_MS = 3000;

export interface PulseCheck {
  /** Ignores a frame that is not finite, is out of order, or arrives after the check finished. */
  addFrame: (frame: FrameSample) => void;
  getStatus: () => PulseCheckStatus;
  /** The last 5 s, evenly sampled, oldest first, from -1 to 1, with beats pointing up. */
  getWaveform: () => readonly number[];
}

const INITIAL_STATUS: PulseCheckStatus = {
  phase: 'waiting',
  validDurationMs: 0,
  bpm: null,
  hint: 'placeFinger',
  exposureDirection: 0,
  result: null,
};

export function createPulseCheck(): PulseCheck {
  let status = INITIAL_STATUS;
  let measurement = createMeasurement();
  let lastFrameMs = -Infinity;
  /** The time of a pause's first frame; while measuring, that of the last frame. */
  let pauseStartMs = -Infinity;

  function addAbsentFrame(frame: FrameSample, isDim: boolean): void {
    if (status.phase === 'measuring') pauseStartMs = frame.timestampMs;
    status = {
      ...status,
      phase: status.phase === 'waiting' ? 'waiting' : 'paused',
      hint: isDim ? 'coverFlash' : 'placeFinger',
      exposureDirection: getExposureDirection(frame),
    };
  }

  function addPresentFrame(frame: FrameSample): void {
    pauseStartMs = frame.timestampMs;
    measurement.addFrame(frame, status.phase === 'measuring');
    const validDurationMs = Math.min(measurement.getValidDurationMs(), CHECK_DURATION_MS);
    if (validDurationMs === CHECK_DURATION_MS) {
      const result = measurement.calculateResult();
      const bpm = result?.bpm ?? null;
      status = {
        phase: 'finished',
        validDurationMs,
        bpm,
        hint: null,
        exposureDirection: 0,
        result,
      };
      return;
    }
    const { bpm, hint } = measurement.getRunningEstimate();
    const exposureDirection = getExposureDirection(frame);
    status = { phase: 'measuring', validDurationMs, bpm, hint, exposureDirection, result: null };
  }

  function addFrame(frame: FrameSample): void {
    const { timestampMs, red, green, blue } = frame;
    if (status.phase === 'finished' || !Number.isFinite(timestampMs + red + green + blue)) return;
    // The distance is absolute because a restarted camera may restart its clock too.
    if (status.phase !== 'waiting' && Math.abs(timestampMs - pauseStartMs) > MAX_PAUSE_MS) {
      status = INITIAL_STATUS;
      measurement = createMeasurement();
    }
    if (status.phase !== 'waiting' && timestampMs <= lastFrameMs) return;
    lastFrameMs = timestampMs;

    const contact = classifyFingerContact(frame);
    if (contact === 'present') addPresentFrame(frame);
    else addAbsentFrame(frame, contact === 'dim');
  }

  return { addFrame, getStatus: () => status, getWaveform: () => measurement.getWaveform() };
}
