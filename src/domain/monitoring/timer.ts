import { MS_PER_SECOND } from '../dates/localDate';
import type { BPReading } from '../readings/types';

export const REST_DURATION_SEC = 300;
const PAUSE_DURATION_SEC = 60;

export interface Timer {
  startMs: number;
  durationSec: number;
}

/** Starts when the reading was saved, so it continues after the app is left or restarted. */
export function getPauseTimer(firstReading: BPReading): Timer {
  // The care notice of a crisis reading says to rest before measuring again.
  const durationSec = firstReading.category === 'crisis' ? REST_DURATION_SEC : PAUSE_DURATION_SEC;
  return { startMs: Date.parse(firstReading.createdAt), durationSec };
}

/** Rounds up. A clock set back to before startMs ends the timer instead of extending it. */
export function getRemainingSeconds({ startMs, durationSec }: Timer, epochMs: number): number {
  const elapsedSec = Math.floor((epochMs - startMs) / MS_PER_SECOND);
  return elapsedSec < 0 ? 0 : Math.max(0, durationSec - elapsedSec);
}
