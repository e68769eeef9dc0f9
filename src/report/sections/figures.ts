import type { Statistics } from '../../domain/readings/statistics';
import type { Metric } from '../../domain/readings/types';
import type { Formatter } from '../../i18n/formatter';
import { createMetricDefinition } from '../../i18n/metrics/metricDefinition';
import { createColumns, createPanel, createText, stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/blocks';

export const ABSENT_VALUE = '–';

export interface Figure {
  label: string;
  /** Several values are stacked in a smaller size. */
  values: readonly string[];
  caption?: string;
}

export function createAverageFigure(
  label: string,
  metric: Metric,
  statistics: Statistics | null,
  formatter: Formatter,
): Figure {
  const { formatValues } = createMetricDefinition(metric, formatter);
  return {
    label,
    values: [statistics ? formatValues(statistics.mean) : ABSENT_VALUE],
    caption: formatter.t('readings.count', { count: statistics?.count ?? 0 }),
  };
}

function createFigure({ label, values, caption = '' }: Figure, widthPx: number): Block {
  const valueStyle = values.length === 1 ? 'figure' : 'smallFigure';
  return stackBlocks([
    createText(label, 'label', widthPx),
    ...values.map((value) => createText(value, valueStyle, widthPx)),
    createText(caption, 'caption', widthPx),
  ]);
}

export function createFigurePanel(figures: readonly Figure[], widthPx: number): Block {
  const columns = figures.map((figure) => ({
    weight: 1,
    createBlock: (width: number) => createFigure(figure, width),
  }));
  return createPanel((width) => createColumns(columns, width), widthPx);
}
