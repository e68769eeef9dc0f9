import { forEachInChunks } from '../../progress';
import type { ProgressListener } from '../../progress';
import { createDateTimeParser } from '../cells/dateTime';
import { isEmptyCell } from '../cells/emptyCell';
import { isPressureCell, isQuantityCell } from '../cells/quantity';
import { memoizeByText } from '../memoizeByText';
import { findDayPeriod } from '../vocabulary/dayPeriodTerms';
import { DERIVED_TERMS } from '../vocabulary/headerTerms';
import { parseMealContext } from '../vocabulary/mealTerms';
import { toWords } from '../vocabulary/terms';
import { parseUnit } from '../vocabulary/unitTerms';

import { classifyHeader } from './classifyHeader';
import type { HeaderRole } from './classifyHeader';
import { isDataRow } from './detectDelimiter';
import { isMeasurementRole } from './types';
import type { CsvRow } from './types';

export interface Section {
  headers: string[];
  rows: CsvRow[];
}

type HeaderClassifier = (header: string) => HeaderRole | null;

const MAX_PREAMBLE_ROW_COUNT = 200;
const DIGITS_ONLY_PATTERN = /^\s*\d[\d\s.,:/-]*$/;

/** Whether a cell is a number or a date. A header can still contain digits, as in `SYS 1`. */
function hasValue({ cells }: CsvRow): boolean {
  if (cells.some((cell) => DIGITS_ONLY_PATTERN.test(cell))) return true;
  const parseDateTime = createDateTimeParser();
  return cells.some(
    (cell) => isQuantityCell(cell) || isPressureCell(cell) || parseDateTime(cell) !== null,
  );
}

function listFilledCells({ cells }: CsvRow): string[] {
  return cells.filter((cell) => !isEmptyCell(cell));
}

/** After the first header only a row that names a date is one, since a remark can name a pulse. */
function isHeaderRow(row: CsvRow, classify: HeaderClassifier, isFirst: boolean): boolean {
  if (row.cells.length < 2 || hasValue(row)) return false;
  const roles = listFilledCells(row).map(classify);
  const measurementCount = roles.filter(
    (role) => isMeasurementRole(role) || role === 'upper' || role === 'lower',
  ).length;
  if (roles.length > 1 && roles[0] === 'date') return true;
  if (roles.includes('date') || roles.includes('time')) return measurementCount > 0;
  return isFirst && measurementCount > 1;
}

/** Whether the row continues the header above it with units or column names. */
function isSubheaderRow(row: CsvRow, classify: HeaderClassifier): boolean {
  const cells = listFilledCells(row);
  const knownCells = cells.filter((cell) => parseUnit(cell) !== null || classify(cell) !== null);
  const isBelowMergedCell = isEmptyCell(row.cells[0] ?? '') && cells.length > 1;
  return !hasValue(row) && (isBelowMergedCell || knownCells.length * 2 >= cells.length);
}

/**
 * Combines a header of two rows. A name in the upper row spans the empty cells to its right, and is
 * kept only where it changes the meaning: `Average` or `Fasting`, but not `Measurements`.
 */
function mergeHeaders(upperCells: readonly string[], lowerCells: readonly string[]): string[] {
  let groupName = '';
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    const upper = upperCells[index]?.trim() ?? '';
    const lower = lowerCells[index]?.trim() ?? '';
    groupName = upper || groupName;
    if (isEmptyCell(lower)) return upper;
    const lowerRole = classifyHeader(lower);
    if (lowerRole === 'time' && findDayPeriod(groupName) !== null) return `${groupName} ${lower}`;
    const isQualifier =
      DERIVED_TERMS.test(toWords(groupName)) || parseMealContext(groupName) !== null;
    if (parseUnit(lower) !== null || lowerRole === 'mealFlag')
      return `${groupName} ${lower}`.trim();
    if (lowerRole === null) {
      // `Before` under `Breakfast` needs its group; any other unknown name must not inherit one.
      const name = `${groupName} ${lower}`;
      return parseMealContext(name) === null ? `${upper} ${lower}`.trim() : name;
    }
    return isQualifier && isMeasurementRole(lowerRole) ? `${groupName} ${lower}` : lower;
  });
}

function createHeaders(row: CsvRow, previousRow: CsvRow | undefined): string[] {
  const hasGroupRow =
    previousRow?.lineNumber === row.lineNumber - 1 &&
    !hasValue(previousRow) &&
    listFilledCells(previousRow).length > 1;
  if (!hasGroupRow) return row.cells.map((cell) => cell.trim());
  // An unknown name stays unknown: the row above may be unrelated to the header.
  return mergeHeaders(previousRow.cells, row.cells).map((header, index) => {
    const cell = row.cells[index]?.trim() ?? '';
    return cell !== '' && classifyHeader(cell) === null ? cell : header;
  });
}

/** For a file whose header is missing or in an unknown language. */
function createFallbackSection(rows: readonly CsvRow[]): Section {
  const parseDateTime = createDateTimeParser();
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const dataIndex = leadingRows.findIndex((row) => isDataRow(row, parseDateTime));
  const previousRow = rows[dataIndex === -1 ? 0 : dataIndex - 1];
  const headerRow = previousRow && !hasValue(previousRow) ? previousRow : undefined;
  const columnCount = Math.max(0, ...leadingRows.map(({ cells }) => cells.length));
  const headerCells = headerRow && headerRow.cells.length > 1 ? headerRow.cells : [];
  return {
    headers: Array.from({ length: columnCount }, (_, index) => headerCells[index]?.trim() ?? ''),
    rows: rows.slice(headerRow ? rows.indexOf(headerRow) + 1 : 0),
  };
}

/** Splits the rows at each header. Rows above the first header are a preamble and are dropped. */
export async function findSections(
  rows: readonly CsvRow[],
  onProgress: ProgressListener,
): Promise<Section[]> {
  const classify = memoizeByText(classifyHeader);
  const sections: Section[] = [];
  let previousRow: CsvRow | undefined;
  await forEachInChunks(rows, onProgress, (row) => {
    const section = sections.at(-1);
    const followsHeader =
      section?.rows.length === 0 && previousRow?.lineNumber === row.lineNumber - 1;
    if (followsHeader && isSubheaderRow(row, classify)) {
      section.headers = mergeHeaders(section.headers, row.cells);
    } else if (isHeaderRow(row, classify, !section?.rows.length)) {
      // The title of the next section is not a row of this one.
      const lastRow = section?.rows.at(-1);
      if (lastRow && !hasValue(lastRow)) section?.rows.pop();
      sections.push({ headers: createHeaders(row, previousRow), rows: [] });
    } else {
      section?.rows.push(row);
    }
    previousRow = row;
  });
  return sections.length > 0 ? sections : [createFallbackSection(rows)];
}
