import { isWithinRange, roundHalfUp } from '../numbers';

import { SAMPLE_RATE_HZ } from './filters';
import { SATURATED_LEVEL } from './fingerContact';
import type { PulseWave } from './pulseWave';
import { extractPulseWave } from './pulseWave';
import { classifyQuality } from './quality';
import { UNCLIPPED_LEVELS } from './resample';
import type { Rhythm } from './rhythm';
import { findRhythm, RATE_WINDOW_MS } from './rhythm';
import { isRateAmbiguous } from './secondaryWaves';
import { calculateMedian } from './series';
import type { Channel, FrameSample, PulseEstimate } from './types';

/** A whole check with a pause. Older frames are ignored, which bounds time and memory. */
export const MAX_HISTORY_MS = 30_000;
const ACCEPTED_BPM = { min: 40, max: 200 };
const MIN_RATE_INTERVAL_COUNT = 2;
const MIN_RATE_COVERAGE = 0.3;

/** An estimate with the wave and the rhythm that it came from. */
export interface ChannelEstimate extends PulseEstimate {
  wave: PulseWave;
  rhythm: Rhythm;
}

export interface PulseAnalysis {
  estimate: ChannelEstimate | null;
  /** The wave of the channel that was tried first. */
  primaryWave: PulseWave;
}

export function getRecentFrames(frames: readonly FrameSample[], durationMs: number): FrameSample[] {
  const startMs = (frames.at(-1)?.timestampMs ?? 0) - durationMs;
  return frames.filter(({ timestampMs }) => timestampMs >= startMs);
}

/** Red, unless it is saturated and green is not black. */
export function selectPrimaryChannel(frames: readonly FrameSample[]): Channel {
  if (calculateMedian(frames.map(({ red }) => red)) <= SATURATED_LEVEL) return 'red';
  return calculateMedian(frames.map(({ green }) => green)) > UNCLIPPED_LEVELS.min ? 'green' : 'red';
}

/** BPM = 60 / median interval of the rate window. The result may lie outside ACCEPTED_BPM. */
function estimateFromWave(wave: PulseWave): ChannelEstimate | null {
  const rhythm = findRhythm(wave);
  if (!rhythm) return null;
  const lengths = rhythm.rateIntervals.map(({ length }) => length);
  if (lengths.length < MIN_RATE_INTERVAL_COUNT || rhythm.coverage < MIN_RATE_COVERAGE) return null;
  const medianLength = calculateMedian(lengths);
  return {
    bpm: roundHalfUp((60 * SAMPLE_RATE_HZ) / medianLength),
    quality: classifyQuality(rhythm, medianLength),
    wave,
    rhythm,
  };
}

function isReliable(estimate: PulseEstimate | null): boolean {
  return estimate !== null && estimate.quality !== 'poor';
}

/** `frames` are in time order and span at most MAX_HISTORY_MS. */
export function analyzeFrames(frames: readonly FrameSample[]): PulseAnalysis {
  const primaryChannel = selectPrimaryChannel(getRecentFrames(frames, RATE_WINDOW_MS));
  const primaryWave = extractPulseWave(frames, primaryChannel);
  let estimate = estimateFromWave(primaryWave);
  if (!isReliable(estimate)) {
    const fallbackChannel = primaryChannel === 'red' ? 'green' : 'red';
    const fallback = estimateFromWave(extractPulseWave(frames, fallbackChannel));
    if (!estimate || isReliable(fallback)) estimate = fallback;
  }
  const isAccepted = estimate !== null && isWithinRange(estimate.bpm, ACCEPTED_BPM);
  return { estimate: isAccepted ? estimate : null, primaryWave };
}

/**
 * The pulse over the last 10 s of `frames`, which are in time order; earlier frames add evidence
 * that there is a pulse. Returns null without one, or with one outside 40 to 200 BPM.
 */
export function estimateBpm(frames: readonly FrameSample[]): PulseEstimate | null {
  const { estimate } = analyzeFrames(getRecentFrames(frames, MAX_HISTORY_MS));
  if (!estimate) return null;
  // Tested after the choice of channel, so that a noisier channel cannot hide the ambiguity.
  const isAmbiguous = isRateAmbiguous(estimate.wave, estimate.rhythm.rateIntervals);
  return { bpm: estimate.bpm, quality: isAmbiguous ? 'poor' : estimate.quality };
}
