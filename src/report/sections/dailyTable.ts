import type { LocalDate } from '../../domain/dates/localDate';
import { groupByDate } from '../../domain/readings/queries';
import { calculateStatistics } from '../../domain/readings/statistics';
import { METRICS } from '../../domain/readings/types';
import type { Metric, Reading, ReadingLists } from '../../domain/readings/types';
import type { Formatter } from '../../i18n/formatter';
import { createMetricDefinition } from '../../i18n/metrics/metricDefinition';
import { MAX_LISTED_READING_COUNT } from '../content';
import { createHeading } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { Table, TableColumn } from '../layout/table';
import { listReadingGroups } from '../readingGroups';
import type { ReportContext } from '../types';

interface DailyColumn extends TableColumn {
  textByDate: Map<LocalDate, string>;
}

/** The groups of these metrics leave readings out, so the metric also has a column of its own. */
const METRICS_WITH_OVERALL_COLUMN: readonly Metric[] = ['bloodPressure', 'bmi'];

function listColumns(
  metric: Metric,
  allReadings: readonly Reading[],
  formatter: Formatter,
): DailyColumn[] {
  const { name, unit, formatValues } = createMetricDefinition(metric, formatter);
  const groups = listReadingGroups(metric, allReadings, formatter.t);
  if (METRICS_WITH_OVERALL_COLUMN.includes(metric)) {
    groups.unshift({ label: '', readings: allReadings });
  }
  return groups
    .filter(({ readings }) => readings.length > 0)
    .map(({ label, readings }) => {
      const textByDate = new Map<LocalDate, string>();
      for (const { date, readings: dayReadings } of groupByDate(readings)) {
        const mean = calculateStatistics(metric, dayReadings)?.mean ?? [];
        textByDate.set(date, `${formatValues(mean)} (${dayReadings.length})`);
      }
      return {
        title: [name, label, unit].filter(Boolean).join('\n'),
        weight: metric === 'bloodPressure' ? 11.5 : 10.5,
        style: 'number',
        isSingleLine: true,
        textByDate,
      };
    });
}

/** One row per day for all metrics, which keeps ten years under a hundred pages. */
export function createDailyTable(readings: ReadingLists, context: ReportContext): Table {
  const { formatter, widthPx } = context;
  const { t, formatDate } = formatter;
  const columns = METRICS.flatMap((metric) => listColumns(metric, readings[metric], formatter));
  const dates = [...new Set(columns.flatMap(({ textByDate }) => [...textByDate.keys()]))].sort();
  const rows = dates.map((date) => ({
    cells: [
      formatDate(date, 'dayMonthYearShort'),
      ...columns.map(({ textByDate }) => textByDate.get(date) ?? ''),
    ],
  }));
  const caption = t('report.document.dailyAveragesCaption', { maximum: MAX_LISTED_READING_COUNT });
  return createTable(
    createHeading(t('report.document.dailyAverages'), caption, widthPx),
    [{ title: t('common.date'), weight: 15, style: 'number' }, ...columns],
    rows,
    widthPx,
  );
}
