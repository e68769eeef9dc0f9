import type { LocalDate } from '../../dates/localDate';
import { getEpochMs, resolveTimestamp, toTimestamp } from '../../dates/timestamp';
import { getTimeZone } from '../../dates/timeZone';
import type { TimeZone } from '../../dates/timeZone';
import { parseUtcOffset } from '../cells/time';
import { memoizeByText } from '../memoizeByText';

import type { EntryDraft, ImportEntry } from './types';

type ResolvedTime = Pick<ImportEntry, 'measuredAt' | 'timeKind'>;
type OffsetFinder = (date: LocalDate, clockTime: string) => string;

/** The time of a row that has none. */
export const DEFAULT_TIME = '12:00';
const OFFSET_START_INDEX = 19;
const ZONE_ID_PATTERN = /^[A-Z][A-Za-z]+\/[A-Za-z_/-]+$/;

function createOffsetFinder(timeZone: TimeZone): OffsetFinder {
  const findOffset: OffsetFinder = (date, clockTime) =>
    resolveTimestamp(date, clockTime.slice(0, 5), timeZone).slice(OFFSET_START_INDEX);
  const findWholeDayOffset = memoizeByText((date) => {
    const offset = findOffset(date, '00:00');
    return offset === findOffset(date, '23:59') ? offset : null;
  });
  return (date, clockTime) => findWholeDayOffset(date) ?? findOffset(date, clockTime);
}

function findTimeZone(id: string): TimeZone | null {
  if (!ZONE_ID_PATTERN.test(id)) return null;
  try {
    return getTimeZone(id);
  } catch {
    // Intl throws for an identifier that it does not know.
    return null;
  }
}

/** The wall-clock time stays as written, unless it is a UTC or epoch time. */
export function createTimeResolver(
  deviceTimeZone: TimeZone,
): (date: LocalDate, draft: EntryDraft) => ResolvedTime {
  const findDeviceOffset = createOffsetFinder(deviceTimeZone);
  const getOffsetFinder = memoizeByText((timeZoneText): OffsetFinder => {
    const offset = parseUtcOffset(timeZoneText);
    if (offset !== null) return () => (offset === 'Z' ? '+00:00' : offset);
    const timeZone = findTimeZone(timeZoneText.trim());
    return timeZone ? createOffsetFinder(timeZone) : findDeviceOffset;
  });

  return (date, { time, timeZoneText }) => {
    const clockTime = time?.clockTime ?? `${DEFAULT_TIME}:00`;
    if (time?.utcOffset === 'Z') {
      const epochMs = getEpochMs(`${date}T${clockTime}Z`);
      return {
        measuredAt: toTimestamp({ epochMs, timeZone: deviceTimeZone }),
        timeKind: 'absolute',
      };
    }
    const offset = time?.utcOffset ?? getOffsetFinder(timeZoneText)(date, clockTime);
    return { measuredAt: `${date}T${clockTime}${offset}`, timeKind: time ? 'local' : 'missing' };
  };
}
