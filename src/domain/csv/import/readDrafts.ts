import { forEachInChunks } from '../../progress';
import type { ProgressListener } from '../../progress';
import { createDateTimeParser } from '../cells/dateTime';
import type { DateTimeParser, ParsedDateTime } from '../cells/dateTime';
import { isEmptyCell } from '../cells/emptyCell';
import { detectNumericTimeStyle, isMeridiemCell, parseTimeCell } from '../cells/time';
import type { ParsedTime } from '../cells/time';
import { unescapeFormula } from '../formulaEscape';
import { memoizeByText } from '../memoizeByText';
import type { CsvRow, CsvTable } from '../table/types';
import { DERIVED_TERMS, UTC_TERMS } from '../vocabulary/headerTerms';
import { toWords } from '../vocabulary/terms';

import { createCellReader } from './cellReader';
import { findColumnIndexes, planSources } from './planSources';
import type { Source } from './planSources';
import { getCell, readValues } from './readValues';
import { isProblem } from './types';
import type { EntryDraft, Problem, SkippedRow } from './types';

export interface Drafts {
  drafts: EntryDraft[];
  skippedRows: SkippedRow[];
}

type Row = readonly string[];

/** Terminal escape sequences, and control characters other than tabs and line ends. */
const CONTROL_CHARACTER_PATTERN = /\x1B\[[\d;]*m|[\0-\x08\x0B-\x1F\x7F]/g;
const DIGIT_PATTERN = /[\d０-９]/;
const MIDNIGHT = '00:00:00';

function isUtcHeader(header: string): boolean {
  return UTC_TERMS.test(toWords(header)) && !/(?:utc|gmt) ?[+-]/i.test(header);
}

/** Returns null for a cell that gives no time, such as `morning`. */
function createTimeCellParser(
  sampleCells: readonly string[],
  parseDateTime: DateTimeParser,
): (cell: string) => ParsedTime | 'invalid' | null {
  const style = detectNumericTimeStyle(sampleCells);
  return memoizeByText((cell) => {
    // A row of averages is not a measurement.
    if (!DIGIT_PATTERN.test(cell)) return DERIVED_TERMS.test(toWords(cell)) ? 'invalid' : null;
    // A spreadsheet can save a time together with its day zero, 1899-12-30.
    const time = parseTimeCell(cell, style) ?? parseDateTime(cell.replace('1899', '1900'))?.time;
    return time ?? 'invalid';
  });
}

function createDateTimeReader(
  { columns }: CsvTable,
  { dateIndex, timeIndex, meridiemIndex }: Source,
): (row: Row) => ParsedDateTime | Problem {
  const parseDateTime = createDateTimeParser();
  const timeColumn = columns[timeIndex ?? -1];
  const parseTime = createTimeCellParser(timeColumn?.sampleCells ?? [], parseDateTime);
  const isUtc = [columns[dateIndex ?? -1], timeColumn].some((column) =>
    isUtcHeader(column?.header ?? ''),
  );

  return (row) => {
    const dateCell = getCell(row, dateIndex);
    const timeCell = getCell(row, timeIndex);
    const meridiemCell = getCell(row, meridiemIndex).trim();
    const meridiem = meridiemCell !== '' && isMeridiemCell(meridiemCell) ? ` ${meridiemCell}` : '';
    const dateTime = parseDateTime(dateCell.includes(':') ? dateCell + meridiem : dateCell);
    if (dateTime === null) {
      return { reason: isEmptyCell(dateCell) ? 'missingDate' : 'invalidDate', text: dateCell };
    }
    // A time beside the date wins, except midnight, which programs write for a date alone.
    const hasOwnTime = dateTime.time !== null && dateTime.time.clockTime !== MIDNIGHT;
    const time = (hasOwnTime ? null : parseTime(timeCell + meridiem)) ?? dateTime.time;
    if (time === 'invalid') return { reason: 'invalidTime', text: timeCell };
    const utcTime = isUtc && time?.utcOffset === null ? { ...time, utcOffset: 'Z' } : time;
    return { date: dateTime.date, time: utcTime };
  };
}

function readNote(table: CsvTable, row: Row, source: Source): string {
  if (table.isOwnExport) return unescapeFormula(getCell(row, source.noteIndexes[0]));
  const notes: string[] = [];
  for (const index of source.noteIndexes) {
    // Unquoted delimiters split a note in the last column into further cells.
    const isSplit = index === table.columns.length - 1 && row.length > table.columns.length;
    const cell = isSplit ? joinCells(row.slice(index), table.delimiter) : getCell(row, index);
    if (isEmptyCell(cell)) continue;
    notes.push(cell.replace(CONTROL_CHARACTER_PATTERN, '').normalize('NFC').trim());
  }
  return notes.join('\n');
}

function joinCells(cells: Row, delimiter: string): string {
  return cells.filter((cell) => cell.trim() !== '').join(delimiter);
}

/** An unquoted decimal comma adds a cell, and `78,45` would otherwise be read as 78. */
function hasExtraCells({ columns, delimiter }: CsvTable, row: Row): boolean {
  if (row.length <= columns.length) return false;
  const lastIndex = columns.length - 1;
  if (columns[lastIndex]?.role === 'note')
    return /^\d+$/.test(getCell(row, lastIndex)) && delimiter === ',';
  return !row.slice(columns.length).every(isEmptyCell);
}

/** Reads every measurement of the table into result, and each one that is unusable as skipped. */
export async function readDrafts(
  table: CsvTable,
  result: Drafts,
  onProgress: ProgressListener,
): Promise<void> {
  const reader = createCellReader(table.columns);
  const [timeZoneIndex] = findColumnIndexes(table.columns, 'timeZone');
  const sources = planSources(table.columns).map((source) => ({
    source,
    readDateTime: createDateTimeReader(table, source),
  }));

  function skip(lineNumber: number, problem: Problem): void {
    const previous = result.skippedRows.at(-1);
    const isRepeated = previous?.lineNumber === lineNumber && previous.text === problem.text;
    if (!isRepeated) result.skippedRows.push({ lineNumber, ...problem });
  }

  function readRow({ lineNumber, cells }: CsvRow): void {
    if (hasExtraCells(table, cells)) return skip(lineNumber, { reason: 'extraCells', text: '' });
    let hasMeasurement = false;
    for (const { source, readDateTime } of sources) {
      const values = readValues(reader, cells, source.values);
      if (values === null) continue;
      hasMeasurement = true;
      const dateTime = readDateTime(cells);
      if (isProblem(dateTime)) skip(lineNumber, dateTime);
      else if (isProblem(values)) skip(lineNumber, values);
      else {
        result.drafts.push({
          lineNumber,
          date: dateTime.date,
          time: dateTime.time,
          timeZoneText: getCell(cells, timeZoneIndex),
          isOwnExport: table.isOwnExport,
          note: readNote(table, cells, source),
          values,
        });
      }
    }
    if (!hasMeasurement) skip(lineNumber, { reason: 'noMeasurement', text: '' });
  }

  await forEachInChunks(table.rows, onProgress, readRow);
}
