import { MS_PER_MINUTE, toWallClockMs } from '../dates/localDate';
import type { LocalTime } from '../dates/localDate';
import { getWallClockMs } from '../dates/timestamp';
import type { DayPart, Timestamp } from '../dates/timestamp';

import type { SessionKey } from './types';

/** The first and last minute for which getDayPart returns each day part. */
export const SESSION_WINDOWS: Record<DayPart, { firstTime: LocalTime; lastTime: LocalTime }> = {
  morning: { firstTime: '04:00', lastTime: '11:59' },
  evening: { firstTime: '17:00', lastTime: '23:59' },
};

/** Lets a session that was opened in the window's last minutes finish its rest and both readings. */
const GRACE_PERIOD_MS = 15 * MS_PER_MINUTE;

export type WindowPosition = 'before' | 'inside' | 'gracePeriod' | 'after';

/** Compares wall-clock times, so travel never moves a reading to another session. */
export function getWindowPosition(
  { date, dayPart }: SessionKey,
  timestamp: Timestamp,
): WindowPosition {
  const { firstTime, lastTime } = SESSION_WINDOWS[dayPart];
  const wallClockMs = getWallClockMs(timestamp);
  const endMs = toWallClockMs(date, lastTime) + MS_PER_MINUTE;
  if (wallClockMs < toWallClockMs(date, firstTime)) return 'before';
  if (wallClockMs < endMs) return 'inside';
  return wallClockMs < endMs + GRACE_PERIOD_MS ? 'gracePeriod' : 'after';
}

export function isSessionTime(session: SessionKey, timestamp: Timestamp): boolean {
  const position = getWindowPosition(session, timestamp);
  return position === 'inside' || position === 'gracePeriod';
}
