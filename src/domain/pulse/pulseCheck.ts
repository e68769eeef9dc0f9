import { estimateBpm, extractPulseWave } from './estimateBpm';
import { classifyFingerContact, getExposureDirection } from './fingerContact';
import type { FrameSample, PulseCheckStatus } from './types';

export const CHECK_DURATION_MS = 25_000;
export const WAVEFORM_POINT_COUNT = 150;
const MAX_PAUSE_MS = 3000;
const UPDATE_INTERVAL_MS = 1000;

export interface PulseCheck {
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
  let frames: FrameSample[] = [];
  let nextUpdateMs = 0;

  function addFrame(frame: FrameSample): void {
    if (status.phase === 'finished') return;
    const exposureDirection = getExposureDirection(frame);
    const contact = classifyFingerContact(frame);
    const elapsedMs = frame.timestampMs - (frames.at(-1)?.timestampMs ?? -Infinity);
    if (elapsedMs > MAX_PAUSE_MS) {
      status = INITIAL_STATUS;
      frames = [];
      nextUpdateMs = 0;
    }
    if (contact !== 'present') {
      const phase = frames.length > 0 ? 'paused' : 'waiting';
      const hint = contact === 'dim' ? 'coverFlash' : 'placeFinger';
      status = { ...status, phase, hint, exposureDirection };
      return;
    }
    frames.push(frame);
    const addedMs = status.phase === 'measuring' ? elapsedMs : 0;
    const validDurationMs = Math.min(CHECK_DURATION_MS, status.validDurationMs + addedMs);
    status = { ...status, phase: 'measuring', validDurationMs, hint: null, exposureDirection };
    if (validDurationMs === CHECK_DURATION_MS) {
      status = { ...status, phase: 'finished', result: estimateBpm(frames) };
    } else if (validDurationMs >= nextUpdateMs) {
      nextUpdateMs += UPDATE_INTERVAL_MS;
      status = { ...status, bpm: estimateBpm(frames)?.bpm ?? null };
    }
  }

  function getWaveform(): readonly number[] {
    const wave = extractPulseWave(frames.slice(-WAVEFORM_POINT_COUNT));
    const scale = Math.max(Number.EPSILON, ...wave.map(Math.abs));
    return wave.map((value) => value / scale);
  }

  return { addFrame, getStatus: () => status, getWaveform };
}
