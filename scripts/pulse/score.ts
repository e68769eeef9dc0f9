import { mean } from 'd3-array';

import { estimateBpm } from '../../src/domain/pulse/estimateBpm';
import type { PulseEstimate } from '../../src/domain/pulse/types';

import type { Clip } from './clips';
import { getCheckFrames } from './clips';

const LARGE_ERROR_BPM = 10;

/** Errors are over the clips that have both a result and a reference; without any they are null. */
export interface Score {
  clipCount: number;
  resultCount: number;
  meanAbsoluteErrorBpm: number | null;
  largeErrorShare: number | null;
  goodLargeErrorCount: number;
}

export function estimateClip(clip: Clip): PulseEstimate | null {
  return estimateBpm(getCheckFrames(clip));
}

export function scoreClips(clips: Clip[]): Score {
  const results = clips.flatMap((clip) => {
    const estimate = estimateClip(clip);
    return estimate ? { ...estimate, referenceBpm: clip.referenceBpm } : [];
  });
  const errors = results.flatMap(({ bpm, referenceBpm, quality }) =>
    referenceBpm === null ? [] : { errorBpm: Math.abs(bpm - referenceBpm), quality },
  );
  const largeErrors = errors.filter(({ errorBpm }) => errorBpm > LARGE_ERROR_BPM);
  return {
    clipCount: clips.length,
    resultCount: results.length,
    meanAbsoluteErrorBpm: mean(errors, ({ errorBpm }) => errorBpm) ?? null,
    largeErrorShare: errors.length > 0 ? largeErrors.length / errors.length : null,
    goodLargeErrorCount: largeErrors.filter(({ quality }) => quality === 'good').length,
  };
}

export function formatPercent(share: number): string {
  return `${(100 * share).toFixed(1)}%`;
}

export function formatScore(score: Score): string {
  const { clipCount, resultCount, meanAbsoluteErrorBpm, largeErrorShare } = score;
  const coverage = `coverage ${formatPercent(resultCount / clipCount)} (${resultCount} of ${clipCount})`;
  if (meanAbsoluteErrorBpm === null || largeErrorShare === null) {
    return `${coverage}, MAE n/a, errors above ${LARGE_ERROR_BPM} BPM n/a`;
  }
  return [
    coverage,
    `MAE ${meanAbsoluteErrorBpm.toFixed(2)} BPM`,
    `errors above ${LARGE_ERROR_BPM} BPM ${formatPercent(largeErrorShare)} (${score.goodLargeErrorCount} rated good)`,
  ].join(', ');
}
