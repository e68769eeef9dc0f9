import { mean, pairs } from 'd3-array';

import { convertToSampleCount, SAMPLE_RATE_HZ } from './filters';
import { MAX_PERIOD } from './periodicity';
import type { PulseWave } from './pulseWave';
import type { Peak } from './series';
import { calculateMedian, detectPeaks } from './series';

/** Relative to the envelope. Low, because the beat that ends a short interval is weak. */
const MIN_BEAT_HEIGHT_RATIO = 0.15;
/** A peak this much lower than the beat shortly before it is that beat's dicrotic wave. */
const MAX_DICROTIC_HEIGHT_RATIO = 0.55;
/** A dicrotic wave follows its beat by about the duration of systole, which stays below this. */
export const MAX_DICROTIC_DELAY = convertToSampleCount(400);
/** The beats whose mean interval predicts the duration of the next systole. */
const RECENT_BEAT_COUNT = 5;
/** Of two peaks closer than this share of the period, only the higher is a beat. */
const MIN_BEAT_SPACING_RATIO = 0.65;
/** Relative to the median beat. */
const MIN_EDGE_HEIGHT_RATIO = 0.7;
/** A peak's time depends on the upstroke before it, so that must be valid too. */
const UPSTROKE_LENGTH = convertToSampleCount(100);
/** Shapes are compared this share of the median interval to each side of the peak. */
const SHAPE_RADIUS_RATIO = 0.38;
const MIN_SHAPE_RADIUS = convertToSampleCount(130);

/** The time between two consecutive beats, in samples. */
export interface BeatInterval {
  startIndex: number;
  length: number;
  /** Of the worse of its two beats: 0 equals the median beat in shape and size, 1 is unrelated. */
  shapeError: number;
}

/** Above 60 BPM, systole shortens with the square root of the interval (Bazett's formula). */
function calculateDicroticDelayLimit(precedingBeats: Peak[]): number {
  const recentBeats = precedingBeats.slice(-RECENT_BEAT_COUNT);
  const length = mean(pairs(recentBeats, (first, second) => second.index - first.index));
  return MAX_DICROTIC_DELAY * Math.sqrt(Math.min(1, (length ?? Infinity) / SAMPLE_RATE_HZ));
}

/** Finds beats by their height alone, so the rhythm may be irregular. Needs a clean wave. */
export function detectProminentBeats({ samples, envelope }: PulseWave): Peak[] {
  const beats: Peak[] = [];
  for (const peak of detectPeaks(samples)) {
    const ordinaryHeight = envelope[Math.round(peak.index)] ?? 0;
    const previous = beats.at(-1);
    const isDicrotic =
      previous !== undefined &&
      peak.index - previous.index < calculateDicroticDelayLimit(beats) &&
      peak.height < MAX_DICROTIC_HEIGHT_RATIO * Math.min(previous.height, ordinaryHeight);
    if (!isDicrotic && peak.height > MIN_BEAT_HEIGHT_RATIO * ordinaryHeight) beats.push(peak);
  }
  return beats;
}

/** Finds the highest peak of each `period` (in samples), so the wave may be noisy. */
export function detectPeriodicBeats({ samples }: PulseWave, period: number): Peak[] {
  const minSpacing = MIN_BEAT_SPACING_RATIO * period;
  const peaks = detectPeaks(samples).filter(({ height }) => height > 0);
  const beats: Peak[] = [];
  for (const peak of peaks.sort((first, second) => second.height - first.height)) {
    if (beats.every(({ index }) => Math.abs(index - peak.index) >= minSpacing)) beats.push(peak);
  }
  // Near either end, the highest peak may belong to a beat that was cut off.
  const minEdgeHeight = MIN_EDGE_HEIGHT_RATIO * calculateMedian(beats.map(({ height }) => height));
  return beats
    .filter(({ index, height }) => {
      const isAtEdge = Math.min(index, samples.length - index) < minSpacing;
      return !isAtEdge || height >= minEdgeHeight;
    })
    .sort((first, second) => first.index - second.index);
}

function extractShape(samples: Float64Array, centerIndex: number, radius: number): Float64Array {
  const startIndex = Math.floor(centerIndex) - radius;
  const fraction = centerIndex % 1;
  return new Float64Array(2 * radius + 1).map((_, offset) => {
    const before = samples[startIndex + offset] ?? 0;
    const after = samples[startIndex + offset + 1] ?? 0;
    return before + fraction * (after - before);
  });
}

function calculateShapeError(shape: Float64Array, template: Float64Array): number {
  let difference = 0;
  let energy = 0;
  shape.forEach((value, offset) => {
    const expected = template[offset] ?? 0;
    difference += (value - expected) ** 2;
    energy += value ** 2 + expected ** 2;
  });
  return energy > 0 ? difference / energy : 1;
}

function calculateShapeErrors({ wideSlopes }: PulseWave, beats: Peak[]): number[] {
  const spacing = calculateMedian(pairs(beats, (first, second) => second.index - first.index));
  const radius = Math.max(MIN_SHAPE_RADIUS, Math.round(SHAPE_RADIUS_RATIO * spacing));
  const shapes = beats.map(({ index }) => extractShape(wideSlopes, index, radius));
  const template = new Float64Array(2 * radius + 1).map((_, offset) =>
    calculateMedian(shapes.map((shape) => shape[offset] ?? 0)),
  );
  return shapes.map((shape) => calculateShapeError(shape, template));
}

/** The intervals between `beats`, without those that touch a gap or an artifact. */
export function measureIntervals(wave: PulseWave, beats: Peak[]): BeatInterval[] {
  const shapeErrors = calculateShapeErrors(wave, beats);
  return pairs(beats)
    .map(([first, second], beatIndex) => ({
      startIndex: first.index,
      length: second.index - first.index,
      shapeError: Math.max(...shapeErrors.slice(beatIndex, beatIndex + 2)),
    }))
    .filter(({ startIndex, length }) => {
      const firstIndex = Math.max(0, Math.floor(startIndex) - UPSTROKE_LENGTH);
      const validity = wave.validity.subarray(firstIndex, Math.ceil(startIndex + length) + 1);
      return length <= MAX_PERIOD && !validity.includes(0);
    });
}
