import { toWallClockMs } from '../dates/localDate';
import { getLocalTime } from '../dates/timestamp';
import type { PartitionScheme } from '../partitions';

import type { DoseLog } from './types';

/** A dose belongs to its local date and is ordered by wall-clock time, so travel never moves it. */
export const DOSE_SCHEME: PartitionScheme<DoseLog> = {
  getDate: (dose) => dose.localDate,
  getSortKey: ({ localDate, reminderTime, actedAt }) =>
    toWallClockMs(localDate, reminderTime ?? (actedAt ? getLocalTime(actedAt) : undefined)),
};
