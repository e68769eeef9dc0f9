import { MS_PER_DAY, MS_PER_MINUTE } from './localDate';

export interface TimeZone {
  /** IANA identifier, such as `Asia/Tashkent`. */
  id: string;
  /** Minutes east of UTC at the given instant. */
  getOffsetMinutes: (epochMs: number) => number;
}

/** The present, as the rules receive it. */
export interface ZonedTime {
  epochMs: number;
  timeZone: TimeZone;
}

const timeZoneCache = new Map<string, TimeZone>();

function readOffsetMinutes(dateFormat: Intl.DateTimeFormat, epochMs: number): number {
  const text = dateFormat.format(epochMs);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  // hour12: false yields 24 for midnight, and iOS can apply the user's 12-hour setting instead.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
  const wallClockMs = Date.UTC(year, month - 1, day, hourOfDay, minute);
  return wallClockMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

function createDateFormat(timeZoneId?: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone: timeZoneId,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

function createTimeZone(id: string, dateFormat: Intl.DateTimeFormat): TimeZone {
  // Intl is a native call on Hermes, so each UTC day's starting offset is read once.
  const offsetByDayIndex = new Map<number, number>();

  function getDayStartOffset(dayIndex: number): number {
    const offset =
      offsetByDayIndex.get(dayIndex) ?? readOffsetMinutes(dateFormat, dayIndex * MS_PER_DAY);
    offsetByDayIndex.set(dayIndex, offset);
    return offset;
  }

  function getOffsetMinutes(epochMs: number): number {
    const dayIndex = Math.floor(epochMs / MS_PER_DAY);
    const offset = getDayStartOffset(dayIndex);
    const hasTransition = offset !== getDayStartOffset(dayIndex + 1);
    return hasTransition ? readOffsetMinutes(dateFormat, epochMs) : offset;
  }

  return { id, getOffsetMinutes };
}

/**
 * Offsets come from the zone's identifier and not from Date, because Hermes keeps Date's offset
 * cached when the phone changes zone while the app is running. Throws when Intl rejects id.
 */
export function getTimeZone(id: string): TimeZone {
  const timeZone = timeZoneCache.get(id) ?? createTimeZone(id, createDateFormat(id));
  timeZoneCache.set(id, timeZone);
  return timeZone;
}

/**
 * For an id that the phone reported. Intl rejects some of them, such as Android's `GMT+05:00`, but
 * still applies that zone by default. Such an id is cached with the default zone's offsets.
 */
export function getDeviceTimeZone(id: string): TimeZone {
  try {
    return getTimeZone(id);
  } catch {
    const timeZone = createTimeZone(id, createDateFormat());
    timeZoneCache.set(id, timeZone);
    return timeZone;
  }
}
