import { getTimeZone } from '../../src/domain/dates/timeZone';
import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  /** Moves the clock to an ISO 8601 instant, from which it keeps running. */
  setTime: (isoTime: string) => void;
  advanceBy: (durationMs: number) => void;
  setTimeZone: (timeZoneId: string) => void;
}

/** A Tuesday morning. */
export const DEFAULT_TIME = '2027-01-12T09:00:00+05:00';
export const DEFAULT_TIME_ZONE_ID = 'Asia/Tashkent';

/** Runs at the pace of Date.now(), so it follows Jest's fake timers. */
export function createFakeClock(
  isoTime = DEFAULT_TIME,
  timeZoneId = DEFAULT_TIME_ZONE_ID,
): FakeClock {
  let offsetMs = Date.parse(isoTime) - Date.now();
  let timeZone = getTimeZone(timeZoneId);
  return {
    getNow: () => ({ epochMs: Date.now() + offsetMs, timeZone }),
    setTime(newIsoTime) {
      offsetMs = Date.parse(newIsoTime) - Date.now();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    setTimeZone(newTimeZoneId) {
      timeZone = getTimeZone(newTimeZoneId);
    },
  };
}
