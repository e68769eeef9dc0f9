import { MS_PER_DAY, MS_PER_MINUTE, padTwoDigits, toWallClockMs } from './localDate';
import type { LocalDate, LocalTime } from './localDate';
import type { TimeZone, ZonedTime } from './timeZone';

/**
 * ISO 8601 with the UTC offset at entry: `2027-01-12T07:42:00+05:00`. Display, periods and
 * partitions use its wall-clock part; ordering and elapsed time use its instant.
 */
export type Timestamp = string;

/** ISO 8601 in UTC with milliseconds, for createdAt and updatedAt. Sorts as a string. */
export type Instant = string;

export type DayPart = 'morning' | 'evening';

function formatOffset(offsetMinutes: number): string {
  const minuteCount = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `${sign}${padTwoDigits(Math.floor(minuteCount / 60))}:${padTwoDigits(minuteCount % 60)}`;
}

export function toTimestamp({ epochMs, timeZone }: ZonedTime): Timestamp {
  const offsetMinutes = timeZone.getOffsetMinutes(epochMs);
  const wallClockText = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString();
  return wallClockText.slice(0, 19) + formatOffset(offsetMinutes);
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

export function getLocalTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

export function getWallClockMs(timestamp: Timestamp): number {
  return Date.parse(`${timestamp.slice(0, 19)}Z`);
}

export function getToday(now: ZonedTime): LocalDate {
  return getLocalDate(toTimestamp(now));
}

/**
 * Returns the instant of a wall-clock time. A time that daylight saving skips moves forward (02:30
 * becomes 03:30), and a repeated time resolves to its first occurrence.
 */
export function resolveEpochMs(date: LocalDate, time: LocalTime, timeZone: TimeZone): number {
  const wallClockMs = toWallClockMs(date, time);
  const offsetBefore = timeZone.getOffsetMinutes(wallClockMs - MS_PER_DAY);
  const offsetAfter = timeZone.getOffsetMinutes(wallClockMs + MS_PER_DAY);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => timeZone.getOffsetMinutes(wallClockMs - offset * MS_PER_MINUTE) === offset,
  );
  return wallClockMs - (validOffset ?? offsetBefore) * MS_PER_MINUTE;
}

export function resolveTimestamp(date: LocalDate, time: LocalTime, timeZone: TimeZone): Timestamp {
  return toTimestamp({ epochMs: resolveEpochMs(date, time, timeZone), timeZone });
}

/** Morning is 04:00–11:59 and evening is 17:00–23:59. Other times belong to neither. */
export function getDayPart(time: LocalTime): DayPart | null {
  if (time >= '17:00') return 'evening';
  if (time >= '04:00' && time < '12:00') return 'morning';
  return null;
}
