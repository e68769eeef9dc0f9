import type { Formatter } from '../../i18n/formatter';

/**
 * Returns `Below 70`, `70–99` or `126 or higher` for the category at categoryIndex. thresholds
 * holds the lowest value of each category after the first, in the displayed unit.
 */
export function formatBounds(
  thresholds: readonly number[],
  categoryIndex: number,
  fractionDigits: number,
  { t, formatNumber }: Formatter,
): string {
  const formatValue = (value: number): string => formatNumber(value, fractionDigits);
  const lowest = thresholds[categoryIndex - 1] ?? 0;
  const nextLowest = thresholds[categoryIndex];
  if (nextLowest === undefined) return t('forms.bounds.from', { value: formatValue(lowest) });
  if (categoryIndex === 0) return t('forms.bounds.below', { value: formatValue(nextLowest) });
  return `${formatValue(lowest)}–${formatValue(nextLowest - 10 ** -fractionDigits)}`;
}
