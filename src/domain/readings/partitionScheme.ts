import { getEpochMs, getLocalDate } from '../dates/timestamp';
import type { PartitionScheme } from '../partitions';

import type { ReadingBase } from './types';

/** A reading belongs to its wall-clock month and is ordered by its instant. */
export const READING_SCHEME: PartitionScheme<ReadingBase> = {
  getDate: (reading) => getLocalDate(reading.measuredAt),
  getSortKey: (reading) => getEpochMs(reading.measuredAt),
};
