import { padTwoDigits } from '../../dates/localDate';
import { AM_SOURCE, PM_SOURCE } from '../vocabulary/calendarTerms';
import { foldText } from '../vocabulary/terms';

export interface ParsedTime {
  /** `07:42:05`. */
  clockTime: string;
  /** `+05:00`, `Z` for UTC, or null when the text names no zone. */
  utcOffset: string | null;
}

/** How a column writes times that are plain numbers: `930`, `0.3958` of a day, or the hour. */
export type NumericTimeStyle = 'compact' | 'dayFraction' | 'hour';

const SECONDS_PER_DAY = 86_400;
const MAX_OFFSET_HOURS = 14;

export const MERIDIEM_SOURCE = `${AM_SOURCE}|${PM_SOURCE}`;
export const OFFSET_SOURCE = '(?:utc|gmt)? ?[+−-]\\d{1,2}(?::?\\d{2})?|z|utc|gmt';

const CLOCK_SOURCE =
  '(\\d{1,2})(?: ?[:.,h時-] ?(\\d{2}|\\d(?=分))(?:[:.m分] ?(\\d{1,2})(?:[.,]\\d+)?)?)?';
const TIME_PATTERN = new RegExp(
  `^(${MERIDIEM_SOURCE})? ?${CLOCK_SOURCE} ?(?:uhr|hrs?|hs|h|min|ч|時|分|秒)?\\.? ?` +
    `(${MERIDIEM_SOURCE}|a|p)? ?(${OFFSET_SOURCE})?$`,
);
const PM_PATTERN = new RegExp(`^(?:${PM_SOURCE}|p)$`);
const MERIDIEM_PATTERN = new RegExp(`^(?:${MERIDIEM_SOURCE})$`);
const OFFSET_PATTERN = /^'?\(?(?:utc|gmt)? ?([+−-])(\d{1,2})(?::?(\d{2}))?(?:$|\))/;
const COMPACT_PATTERN = /^(\d{1,2})(\d{2})(\d{2})??(?:[.,]0)?(?![\d.,:])/;
const DAY_FRACTION_PATTERN = /^0[.,]\d{3,}$/;

/** Returns `+05:00` for forms such as `UTC+5` and `+0500`, and `Z` for UTC itself. */
export function parseUtcOffset(cell: string): string | null {
  const text = foldText(cell);
  if (text === 'z' || text === 'utc' || text === 'gmt') return 'Z';
  const [, sign, hourText, minuteText = '00'] = OFFSET_PATTERN.exec(text) ?? [];
  if (!sign || Number(hourText) > MAX_OFFSET_HOURS || Number(minuteText) > 59) return null;
  return `${sign === '+' ? '+' : '-'}${padTwoDigits(Number(hourText))}:${minuteText}`;
}

function formatClockTime(hour: number, minute: number, second: number): string | null {
  if (hour > 23 || minute > 59 || second > 59) return null;
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}:${padTwoDigits(second)}`;
}

/** Converts a spreadsheet's fraction of a day, to the nearest second. */
export function convertDayFraction(fraction: number): ParsedTime | null {
  const secondCount = Math.min(Math.round(fraction * SECONDS_PER_DAY), SECONDS_PER_DAY - 1);
  const hour = Math.floor(secondCount / 3600);
  const clockTime = formatClockTime(hour, Math.floor(secondCount / 60) % 60, secondCount % 60);
  return clockTime === null ? null : { clockTime, utcOffset: null };
}

/** Returns null where the meridiem contradicts the hour, as in 15:00 AM. */
function convertTo24Hour(hour: number, meridiem: string | undefined): number | null {
  if (meridiem === undefined) return hour;
  const isPm = PM_PATTERN.test(meridiem);
  if (hour > 12) return isPm ? hour : null;
  return (hour % 12) + (isPm ? 12 : 0);
}

/** Parses a time of day in folded text. */
export function parseTime(text: string): ParsedTime | null {
  const match =
    TIME_PATTERN.exec(text) ??
    TIME_PATTERN.exec(
      text.replace(
        COMPACT_PATTERN,
        (_, hour: string, minute: string, second: string = '00') => `${hour}:${minute}:${second}`,
      ),
    );
  if (!match) return null;
  const [, prefix, hourText, minuteText, secondText = '0', suffix, offsetText] = match;
  // Without minutes, `7-8` is a range of hours and not 07:00 at UTC-8.
  if (minuteText === undefined && offsetText !== undefined) return null;
  const hour = convertTo24Hour(Number(hourText), prefix ?? suffix);
  if (hour === null) return null;
  const clockTime = formatClockTime(hour, Number(minuteText ?? 0), Number(secondText));
  const utcOffset = offsetText === undefined ? null : parseUtcOffset(offsetText);
  if (clockTime === null || (offsetText !== undefined && utcOffset === null)) return null;
  return { clockTime, utcOffset };
}

export function detectNumericTimeStyle(cells: readonly string[]): NumericTimeStyle {
  const texts = cells.map(foldText);
  if (texts.some((text) => DAY_FRACTION_PATTERN.test(text))) return 'dayFraction';
  return texts.some((text) => /^\d{3,4}$/.test(text)) ? 'compact' : 'hour';
}

export function parseTimeCell(cell: string, style: NumericTimeStyle): ParsedTime | null {
  const text = foldText(cell);
  if (style === 'dayFraction' && /^0(?:[.,]\d+)?$/.test(text)) {
    return convertDayFraction(Number(text.replace(',', '.')));
  }
  if (style === 'compact' && /^\d{1,2}$/.test(text)) {
    // Among times like 930, `10` can be 00:10 or 10:00, while `45` can only be 00:45.
    const isAmbiguous = Number(text) > 0 && Number(text) <= 24;
    return isAmbiguous ? null : parseTime(`0:${padTwoDigits(Number(text))}`);
  }
  // A spreadsheet's number format can write 2140 as 2,140.
  return parseTime(text.replace(/^([12])[., ](\d{3})$/, '$1$2'));
}

export function isClockCell(cell: string): boolean {
  return /\d[:：h時]\d/.test(cell) && parseTimeCell(cell, 'hour') !== null;
}

export function isMeridiemCell(cell: string): boolean {
  return MERIDIEM_PATTERN.test(foldText(cell));
}
