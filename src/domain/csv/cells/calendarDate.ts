import { padTwoDigits } from '../../dates/localDate';
import type { LocalDate } from '../../dates/localDate';
import { findMonth, isIgnorableDateWord } from '../vocabulary/calendarTerms';
import { toWords } from '../vocabulary/terms';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means in each order; null where that order gives no valid date. */
export type DateCandidates = Record<DateOrder, LocalDate | null> & { text: string };

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
/** As in POSIX strptime, a two-digit year from 69 belongs to the 1900s. */
const CENTURY_PIVOT = 69;
const REIWA_YEAR_OFFSET = 2018;
const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const JAPANESE_PATTERN = /^(\d+) ?年 ?(\d+) ?月 ?(\d+) ?日?(.*)$/;
const REIWA_PATTERN = /^(?:令和|r) ?(\d{1,2})(?=[年./-])/;
const NUMERIC_PATTERN = /^\D*\d+(?: ?[./,-] ?| )\d+(?: ?[./,-] ?| )\d+\D*$/;

function createDate(yearText: string, month: number, dayText: string): LocalDate | null {
  if (dayText.length > 2 || (yearText.length !== 2 && yearText.length !== 4)) return null;
  const century = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const day = Number(dayText);
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const dayCount = month === 2 && isLeapYear ? 29 : (DAYS_PER_MONTH[month - 1] ?? 0);
  if (year < MIN_YEAR || year > MAX_YEAR || day < 1 || day > dayCount) return null;
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function createUnambiguousDate(text: string, date: LocalDate | null): DateCandidates | null {
  return date === null ? null : { text, dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseNumericDate(text: string, numbers: readonly string[]): DateCandidates | null {
  const [first = '', second = '', third = ''] = numbers;
  const yearFirst = createDate(first, Number(second), third);
  if (first.length === 4) return createUnambiguousDate(text, yearFirst);
  const dayFirst = createDate(third, Number(second), first);
  const monthFirst = createDate(third, Number(first), second);
  return (dayFirst ?? monthFirst ?? yearFirst) ? { text, dayFirst, monthFirst, yearFirst } : null;
}

function parseNamedMonthDate(numbers: readonly string[], words: string[]): LocalDate | null {
  // The last match is the month: `mar` before it is Tuesday in French, Spanish and Italian.
  const monthWord = words.filter((word) => findMonth(word) !== null).at(-1) ?? '';
  const month = findMonth(monthWord);
  if (month === null) return null;
  if (!words.every((word) => word === monthWord || isIgnorableDateWord(word))) return null;
  const [first = '', second = ''] = numbers;
  return first.length === 4 ? createDate(first, month, second) : createDate(second, month, first);
}

function listWords(text: string): string[] {
  const words = toWords(text);
  return words === '' ? [] : words.split(' ');
}

/** Parses a date without a time in folded text. An unknown word makes it invalid. */
export function parseCalendarDate(foldedText: string): DateCandidates | null {
  const text = foldedText.replace(REIWA_PATTERN, (_, eraYear: string) =>
    String(Number(eraYear) + REIWA_YEAR_OFFSET),
  );
  const [, year, month, day = '', suffix = ''] = JAPANESE_PATTERN.exec(text) ?? [];
  if (year !== undefined) {
    const isValid = !/\d/.test(suffix) && listWords(suffix).every(isIgnorableDateWord);
    return isValid ? createUnambiguousDate(text, createDate(year, Number(month), day)) : null;
  }

  const numbers = text.match(/\d+/g) ?? [];
  const words = listWords(text);
  if (numbers.length === 2) return createUnambiguousDate(text, parseNamedMonthDate(numbers, words));
  if (!words.every(isIgnorableDateWord)) return null;
  if (NUMERIC_PATTERN.test(text)) return parseNumericDate(text, numbers);
  const compactMatch = /^(\d{4})(\d{2})(\d{2})t?$/.exec(text);
  return compactMatch ? parseNumericDate(text, compactMatch.slice(1)) : null;
}
