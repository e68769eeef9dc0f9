import { clampToRange, roundHalfUp } from '../numbers';

import type { DoseLog } from './types';

export interface Adherence {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** The sum of the three counts. */
  dueCount: number;
  /** A whole number that is 100 or 0 only when exactly true. Null when dueCount is 0. */
  percent: number | null;
}

const PARTIAL_PERCENT_RANGE = { min: 1, max: 99 };

function calculatePercent(takenCount: number, dueCount: number): number | null {
  if (dueCount === 0) return null;
  const percent = (takenCount / dueCount) * 100;
  if (takenCount === 0 || takenCount === dueCount) return percent;
  return clampToRange(roundHalfUp(percent), PARTIAL_PERCENT_RANGE);
}

/** Pending and as-needed doses are excluded. */
export function calculateAdherence(doses: readonly DoseLog[]): Adherence {
  const counts = { pending: 0, taken: 0, skipped: 0, missed: 0 };
  for (const dose of doses) {
    if (dose.scheduledAt !== null) counts[dose.status] += 1;
  }
  const dueCount = counts.taken + counts.skipped + counts.missed;
  return {
    takenCount: counts.taken,
    skippedCount: counts.skipped,
    missedCount: counts.missed,
    dueCount,
    percent: calculatePercent(counts.taken, dueCount),
  };
}
