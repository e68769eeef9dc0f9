import { isWithinRange } from '../numbers';

import { SAMPLE_INTERVAL_MS } from './filters';
import { calculateMedian } from './series';
import type { Channel, FrameSample } from './types';

/** A longer time between frames can hide a beat, so it is not interpolated. */
export const MAX_FRAME_GAP_MS = 200;
/** A channel mean outside this range is clipped and says nothing about the pulse. */
export const UNCLIPPED_LEVELS = { min: 0.5, max: 253.5 };
/** Relative to the median change between frames, at 30 fps. */
const MIN_SPIKE_RATIO = 1.5;

/** Moves each one-frame spike back to the level of its nearer neighbor. */
function removeSpikes(levels: number[], timesMs: number[]): number[] {
  const changes = levels.map((level, index) => Math.abs(level - (levels[index - 1] ?? level)));
  const minSpikeHeight = MIN_SPIKE_RATIO * calculateMedian(changes);
  return levels.map((level, index) => {
    const before = levels[index - 1] ?? level;
    const after = levels[index + 1] ?? level;
    const limitedLevel = Math.min(
      Math.max(before, after),
      Math.max(Math.min(before, after), level),
    );
    if (limitedLevel === level) return level;
    // A real peak rises above its neighbors with the square of the frame spacing.
    const spacingMs = ((timesMs[index + 1] ?? 0) - (timesMs[index - 1] ?? 0)) / 2;
    const spacingFactor = Math.max(1, spacingMs / SAMPLE_INTERVAL_MS) ** 2;
    return Math.abs(level - limitedLevel) > minSpikeHeight * spacingFactor ? limitedLevel : level;
  });
}

/** One channel on an even grid from the first frame's time. Gaps and clipped samples are NaN. */
export function resampleChannel(frames: readonly FrameSample[], channel: Channel): Float64Array {
  const startMs = frames[0]?.timestampMs ?? 0;
  const timesMs = frames.map(({ timestampMs }) => timestampMs - startMs);
  const rawLevels = frames.map((frame) => frame[channel]);
  const levels = removeSpikes(rawLevels, timesMs);
  const sampleCount = Math.max(0, Math.ceil((timesMs.at(-1) ?? 0) / SAMPLE_INTERVAL_MS));
  let frameIndex = 0;
  return new Float64Array(sampleCount).map((_, sampleIndex) => {
    const timeMs = sampleIndex * SAMPLE_INTERVAL_MS;
    while ((timesMs[frameIndex + 1] ?? Infinity) <= timeMs) frameIndex++;
    const beforeMs = timesMs[frameIndex] ?? NaN;
    const gapMs = (timesMs[frameIndex + 1] ?? NaN) - beforeMs;
    const before = levels[frameIndex] ?? NaN;
    const after = levels[frameIndex + 1] ?? NaN;
    const level = before + ((after - before) * (timeMs - beforeMs)) / gapMs;
    return gapMs <= MAX_FRAME_GAP_MS && isWithinRange(level, UNCLIPPED_LEVELS) ? level : NaN;
  });
}
