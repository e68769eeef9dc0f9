import { getToday } from '../../domain/dates/timestamp';
import type { DamagedRow } from '../../domain/diary';
import { describeDamagedRows } from '../../i18n/damagedRows';
import { joinDetails } from '../../i18n/doseText';
import { listCollections } from '../content';
import type { ReportContent } from '../content';
import {
  createColumns,
  createGap,
  createPanel,
  createText,
  RULE_WIDTH_PX,
  SECTION_GAP_PX,
  stackBlocks,
} from '../layout/blocks';
import type { Block } from '../layout/blocks';
import { markup } from '../markup';
import type { ReportContext } from '../types';

const APP_NAME = 'Pulse Blood Pressure Diary';
const HEADER_GAP_PX = 3;

/** Identifies a page that was separated from the others. */
export function createPageHeader(page: number, total: number, context: ReportContext): Block {
  const { formatter, personName, range, now, widthPx } = context;
  const { t, formatDate, formatDateRange } = formatter;
  const details =
    page === 1
      ? [t('report.document.created', { date: formatDate(getToday(now), 'dayMonthYear') })]
      : [personName, formatDateRange(range)];
  const text = joinDetails([...details, t('report.document.page', { page, total })]);
  const { content, heightPx } = createColumns(
    [
      { weight: 1, createBlock: (width) => createText(APP_NAME, 'label', width) },
      { weight: 2.5, createBlock: (width) => createText(text, 'caption', width) },
    ],
    widthPx,
    'spread',
  );
  return {
    content: markup`<header class="pageHeader">${content}${createGap(HEADER_GAP_PX).content}</header>`,
    heightPx: heightPx + HEADER_GAP_PX + RULE_WIDTH_PX,
  };
}

export function createTitle({ readings }: ReportContent, context: ReportContext): Block {
  const { formatter, personName, range, metrics, widthPx } = context;
  const { t, formatDateRange } = formatter;
  const counts = metrics.map((metric) =>
    t('common.labelledValue', {
      label: t(`readings.metric.${metric}`),
      value: t('readings.count', { count: readings[metric].length }),
    }),
  );
  return stackBlocks([
    createGap(10),
    createText(t('report.document.title'), 'title', widthPx),
    createText(joinDetails([personName, formatDateRange(range)]), 'subtitle', widthPx),
    createText(joinDetails(counts), 'small', widthPx),
  ]);
}

export function createDamagedRowsNotice(
  damagedRows: readonly DamagedRow[],
  context: ReportContext,
): Block[] {
  const { formatter, range, widthPx } = context;
  const message = describeDamagedRows(damagedRows, listCollections(context), range, formatter);
  if (message === null) return [];
  const createTexts = (width: number): Block =>
    stackBlocks([
      createText(formatter.t('readings.damagedTitle'), 'strong', width),
      createText(message, 'body', width),
    ]);
  return [stackBlocks([createGap(SECTION_GAP_PX), createPanel(createTexts, widthPx)])];
}

export function createDisclaimer({ formatter: { t }, widthPx }: ReportContext): Block {
  const text = `${t('report.document.source')} ${t('common.wellnessOnly')}`;
  return stackBlocks([createGap(10), createText(text, 'caption', widthPx)]);
}
