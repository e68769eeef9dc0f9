import { countDaysBetween, fromWallClockMs, MS_PER_HOUR, toWallClockMs } from '../dates/localDate';
import type { LocalDate, LocalTime } from '../dates/localDate';
import { addPeriods, getDateRange, listDates } from '../dates/period';
import type { DateRange } from '../dates/period';

export type TickUnit = 'time' | 'weekday' | 'day' | 'month' | 'monthOfYear' | 'year';

export interface TimeTick {
  wallClockMs: number;
  date: LocalDate;
  time: LocalTime;
  unit: TickUnit;
}

const MAX_DAY_COUNTS = { weekday: 7, day: 92, month: 3 * 366 };
const TICK_HOURS = [0, 6, 12, 18];

function createTick(wallClockMs: number, unit: TickUnit): TimeTick {
  return { wallClockMs, ...fromWallClockMs(wallClockMs), unit };
}

function listPeriodStarts(range: DateRange, period: 'month' | 'year'): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = getDateRange(period, range.startDate).startDate;
  for (; date <= range.endDate; date = addPeriods(date, period, 1)) {
    if (date >= range.startDate) dates.push(date);
  }
  return dates;
}

function listCandidateTicks(range: DateRange): TimeTick[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  if (dayCount === 1) {
    const startMs = toWallClockMs(range.startDate);
    return TICK_HOURS.map((hour) => createTick(startMs + hour * MS_PER_HOUR, 'time'));
  }
  if (dayCount <= MAX_DAY_COUNTS.day) {
    const unit = dayCount === MAX_DAY_COUNTS.weekday ? 'weekday' : 'day';
    return listDates(range).map((date) => createTick(toWallClockMs(date, '12:00'), unit));
  }
  if (dayCount <= MAX_DAY_COUNTS.month) {
    const unit =
      range.startDate.slice(0, 4) === range.endDate.slice(0, 4) ? 'month' : 'monthOfYear';
    return listPeriodStarts(range, 'month').map((date) => createTick(toWallClockMs(date), unit));
  }
  return listPeriodStarts(range, 'year').map((date) => createTick(toWallClockMs(date), 'year'));
}

/** Room for the longest label of each unit in any language, in multiples of the font size. */
const LABEL_WIDTHS_EM: Record<TickUnit, number> = {
  time: 4.4,
  weekday: 2.4,
  day: 5,
  month: 3.4,
  monthOfYear: 6,
  year: 3.8,
};

/** Returns evenly spaced calendar ticks, as many as have room for their labels. */
export function listTimeTicks(range: DateRange, axisWidthEm: number): TimeTick[] {
  const candidates = listCandidateTicks(range);
  const labelWidthEm = LABEL_WIDTHS_EM[candidates[0]?.unit ?? 'day'];
  const step = Math.ceil(candidates.length / Math.max(1, Math.floor(axisWidthEm / labelWidthEm)));
  return candidates.filter((_, index) => index % step === 0);
}
