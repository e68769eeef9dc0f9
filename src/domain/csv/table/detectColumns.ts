import { createDateTimeParser } from '../cells/dateTime';
import { isEmptyCell } from '../cells/emptyCell';
import { isPressureCell, isQuantityCell, parseQuantity } from '../cells/quantity';
import { isMeridiemCell, parseTimeCell } from '../cells/time';
import { findExportLabelKey } from '../vocabulary/exportLabels';
import { BEDTIME_TERMS, DATE_TERMS, TIME_TERMS } from '../vocabulary/headerTerms';
import { parseMealContext } from '../vocabulary/mealTerms';
import { toWords } from '../vocabulary/terms';
import { findUnit, isGlucoseUnit, parseUnit } from '../vocabulary/unitTerms';

import { classifyHeader } from './classifyHeader';
import type { HeaderRole } from './classifyHeader';
import { DETAIL_ROLES, isMeasurementRole } from './types';
import type { Column, ColumnRole, CsvRow } from './types';

const MAX_SAMPLE_CELL_COUNT = 40;
const MAX_SAMPLED_ROW_COUNT = 400;

type ColumnDraft = Omit<Column, 'role'> & { role: HeaderRole | null };

function sampleColumn(rows: readonly CsvRow[], columnIndex: number): string[] {
  const stride = Math.ceil(rows.length / MAX_SAMPLED_ROW_COUNT);
  const cells: string[] = [];
  // The first rows are taken one by one, so that a stride cannot match a pattern of the rows.
  for (let index = 0; index < rows.length; index += index < MAX_SAMPLE_CELL_COUNT ? 1 : stride) {
    const cell = rows[index]?.cells[columnIndex] ?? '';
    if (!isEmptyCell(cell)) cells.push(cell.trim());
    if (cells.length === MAX_SAMPLE_CELL_COUNT) break;
  }
  return cells;
}

function isMostly(cells: readonly string[], isMatch: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(isMatch).length * 2 >= cells.length;
}

function isClockCell(cell: string): boolean {
  return /\d[:：h時]\d/.test(cell) && parseTimeCell(cell, 'hour') !== null;
}

/** A flag is a mark such as X or 1. */
function isMeasuredValueCell(cell: string): boolean {
  const quantity = parseQuantity(cell);
  return typeof quantity === 'object' && quantity.value !== 1;
}

function isMeasurementName(cell: string): boolean {
  const role = /\d/.test(cell) ? null : classifyHeader(cell);
  return role !== 'value' && isMeasurementRole(role);
}

/** Settles what the header leaves open from the cells: `Dia` is also a day, `Time` also a date. */
function refineRole({ header, role, sampleCells }: ColumnDraft): HeaderRole | null {
  if (role === 'note' || role === 'ignored' || role === 'timeZone') return role;
  const parseDateTime = createDateTimeParser();
  const words = toWords(header);
  const namesDate = DATE_TERMS.test(words) || TIME_TERMS.test(words);
  // A plain number is a serial date or an epoch time only under a header that says so.
  const isDateCell = (cell: string): boolean =>
    parseDateTime(cell) !== null &&
    (namesDate || (!isMeasurementRole(role) && !isQuantityCell(cell)));

  if (isMostly(sampleCells, isDateCell)) return 'date';
  if (isMostly(sampleCells, isClockCell)) return 'time';
  if (isMostly(sampleCells, isMeridiemCell)) return 'meridiem';
  if (isMostly(sampleCells, (cell) => parseMealContext(cell) !== null)) return 'mealContext';
  if (isMostly(sampleCells, (cell) => !/\d/.test(cell) && parseUnit(cell) !== null)) return 'unit';
  if (role === null && sampleCells.some(isMeasurementName)) return 'type';
  if (role === 'time' && BEDTIME_TERMS.test(words)) return null;
  if (role === 'time') return sampleCells.some((cell) => /\d/.test(cell)) ? role : null;
  if (role === 'date') {
    if (sampleCells.some(isDateCell)) return role;
    return sampleCells.some((cell) => parseMealContext(cell) !== null) ? 'mealContext' : null;
  }
  if (role !== 'value' && isMostly(sampleCells, isPressureCell)) {
    const isPlausible = sampleCells.some((cell) => /^\d{3} ?\/ ?\d{2}/.test(cell));
    if (isPlausible) return 'bloodPressure';
  }
  if (role === 'mealFlag' && isMostly(sampleCells, isMeasuredValueCell)) {
    const unit = findUnit(header);
    return unit === null || isGlucoseUnit(unit) ? 'glucose' : null;
  }
  // Text under a measurement's name is a flag or a label, as in `Pulse: regular`.
  const isText = sampleCells.length > 1 && !sampleCells.some((cell) => /[\d０-９]/.test(cell));
  return isText && isMeasurementRole(role) ? null : role;
}

/** Applies the rules that depend on the other columns of the table. */
function resolveRole(draft: ColumnDraft, drafts: readonly ColumnDraft[]): ColumnRole {
  const hasRole = (...roles: HeaderRole[]): boolean =>
    drafts.some(({ role }) => role !== null && roles.includes(role));
  switch (draft.role) {
    case null: {
      const isLogbook = drafts.some(
        ({ role, header }) => role === 'glucose' && parseMealContext(header),
      );
      const isBedtime = BEDTIME_TERMS.test(toWords(draft.header));
      return isLogbook && isBedtime && isMostly(draft.sampleCells, isMeasuredValueCell)
        ? 'glucose'
        : 'ignored';
    }
    case 'type':
      return hasRole('value') ? 'type' : 'ignored';
    case 'upper':
      return hasRole('lower', 'diastolic') && !hasRole('systolic') ? 'systolic' : 'ignored';
    case 'lower':
      return hasRole('upper', 'systolic') && !hasRole('diastolic') ? 'diastolic' : 'ignored';
    case 'diastolic':
      return hasRole('systolic', 'upper') || toWords(draft.header) !== 'dia'
        ? 'diastolic'
        : 'ignored';
    case 'value': {
      const isSelfDescribing = draft.sampleCells.some((cell) => {
        const quantity = parseQuantity(cell);
        return isPressureCell(cell) || (typeof quantity === 'object' && quantity.unit !== null);
      });
      const isFirst = draft === findValueColumn(drafts);
      return isFirst && (isSelfDescribing || hasRole('unit', 'type')) ? 'value' : 'ignored';
    }
    default:
      return draft.role;
  }
}

/** Of `Value` and `Additional value`, the shorter header is the measurement. */
function findValueColumn(drafts: readonly ColumnDraft[]): ColumnDraft | undefined {
  return drafts
    .filter(({ role, sampleCells }) => role === 'value' && sampleCells.length > 0)
    .sort((first, second) => first.header.length - second.header.length)[0];
}

/**
 * Keeps one date or time column between two measurements, as in `Start, End, Weight`, and prefers
 * one whose header names its role.
 */
function ignoreRedundantColumns(columns: Column[], role: 'date' | 'time'): void {
  const isNamed = ({ header }: Column): boolean =>
    DATE_TERMS.test(toWords(header)) || TIME_TERMS.test(toWords(header));
  const hasNamedColumn = columns.some((column) => column.role === role && isNamed(column));
  const groups: Column[][] = [[]];
  for (const column of columns) {
    if (isMeasurementRole(column.role)) groups.push([]);
    if (column.role !== role) continue;
    if (hasNamedColumn && !isNamed(column)) column.role = 'ignored';
    else groups.at(-1)?.push(column);
  }
  const hasTime = (column: Column): boolean =>
    column.sampleCells.some((cell) => cell.includes(':'));
  for (const group of groups) {
    const keptColumn = group.find(hasTime) ?? group[0];
    group.filter((column) => column !== keptColumn).forEach((column) => (column.role = 'ignored'));
  }
}

export function isOwnExportHeader(headers: readonly string[]): boolean {
  return (['signalQuality', 'inputUnits'] as const).every((key) =>
    headers.some((header) => findExportLabelKey([key], header) !== null),
  );
}

function classifyOwnHeader(header: string): ColumnRole {
  const name = header.replace(/ \((?:mmHg|mg\/dL|mmol\/L|kg|lb|cm|bpm)\)/i, '');
  const keys = [
    ...DETAIL_ROLES,
    ...(['date', 'time', 'timeZone', 'systolic', 'diastolic', 'pulse', 'glucose'] as const),
    ...(['mealContext', 'weight', 'height', 'note'] as const),
  ];
  return findExportLabelKey(keys, name) ?? 'ignored';
}

export function detectColumns(
  headers: readonly string[],
  rows: readonly CsvRow[],
  isOwnExport: boolean,
): Column[] {
  const samples = headers.map((header, index) => ({
    header,
    sampleCells: sampleColumn(rows, index),
  }));
  if (isOwnExport) {
    return samples.map((sample) => ({ ...sample, role: classifyOwnHeader(sample.header) }));
  }
  const drafts = samples.map((sample) => ({
    ...sample,
    role: refineRole({ ...sample, role: classifyHeader(sample.header) }),
  }));
  const columns = drafts.map((draft) => ({ ...draft, role: resolveRole(draft, drafts) }));
  ignoreRedundantColumns(columns, 'date');
  ignoreRedundantColumns(columns, 'time');
  return columns;
}
