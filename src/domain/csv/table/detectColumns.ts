import { createDateTimeParser } from '../cells/dateTime';
import { isEmptyCell } from '../cells/emptyCell';
import { isPressureCell, isQuantityCell } from '../cells/quantity';
import { isClockCell, isMeridiemCell } from '../cells/time';
import { findExportLabelKey } from '../vocabulary/exportLabels';
import { BEDTIME_TERMS, DATE_TERMS, TIME_TERMS } from '../vocabulary/headerTerms';
import { parseMealContext } from '../vocabulary/mealTerms';
import { toWords } from '../vocabulary/terms';
import { findUnit, isGlucoseUnit, parseUnit } from '../vocabulary/unitTerms';

import { classifyHeader } from './classifyHeader';
import type { HeaderRole } from './classifyHeader';
import { isMeasuredValueCell, isMostly, resolveRoles } from './resolveRoles';
import type { ColumnDraft } from './resolveRoles';
import { DETAIL_ROLES, isMeasurementRole } from './types';
import type { Column, ColumnRole, CsvRow } from './types';

const MAX_SAMPLE_CELL_COUNT = 40;
const MAX_SAMPLED_ROW_COUNT = 400;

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
  if (isMostly(sampleCells, isClockCell)) {
    const hasDateHeadings = parseDateTime(sampleCells[0] ?? '')?.time === null;
    return hasDateHeadings && isDateCell(sampleCells[0] ?? '') ? 'date' : 'time';
  }
  if (isMostly(sampleCells, isMeridiemCell)) return 'meridiem';
  if (isMostly(sampleCells, (cell) => parseMealContext(cell) !== null)) return 'mealContext';
  if (isMostly(sampleCells, (cell) => !/\d/.test(cell) && parseUnit(cell) !== null)) return 'unit';
  if ((role === null || role === 'person') && sampleCells.some(isMeasurementName)) return 'type';
  if (role === 'person') return role;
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
  return resolveRoles(drafts);
}
