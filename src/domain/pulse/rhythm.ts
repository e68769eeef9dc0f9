import { mean, quantile, sum } from 'd3-array';

import type { BeatInterval } from './beats';
import { detectPeriodicBeats, detectProminentBeats, measureIntervals } from './beats';
import { convertToSampleCount } from './filters';
import { canBeDicroticLag, measurePeriodicity } from './periodicity';
import type { PulseWave } from './pulseWave';
import { hasAlternatingUpstrokes } from './secondaryWaves';
import { calculateMedian } from './series';

/** The rate comes from the beats of this last part of the signal. */
export const RATE_WINDOW_MS = 10_000;
const RATE_WINDOW = convertToSampleCount(RATE_WINDOW_MS);

/** Stricter than the whole check's limit, because the running estimate tests it many times. */
const MIN_WINDOW_SIGNIFICANCE = 2.6;
const MIN_WHOLE_CHECK_SIGNIFICANCE = 2.3;
/** An interval further from the period than this share holds a missed or a false beat. */
const PERIOD_TOLERANCE = 0.25;
const MIN_PERIODIC_INTERVAL_SHARE = 0.6;

const MAX_INTERVAL_SHAPE_ERROR = 0.2;
/** The median shape error of noise is about 0.4, and lower by chance when beats are few. */
const MAX_MEDIAN_SHAPE_ERROR = 0.13;
const MAX_MEDIAN_SHAPE_ERROR_PER_INTERVAL = 0.015;
const MIN_WELL_FORMED_TIME_SHARE = 0.45;
/** When this share of the intervals is below this error, no dicrotic waves are among the beats. */
const IDENTICAL_SHAPE_TEST = { share: 0.9, maxError: 0.06 };

export interface Rhythm {
  /** Every measured interval of the wave; these describe its regularity. */
  intervals: BeatInterval[];
  /** The trusted intervals of the rate window. */
  rateIntervals: BeatInterval[];
  /** The share of the rate window that `rateIntervals` cover. */
  coverage: number;
  /** The median over `intervals`. */
  shapeError: number;
}

function getWindowStart(wave: PulseWave): number {
  return Math.max(0, wave.samples.length - RATE_WINDOW);
}

function createRhythm(wave: PulseWave, intervals: BeatInterval[], trusted: BeatInterval[]): Rhythm {
  const windowStart = getWindowStart(wave);
  const rateIntervals = trusted.filter(
    ({ startIndex, length }) => startIndex + length / 2 >= windowStart,
  );
  return {
    intervals,
    rateIntervals,
    coverage: sum(rateIntervals, ({ length }) => length) / (wave.samples.length - windowStart),
    shapeError: calculateMedian(intervals.map(({ shapeError }) => shapeError)),
  };
}

/** Prefers the rate window, as the rate may have changed; a weak pulse needs the whole check. */
function findSignificantPeriod(wave: PulseWave): number | null {
  const recent = measurePeriodicity(wave, getWindowStart(wave));
  if (recent && recent.significance >= MIN_WINDOW_SIGNIFICANCE) return recent.period;
  if (wave.samples.length < 2 * RATE_WINDOW) return null;
  const whole = measurePeriodicity(wave, 0);
  return whole && whole.significance >= MIN_WHOLE_CHECK_SIGNIFICANCE ? whole.period : null;
}

/** A high dicrotic wave midway between beats passes the autocorrelation as a beat. */
function skipAlternatePeaks(wave: PulseWave, period: number): number {
  if (!canBeDicroticLag(wave, period)) return period;
  const beatIndexes = detectPeriodicBeats(wave, period).map(({ index }) => index);
  return hasAlternatingUpstrokes(wave, beatIndexes) ? 2 * period : period;
}

function findPeriodicRhythm(wave: PulseWave): Rhythm | null {
  const significantPeriod = findSignificantPeriod(wave);
  if (significantPeriod === null) return null;
  const period = skipAlternatePeaks(wave, significantPeriod);
  const intervals = measureIntervals(wave, detectPeriodicBeats(wave, period));
  const trusted = intervals.filter(
    ({ length }) => Math.abs(length / period - 1) < PERIOD_TOLERANCE,
  );
  if (trusted.length < MIN_PERIODIC_INTERVAL_SHARE * intervals.length) return null;
  return createRhythm(wave, intervals, trusted);
}

function findWellFormedRhythm(wave: PulseWave): Rhythm | null {
  const beats = detectProminentBeats(wave);
  const beatIndexes = beats.map(({ index }) => index);
  if (hasAlternatingUpstrokes(wave, beatIndexes)) return null;
  const intervals = measureIntervals(wave, beats);
  const trusted = intervals.filter(({ shapeError }) => shapeError <= MAX_INTERVAL_SHAPE_ERROR);
  const rhythm = createRhythm(wave, intervals, intervals);
  const maxShapeError = Math.min(
    MAX_MEDIAN_SHAPE_ERROR,
    MAX_MEDIAN_SHAPE_ERROR_PER_INTERVAL * trusted.length,
  );
  const timeShare = sum(trusted, ({ length }) => length) / sum(wave.validity);
  const isWellFormed =
    rhythm.shapeError <= maxShapeError && timeShare >= MIN_WELL_FORMED_TIME_SHARE;
  return isWellFormed ? rhythm : null;
}

/** True when the period is a group of real beats, as in a rhythm that alternates short and long. */
function hasSkippedBeats(periodic: Rhythm, wellFormed: Rhythm): boolean {
  const getMeanLength = ({ rateIntervals }: Rhythm): number =>
    mean(rateIntervals, ({ length }) => length) ?? Infinity;
  const shapeErrors = wellFormed.intervals.map(({ shapeError }) => shapeError);
  return (
    (quantile(shapeErrors, IDENTICAL_SHAPE_TEST.share) ?? 1) < IDENTICAL_SHAPE_TEST.maxError &&
    getMeanLength(wellFormed) < (1 - PERIOD_TOLERANCE) * getMeanLength(periodic)
  );
}

/**
 * A wave holds a pulse when it repeats in time (even if noisy) or when its beats repeat in shape
 * (even if irregular). Noise does neither and gives null.
 */
export function findRhythm(wave: PulseWave): Rhythm | null {
  const periodic = findPeriodicRhythm(wave);
  const wellFormed = findWellFormedRhythm(wave);
  if (!periodic || !wellFormed) return periodic ?? wellFormed;
  return hasSkippedBeats(periodic, wellFormed) ? wellFormed : periodic;
}
