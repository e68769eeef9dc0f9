import { isDateInRange } from '../../domain/dates/period';
import { toTimestamp } from '../../domain/dates/timestamp';
import type { Diary } from '../../domain/diary';
import { getPlanGrid, listCells } from '../../domain/monitoring/grid';
import type { GridCell, GridDay } from '../../domain/monitoring/grid';
import { getPlanRange } from '../../domain/monitoring/plan';
import { listRemainingCells } from '../../domain/monitoring/progress';
import { sortNewestFirst } from '../../domain/monitoring/queries';
import { calculatePlanResult, MIN_RESULT_READING_COUNT } from '../../domain/monitoring/result';
import { DAY_PARTS, READINGS_PER_SESSION } from '../../domain/monitoring/types';
import type { MonitoringPlan } from '../../domain/monitoring/types';
import { joinDetails } from '../../i18n/doseText';
import { createGap, createHeading, createPanel, createText, stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/blocks';
import { convertTableToBlock, createTable } from '../layout/table';
import type { TableColumn, TableRow } from '../layout/table';
import type { ReportContext } from '../types';

import { ABSENT_VALUE, createAverageFigure, createFigurePanel } from './figures';
import { describeHomeThreshold } from './metricSummary';

const READING_NUMBERS = Array.from({ length: READINGS_PER_SESSION }, (_, index) => index + 1);

function createResult(plan: MonitoringPlan, grid: GridDay[], context: ReportContext): Block {
  const { formatter, homeGuideline, now, widthPx } = context;
  const { t } = formatter;
  const createMessage = (text: string): Block =>
    createPanel((width) => createText(text, 'body', width), widthPx);

  if (listRemainingCells(grid, plan.stoppedOn !== null, toTimestamp(now)).length > 0) {
    return createMessage(t('report.document.weekInProgress'));
  }
  const result = calculatePlanResult(grid, homeGuideline);
  if (result.type === 'tooFewReadings') {
    const counts = { minimum: MIN_RESULT_READING_COUNT, actual: result.readingCount };
    return createMessage(t('monitoring.result.tooFewMessage', counts));
  }

  const figures = [
    createAverageFigure(t('report.document.average'), 'bloodPressure', result.overall, formatter),
    ...DAY_PARTS.map((dayPart) =>
      createAverageFigure(t(`readings.${dayPart}`), 'bloodPressure', result[dayPart], formatter),
    ),
  ];
  const threshold = `${result.threshold.systolic}/${result.threshold.diastolic}`;
  return stackBlocks([
    createFigurePanel(figures, widthPx),
    createGap(6),
    createText(
      t(`monitoring.result.${result.comparison}Message`, { threshold }),
      'strong',
      widthPx,
    ),
    createText(t('monitoring.result.explanation'), 'caption', widthPx),
  ]);
}

function formatCell({ readings }: GridCell): string[] {
  return READING_NUMBERS.map((readingNumber) => {
    const reading = readings[readingNumber - 1];
    return reading ? `${reading.systolic}/${reading.diastolic}` : ABSENT_VALUE;
  });
}

function createGrid(grid: GridDay[], { formatter, widthPx }: ReportContext): Block {
  const { t, formatDate } = formatter;
  const columns: TableColumn[] = [
    { title: t('common.date'), weight: 3, style: 'body' },
    ...DAY_PARTS.flatMap((dayPart) =>
      READING_NUMBERS.map((readingNumber): TableColumn => ({
        title: [t(`readings.${dayPart}`), readingNumber].join(' '),
        weight: 1,
        style: 'value',
      })),
    ),
  ];
  const rows = grid.map(({ date, dayNumber, morning, evening }): TableRow => {
    const isCounted = dayNumber > 1;
    const label = joinDetails([
      t('monitoring.day', { day: dayNumber }),
      formatDate(date, 'dayMonthShort'),
      !isCounted && t('monitoring.notCounted'),
    ]);
    return {
      cells: [label, ...formatCell(morning), ...formatCell(evening)],
      isMuted: !isCounted,
    };
  });
  return convertTableToBlock(createTable(createGap(8), columns, rows, widthPx));
}

/** A week with a reading outside the chosen dates is left out, because its result would use it. */
export function createGuidedWeeks(diary: Diary, context: ReportContext): Block[] {
  const { formatter, metrics, range, widthPx } = context;
  const { t, formatDateRange } = formatter;
  if (!metrics.includes('bloodPressure')) return [];

  return sortNewestFirst(diary.monitoringPlans).flatMap((plan) => {
    const planRange = getPlanRange(plan);
    if (planRange.endDate < range.startDate || planRange.startDate > range.endDate) return [];
    const grid = getPlanGrid(plan, diary.bloodPressure);
    const cells = listCells(grid).filter((cell) => cell.readings.length > 0);
    if (cells.length === 0 || cells.some((cell) => !isDateInRange(cell.date, range))) return [];

    const caption = joinDetails([
      formatDateRange(planRange),
      plan.stoppedOn !== null && t('monitoring.result.stopped'),
      describeHomeThreshold(context),
    ]);
    return stackBlocks([
      createHeading(t('monitoring.title'), caption, widthPx),
      createResult(plan, grid, context),
      createGrid(grid, context),
    ]);
  });
}
