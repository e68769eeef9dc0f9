import { mean } from 'd3-array';

import { createChartData } from '../../domain/charts/chartPoints';
import { getWallClockMs } from '../../domain/dates/timestamp';
import type { DayPart } from '../../domain/dates/timestamp';
import { HOME_THRESHOLDS } from '../../domain/monitoring/result';
import { SESSION_WINDOWS } from '../../domain/monitoring/sessionWindow';
import { calculateStatistics } from '../../domain/readings/statistics';
import type { Statistics } from '../../domain/readings/statistics';
import type { BPReading, Metric, Reading } from '../../domain/readings/types';
import { joinDetails } from '../../i18n/doseText';
import type { Formatter } from '../../i18n/formatter';
import { createMetricDefinition } from '../../i18n/metrics/metricDefinition';
import type { ReportContent } from '../content';
import { createHeading, createText, stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/blocks';
import { isCameraReading, listReadingGroups } from '../readingGroups';
import type { ReportContext } from '../types';

import { createGlucoseShares, createPressureShares } from './categoryShares';
import { createChart } from './chart';
import type { Chart } from './chart';
import { ABSENT_VALUE, createAverageFigure, createFigurePanel } from './figures';
import type { Figure } from './figures';

/** Returns the summary with a chart of the given height. The statistics are calculated once. */
export type SummaryFactory = (chartHeightPx: number) => Block;

export function describeHomeThreshold({ formatter: { t }, homeGuideline }: ReportContext): string {
  const { systolic, diastolic } = HOME_THRESHOLDS[homeGuideline];
  return t('report.document.homeThreshold', {
    threshold: t(`monitoring.result.${homeGuideline}`, { threshold: `${systolic}/${diastolic}` }),
  });
}

function listFigures(
  metric: Metric,
  readings: readonly Reading[],
  statistics: Statistics,
  formatter: Formatter,
): Figure[] {
  const { t } = formatter;
  const { series, formatValues, getAverageStatus, listBreakdowns } = createMetricDefinition(
    metric,
    formatter,
  );
  const average = createAverageFigure(t('report.document.average'), metric, statistics, formatter);
  const status = getAverageStatus(statistics.mean, readings);
  const groups = listReadingGroups(metric, readings, t).map((group) =>
    createAverageFigure(
      group.label,
      metric,
      calculateStatistics(metric, group.readings),
      formatter,
    ),
  );
  const breakdowns = (metric === 'bmi' ? listBreakdowns(readings) : []).map(({ label, text }) => ({
    label,
    values: [text ?? ABSENT_VALUE],
  }));
  const ranges = series.map((_, index) => {
    const bounds = [statistics.min, statistics.max].map((values) =>
      formatValues([values[index] ?? 0]),
    );
    return [...new Set(bounds)].join('–');
  });
  return [
    { ...average, caption: joinDetails([average.caption ?? null, status?.label ?? null]) },
    ...groups,
    ...breakdowns,
    { label: t('report.document.range'), values: ranges },
  ];
}

/** The pulse that the monitor showed with each pressure. Empty when none was recorded. */
function listMonitorPulseFigures(
  readings: readonly BPReading[],
  { t, formatNumber }: Formatter,
): Figure[] {
  const pulses = readings.map(({ pulse }) => pulse).filter((pulse) => pulse !== null);
  const averagePulse = mean(pulses);
  if (averagePulse === undefined) return [];
  return [
    {
      label: joinDetails([t('readings.metric.pulse'), t('readings.unit.bpm')]),
      values: [formatNumber(averagePulse)],
      caption: t('readings.count', { count: pulses.length }),
    },
  ];
}

function describeDayParts({ t, formatTime }: Formatter): string {
  const formatWindow = (dayPart: DayPart): string => {
    const { firstTime, lastTime } = SESSION_WINDOWS[dayPart];
    return t('format.range', { start: formatTime(firstTime), end: formatTime(lastTime) });
  };
  return t('report.document.dayParts', {
    morning: formatWindow('morning'),
    evening: formatWindow('evening'),
  });
}

/** What follows the chart: the category shares and the footnote. */
function listDetails(metric: Metric, { readings }: ReportContent, context: ReportContext): Block[] {
  const { formatter, widthPx } = context;
  const { t } = formatter;
  const createFootnote = (text: string): Block => createText(text, 'caption', widthPx);
  switch (metric) {
    case 'bloodPressure':
      return [
        createPressureShares(readings.bloodPressure, context),
        createFootnote(`${t('readings.bpScaleNote')} ${describeDayParts(formatter)}`),
      ];
    case 'pulse':
      return readings.pulse.some(isCameraReading)
        ? [createFootnote(t('report.document.cameraNote'))]
        : [];
    case 'glucose':
      return [createGlucoseShares(readings.glucose, context)];
    case 'bmi':
      return [];
  }
}

/** Blood pressure is drawn against the user's home threshold, with the medication changes. */
function addPressureLines(chart: Chart, content: ReportContent, context: ReportContext): Chart {
  const { systolic, diastolic } = HOME_THRESHOLDS[context.homeGuideline];
  return {
    ...chart,
    definition: { ...chart.definition, thresholds: [systolic, diastolic] },
    thresholdLabel: describeHomeThreshold(context),
    markerTimesMs: content.changes.map((change) => getWallClockMs(change.changedAt)),
  };
}

/** Returns null when the metric has no readings. */
export function prepareMetricSummary(
  metric: Metric,
  content: ReportContent,
  context: ReportContext,
): SummaryFactory | null {
  const { formatter, widthPx } = context;
  const readings: readonly Reading[] = content.readings[metric];
  const statistics = calculateStatistics(metric, readings);
  if (statistics === null) return null;

  const definition = createMetricDefinition(metric, formatter);
  const { points, bucketPeriod } = createChartData(metric, readings);
  const plainChart = { points, definition, markerTimesMs: [] };
  const chart =
    metric === 'bloodPressure' ? addPressureLines(plainChart, content, context) : plainChart;
  const bucketNote = bucketPeriod === null ? '' : formatter.t(`history.bucket.${bucketPeriod}`);
  const figures = listFigures(metric, readings, statistics, formatter);
  if (metric === 'bloodPressure') {
    figures.push(...listMonitorPulseFigures(content.readings.bloodPressure, formatter));
  }
  const details = listDetails(metric, content, context);

  return (chartHeightPx) =>
    stackBlocks([
      createHeading(definition.name, definition.unit, widthPx),
      createFigurePanel(figures, widthPx),
      createChart(chart, chartHeightPx, context),
      createText(bucketNote, 'caption', widthPx),
      ...details,
    ]);
}
