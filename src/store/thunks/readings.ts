import type { Metric, ReadingByMetric } from '../../domain/readings/types';
import { readingsChanged } from '../slices/readingsSlice';
import type { AppThunk } from '../types';

import { trackEvent } from './analytics';
import { commitChange } from './commitChange';

/**
 * Adds the reading, or replaces storedReading with it. Saving the same id again replaces the first
 * copy, so a form that creates its id once cannot add a duplicate.
 */
export function saveReading<TMetric extends Metric>(
  metric: TMetric,
  reading: ReadingByMetric[TMetric],
  storedReading?: ReadingByMetric[TMetric],
): AppThunk {
  return async (dispatch) => {
    const removed = storedReading ? [storedReading] : [];
    await dispatch(commitChange(readingsChanged({ metric, saved: [reading], removed })));
    if (!storedReading) dispatch(trackEvent('entryAdded', { type: metric }));
  };
}

export function deleteReading<TMetric extends Metric>(
  metric: TMetric,
  reading: ReadingByMetric[TMetric],
): AppThunk {
  return commitChange(readingsChanged({ metric, removed: [reading] }));
}

/** Undoes deleteReading. */
export function restoreReading<TMetric extends Metric>(
  metric: TMetric,
  reading: ReadingByMetric[TMetric],
): AppThunk {
  return commitChange(readingsChanged({ metric, saved: [reading] }));
}
