import type { TickUnit, TimeTick } from '../domain/charts/timeTicks';

import type { DateStyle, Formatter } from './formatter';

const TICK_DATE_STYLES: Record<Exclude<TickUnit, 'time'>, DateStyle> = {
  weekday: 'weekdayShort',
  day: 'dayMonthShort',
  month: 'monthShort',
  monthOfYear: 'monthYearShort',
  year: 'year',
};

export function formatTimeTick({ unit, date, time }: TimeTick, formatter: Formatter): string {
  return unit === 'time'
    ? formatter.formatTime(time)
    : formatter.formatDate(date, TICK_DATE_STYLES[unit]);
}

/** Takes the whole axis, so that all of its labels have the same number of decimals. */
export function formatValueTick(
  value: number,
  ticks: readonly { value: number }[],
  formatter: Formatter,
): string {
  return formatter.formatNumber(value, ticks.every((tick) => Number.isInteger(tick.value)) ? 0 : 1);
}
