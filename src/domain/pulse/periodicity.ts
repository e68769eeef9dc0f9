import { greatest, range } from 'd3-array';

import { clampToRange } from '../numbers';

import { convertToSampleCount, SAMPLE_RATE_HZ } from './filters';
import type { PulseWave } from './pulseWave';
import type { Peak } from './series';
import { detectPeaks } from './series';

/** 27 BPM. The search exceeds the accepted rates so that a slower pulse is not read as double. */
export const MAX_PERIOD = convertToSampleCount(2200);
/** Fewer overlapping samples give a meaningless correlation. */
const MIN_PAIR_COUNT = convertToSampleCount(1000);
/** Compresses samples toward the height of an ordinary beat, so that motion cannot dominate. */
const COMPRESSION_GAIN = 1.5;
/** Keeps the Fisher transform finite. */
const MAX_CORRELATION = 0.999;
/** The mean frequency of band-passed sensor noise is at least this. */
const NOISE_MEAN_FREQUENCY_HZ = 1.7;
const SMOOTHNESS_DISCOUNT_RANGE = { min: 0.5, max: 1 };
/** Relative error up to which one lag counts as a multiple of another. */
const MULTIPLE_TOLERANCE = 0.12;
/** The share of the best correlation that a fraction of its lag needs to be the period. */
const MIN_FUNDAMENTAL_RATIO = 0.6;
/** Above 130 BPM the band-pass weakens the pulse against noise, so a lower share suffices. */
const FAST_PERIOD = convertToSampleCount(460);
const MIN_FAST_FUNDAMENTAL_RATIO = 0.3;
/** A multiple of a lag must match this well, and this much better than the lag, to replace it. */
const DICROTIC_TEST = { maxMismatch: 0.3, minMismatchRatio: 3, minMismatchGain: 0.08 };
/** Half of a 100 BPM period; at higher rates the band-pass removes the dicrotic wave. */
const MIN_DICROTIC_PERIOD = convertToSampleCount(300);
/** With fewer frames per beat, equal beats differ because they fall on and between frames. */
const MIN_DICROTIC_FRAME_COUNT = 5;

export interface Periodicity {
  /** In samples. */
  period: number;
  /**
   * The Fisher transform of the autocorrelation times the square root of the compared seconds.
   * Noise gives about 0.8 ± 0.3 whatever its color and duration.
   */
  significance: number;
}

/** Compares `samples` with itself `lag` later. Samples of exactly 0 are missing and left out. */
function correlateAtLag(samples: Float64Array, lag: number): { value: number; pairCount: number } {
  let product = 0;
  let energy = 0;
  let pairCount = 0;
  for (let index = lag; index < samples.length; index++) {
    const later = samples[index];
    const earlier = samples[index - lag];
    if (!later || !earlier) continue;
    product += later * earlier;
    energy += later * later + earlier * earlier;
    pairCount++;
  }
  return { value: pairCount < MIN_PAIR_COUNT ? 0 : (2 * product) / energy, pairCount };
}

/** 1 minus the correlation at its peak near `lag`, which can lie between samples. */
function calculateMismatch(samples: Float64Array, lag: number): number {
  const correlations = Float64Array.from(
    [-2, -1, 0, 1, 2],
    (offset) => correlateAtLag(samples, Math.round(lag) + offset).value,
  );
  return 1 - Math.max(...correlations, ...detectPeaks(correlations).map(({ height }) => height));
}

function isMultiple(longer: Peak, shorter: Peak, factor: number): boolean {
  return Math.abs(longer.index / (shorter.index * factor) - 1) < MULTIPLE_TOLERANCE;
}

/** Every multiple of the period correlates, and any can be the best; this prevents a halved rate. */
function findFundamental(peaks: Peak[], best: Peak): Peak {
  const fundamental = peaks.find((peak) => {
    const minRatio = peak.index < FAST_PERIOD ? MIN_FAST_FUNDAMENTAL_RATIO : MIN_FUNDAMENTAL_RATIO;
    const strongPeaks = peaks.filter(({ height }) => height >= minRatio * best.height);
    const bestFactor = Math.round(best.index / peak.index);
    return (
      isMultiple(best, peak, bestFactor) &&
      range(1, bestFactor).every((factor) =>
        strongPeaks.some((strongPeak) => isMultiple(strongPeak, peak, factor)),
      )
    );
  });
  return fundamental ?? best;
}

/** False when peaks `lag` samples apart are too close for every second one to be dicrotic. */
export function canBeDicroticLag({ frameInterval }: PulseWave, lag: number): boolean {
  return lag >= Math.max(MIN_DICROTIC_PERIOD, MIN_DICROTIC_FRAME_COUNT * frameInterval);
}

/** A dicrotic wave can correlate at a half or a third of the period; this prevents doubling. */
function skipDicroticLag(peaks: Peak[], peak: Peak, wideSamples: Float64Array): Peak {
  const mismatch = calculateMismatch(wideSamples, peak.index);
  const wholeBeat = peaks.find((candidate) => {
    if (!isMultiple(candidate, peak, 2) && !isMultiple(candidate, peak, 3)) return false;
    const candidateMismatch = calculateMismatch(wideSamples, candidate.index);
    return (
      candidateMismatch < DICROTIC_TEST.maxMismatch &&
      mismatch > DICROTIC_TEST.minMismatchRatio * candidateMismatch &&
      mismatch > DICROTIC_TEST.minMismatchGain + candidateMismatch
    );
  });
  return wholeBeat ?? peak;
}

/** A wave without detail, such as slow changes of finger pressure, repeats more often by chance. */
function calculateSmoothnessDiscount(samples: Float64Array): number {
  const radiansPerSample = Math.acos(correlateAtLag(samples, 1).value);
  const meanFrequencyHz = (radiansPerSample * SAMPLE_RATE_HZ) / (2 * Math.PI);
  return clampToRange((meanFrequencyHz / NOISE_MEAN_FREQUENCY_HZ) ** 2, SMOOTHNESS_DISCOUNT_RANGE);
}

/** The strongest period of the wave from `startIndex` on, by autocorrelation. */
export function measurePeriodicity(wave: PulseWave, startIndex: number): Periodicity | null {
  const { samples, wideSamples, envelope, validity } = wave;
  const normalized = samples
    .map((sample, index) => (validity[index] ? sample / (envelope[index] ?? 1) : 0))
    .subarray(startIndex);
  const compressed = normalized.map((sample) => Math.tanh(COMPRESSION_GAIN * sample));
  const peaks = detectPeaks(
    new Float64Array(MAX_PERIOD + 1).map((_, lag) => correlateAtLag(compressed, lag).value),
  );
  const best = greatest(peaks, ({ height }) => height);
  if (!best || best.height <= 0) return null;

  const validWideSamples = wideSamples.map((sample, index) => (validity[index] ? sample : 0));
  const fundamental = findFundamental(peaks, best);
  const { index: period } = canBeDicroticLag(wave, fundamental.index)
    ? skipDicroticLag(peaks, fundamental, validWideSamples.subarray(startIndex))
    : fundamental;
  const comparedSec = correlateAtLag(compressed, Math.round(best.index)).pairCount / SAMPLE_RATE_HZ;
  const significance = Math.atanh(Math.min(best.height, MAX_CORRELATION)) * Math.sqrt(comparedSec);
  return { period, significance: significance * calculateSmoothnessDiscount(normalized) };
}
