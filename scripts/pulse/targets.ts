import type { Score } from './score';

interface Target {
  minCoverage?: number;
  maxCoverage?: number;
  maxMeanAbsoluteErrorBpm?: number;
  maxLargeErrorShare?: number;
}

/** By the name of the directory that holds the clips. */
export const TARGETS = {
  recorded: { minCoverage: 0.97, maxMeanAbsoluteErrorBpm: 1.3, maxLargeErrorShare: 0 },
  degraded: { minCoverage: 0.88, maxMeanAbsoluteErrorBpm: 2, maxLargeErrorShare: 0.02 },
  'pulse-free': { maxCoverage: 0 },
} satisfies Record<string, Target>;

/** One message for each limit of `target` that `score` misses. */
export function findMissedLimits(score: Score, target: Target): string[] {
  const coverage = score.resultCount / score.clipCount;
  const measures = [
    { name: 'coverage', value: coverage, min: target.minCoverage, max: target.maxCoverage },
    { name: 'MAE', value: score.meanAbsoluteErrorBpm, max: target.maxMeanAbsoluteErrorBpm },
    { name: 'largeErrorShare', value: score.largeErrorShare, max: target.maxLargeErrorShare },
    { name: 'goodLargeErrorCount', value: score.goodLargeErrorCount, max: 0 },
  ];
  return measures.flatMap(({ name, value, min = 0, max }) => {
    if (value === null) return max === undefined ? [] : `${name} has no value; maximum is ${max}`;
    if (value < min) return `${name}=${value.toFixed(3)}; minimum is ${min}`;
    return max !== undefined && value > max ? `${name}=${value.toFixed(3)}; maximum is ${max}` : [];
  });
}
