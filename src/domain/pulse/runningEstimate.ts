import type { ChannelEstimate } from './estimateBpm';
import { analyzeFrames, getRecentFrames } from './estimateBpm';
import { convertToSampleCount } from './filters';
import type { PulseWave } from './pulseWave';
import { RATE_WINDOW_MS } from './rhythm';
import type { FrameSample, PulseHint } from './types';

/** Two beats at 30 BPM, so that a slow pulse is not mistaken for a faster one. */
const MIN_ANALYSIS_MS = 4000;
/** A rate is shown only when the previous analysis agreed with it to within this share. */
const AGREEMENT_TOLERANCE = 0.15;
/** The median shape error of noise; beats above it do not resemble each other. */
const MAX_POOR_SHAPE_ERROR = 0.4;
/** The shown rate outlasts a short disturbance by this time. */
const HOLD_MS = 3000;
/** A usable signal has a rate by this time. */
const WEAK_SIGNAL_DELAY_MS = 7000;
const MOTION_WINDOW = convertToSampleCount(2000);
/** In levels of 0 to 255. A wave this high without a pulse in it is motion, not sensor noise. */
const MIN_MOTION_HEIGHT = 3;

/** Times are on the check's clock of valid signal, which stops during a pause. */
export interface RunningEstimate {
  bpm: number | null;
  hint: PulseHint | null;
  /** The latest analysis, which the next one must confirm. */
  candidateBpm: number | null;
  confirmedAtMs: number;
}

export const INITIAL_RUNNING_ESTIMATE: RunningEstimate = {
  bpm: null,
  hint: null,
  candidateBpm: null,
  confirmedAtMs: 0,
};

/** Motion swings the level both ways, whereas an exposure change steps it one way. */
function hasRecentSwing({ artifactSigns }: PulseWave): boolean {
  const recentSigns = artifactSigns.subarray(-MOTION_WINDOW);
  return recentSigns.includes(1) && recentSigns.includes(-1);
}

function getSignalHint(wave: PulseWave, isRateOverdue: boolean): PulseHint | null {
  if (hasRecentSwing(wave)) return 'moving';
  if (!isRateOverdue) return null;
  return (wave.envelope.at(-1) ?? 0) > MIN_MOTION_HEIGHT ? 'moving' : 'weakSignal';
}

/** Peaks that are neither regular nor alike can come from a few swings of the finger. */
function getCandidateBpm(estimate: ChannelEstimate | null): number | null {
  if (!estimate) return null;
  const { bpm, quality, rhythm } = estimate;
  return quality === 'poor' && rhythm.shapeError > MAX_POOR_SHAPE_ERROR ? null : bpm;
}

function isInAgreement(bpm: number | null, previousBpm: number | null): boolean {
  if (bpm === null || previousBpm === null) return false;
  return Math.abs(bpm / previousBpm - 1) <= AGREEMENT_TOLERANCE;
}

export function updateRunningEstimate(
  previous: RunningEstimate,
  frames: readonly FrameSample[],
  validDurationMs: number,
): RunningEstimate {
  if (validDurationMs < MIN_ANALYSIS_MS) return previous;
  const { estimate, primaryWave } = analyzeFrames(getRecentFrames(frames, RATE_WINDOW_MS));
  const candidateBpm = getCandidateBpm(estimate);
  const isConfirmed = isInAgreement(candidateBpm, previous.candidateBpm);
  const heldBpm = validDurationMs - previous.confirmedAtMs <= HOLD_MS ? previous.bpm : null;
  const bpm = isConfirmed ? candidateBpm : heldBpm;
  return {
    bpm,
    hint: getSignalHint(primaryWave, bpm === null && validDurationMs >= WEAK_SIGNAL_DELAY_MS),
    candidateBpm,
    confirmedAtMs: isConfirmed ? validDurationMs : previous.confirmedAtMs,
  };
}
