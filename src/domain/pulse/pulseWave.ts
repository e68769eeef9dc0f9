import { applyBandPass, convertToSampleCount, createLeakyIntegrator } from './filters';
import { resampleChannel } from './resample';
import { calculateEnvelope, calculateMedian } from './series';
import type { Channel, FrameSample } from './types';

const PULSE_BAND_HZ = { min: 0.7, max: 3.5 };
/** Keeps the fundamental of a pulse below 42 BPM and the detail of a beat's shape. */
const WIDE_BAND_HZ = { min: 0.35, max: 6 };
/** Short, to favor a beat's steep upstroke over drift and the dicrotic wave. */
const PULSE_TIME_CONSTANT_MS = 150;
const WIDE_TIME_CONSTANT_MS = 400;
/** A slope this many times steeper than a beat's upstroke is a level step or motion. */
export const MAX_SLOPE_RATIO = 2.2;
/** An artifact begins and ends more gently than its steepest part. */
const ARTIFACT_MARGIN = convertToSampleCount(130);
/** In levels of 0 to 255. A smaller wave is rounding error; recorded pulses exceed 0.1. */
const MIN_PULSE_HEIGHT = 0.02;

/** The series have one sample per resampled level, and beats point up in them. */
export interface PulseWave {
  /** Detrended and band-passed; beats are detected here. */
  samples: Float64Array;
  /** The height of an ordinary peak of `samples`. */
  envelope: Float64Array;
  /** Like `samples` in a wider band, to tell a beat from a dicrotic wave. */
  wideSamples: Float64Array;
  /** The slope of `wideSamples`, to compare the shapes of beats. */
  wideSlopes: Float64Array;
  /** 1 where a sample is usable; 0 in gaps, clipping, artifacts and flat stretches. */
  validity: Uint8Array;
  /** The sign of each slope that is too steep for a beat; 0 elsewhere. */
  artifactSigns: Float64Array;
  /** The mean time between camera frames, in samples. */
  frameInterval: number;
}

/** The fall in brightness per sample, less the overall drift. NaN next to a missing level. */
function calculateSlopes(levels: Float64Array): Float64Array {
  const slopes = levels.map((level, index) => (levels[index - 1] ?? NaN) - level);
  const drift = calculateMedian(slopes.filter(Number.isFinite));
  return slopes.map((slope) => slope - drift);
}

function findArtifactSigns(slopes: Float64Array): Float64Array {
  const envelope = calculateEnvelope(slopes.map((slope) => Math.abs(slope) || 0));
  return slopes.map((slope, index) =>
    Math.abs(slope) > MAX_SLOPE_RATIO * (envelope[index] ?? 0) ? Math.sign(slope) : 0,
  );
}

/**
 * Artifacts are removed from the channel's slope, before any filter: there a level step is a few
 * samples long, whereas after the band-pass it rings for several beats.
 */
export function extractPulseWave(frames: readonly FrameSample[], channel: Channel): PulseWave {
  const levels = resampleChannel(frames, channel);
  const slopes = calculateSlopes(levels);
  const artifactSigns = findArtifactSigns(slopes);
  artifactSigns.forEach((sign, index) => {
    if (sign === 0) return;
    slopes.fill(NaN, Math.max(0, index - ARTIFACT_MARGIN), index + ARTIFACT_MARGIN + 1);
  });

  const cleanSlopes = slopes.map((slope) => slope || 0);
  const detrended = cleanSlopes.map(createLeakyIntegrator(PULSE_TIME_CONSTANT_MS));
  const samples = applyBandPass(detrended, PULSE_BAND_HZ);
  const envelope = calculateEnvelope(samples);
  const wideSlopes = applyBandPass(cleanSlopes, WIDE_BAND_HZ);
  const wideSamples = wideSlopes.map(createLeakyIntegrator(WIDE_TIME_CONSTANT_MS));
  const validity = new Uint8Array(levels.length).map((_, index) =>
    Number(!Number.isNaN(slopes[index]) && (envelope[index] ?? 0) >= MIN_PULSE_HEIGHT),
  );
  const frameInterval = levels.length / frames.length;
  return { samples, envelope, wideSamples, wideSlopes, validity, artifactSigns, frameInterval };
}
