import { createSelector } from '@reduxjs/toolkit';

import { addDays } from '../../domain/dates/localDate';
import type { DateRange } from '../../domain/dates/period';
import type { ReadingPartitions } from '../../domain/diary';
import { calculateAdherence } from '../../domain/doses/adherence';
import type { Adherence } from '../../domain/doses/adherence';
import { DOSE_SCHEME } from '../../domain/doses/partitionScheme';
import { getRecordsInRange } from '../../domain/partitions';
import { getReadingsInRange, groupByDate } from '../../domain/readings/queries';
import { calculateStatistics } from '../../domain/readings/statistics';
import type { SeriesValues, Statistics } from '../../domain/readings/statistics';
import { METRICS } from '../../domain/readings/types';
import type { Metric } from '../../domain/readings/types';
import type { RootState } from '../types';

export interface MetricSummary {
  metric: Metric;
  statistics: Statistics | null;
  previousStatistics: Statistics | null;
  dailyMeans: SeriesValues[];
}

export interface WeekSummary {
  metrics: MetricSummary[];
  adherence: Adherence;
  previousAdherence: Adherence;
}

function summarizeMetric(
  partitions: ReadingPartitions,
  metric: Metric,
  week: DateRange,
  previousWeek: DateRange,
): MetricSummary {
  const readings = getReadingsInRange(partitions, metric, week);
  return {
    metric,
    statistics: calculateStatistics(metric, readings),
    previousStatistics: calculateStatistics(
      metric,
      getReadingsInRange(partitions, metric, previousWeek),
    ),
    dailyMeans: groupByDate(readings).map(
      (day) => calculateStatistics(metric, day.readings)?.mean ?? [],
    ),
  };
}

export const selectWeekSummary = createSelector(
  [
    (state: RootState) => state.diary.bloodPressure,
    (state: RootState) => state.diary.pulse,
    (state: RootState) => state.diary.glucose,
    (state: RootState) => state.diary.bmi,
    (state: RootState) => state.diary.doses,
    (_state: RootState, week: DateRange) => week,
  ],
  (bloodPressure, pulse, glucose, bmi, doses, week): WeekSummary => {
    const partitions = { bloodPressure, pulse, glucose, bmi };
    const previousWeek = {
      startDate: addDays(week.startDate, -7),
      endDate: addDays(week.endDate, -7),
    };
    return {
      metrics: METRICS.map((metric) => summarizeMetric(partitions, metric, week, previousWeek)),
      adherence: calculateAdherence(getRecordsInRange(doses, week, DOSE_SCHEME)),
      previousAdherence: calculateAdherence(getRecordsInRange(doses, previousWeek, DOSE_SCHEME)),
    };
  },
);
