import { parseDecimal } from '../../numbers';
import { foldText } from '../vocabulary/terms';
import { parseUnit } from '../vocabulary/unitTerms';
import type { Unit } from '../vocabulary/unitTerms';

import { isEmptyCell } from './emptyCell';

export interface Quantity {
  value: number;
  /** Null when the cell names no unit. */
  unit: Unit | null;
}

export interface PressurePair {
  systolic: number;
  diastolic: number;
  pulse: number | null;
}

export type ParsedCell<TValue> = TValue | 'empty' | 'invalid';

export const POUNDS_PER_STONE = 14;
const MAX_CELL_LENGTH = 60;

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const QUANTITY_PATTERN = /^'?\+?([\d.,]+)(?:e([+-]?\d{1,2}))? *(\D*)$/;
const STONES_PATTERN = new RegExp(`^(\\d+) *(?:st|stones?) *${NUMBER} *(?:lbs?)?$`);
const SEPARATOR = ' *(?:[/\\\\x–-]|over|на|zu|sur|su|por) *';
const PRESSURE_PATTERN = new RegExp(
  `^'?${NUMBER}${SEPARATOR}${NUMBER}(?:${SEPARATOR}${NUMBER})? *(\\D*)$`,
);

/** Parses a number with an optional unit. Zero is empty: devices write it for "not measured". */
export function parseQuantity(cell: string): ParsedCell<Quantity> {
  if (isEmptyCell(cell)) return 'empty';
  if (cell.length > MAX_CELL_LENGTH) return 'invalid';
  const text = foldText(cell);
  const [, stoneText, poundText = ''] = STONES_PATTERN.exec(text) ?? [];
  if (stoneText !== undefined) {
    const value = Number(stoneText) * POUNDS_PER_STONE + (parseDecimal(poundText) ?? 0);
    return { value, unit: 'lb' };
  }

  const [, mantissaText = '', exponent = '0', unitText = ''] = QUANTITY_PATTERN.exec(text) ?? [];
  const mantissa = parseDecimal(mantissaText);
  const unit = unitText === '' ? null : parseUnit(unitText);
  if (mantissa === null || (unitText !== '' && unit === null)) return 'invalid';
  if (mantissa === 0) return 'empty';
  return { value: exponent === '0' ? mantissa : Number(`${mantissa}e${exponent}`), unit };
}

/** Parses `128/82`, optionally with a pulse as the third number. */
export function parsePressurePair(cell: string): ParsedCell<PressurePair> {
  if (isEmptyCell(cell)) return 'empty';
  const match = cell.length > MAX_CELL_LENGTH ? null : PRESSURE_PATTERN.exec(foldText(cell));
  const [, systolicText = '', diastolicText = '', pulseText = '', unitText = ''] = match ?? [];
  const systolic = parseDecimal(systolicText);
  const diastolic = parseDecimal(diastolicText);
  if (systolic === null || diastolic === null) return 'invalid';
  if (unitText !== '' && parseUnit(unitText) !== 'mmHg') return 'invalid';
  if (systolic === 0 && diastolic === 0) return 'empty';
  return { systolic, diastolic, pulse: parseDecimal(pulseText) || null };
}

export function isQuantityCell(cell: string): boolean {
  return typeof parseQuantity(cell) === 'object';
}

export function isPressureCell(cell: string): boolean {
  return typeof parsePressurePair(cell) === 'object';
}
