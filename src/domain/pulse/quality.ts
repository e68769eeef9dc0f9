import { pairs, quantile } from 'd3-array';

import type { SignalQuality } from '../readings/types';

import type { Rhythm } from './rhythm';

/** Upper quartile of the change between consecutive intervals; breathing stays below it. */
const MAX_INTERVAL_CHANGE = 0.14;
const MIN_GOOD_COVERAGE = 0.6;
const MAX_GOOD_SHAPE_ERROR = 0.15;
/** Interquartile range of the rate window's intervals, relative to their median. */
const MAX_SPREAD = 0.2;
const MAX_GOOD_SPREAD = 0.15;

/** `medianLength` is the median of the rhythm's rate intervals, in samples. */
export function classifyQuality(rhythm: Rhythm, medianLength: number): SignalQuality {
  const changes = pairs(rhythm.intervals, (first, second) =>
    Math.abs(second.length - first.length),
  );
  const change = (quantile(changes, 0.75) ?? 0) / medianLength;
  const lengths = rhythm.rateIntervals.map(({ length }) => length);
  const spread = ((quantile(lengths, 0.75) ?? 0) - (quantile(lengths, 0.25) ?? 0)) / medianLength;
  if (change > MAX_INTERVAL_CHANGE || spread > MAX_SPREAD) return 'poor';

  const isGood =
    rhythm.coverage >= MIN_GOOD_COVERAGE &&
    rhythm.shapeError <= MAX_GOOD_SHAPE_ERROR &&
    spread <= MAX_GOOD_SPREAD;
  return isGood ? 'good' : 'fair';
}
