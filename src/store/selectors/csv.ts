import { createSelector } from '@reduxjs/toolkit';

import type { DateRange } from '../../domain/dates/period';
import { DOSE_SCHEME } from '../../domain/doses/partitionScheme';
import { getRecordsInRange } from '../../domain/partitions';
import { getReadingsInRange } from '../../domain/readings/queries';
import type { ReadingLists } from '../../domain/readings/types';
import type { RootState } from '../types';

const selectRange = (_state: RootState, range: DateRange): DateRange => range;

export const selectExportedReadings = createSelector(
  [
    (state: RootState) => state.diary.bloodPressure,
    (state: RootState) => state.diary.pulse,
    (state: RootState) => state.diary.glucose,
    (state: RootState) => state.diary.bmi,
    selectRange,
  ],
  (bloodPressure, pulse, glucose, bmi, range): ReadingLists => {
    const partitions = { bloodPressure, pulse, glucose, bmi };
    return {
      bloodPressure: getReadingsInRange(partitions, 'bloodPressure', range),
      pulse: getReadingsInRange(partitions, 'pulse', range),
      glucose: getReadingsInRange(partitions, 'glucose', range),
      bmi: getReadingsInRange(partitions, 'bmi', range),
    };
  },
);

/** Pending doses are the schedule ahead and not yet history. */
export const selectExportedDoses = createSelector(
  [(state: RootState) => state.diary.doses, selectRange],
  (doses, range) =>
    getRecordsInRange(doses, range, DOSE_SCHEME).filter(({ status }) => status !== 'pending'),
);
