import type { Timestamp } from '../dates/timestamp';

import { listCells } from './grid';
import type { GridCell, GridDay } from './grid';
import { getWindowPosition } from './sessionWindow';
import { READINGS_PER_SESSION } from './types';

/** `partial` has one reading and can no longer be completed. `due` can be measured now. */
export type SessionStatus = 'complete' | 'partial' | 'missed' | 'due' | 'upcoming' | 'unplanned';

export function getSessionStatus(
  cell: GridCell,
  isStopped: boolean,
  nowTimestamp: Timestamp,
): SessionStatus {
  if (!cell.isPlanned) return 'unplanned';
  if (cell.readings.length >= READINGS_PER_SESSION) return 'complete';
  const isStarted = cell.readings.length > 0;
  const endedStatus = isStarted ? 'partial' : 'missed';
  if (isStopped) return endedStatus;
  switch (getWindowPosition(cell, nowTimestamp)) {
    case 'before':
      return 'upcoming';
    case 'inside':
      return 'due';
    case 'gracePeriod':
      return isStarted ? 'due' : 'missed';
    case 'after':
      return endedStatus;
  }
}

/** Returns the sessions that are due or upcoming, in time order. None means the week has ended. */
export function listRemainingCells(
  grid: readonly GridDay[],
  isStopped: boolean,
  nowTimestamp: Timestamp,
): GridCell[] {
  return listCells(grid).filter((cell) =>
    ['due', 'upcoming'].includes(getSessionStatus(cell, isStopped, nowTimestamp)),
  );
}
