import { estimateBpm, getRecentFrames, MAX_HISTORY_MS, selectPrimaryChannel } from './estimateBpm';
import { MAX_FRAME_GAP_MS } from './resample';
import type { RunningEstimate } from './runningEstimate';
import { INITIAL_RUNNING_ESTIMATE, updateRunningEstimate } from './runningEstimate';
import type { Channel, FrameSample, PulseEstimate } from './types';
import { createWaveform } from './waveform';

const UPDATE_INTERVAL_MS = 500;
/** The waveform's channel follows saturation over this time, which spans a beat. */
const CHANNEL_WINDOW_MS = 2000;

/** The signal of one attempt, from the first finger contact to its end or a reset. */
export interface Measurement {
  /** `isContinuous` is false for the first frame after a pause, whose time does not count. */
  addFrame: (frame: FrameSample, isContinuous: boolean) => void;
  getValidDurationMs: () => number;
  getRunningEstimate: () => RunningEstimate;
  getWaveform: () => readonly number[];
  calculateResult: () => PulseEstimate | null;
}

export function createMeasurement(): Measurement {
  const waveform = createWaveform();
  const frames: FrameSample[] = [];
  let channel: Channel = 'red';
  let runningEstimate = INITIAL_RUNNING_ESTIMATE;
  let validDurationMs = 0;
  let lastUpdateIndex = -1;

  function addFrame(frame: FrameSample, isContinuous: boolean): void {
    const previousFrame = frames.at(-1);
    if (previousFrame && isContinuous) {
      // A stalled camera delivers no signal, so a long wait for a frame counts only in part.
      validDurationMs += Math.min(frame.timestampMs - previousFrame.timestampMs, MAX_FRAME_GAP_MS);
    }
    frames.push(frame);
    if (frame.timestampMs - (frames[0] ?? frame).timestampMs > MAX_HISTORY_MS) frames.shift();

    const updateIndex = Math.floor(validDurationMs / UPDATE_INTERVAL_MS);
    if (updateIndex > lastUpdateIndex) {
      lastUpdateIndex = updateIndex;
      channel = selectPrimaryChannel(getRecentFrames(frames, CHANNEL_WINDOW_MS));
      runningEstimate = updateRunningEstimate(runningEstimate, frames, validDurationMs);
    }
    waveform.addFrame(frame, channel);
  }

  return {
    addFrame,
    getValidDurationMs: () => validDurationMs,
    getRunningEstimate: () => runningEstimate,
    getWaveform: waveform.getPoints,
    calculateResult: () => estimateBpm(frames),
  };
}
