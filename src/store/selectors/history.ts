import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { createChartData } from '../../domain/charts/chartPoints';
import type { ChartData } from '../../domain/charts/chartPoints';
import type { LocalDate } from '../../domain/dates/localDate';
import type { DateRange } from '../../domain/dates/period';
import { getRecordsInRange } from '../../domain/partitions';
import { READING_SCHEME } from '../../domain/readings/partitionScheme';
import { groupByDate } from '../../domain/readings/queries';
import { calculateStatistics } from '../../domain/readings/statistics';
import type { Statistics } from '../../domain/readings/statistics';
import type { Metric, Reading } from '../../domain/readings/types';
import type { RootState } from '../types';

/** A day's heading, or one of its readings. */
export type HistoryItem = LocalDate | Reading;

export interface History {
  /** Oldest first. */
  readings: Reading[];
  /** Newest first. */
  items: HistoryItem[];
  statistics: Statistics | null;
  chart: ChartData;
}

/** Enough to switch between the five periods without computing again. */
const CACHE_SIZE = 5;

function listItems(readings: readonly Reading[]): HistoryItem[] {
  return groupByDate(readings)
    .flatMap((day): HistoryItem[] => [...day.readings, day.date])
    .reverse();
}

export const selectHistory = createSelector(
  [
    (state: RootState, metric: Metric) => state.diary[metric],
    (_state: RootState, metric: Metric) => metric,
    (_state: RootState, _metric: Metric, range: DateRange) => range.startDate,
    (_state: RootState, _metric: Metric, range: DateRange) => range.endDate,
  ],
  (partitions, metric, startDate, endDate): History => {
    const readings = getRecordsInRange<Reading>(partitions, { startDate, endDate }, READING_SCHEME);
    return {
      readings,
      items: listItems(readings),
      statistics: calculateStatistics(metric, readings),
      chart: createChartData(metric, readings),
    };
  },
  { memoize: lruMemoize, memoizeOptions: { maxSize: CACHE_SIZE } },
);
