import { extent } from 'd3-array';

import type { DateRange } from '../dates/period';
import { getLocalDate } from '../dates/timestamp';
import { METRICS } from '../readings/types';

import type { Backup } from './types';

export interface BackupSummary {
  /** From the first to the last entry; null when there is none. */
  range: DateRange | null;
  /** Without pending doses, which are generated rather than recorded. */
  doseCount: number;
}

export function summarizeBackup(backup: Backup): BackupSummary {
  const recordedDoses = backup.doses.filter(({ status }) => status !== 'pending');
  const [startDate, endDate] = extent([
    ...METRICS.flatMap((metric) =>
      backup[metric].map(({ measuredAt }) => getLocalDate(measuredAt)),
    ),
    ...recordedDoses.map(({ localDate }) => localDate),
  ]);
  return {
    range: startDate === undefined ? null : { startDate, endDate },
    doseCount: recordedDoses.length,
  };
}
