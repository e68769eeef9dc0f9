import { addDays, getWeekday } from '../dates/localDate';
import type { LocalDate } from '../dates/localDate';
import { getToday, resolveEpochMs } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';

import type { RepeatingTrigger } from './types';

export const DAYS_PER_WEEK = 7;

export interface Occurrence {
  date: LocalDate;
  epochMs: number;
}

function getIntervalDays(trigger: RepeatingTrigger): number {
  return trigger.type === 'daily' ? 1 : DAYS_PER_WEEK;
}

/** Returns the first occurrence after the given time. */
export function getNextOccurrence(trigger: RepeatingTrigger, after: ZonedTime): Occurrence {
  const today = getToday(after);
  const dayCount =
    trigger.type === 'daily'
      ? 0
      : (trigger.weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const date = addDays(today, dayCount);
  const epochMs = resolveEpochMs(date, trigger.time, after.timeZone);
  if (epochMs > after.epochMs) return { date, epochMs };
  const nextDate = addDays(date, getIntervalDays(trigger));
  return { date: nextDate, epochMs: resolveEpochMs(nextDate, trigger.time, after.timeZone) };
}

/** Returns the latest occurrence at or before the given time. */
export function getLatestOccurrence(trigger: RepeatingTrigger, until: ZonedTime): Occurrence {
  const date = addDays(getNextOccurrence(trigger, until).date, -getIntervalDays(trigger));
  return { date, epochMs: resolveEpochMs(date, trigger.time, until.timeZone) };
}
