import { isWithinRange } from '../../numbers';
import type { DateCandidates } from '../cells/calendarDate';
import { createDateTimeParser } from '../cells/dateTime';
import type { DateTimeParser, ParsedDateTime } from '../cells/dateTime';
import { isEmptyCell } from '../cells/emptyCell';
import { detectNumericTimeStyle, isClockCell, isMeridiemCell, parseTimeCell } from '../cells/time';
import type { ParsedTime } from '../cells/time';
import { memoizeByText } from '../memoizeByText';
import type { Column } from '../table/types';
import { findDayPeriod } from '../vocabulary/dayPeriodTerms';
import type { DayPeriod } from '../vocabulary/dayPeriodTerms';
import { UTC_TERMS } from '../vocabulary/headerTerms';
import { toWords } from '../vocabulary/terms';

import type { Source } from './planSources';
import { getCell } from './readValues';
import type { Problem } from './types';

type TimeResult = ParsedTime | 'invalid' | null;
type DateTimeReader = (
  row: readonly string[],
  rowPeriod: DayPeriod | null,
) => ParsedDateTime | Problem;

const DIGIT_PATTERN = /[\d０-９]/;
const DITTO_PATTERN = /^\s*(?:["”„〃]|''|-\/\/-|-"-|同上)\s*$/;
const MIDNIGHT = '00:00:00';
/** The hours of a 12-hour clock that are PM: 11 at midday and 1 in the evening are not. */
const PM_HOURS = {
  midday: { min: 1, max: 5 },
  afternoon: { min: 1, max: 11 },
  evening: { min: 4, max: 11 },
};
const LATE_24_HOUR_PATTERN = /^(?:1[3-9]|2[0-3])(?!\d)/;

function isUtcHeader(header: string): boolean {
  return UTC_TERMS.test(toWords(header)) && !/(?:utc|gmt) ?[+-]/i.test(header);
}

/** Returns null for a cell that gives no time, such as `morning`. */
function createTimeCellParser(
  sampleCells: readonly string[],
  parseDateTime: DateTimeParser,
): (cell: string) => TimeResult {
  const style = detectNumericTimeStyle(sampleCells);
  return memoizeByText((cell) => {
    if (!DIGIT_PATTERN.test(cell)) return null;
    // A spreadsheet can save a time together with its day zero, 1899-12-30.
    const time = parseTimeCell(cell, style) ?? parseDateTime(cell.replace('1899', '1900'))?.time;
    return time ?? 'invalid';
  });
}

/** Reads `8:30` in the evening as 20:30. A leading zero or any letter leaves the time as written. */
function addMeridiem(timeCell: string, period: DayPeriod | null): string {
  if (period === null || period === 'morning') return timeCell;
  const hour = Number(/^\s*([1-9]\d?)(?:[:.]\d{2}){0,2}\s*$/.exec(timeCell)?.[1]);
  return isWithinRange(hour, PM_HOURS[period]) ? `${timeCell.trim()} pm` : timeCell;
}

/**
 * Call the reader for every row, in file order: a row without a date continues the day above it
 * when it has a later time or names a part of the day.
 */
export function createDateTimeReader(
  columns: readonly Column[],
  { dateIndex, timeIndex, meridiemIndex }: Source,
): DateTimeReader {
  const parseDateTime = createDateTimeParser();
  const timeColumn = columns[timeIndex ?? -1];
  const parseTime = createTimeCellParser(timeColumn?.sampleCells ?? [], parseDateTime);
  const columnPeriod = findDayPeriod(timeColumn?.header ?? '');
  const uses24HourClock = timeColumn?.sampleCells.some((cell) => LATE_24_HOUR_PATTERN.test(cell));
  const isUtc = [columns[dateIndex ?? -1], timeColumn].some((column) =>
    isUtcHeader(column?.header ?? ''),
  );
  let currentDate: DateCandidates | null = null;
  let latestClockTime = MIDNIGHT;

  function isSameDay(dateCell: string, time: TimeResult, hasPeriod: boolean): boolean {
    if (DITTO_PATTERN.test(dateCell)) return true;
    if (!isEmptyCell(dateCell)) return false;
    if (time === null) return hasPeriod;
    return time === 'invalid' || time.clockTime >= latestClockTime;
  }

  function createResult(
    date: DateCandidates,
    time: TimeResult,
    timeCell: string,
  ): ParsedDateTime | Problem {
    if (time === 'invalid') return { reason: 'invalidTime', text: timeCell };
    if (time !== null) latestClockTime = time.clockTime;
    return { date, time: isUtc && time?.utcOffset === null ? { ...time, utcOffset: 'Z' } : time };
  }

  return (row, rowPeriod) => {
    const dateCell = getCell(row, dateIndex);
    const timeCell = getCell(row, timeIndex);
    const meridiemCell = getCell(row, meridiemIndex).trim();
    const meridiem = meridiemCell !== '' && isMeridiemCell(meridiemCell) ? ` ${meridiemCell}` : '';
    const period = columnPeriod ?? (uses24HourClock ? null : rowPeriod);
    const time = parseTime(addMeridiem(timeCell + meridiem, period));

    const dateTime = parseDateTime(dateCell.includes(':') ? dateCell + meridiem : dateCell);
    if (dateTime !== null) {
      currentDate = dateTime.date;
      latestClockTime = MIDNIGHT;
      // A time beside the date wins, except midnight, which programs write for a date alone.
      const hasOwnTime = dateTime.time !== null && dateTime.time.clockTime !== MIDNIGHT;
      return createResult(currentDate, (hasOwnTime ? null : time) ?? dateTime.time, timeCell);
    }
    // Some exports put each date on a heading row of the time column.
    if (currentDate !== null && timeIndex === undefined && isClockCell(dateCell)) {
      return createResult(currentDate, parseTime(dateCell), dateCell);
    }
    if (currentDate !== null && isSameDay(dateCell, time, rowPeriod !== null)) {
      return createResult(currentDate, time, timeCell);
    }
    if (!isEmptyCell(dateCell) || time !== null) currentDate = null;
    return { reason: isEmptyCell(dateCell) ? 'missingDate' : 'invalidDate', text: dateCell };
  };
}
