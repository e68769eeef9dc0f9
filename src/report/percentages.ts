import { sum } from 'd3-array';

/** Whole percentages that add up to 100, by the largest remainder method. The total is not 0. */
export function calculatePercentages(counts: readonly number[]): number[] {
  const total = sum(counts);
  const shares = counts.map((count) => ({
    percent: Math.floor((count * 100) / total),
    remainder: (count * 100) % total,
  }));
  const missingPercent = 100 - sum(shares, (share) => share.percent);
  const byRemainder = [...shares].sort((first, second) => second.remainder - first.remainder);
  for (const share of byRemainder.slice(0, missingPercent)) share.percent += 1;
  return shares.map((share) => share.percent);
}
