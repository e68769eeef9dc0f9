import type { LocalDate, LocalTime } from '../dates/localDate';
import { resolveEpochMs, toTimestamp } from '../dates/timestamp';
import type { DayPart } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';
import type { Partitions } from '../partitions';
import type { BPReading } from '../readings/types';

import { getPlanGrid } from './grid';
import { getReminderTime } from './plan';
import { listRemainingCells } from './progress';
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
  return plans
    .flatMap((plan) =>
      listRemainingCells(
        getPlanGrid(plan, partitions),
        plan.stoppedOn !== null,
        toTimestamp(now),
      ).map(({ date, dayPart }) => ({
        planId: plan.id,
        date,
        dayPart,
        time: getReminderTime(plan, dayPart),
      })),
    )
    .filter(({ date, time }) => resolveEpochMs(date, time, now.timeZone) > now.epochMs);
}
