import { MS_PER_SECOND } from '../dates/localDate';
import type { BPReading } from '../readings/types';

export const REST_DURATION_SEC = 300;
export const PAUSE_DURATION_SEC = 60;

export interface Timer {
  startMs: number;
  durationSec: number;
}

/** Starts when the reading was saved, so it continues after the app is left or restarted. */
export function getTimerSince(reading: BPReading, durationSec: number): Timer {
  return { startMs: Date.parse(reading.createdAt), durationSec };
}

/** Rounds up. A clock set back to before startMs ends the timer instead of extending it. */
export function getRemainingSeconds({ startMs, durationSec }: Timer, epochMs: number): number {
  const elapsedSec = Math.floor((epochMs - startMs) / MS_PER_SECOND);
  return elapsedSec < 0 ? 0 : Math.max(0, durationSec - elapsedSec);
}
