import { getDisplayedBPCategory } from '../../domain/readings/bloodPressure';
import { BP_CATEGORIES, GLUCOSE_RANGES } from '../../domain/readings/types';
import type { BPReading, GlucoseReading } from '../../domain/readings/types';
import type { Formatter } from '../../i18n/formatter';
import { groupItems } from '../groupItems';
import { createColumns, createGap, createText, stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/blocks';
import { markup } from '../markup';
import { calculatePercentages } from '../percentages';
import { SHARE_BAR_HEIGHT_PX } from '../styles';
import type { ReportContext } from '../types';

interface CategoryCount {
  label: string;
  count: number;
}

/** A category that has some of the readings never reads as none or all of them. */
function formatShare(percent: number, count: number, total: number, formatter: Formatter): string {
  if (percent === 0 && count > 0) return `<${formatter.formatPercent(1)}`;
  if (percent === 100 && count < total) return `>${formatter.formatPercent(99)}`;
  return formatter.formatPercent(percent);
}

function createShares(
  categories: readonly CategoryCount[],
  total: number,
  { formatter, widthPx }: ReportContext,
): Block {
  const percentages = calculatePercentages(categories.map(({ count }) => count));
  const columns = categories.map(({ label, count }, index) => {
    const percent = percentages[index] ?? 0;
    const text = `${formatShare(percent, count, total, formatter)} (${count})`;
    const bar = {
      content: markup`<div class="track"><div class="bar" style="width:${percent}%"></div></div>`,
      heightPx: SHARE_BAR_HEIGHT_PX,
    };
    const createBlock = (width: number): Block =>
      stackBlocks([
        bar,
        createGap(3),
        createText(label, 'label', width),
        createText(text, count === 0 ? 'number' : 'value', width),
      ]);
    return { weight: 1, createBlock };
  });
  return stackBlocks([createGap(10), createColumns(columns, widthPx), createGap(4)]);
}

export function createPressureShares(
  readings: readonly BPReading[],
  context: ReportContext,
): Block {
  const groups = groupItems(readings, getDisplayedBPCategory);
  const categories = (['low', ...BP_CATEGORIES] as const).map((category) => ({
    label: context.formatter.t(`readings.bpCategory.${category}`),
    count: groups.get(category)?.length ?? 0,
  }));
  return createShares(categories, readings.length, context);
}

export function createGlucoseShares(
  readings: readonly GlucoseReading[],
  context: ReportContext,
): Block {
  const { t } = context.formatter;
  const groups = groupItems(readings, (reading) => reading.range);
  const categories: CategoryCount[] = GLUCOSE_RANGES.map((range) => ({
    label: t(`readings.glucoseRange.${range}`),
    count: groups.get(range)?.length ?? 0,
  }));
  const unclassifiedCount = groups.get(null)?.length;
  if (unclassifiedCount)
    categories.push({ label: t('readings.noContext'), count: unclassifiedCount });
  return createShares(categories, readings.length, context);
}
