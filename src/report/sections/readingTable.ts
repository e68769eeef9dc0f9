import { getLocalDate, getLocalTime } from '../../domain/dates/timestamp';
import { getSeriesValues } from '../../domain/readings/statistics';
import type { Metric, Reading } from '../../domain/readings/types';
import { joinDetails } from '../../i18n/doseText';
import { createMetricDefinition } from '../../i18n/metrics/metricDefinition';
import { createHeading } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { Table, TableColumn } from '../layout/table';
import type { ReportContext } from '../types';

/** One row per reading, oldest first. */
export function createReadingTable(
  metric: Metric,
  readings: readonly Reading[],
  { formatter, includesNotes, widthPx }: ReportContext,
): Table {
  const { t, formatDate, formatTime } = formatter;
  const { name, unit, formatValues, getStatus, listDetails } = createMetricDefinition(
    metric,
    formatter,
  );
  const columns: TableColumn[] = [
    { title: t('common.date'), weight: 14.5, style: 'number' },
    { title: t('common.time'), weight: 11.5, style: 'number' },
    { title: unit || name, weight: 10, style: 'value' },
    { title: t('report.document.category'), weight: 17, style: 'small' },
    { title: t('report.document.details'), weight: 47, style: 'small' },
  ];

  const rows = readings.map((reading) => ({
    cells: [
      formatDate(getLocalDate(reading.measuredAt), 'dayMonthYearShort'),
      formatTime(getLocalTime(reading.measuredAt)),
      formatValues(getSeriesValues(metric, reading)),
      getStatus(reading)?.label ?? '',
      joinDetails(listDetails(reading)),
    ],
    note:
      includesNotes && reading.note !== ''
        ? t('common.labelledValue', { label: t('forms.note'), value: reading.note })
        : undefined,
  }));
  const heading = createHeading(name, t('readings.count', { count: readings.length }), widthPx);
  return createTable(heading, columns, rows, widthPx);
}
