import { roundHalfUp } from '../domain/numbers';
import type { SeriesValues } from '../domain/readings/statistics';

import type { Formatter } from './formatter';
import type { MetricDefinition } from './metrics/types';

type DisplayRules = Pick<MetricDefinition<unknown>, 'toDisplayValue' | 'fractionDigits'>;

/** Subtracts the displayed averages, so that the difference agrees with the two figures. */
export function describeWeeklyChange(
  mean: SeriesValues,
  previousMean: SeriesValues,
  { toDisplayValue, fractionDigits }: DisplayRules,
  { t, formatNumber, formatSignedNumber }: Formatter,
): string {
  const round = (value = 0): number => roundHalfUp(toDisplayValue(value), fractionDigits);
  const differences = mean.map((value, index) => round(value) - round(previousMean[index]));
  const isLower = differences.some((difference) => difference < 0);
  const isHigher = differences.some((difference) => difference > 0);

  if (isLower && isHigher) {
    const texts = differences.map((difference) => formatSignedNumber(difference, fractionDigits));
    return t('summary.mixed', { difference: texts.join('/') });
  }
  if (!isLower && !isHigher) return t('summary.same');
  const texts = differences.map((difference) => formatNumber(Math.abs(difference), fractionDigits));
  return t(isLower ? 'summary.lower' : 'summary.higher', { difference: texts.join('/') });
}
