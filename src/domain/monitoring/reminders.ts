import type { LocalDate, LocalTime } from '../dates/localDate';
import { resolveEpochMs } from '../dates/timestamp';
import type { DayPart } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';
import type { Partitions } from '../partitions';
import type { BPReading } from '../readings/types';

import { getReminderTime } from './plan';
import { findActivePlan } from './queries';
import type { MonitoringPlan } from './types';

export interface MeasurementReminder {
  planId: string;
  date: LocalDate;
  dayPart: DayPart;
  time: LocalTime;
}

/** Returns one reminder per unfinished session whose reminder time is still ahead. */
export function listMeasurementReminders(
  plans: readonly MonitoringPlan[],
  partitions: Partitions<BPReading>,
  now: ZonedTime,
): MeasurementReminder[] {
  const activePlan = findActivePlan(plans, partitions, now);
  if (!activePlan) return [];
  const { plan, remainingCells } = activePlan;
  return remainingCells
    .map(({ date, dayPart }) => ({
      planId: plan.id,
      date,
      dayPart,
      time: getReminderTime(plan, dayPart),
    }))
    .filter(({ date, time }) => resolveEpochMs(date, time, now.timeZone) > now.epochMs);
}
