import { greatest, pairs, quantile, range } from 'd3-array';

import type { BeatInterval } from './beats';
import { MAX_DICROTIC_DELAY } from './beats';
import { convertToSampleCount } from './filters';
import type { PulseWave } from './pulseWave';
import { calculateMedian, detectPeaks } from './series';

/** The steepest part of an upstroke lies within this time before its peak. */
const UPSTROKE_SPAN = convertToSampleCount(200);
/** Breathing changes consecutive upstrokes by a smaller factor. */
const MIN_ALTERNATION_RATIO = 1.4;
/** The share of upstrokes that must be steeper than both neighbors or gentler than both. */
const MIN_ALTERNATING_SHARE = 0.9;
const MIN_ALTERNATING_PEAK_COUNT = 4;

/** The lower quartile keeps a wave that follows most beats, and not noise. */
const PROFILE_QUANTILE = 0.25;
/** The fall in slope that ends a secondary wave, relative to the beat's upstroke. */
const MIN_SECONDARY_WAVE_RATIO = 0.2;
/** The steepest dicrotic wave, relative to the beat's upstroke. */
const MAX_DICROTIC_SLOPE_RATIO = 0.65;

function measureUpstroke({ wideSlopes }: PulseWave, peakIndex: number): number {
  const endIndex = Math.ceil(peakIndex);
  return Math.max(...wideSlopes.subarray(Math.max(0, endIndex - UPSTROKE_SPAN), endIndex + 1));
}

/** True when every second peak rises much more gently, as a dicrotic wave does. */
export function hasAlternatingUpstrokes(wave: PulseWave, peakIndexes: number[]): boolean {
  if (peakIndexes.length < MIN_ALTERNATING_PEAK_COUNT) return false;
  const upstrokes = peakIndexes.map((index) => measureUpstroke(wave, index));
  const ratios = pairs(upstrokes, (first, second) => second / first);
  const reversals = pairs(ratios, (first, second) => (first - 1) * (second - 1) < 0);
  return (
    reversals.filter(Boolean).length >= MIN_ALTERNATING_SHARE * reversals.length &&
    calculateMedian(ratios.map((ratio) => Math.max(ratio, 1 / ratio))) > MIN_ALTERNATION_RATIO
  );
}

/** The slope that most intervals reach at each offset, from one upstroke until the next begins. */
function calculateSlopeProfile({ wideSlopes }: PulseWave, intervals: BeatInterval[]): Float64Array {
  const medianLength = calculateMedian(intervals.map(({ length }) => length));
  return Float64Array.from(range(-UPSTROKE_SPAN, medianLength - UPSTROKE_SPAN), (offset) => {
    const slopes = intervals.map(({ startIndex }) => wideSlopes[Math.round(startIndex) + offset]);
    return quantile(slopes, PROFILE_QUANTILE) ?? 0;
  });
}

/** True when most intervals hold a wave that is too late or too steep to be dicrotic. */
function hasUnexplainedWave(wave: PulseWave, intervals: BeatInterval[]): boolean {
  const profile = calculateSlopeProfile(wave, intervals);
  const rises = detectPeaks(profile).filter(({ height }) => height > 0);
  const upstroke = greatest(
    rises.filter(({ index }) => index <= UPSTROKE_SPAN),
    ({ height }) => height,
  );
  if (!upstroke) return false;
  const beatEndIndex = profile.findIndex((slope, index) => index > upstroke.index && slope < 0);
  return rises.some(({ index, height }) => {
    const followingSlopes = profile.subarray(Math.ceil(index), Math.ceil(index) + UPSTROKE_SPAN);
    const lowestSlope = Math.min(...followingSlopes);
    const isDistinct =
      lowestSlope < 0 && height - lowestSlope > MIN_SECONDARY_WAVE_RATIO * upstroke.height;
    const isLate = index - upstroke.index > MAX_DICROTIC_DELAY;
    const isSteep = height > MAX_DICROTIC_SLOPE_RATIO * upstroke.height;
    return index > beatEndIndex && isDistinct && (isLate || isSteep);
  });
}

/**
 * True when the rate of `intervals` may be wrong by a factor of 2: they hold a wave that may be a
 * weak early beat (bigeminy), or every second one of their beats may be a dicrotic wave.
 */
export function isRateAmbiguous(wave: PulseWave, intervals: BeatInterval[]): boolean {
  const beatIndexes = intervals.map(({ startIndex }) => startIndex);
  return hasUnexplainedWave(wave, intervals) || hasAlternatingUpstrokes(wave, beatIndexes);
}
