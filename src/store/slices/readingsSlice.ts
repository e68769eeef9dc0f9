import { createAction } from '@reduxjs/toolkit';
import type { Reducer } from '@reduxjs/toolkit';

import { changePartitions } from '../../domain/partitions';
import type { PartitionChange, Partitions } from '../../domain/partitions';
import { READING_SCHEME } from '../../domain/readings/partitionScheme';
import type { Metric, Reading, ReadingByMetric } from '../../domain/readings/types';

export const readingsChanged = createAction<{ metric: Metric } & PartitionChange<Reading>>(
  'readings/readingsChanged',
);

/** A plain reducer: an immer draft of the partitions would cost time in proportion to the diary. */
export function createReadingsReducer<TMetric extends Metric>(
  metric: TMetric,
): Reducer<Partitions<ReadingByMetric[TMetric]>> {
  return (partitions = {}, action) => {
    if (!readingsChanged.match(action) || action.payload.metric !== metric) return partitions;
    const change = action.payload as PartitionChange<ReadingByMetric[TMetric]>;
    return changePartitions(partitions, change, READING_SCHEME);
  };
}
