import { createSelector } from '@reduxjs/toolkit';

import { getLatestReadings } from '../../domain/readings/queries';
import type { Metric, Reading } from '../../domain/readings/types';
import type { RootState } from '../types';

const TREND_READING_COUNT = 7;

/** The newest readings of a metric, oldest first. The last one is the card's value. */
export const selectHomeCard = createSelector(
  [(state: RootState, metric: Metric) => state.diary[metric]],
  (partitions) => getLatestReadings<Reading>(partitions, TREND_READING_COUNT),
);
