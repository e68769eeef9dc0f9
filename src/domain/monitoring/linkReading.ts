import type { Partitions } from '../partitions';
import type { BPReading } from '../readings/types';

import { findCell, getPlanGrid } from './grid';
import { isSameSession } from './plan';
import { isSessionTime } from './sessionWindow';
import { READINGS_PER_SESSION } from './types';
import type { MonitoringPlan, SessionKey } from './types';

/**
 * Returns the plan with the reading added to the session, or the same plan when the session is full
 * or has ended. Ids of deleted readings are dropped, so a later undo cannot add a third reading.
 */
export function linkReading(
  plan: MonitoringPlan,
  key: SessionKey,
  reading: BPReading,
  partitions: Partitions<BPReading>,
): MonitoringPlan {
  const cell = findCell(getPlanGrid(plan, partitions), key);
  if (!cell || plan.stoppedOn !== null || !isSessionTime(key, reading.measuredAt)) return plan;
  const readingIds = [...new Set([...cell.readings, reading].map(({ id }) => id))];
  if (readingIds.length > READINGS_PER_SESSION) return plan;
  return {
    ...plan,
    sessions: plan.sessions.map((session) =>
      isSameSession(session, key) ? { ...session, readingIds } : session,
    ),
    updatedAt: reading.updatedAt,
  };
}
