import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { addDays, countDaysBetween, fromCalendarDate, toCalendarDate } from './localDate';
import type { LocalDate } from './localDate';

export const PERIODS = ['day', 'week', 'month', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const ALL_DATES: DateRange = { startDate: '1900-01-01', endDate: '9999-12-31' };

/** Returns the calendar period that contains the date. Weeks start on Monday. */
export function getDateRange(period: Period, date: LocalDate): DateRange {
  switch (period) {
    case 'day':
      return { startDate: date, endDate: date };
    case 'week': {
      const startDate = fromCalendarDate(startOfWeek(toCalendarDate(date), { weekStartsOn: 1 }));
      return { startDate, endDate: addDays(startDate, 6) };
    }
    case 'month':
      return {
        startDate: `${date.slice(0, 7)}-01`,
        endDate: fromCalendarDate(endOfMonth(toCalendarDate(date))),
      };
    case 'year':
      return { startDate: `${date.slice(0, 4)}-01-01`, endDate: `${date.slice(0, 4)}-12-31` };
    case 'all':
      return ALL_DATES;
  }
}

/** Moves the date by whole periods; a negative periodCount moves it back. */
export function addPeriods(date: LocalDate, period: Period, periodCount: number): LocalDate {
  switch (period) {
    case 'day':
      return addDays(date, periodCount);
    case 'week':
      return addDays(date, periodCount * 7);
    case 'month':
      return fromCalendarDate(addMonths(toCalendarDate(date), periodCount));
    case 'year':
      return fromCalendarDate(addMonths(toCalendarDate(date), periodCount * 12));
    case 'all':
      return date;
  }
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function listDates(range: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(range.startDate, dayIndex));
}
