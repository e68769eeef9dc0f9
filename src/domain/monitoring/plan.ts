import { addDays } from '../dates/localDate';
import type { LocalTime } from '../dates/localDate';
import { listDates } from '../dates/period';
import type { DateRange } from '../dates/period';
import { getToday, toInstant, toTimestamp } from '../dates/timestamp';
import type { DayPart } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';

import { getWindowPosition } from './sessionWindow';
import { DAY_PARTS, PLAN_DAY_COUNT } from './types';
import type { MonitoringPlan, ReminderTimes, SessionKey } from './types';

/** All seven days, also for a week that was stopped. */
export function getPlanRange({ startDate }: Pick<MonitoringPlan, 'startDate'>): DateRange {
  return { startDate, endDate: addDays(startDate, PLAN_DAY_COUNT - 1) };
}

export function getReminderTime(times: ReminderTimes, dayPart: DayPart): LocalTime {
  return dayPart === 'morning' ? times.morningTime : times.eveningTime;
}

export function isSameSession(first: SessionKey, second: SessionKey): boolean {
  return first.date === second.date && first.dayPart === second.dayPart;
}

/** Day 1 is today. Its morning is left out once that window has ended. */
export function createPlan(id: string, times: ReminderTimes, now: ZonedTime): MonitoringPlan {
  const startDate = getToday(now);
  const startedAt = toTimestamp(now);
  const sessions = listDates(getPlanRange({ startDate }))
    .flatMap((date) => DAY_PARTS.map((dayPart) => ({ date, dayPart, readingIds: [] })))
    .filter((session) => ['before', 'inside'].includes(getWindowPosition(session, startedAt)));
  const createdAt = toInstant(now.epochMs);
  return {
    id,
    startDate,
    morningTime: times.morningTime,
    eveningTime: times.eveningTime,
    sessions,
    stoppedOn: null,
    createdAt,
    updatedAt: createdAt,
  };
}
