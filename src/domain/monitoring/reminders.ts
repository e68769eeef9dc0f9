import type { LocalDate, LocalTime } from '../dates/localDate';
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

/** Returns one reminder per unfinished session of the active week, also when its time has passed. */
export function listMeasurementReminders(
  plans: readonly MonitoringPlan[],
  partitions: Partitions<BPReading>,
  now: ZonedTime,
): MeasurementReminder[] {
  const activePlan = findActivePlan(plans, partitions, now);
  if (!activePlan) return [];
  const { plan, remainingCells } = activePlan;
  return remainingCells.map(({ date, dayPart }) => ({
    planId: plan.id,
    date,
    dayPart,
    time: getReminderTime(plan, dayPart),
  }));
}
