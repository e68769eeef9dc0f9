import { mean, median, pairs } from 'd3-array';

import { isWithinRange, roundHalfUp } from '../numbers';

import type { FrameSample, PulseEstimate } from './types';

const RATE_WINDOW_MS = 10_000;
const ACCEPTED_BPM = { min: 40, max: 200 };
const MIN_INTERVAL_COUNT = 3;
const MAX_INTERVAL_SPREAD = 0.1;

/** Red minus its moving average, inverted so that beats point up. */
export function extractPulseWave(frames: readonly FrameSample[]): number[] {
  const getAverage = (index: number, radius: number): number =>
    mean(frames.slice(Math.max(0, index - radius), index + radius + 1), ({ red }) => red) ?? 0;
  return frames.map((_, index) => getAverage(index, 15) - getAverage(index, 2));
}

export function estimateBpm(frames: readonly FrameSample[]): PulseEstimate | null {
  const endMs = frames.at(-1)?.timestampMs ?? 0;
  const recentFrames = frames.filter(({ timestampMs }) => timestampMs >= endMs - RATE_WINDOW_MS);
  const wave = extractPulseWave(recentFrames);
  const threshold = Math.max(...wave) / 2;
  const beatFrames = recentFrames.filter(
    (_, index) => (wave[index] ?? 0) > threshold && (wave[index - 1] ?? Infinity) <= threshold,
  );
  const intervalsMs = pairs(beatFrames, (first, second) => second.timestampMs - first.timestampMs);
  if (intervalsMs.length < MIN_INTERVAL_COUNT) return null;
  const medianMs = median(intervalsMs) ?? 0;
  const spread = median(intervalsMs, (intervalMs) => Math.abs(intervalMs / medianMs - 1)) ?? 0;
  const bpm = roundHalfUp(60_000 / medianMs);
  if (!isWithinRange(bpm, ACCEPTED_BPM)) return null;
  return { bpm, quality: spread > MAX_INTERVAL_SPREAD ? 'poor' : 'good' };
}
