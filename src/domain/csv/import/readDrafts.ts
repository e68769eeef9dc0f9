import { forEachInChunks } from '../../progress';
import type { ProgressListener } from '../../progress';
import { isEmptyCell } from '../cells/emptyCell';
import { unescapeFormula } from '../formulaEscape';
import type { CsvRow, CsvTable } from '../table/types';

import { createCellReader } from './cellReader';
import { createPressurePairer } from './pairPressures';
import { findColumnIndexes, planSources } from './planSources';
import type { Source } from './planSources';
import { createDateTimeReader } from './readDateTime';
import { getCell, readValues } from './readValues';
import { createRowLabelReader } from './rowLabels';
import { isProblem } from './types';
import type { EntryDraft, Problem, SkippedRow } from './types';

export interface Drafts {
  drafts: EntryDraft[];
  skippedRows: SkippedRow[];
}

type Row = readonly string[];

/** Terminal escape sequences, and control characters other than tabs and line ends. */
const CONTROL_CHARACTER_PATTERN = /\x1B\[[\d;]*m|[\0-\x08\x0B-\x1F\x7F]/g;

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
  const labelReader = createRowLabelReader(table);
  const pressurePairer = createPressurePairer(reader);
  const [personIndex] = findColumnIndexes(table.columns, 'person');
  const [timeZoneIndex] = findColumnIndexes(table.columns, 'timeZone');
  const sources = planSources(table.columns).map((source) => ({
    source,
    readDateTime: createDateTimeReader(table.columns, source),
  }));

  function skip(lineNumber: number, problem: Problem): void {
    const previous = result.skippedRows.at(-1);
    const isRepeated = previous?.lineNumber === lineNumber && previous.text === problem.text;
    if (!isRepeated) result.skippedRows.push({ lineNumber, ...problem });
  }

  function readRow({ lineNumber, cells }: CsvRow): void {
    const dayPeriod = labelReader.readDayPeriod(cells);
    // Every row is read for its date, which the rows below it may continue.
    const datedSources = sources.map(({ source, readDateTime }) => ({
      source,
      dateTime: readDateTime(cells, dayPeriod),
    }));
    if (hasExtraCells(table, cells)) return skip(lineNumber, { reason: 'extraCells', text: '' });
    const summaryLabel = labelReader.readSummaryLabel(cells);
    if (summaryLabel) return skip(lineNumber, { reason: 'summaryRow', text: summaryLabel });

    const personCell = getCell(cells, personIndex);
    const person = isEmptyCell(personCell) ? '' : personCell.trim();
    let hasMeasurement = false;
    for (const { source, dateTime } of datedSources) {
      let values = readValues(reader, cells, source.values);
      if (values === null) continue;
      hasMeasurement = true;
      if (isProblem(dateTime)) {
        skip(lineNumber, dateTime);
        continue;
      }
      if ('role' in values) {
        const key = `${dateTime.date.text}|${dateTime.time?.clockTime}|${person}`;
        values = pressurePairer.addComponent(key, { ...values, lineNumber }, cells);
        if (values === null) continue;
      }
      if (isProblem(values)) skip(lineNumber, values);
      else {
        result.drafts.push({
          lineNumber,
          date: dateTime.date,
          time: dateTime.time,
          timeZoneText: getCell(cells, timeZoneIndex),
          isOwnExport: table.isOwnExport,
          note: readNote(table, cells, source),
          person,
          values,
        });
      }
    }
    if (!hasMeasurement) skip(lineNumber, { reason: 'noMeasurement', text: '' });
  }

  await forEachInChunks(table.rows, onProgress, readRow);
  pressurePairer.listUnpairedRows().forEach((row) => result.skippedRows.push(row));
}
