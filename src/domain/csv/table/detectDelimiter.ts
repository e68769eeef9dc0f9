import { ignoreProgress } from '../../progress';
import { createDateTimeParser } from '../cells/dateTime';
import type { DateTimeParser } from '../cells/dateTime';
import { isPressureCell, isQuantityCell } from '../cells/quantity';

import { classifyHeader } from './classifyHeader';
import { parseRows } from './parseRows';
import type { CsvRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 80;
const MAX_SAMPLE_LENGTH = 16_384;

/** Whether the row has a date in one cell and a number in another. */
export function isDataRow({ cells }: CsvRow, parseDateTime: DateTimeParser): boolean {
  const dateIndex = cells.findIndex((cell) => parseDateTime(cell) !== null);
  return (
    dateIndex !== -1 &&
    cells.some(
      (cell, index) => index !== dateIndex && (isQuantityCell(cell) || isPressureCell(cell)),
    )
  );
}

async function scoreDelimiter(sampleText: string, delimiter: string) {
  const parseDateTime = createDateTimeParser();
  const rows = await parseRows(sampleText, delimiter, ignoreProgress);
  const dataRowCount = rows.filter((row) => isDataRow(row, parseDateTime)).length;
  return { delimiter, rows, dataRowCount };
}

function countHeaderRoles(rows: readonly CsvRow[]): number {
  return Math.max(0, ...rows.map(({ cells }) => new Set(cells.map(classifyHeader)).size));
}

/**
 * Chooses the delimiter that yields the most dated rows. Papa Parse's own detection compares cell
 * counts, which title rows and decimal commas mislead.
 */
export async function detectDelimiter(text: string): Promise<string> {
  const sampleLines = text.slice(0, MAX_SAMPLE_LENGTH).split(/[\r\n]+/, SAMPLE_LINE_COUNT);
  const sampleText = sampleLines.join('\n');
  const scores = await Promise.all(
    DELIMITERS.map((delimiter) => scoreDelimiter(sampleText, delimiter)),
  );
  const maxDataRowCount = Math.max(...scores.map(({ dataRowCount }) => dataRowCount));
  if (maxDataRowCount === 0 && (await scoreDelimiter(sampleText, ' ')).dataRowCount > 0) {
    const hasHeader = scores.some(({ rows }) => countHeaderRoles(rows) > 2);
    if (!hasHeader) return ' ';
  }
  const finalists = scores.filter(({ dataRowCount }) => dataRowCount === maxDataRowCount);
  if (finalists.length > 1) {
    const roleCounts = finalists.map(({ rows }) => countHeaderRoles(rows));
    return finalists[roleCounts.indexOf(Math.max(...roleCounts))]?.delimiter ?? ',';
  }
  return finalists[0]?.delimiter ?? ',';
}
