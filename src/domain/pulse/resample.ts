import { clampToRange, isWithinRange } from '../numbers';

import { SAMPLE_INTERVAL_MS } from './filters';
import type { Channel, FrameSample } from './types';

/** A longer time between frames can hide a beat, so it is not interpolated. */
export const MAX_FRAME_GAP_MS = 200;
/** A channel mean outside this range is clipped and says nothing about the pulse. */
export const UNCLIPPED_LEVELS = { min: 0.5, max: 253.5 };
/** In frames. Reaches the neighboring beats of a pulse so fast that its tips are one frame long. */
const SPIKE_CONTEXT_RADIUS = 8;
const MIN_SPIKE_RATIO = 1.2;

/**
 * Moves each one-frame spike back to the level of its nearer neighbor. A spike is larger than
 * every other change around it; the tip of a beat is not.
 */
function removeSpikes(levels: number[]): number[] {
  const changes = levels.map((level, index) => Math.abs(level - (levels[index - 1] ?? level)));
  return levels.map((level, index) => {
    const before = levels[index - 1] ?? level;
    const after = levels[index + 1] ?? level;
    const neighborRange = { min: Math.min(before, after), max: Math.max(before, after) };
    const limitedLevel = clampToRange(level, neighborRange);
    if (limitedLevel === level) return level;
    const largestNearbyChange = Math.max(
      ...changes.slice(Math.max(0, index - SPIKE_CONTEXT_RADIUS), index),
      ...changes.slice(index + 2, index + 2 + SPIKE_CONTEXT_RADIUS),
    );
    const isSpike = Math.abs(level - limitedLevel) > MIN_SPIKE_RATIO * largestNearbyChange;
    return isSpike ? limitedLevel : level;
  });
}

/** One channel on an even grid from the first frame's time. Gaps and clipped samples are NaN. */
export function resampleChannel(frames: readonly FrameSample[], channel: Channel): Float64Array {
  const startMs = frames[0]?.timestampMs ?? 0;
  const timesMs = frames.map(({ timestampMs }) => timestampMs - startMs);
  const levels = removeSpikes(frames.map((frame) => frame[channel]));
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
