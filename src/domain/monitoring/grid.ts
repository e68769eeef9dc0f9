import { addDays } from '../dates/localDate';
import type { LocalDate } from '../dates/localDate';
import { listDates } from '../dates/period';
import type { DayPart } from '../dates/timestamp';
import { getRecordsInRange } from '../partitions';
import type { Partitions } from '../partitions';
import { READING_SCHEME } from '../readings/partitionScheme';
import type { BPReading } from '../readings/types';

import { getPlanRange, isSameSession } from './plan';
import { isSessionTime } from './sessionWindow';
import { PLAN_DAY_COUNT } from './types';
import type { MonitoringPlan, SessionKey } from './types';

export interface GridCell extends SessionKey {
  /** 1 to PLAN_DAY_COUNT. */
  dayNumber: number;
  /** False for an empty cell before the week started or since the day it was stopped. */
  isPlanned: boolean;
  /** Up to READINGS_PER_SESSION readings, oldest first. */
  readings: BPReading[];
}

export interface GridDay extends Record<DayPart, GridCell> {
  date: LocalDate;
  dayNumber: number;
}

/** Returns the plan's seven days with the current values of their readings. */
export function getPlanGrid(plan: MonitoringPlan, partitions: Partitions<BPReading>): GridDay[] {
  // The last evening's grace period extends into the eighth day.
  const range = { startDate: plan.startDate, endDate: addDays(plan.startDate, PLAN_DAY_COUNT) };
  const candidates = getRecordsInRange<BPReading>(partitions, range, READING_SCHEME);

  function createCell(key: SessionKey, dayNumber: number): GridCell {
    const session = plan.sessions.find((candidate) => isSameSession(candidate, key));
    const readings = candidates.filter(
      ({ id, measuredAt }) => session?.readingIds.includes(id) && isSessionTime(key, measuredAt),
    );
    const isCancelled = plan.stoppedOn !== null && key.date >= plan.stoppedOn;
    const isPlanned = readings.length > 0 || (session !== undefined && !isCancelled);
    return { ...key, dayNumber, isPlanned, readings };
  }

  return listDates(getPlanRange(plan)).map((date, dayIndex) => ({
    date,
    dayNumber: dayIndex + 1,
    morning: createCell({ date, dayPart: 'morning' }, dayIndex + 1),
    evening: createCell({ date, dayPart: 'evening' }, dayIndex + 1),
  }));
}

/** Returns the cells in time order. */
export function listCells(grid: readonly GridDay[]): GridCell[] {
  return grid.flatMap((day) => [day.morning, day.evening]);
}

export function findCell(grid: readonly GridDay[], key: SessionKey): GridCell | undefined {
  return grid.find(({ date }) => date === key.date)?.[key.dayPart];
}

/** Returns the planned days up to today, and any later day that has readings after travel west. */
export function listElapsedDays(grid: readonly GridDay[], today: LocalDate): GridDay[] {
  return grid.filter((day) =>
    listCells([day]).some(
      ({ isPlanned, readings }) => readings.length > 0 || (isPlanned && day.date <= today),
    ),
  );
}
