import { addDays } from '../../dates/localDate';
import { memoizeByText } from '../memoizeByText';
import { foldText } from '../vocabulary/terms';

import { createUnambiguousDate, parseCalendarDate } from './calendarDate';
import type { DateCandidates } from './calendarDate';
import { convertDayFraction, MERIDIEM_SOURCE, OFFSET_SOURCE, parseTime } from './time';
import type { ParsedTime } from './time';

export interface ParsedDateTime {
  date: DateCandidates;
  time: ParsedTime | null;
}

export type DateTimeParser = (cell: string) => ParsedDateTime | null;

const MAX_CELL_LENGTH = 80;
const SERIAL_EPOCH_DATE = '1899-12-30';
/** Spreadsheet serial numbers of 1982 to 2064. */
const SERIAL_PATTERN = /^([345]\d{4})(?:[.,](\d+))?$/;
const EPOCH_SECONDS_PATTERN = /^\d{10}(?:\.\d+)?$/;
const EPOCH_MS_PATTERN = /^\d{13}(?:\.0+)?$/;
const COMPACT_PATTERN = /^(\d{8})[t _]?(\d{4}(?:\d{2})?(?:z|[+-]\d{4})?)$/;

/** Most files: digits, one separator, then the time. */
const NUMERIC_DATE_PATTERN = /^(\d+[./-]\d+[./-]\d+)(?:[t_]|,? )(\d.*)$/;
const EMBEDDED_TIME_PATTERN = new RegExp(
  `(?:(?:^|[ ,]|(?=[午朝夕]))(?:${MERIDIEM_SOURCE}) ?)?\\d{1,2}(?::\\d{2}(?::\\d{2}(?:[.,]\\d+)?)?|` +
    `時(?:\\d{1,2}分(?:\\d{1,2}秒)?)?| ?h ?\\d{2})(?: ?(?:${MERIDIEM_SOURCE}|uhr|h)(?![a-z]))?` +
    `(?: ?(?:${OFFSET_SOURCE})(?![a-z\\d./-]))?`,
);
const TRAILING_TIME_PATTERN = new RegExp(
  `^(.+) (\\d{1,2}(?:\\.\\d{2}){1,2}(?: ?(?:${MERIDIEM_SOURCE}|uhr))?|` +
    `\\d{1,2} ?(?:${MERIDIEM_SOURCE}|uhr|h))$`,
);

function convertEpochMs(text: string, epochMs: number): ParsedDateTime | null {
  const isoText = new Date(epochMs).toISOString();
  const date = createUnambiguousDate(text, isoText.slice(0, 10));
  return date && { date, time: { clockTime: isoText.slice(11, 19), utcOffset: 'Z' } };
}

function parseNumber(text: string): ParsedDateTime | null {
  if (EPOCH_MS_PATTERN.test(text)) return convertEpochMs(text, Number(text));
  if (EPOCH_SECONDS_PATTERN.test(text)) return convertEpochMs(text, Number(text) * 1000);
  const [, dayCount, fractionDigits] = SERIAL_PATTERN.exec(text) ?? [];
  if (dayCount === undefined) return null;
  const date = createUnambiguousDate(text, addDays(SERIAL_EPOCH_DATE, Number(dayCount)));
  const time = fractionDigits ? convertDayFraction(Number(`0.${fractionDigits}`)) : null;
  return date && { date, time };
}

/** Returns the date text and the time text, or null when the text has no time. */
function splitDateTime(text: string): [string, string] | null {
  const match = NUMERIC_DATE_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) return [match[1] ?? '', match[2] ?? ''];
  const timeText = EMBEDDED_TIME_PATTERN.exec(text)?.[0];
  if (timeText) return [text.replace(timeText, ' ').trim(), timeText.replace(/^[ ,]/, '')];
  const trailingMatch = TRAILING_TIME_PATTERN.exec(text);
  return trailingMatch && [trailingMatch[1] ?? '', trailingMatch[2] ?? ''];
}

/** The parser caches dates and times separately, so equal dates share one DateCandidates. */
export function createDateTimeParser(): DateTimeParser {
  const parseDateText = memoizeByText(parseCalendarDate);
  const parseTimeText = memoizeByText(parseTime);
  return (cell) => {
    if (cell.length > MAX_CELL_LENGTH) return null;
    const text = foldText(cell);
    const parts = splitDateTime(text);
    const date = parts && parseDateText(parts[0]);
    const time = parts && parseTimeText(parts[1]);
    if (date && time) return { date, time };
    const numericResult = parseNumber(text);
    if (numericResult) return numericResult;
    const wholeDate = parseDateText(text);
    return wholeDate && { date: wholeDate, time: null };
  };
}
