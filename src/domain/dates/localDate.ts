/** A calendar date with no time zone: `2027-01-12`. Strings of this form sort by date. */
export type LocalDate = string;

/** A wall-clock time: `07:42`. */
export type LocalTime = string;

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/**
 * Returns the wall-clock time as milliseconds on a scale with no daylight saving, by reading it as
 * UTC. Use it for calendar arithmetic and chart axes; it is not an instant.
 */
export function toWallClockMs(date: LocalDate, time: LocalTime = '00:00'): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function fromWallClockMs(wallClockMs: number): { date: LocalDate; time: LocalTime } {
  const text = new Date(wallClockMs).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromWallClockMs(toWallClockMs(date) + dayCount * MS_PER_DAY).date;
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (toWallClockMs(endDate) - toWallClockMs(startDate)) / MS_PER_DAY;
}

export function getWeekday(date: LocalDate): Weekday {
  return (new Date(toWallClockMs(date)).getUTCDay() || 7) as Weekday;
}

/** Returns noon of the date in the runtime's zone, which is the form that date-fns reads. */
export function toCalendarDate(date: LocalDate): Date {
  const year = Number(date.slice(0, 4));
  return new Date(year, Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

export function fromCalendarDate(date: Date): LocalDate {
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}
