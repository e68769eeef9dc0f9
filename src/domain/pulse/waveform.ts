import {
  convertToSampleCount,
  createButterworthFilter,
  createLeakyIntegrator,
  SAMPLE_INTERVAL_MS,
} from './filters';
import { MAX_SLOPE_RATIO } from './pulseWave';
import { MAX_FRAME_GAP_MS } from './resample';
import type { Channel, FrameSample } from './types';

export const WAVEFORM_POINT_COUNT = convertToSampleCount(5000);

const DISPLAY_BAND_HZ = { min: 0.3, max: 4.5 };
const DETREND_TIME_CONSTANT_MS = 400;
/** Holds a beat at 40 BPM. */
const BLOCK_LENGTH = convertToSampleCount(1500);
const BLOCK_COUNT = 3;
/** In levels of 0 to 255. Keeps a flat signal from being magnified into a wave. */
const MIN_SCALE = 0.15;
/** The share of the distance to its target that the scale moves per sample. */
const SCALE_SMOOTHING = 0.2;

export interface Waveform {
  addFrame: (frame: FrameSample, channel: Channel) => void;
  getPoints: () => readonly number[];
}

/**
 * Returns a function from each sample to the magnitude of an ordinary peak: the lower median of
 * the last blocks' maxima, which one disturbed block does not raise.
 */
function createPeakTracker(): (sample: number) => number {
  let blockMaxima: number[] = [];
  let ordinaryPeak: number | undefined;
  let maximum = 0;
  let sampleCount = 0;
  return (sample) => {
    maximum = Math.max(maximum, Math.abs(sample));
    sampleCount++;
    if (sampleCount % BLOCK_LENGTH === 0) {
      blockMaxima = [...blockMaxima, maximum].slice(-BLOCK_COUNT);
      const sortedMaxima = new Float64Array(blockMaxima).sort();
      ordinaryPeak = sortedMaxima[Math.floor((sortedMaxima.length - 1) / 2)];
      maximum = 0;
    }
    return ordinaryPeak ?? maximum;
  };
}

/** Returns a function from each slope to the next point, between -1 and 1. */
function createPointFilter(): (slope: number) => number {
  const trackSlopePeak = createPeakTracker();
  const trackLevelPeak = createPeakTracker();
  const integrate = createLeakyIntegrator(DETREND_TIME_CONSTANT_MS);
  const applyHighPass = createButterworthFilter('highPass', DISPLAY_BAND_HZ.min);
  const applyLowPass = createButterworthFilter('lowPass', DISPLAY_BAND_HZ.max);
  let scale = MIN_SCALE;
  return (slope) => {
    const isArtifact = Math.abs(slope) > MAX_SLOPE_RATIO * trackSlopePeak(slope);
    const level = applyLowPass(applyHighPass(integrate(isArtifact ? 0 : slope)));
    scale += SCALE_SMOOTHING * (Math.max(MIN_SCALE, trackLevelPeak(level)) - scale);
    // An ordinary beat reaches tanh(1) = 0.76, and a larger one is rounded instead of cut off.
    return Math.tanh(level / scale);
  };
}

/** The display trace. It is filtered causally, so a point never changes once it is drawn. */
export function createWaveform(): Waveform {
  const filterPoint = createPointFilter();
  let points: readonly number[] = [];
  let previousFrame: FrameSample | null = null;
  /** The time and the fall in brightness since the last point. */
  let pendingMs = 0;
  let pendingFall = 0;

  function addSegment(durationMs: number, fallPerMs: number): void {
    pendingMs += durationMs;
    pendingFall += fallPerMs * durationMs;
    while (pendingMs >= SAMPLE_INTERVAL_MS) {
      pendingMs -= SAMPLE_INTERVAL_MS;
      const remainingFall = fallPerMs * pendingMs;
      points = points
        .slice(1 - WAVEFORM_POINT_COUNT)
        .concat(filterPoint(pendingFall - remainingFall));
      pendingFall = remainingFall;
    }
  }

  function addFrame(frame: FrameSample, channel: Channel): void {
    const elapsedMs = frame.timestampMs - (previousFrame?.timestampMs ?? -Infinity);
    if (previousFrame && elapsedMs <= MAX_FRAME_GAP_MS) {
      addSegment(elapsedMs, (previousFrame[channel] - frame[channel]) / elapsedMs);
    }
    previousFrame = frame;
  }

  return { addFrame, getPoints: () => points };
}
