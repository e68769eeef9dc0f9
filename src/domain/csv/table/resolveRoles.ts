import { isPressureCell, isQuantityCell, parseQuantity } from '../cells/quantity';
import { findDayPeriod } from '../vocabulary/dayPeriodTerms';
import * as terms from '../vocabulary/headerTerms';
import { parseMealContext } from '../vocabulary/mealTerms';
import { toWords } from '../vocabulary/terms';
import { findUnit, parseUnit } from '../vocabulary/unitTerms';

import type { HeaderRole } from './classifyHeader';
import { isMeasurementRole } from './types';
import type { Column, ColumnRole } from './types';

/** A column with the role that its own header and cells suggest. */
export type ColumnDraft = Omit<Column, 'role'> & { role: HeaderRole | null };

export function isMostly(cells: readonly string[], isMatch: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(isMatch).length * 2 >= cells.length;
}

/** A flag is a mark such as X or 1. */
export function isMeasuredValueCell(cell: string): boolean {
  const quantity = parseQuantity(cell);
  return typeof quantity === 'object' && quantity.value !== 1;
}

function isNamed({ header }: ColumnDraft, pattern: RegExp): boolean {
  return pattern.test(toWords(header));
}

/** Whether the header is the word for weight and at most a unit. */
function isPlainWeight({ role, header }: ColumnDraft): boolean {
  const otherWords = toWords(header).replace(terms.WEIGHT_TERMS, '').trim();
  return role === 'weight' && (otherWords === '' || parseUnit(otherWords) !== null);
}

/** Whether the columns from index on are `High, Low, Pulse`, or one header merged over two. */
function startsPressurePair(drafts: readonly ColumnDraft[], index: number): boolean {
  const [first, second, third] = [drafts[index], drafts[index + 1], drafts[index + 2]];
  if (!first || second?.role !== null) return false;
  if (![first, second].every(({ sampleCells }) => isMostly(sampleCells, isQuantityCell)))
    return false;
  if (first.role === 'bloodPressure') return second.header === '';
  return (
    first.role === null &&
    isNamed(first, terms.MAXIMUM_TERMS) &&
    isNamed(second, terms.MINIMUM_TERMS) &&
    third?.role === 'pulse'
  );
}

function isSelfDescribing({ sampleCells }: ColumnDraft): boolean {
  return sampleCells.some((cell) => {
    const quantity = parseQuantity(cell);
    return isPressureCell(cell) || (typeof quantity === 'object' && quantity.unit !== null);
  });
}

/** Of `Value` and `Additional value`, the shorter header is the measurement. */
function findValueColumn(drafts: readonly ColumnDraft[]): ColumnDraft | undefined {
  return drafts
    .filter(({ role, sampleCells }) => role === 'value' && sampleCells.length > 0)
    .sort((first, second) => first.header.length - second.header.length)[0];
}

/** Returns null for a column that is left out. */
function resolveRole(draft: ColumnDraft, drafts: readonly ColumnDraft[]): ColumnRole | null {
  const hasRole = (...roles: HeaderRole[]): boolean =>
    drafts.some(({ role }) => role !== null && roles.includes(role));
  switch (draft.role) {
    case null: {
      const isBedtimeGlucose =
        isNamed(draft, terms.BEDTIME_TERMS) &&
        isMostly(draft.sampleCells, isMeasuredValueCell) &&
        drafts.some(({ role, header }) => role === 'glucose' && parseMealContext(header) !== null);
      return isBedtimeGlucose ? 'glucose' : null;
    }
    case 'glucose': {
      // In a food diary, sugar is a nutrient.
      const isNutrient =
        findUnit(draft.header) === null &&
        isNamed(draft, terms.SUGAR_TERMS) &&
        drafts.some((other) => isNamed(other, terms.NUTRIENT_TERMS));
      return isNutrient ? null : 'glucose';
    }
    case 'weight':
      // Beside `Weight`, a scale's `Optimal weight` and `Weight control` are not measurements.
      return isPlainWeight(draft) || !drafts.some(isPlainWeight) ? 'weight' : null;
    case 'upper':
      return hasRole('lower', 'diastolic') && !hasRole('systolic') ? 'systolic' : null;
    case 'lower':
      return hasRole('upper', 'systolic') && !hasRole('diastolic') ? 'diastolic' : null;
    case 'diastolic':
      return hasRole('systolic', 'upper') || toWords(draft.header) !== 'dia' ? 'diastolic' : null;
    case 'type':
      return hasRole('value') ? 'type' : null;
    case 'value': {
      const isReadable = hasRole('unit', 'type')
        ? draft === findValueColumn(drafts)
        : isSelfDescribing(draft);
      return isReadable ? 'value' : null;
    }
    default:
      return draft.role;
  }
}

/**
 * Keeps one date or time column between two measurements, as in `Start, End, Weight`, and prefers
 * one whose header names its role.
 */
function ignoreRedundantColumns(columns: Column[], role: 'date' | 'time'): void {
  const namesRole = (column: Column): boolean =>
    isNamed(column, terms.DATE_TERMS) ||
    isNamed(column, terms.TIME_TERMS) ||
    findDayPeriod(column.header) !== null;
  const hasNamedColumn = columns.some((column) => column.role === role && namesRole(column));
  const groups: Column[][] = [[]];
  for (const column of columns) {
    if (isMeasurementRole(column.role)) groups.push([]);
    if (column.role !== role) continue;
    if (hasNamedColumn && !namesRole(column)) column.role = 'ignored';
    else groups.at(-1)?.push(column);
  }
  const hasTime = (column: Column): boolean =>
    column.sampleCells.some((cell) => cell.includes(':'));
  for (const group of groups) {
    const keptColumn = group.find(hasTime) ?? group[0];
    group.filter((column) => column !== keptColumn).forEach((column) => (column.role = 'ignored'));
  }
}

/** Applies the rules that depend on the other columns of the table. */
export function resolveRoles(drafts: readonly ColumnDraft[]): Column[] {
  const columns = drafts.map((draft, index): Column => {
    if (startsPressurePair(drafts, index)) return { ...draft, role: 'systolic' };
    if (startsPressurePair(drafts, index - 1)) return { ...draft, role: 'diastolic' };
    return { ...draft, role: resolveRole(draft, drafts) ?? 'ignored' };
  });
  ignoreRedundantColumns(columns, 'date');
  ignoreRedundantColumns(columns, 'time');
  return columns;
}
