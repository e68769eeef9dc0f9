import { sum } from 'd3-array';

import type { Diary } from '../domain/diary';
import { clampToRange } from '../domain/numbers';
import { METRICS } from '../domain/readings/types';
import { joinDetails } from '../i18n/doseText';
import { createFormatter } from '../i18n/formatter';
import type { PrintJob } from '../services/reportPrinter';

import { collectContent } from './content';
import type { ReportContent } from './content';
import { stackBlocks } from './layout/blocks';
import type { Block } from './layout/blocks';
import { getSectionHeight, paginateSections } from './layout/paginate';
import { markup } from './markup';
import { getContentSize, getPaper } from './paper';
import { createDailyTable } from './sections/dailyTable';
import { createGuidedWeeks } from './sections/guidedWeek';
import { createChangeTable, createMedicineTable } from './sections/medications';
import { prepareMetricSummary } from './sections/metricSummary';
import {
  createDamagedRowsNotice,
  createDisclaimer,
  createPageHeader,
  createTitle,
} from './sections/pageHeader';
import { createReadingTable } from './sections/readingTable';
import { renderStyles } from './styles';
import type { ReportContext, ReportOptions } from './types';

/** The chart on page 1 takes the height that the other sections leave. */
const FIRST_CHART_HEIGHT_PX = { min: 150, max: 340 };
const OTHER_CHART_HEIGHT_PX = 130;
/** Absorbs the print engines' rounding of the page height. */
const PAGE_RESERVE_PX = 6;
/** The widest page number that the page header has to hold. */
const MAX_PAGE_NUMBER = 999;

function createPages(
  diary: Diary,
  content: ReportContent,
  context: ReportContext,
  pageHeightPx: number,
): Block[][] {
  const [createFirstSummary, ...otherSummaryFactories] = METRICS.flatMap(
    (metric) => prepareMetricSummary(metric, content, context) ?? [],
  );
  const leadingSections = [
    createTitle(content, context),
    ...createDamagedRowsNotice(diary.damagedRows, context),
  ];
  const trailingSections = [
    createMedicineTable(content, context),
    createChangeTable(content.changes, context),
    createDisclaimer(context),
  ];
  const firstSummaries: Block[] = [];
  if (createFirstSummary) {
    const { min } = FIRST_CHART_HEIGHT_PX;
    const sections = [...leadingSections, createFirstSummary(min), ...trailingSections];
    const freeHeightPx = pageHeightPx - sum(sections, getSectionHeight);
    firstSummaries.push(
      createFirstSummary(clampToRange(min + freeHeightPx, FIRST_CHART_HEIGHT_PX)),
    );
  }

  const tables = content.listsDailyAverages
    ? [createDailyTable(content.readings, context)]
    : METRICS.map((metric) => createReadingTable(metric, content.readings[metric], context));
  const overview = [...leadingSections, ...firstSummaries, ...trailingSections];
  const details = [
    ...createGuidedWeeks(diary, context),
    ...otherSummaryFactories.map((createSummary) => createSummary(OTHER_CHART_HEIGHT_PX)),
    ...tables,
  ];
  // Page 1 holds only the overview. What does not fit there shares its page with the details.
  const [firstPage = [], ...overflowPages] = paginateSections(overview, pageHeightPx);
  return [firstPage, ...paginateSections([...overflowPages.flat(), ...details], pageHeightPx)];
}

/** Builds the report's HTML in the diary's language and units. Time is linear in the records. */
export function createReport(diary: Diary, options: ReportOptions): PrintJob {
  const { range, locale, personName } = options;
  const formatter = createFormatter(diary.settings, locale);
  const paper = getPaper(locale.regionCode);
  const { widthPx, heightPx } = getContentSize(paper);
  const context = { ...options, formatter, widthPx, homeGuideline: diary.settings.homeGuideline };

  const headerHeightPx = createPageHeader(MAX_PAGE_NUMBER, MAX_PAGE_NUMBER, context).heightPx;
  const pageHeightPx = heightPx - headerHeightPx - PAGE_RESERVE_PX;
  const pages = createPages(diary, collectContent(diary, options), context, pageHeightPx).map(
    (blocks, index, { length }) => {
      const { content } = stackBlocks([createPageHeader(index + 1, length, context), ...blocks]);
      return markup`<section class="page">${content}</section>`;
    },
  );

  const { t, language, formatDateRange } = formatter;
  const { html } = markup`<!DOCTYPE html>
<html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'">
<title>${joinDetails([t('report.document.title'), personName, formatDateRange(range)])}</title>
<style>${renderStyles(context)}</style></head><body>${pages}</body></html>`;
  return { html, paper, fileName: `pulse-diary-report-${range.startDate}-to-${range.endDate}.pdf` };
}
