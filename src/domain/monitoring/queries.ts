import { countDaysBetween } from '../dates/localDate';
import type { LocalDate } from '../dates/localDate';
import { getToday, toTimestamp } from '../dates/timestamp';
import type { ZonedTime } from '../dates/timeZone';
import { clampToRange } from '../numbers';
import type { Partitions } from '../partitions';
import type { BPReading } from '../readings/types';

import { getPlanGrid } from './grid';
import type { GridCell, GridDay } from './grid';
import { getPlanRange } from './plan';
import { getSessionStatus, listRemainingCells } from './progress';
import { PLAN_DAY_COUNT } from './types';
import type { MonitoringPlan } from './types';

const DAY_NUMBERS = { min: 1, max: PLAN_DAY_COUNT };
const MAX_RECENT_AGE_DAYS = 3;

export interface ActivePlan {
  plan: MonitoringPlan;
  grid: GridDay[];
  /** The sessions that are due or upcoming, in time order. */
  remainingCells: GridCell[];
  nextCell: GridCell;
  /** Whether nextCell can be measured now. */
  isDue: boolean;
  /** Today's position in the plan, from 1 to PLAN_DAY_COUNT. */
  dayNumber: number;
}

export function sortNewestFirst(plans: readonly MonitoringPlan[]): MonitoringPlan[] {
  return [...plans].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Restoring a backup can leave two unfinished weeks; the newer one is the active one. */
export function findActivePlan(
  plans: readonly MonitoringPlan[],
  partitions: Partitions<BPReading>,
  now: ZonedTime,
): ActivePlan | null {
  const today = getToday(now);
  const nowTimestamp = toTimestamp(now);
  const candidates = plans.filter(
    ({ startDate, stoppedOn }) =>
      stoppedOn === null && countDaysBetween(startDate, today) <= PLAN_DAY_COUNT,
  );
  for (const plan of sortNewestFirst(candidates)) {
    const grid = getPlanGrid(plan, partitions);
    const remainingCells = listRemainingCells(grid, false, nowTimestamp);
    const [nextCell] = remainingCells;
    if (!nextCell) continue;
    const isDue = getSessionStatus(nextCell, false, nowTimestamp) === 'due';
    // Travel can make today earlier than startDate, and the last grace period is on day 8.
    const dayNumber = clampToRange(countDaysBetween(plan.startDate, today) + 1, DAY_NUMBERS);
    return { plan, grid, remainingCells, nextCell, isDue, dayNumber };
  }
  return null;
}

/** Returns the newest week if it ran to its last day and that day is at most 3 days ago. */
export function findRecentlyEndedPlan(
  plans: readonly MonitoringPlan[],
  today: LocalDate,
): MonitoringPlan | null {
  const [plan] = sortNewestFirst(plans);
  if (!plan || plan.stoppedOn !== null) return null;
  const ageDays = countDaysBetween(getPlanRange(plan).endDate, today);
  return ageDays >= 0 && ageDays <= MAX_RECENT_AGE_DAYS ? plan : null;
}
