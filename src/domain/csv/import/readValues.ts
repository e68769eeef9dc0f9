import type { MealContext } from '../../readings/types';
import { isEmptyCell } from '../cells/emptyCell';
import { POUNDS_PER_STONE } from '../cells/quantity';
import type { Quantity } from '../cells/quantity';
import { getRoleOfUnit } from '../table/classifyHeader';

import type { CellReader } from './cellReader';
import type { QuantityColumn, SourceValues } from './planSources';
import { readPressure } from './readPressure';
import type { DraftValues, PressureComponent, Problem } from './types';

type Row = readonly string[];

/** Null when the row has nothing in these columns. */
type ValuesResult = DraftValues | PressureComponent | Problem | null;

export function getCell(row: Row, index: number | undefined): string {
  return index === undefined ? '' : (row[index] ?? '');
}

/** The unit in the cell wins over a unit column, and that over the header. */
function readQuantities(
  reader: CellReader,
  row: Row,
  columns: readonly QuantityColumn[],
  role: 'glucose' | 'weight',
): Quantity[] | Problem | null {
  const rowUnit = reader.readUnit(row);
  const matchingRowUnit = rowUnit !== 'unknown' && getRoleOfUnit(rowUnit) === role ? rowUnit : null;
  const quantities: Quantity[] = [];
  for (const column of columns) {
    const cell = getCell(row, column.index);
    const quantity = reader.parseQuantity(cell);
    if (quantity === 'empty') continue;
    if (
      quantity === 'invalid' ||
      (quantity.unit !== null && getRoleOfUnit(quantity.unit) !== role)
    ) {
      return { reason: 'invalidValue', text: cell };
    }
    const headerUnit = getRoleOfUnit(column.unit) === role ? column.unit : null;
    const columnUnit = columns.length > 1 ? headerUnit : (matchingRowUnit ?? headerUnit);
    quantities.push({ value: quantity.value, unit: quantity.unit ?? columnUnit });
  }
  return quantities.length > 0 ? quantities : null;
}

function readGlucose(
  reader: CellReader,
  row: Row,
  columns: readonly QuantityColumn[],
  headerContext: MealContext | null,
): ValuesResult {
  const quantities = readQuantities(reader, row, columns, 'glucose');
  if (!Array.isArray(quantities)) return quantities;
  if (reader.isControlTest(row)) return { reason: 'controlTest', text: '' };
  return { metric: 'glucose', quantities, context: headerContext ?? reader.readMealContext(row) };
}

/** Beside whole stones, fewer than 14 pounds are the remainder and not the same weight again. */
function combineStonesAndPounds(quantities: Quantity[]): Quantity[] {
  const stones = quantities.find(({ value, unit }) => unit === 'st' && Number.isInteger(value));
  const pounds = quantities.find(({ value, unit }) => unit === 'lb' && value < POUNDS_PER_STONE);
  if (!stones || !pounds) return quantities;
  return [
    { value: stones.value * POUNDS_PER_STONE + pounds.value, unit: 'lb' },
    ...quantities.filter((quantity) => quantity !== stones && quantity !== pounds),
  ];
}

function readWeight(
  reader: CellReader,
  row: Row,
  columns: readonly QuantityColumn[],
): ValuesResult {
  const quantities = readQuantities(reader, row, columns, 'weight');
  if (!Array.isArray(quantities)) return quantities;
  return {
    metric: 'bmi',
    quantities: combineStonesAndPounds(quantities),
    heightCm: reader.readHeightCm(row),
    inputUnits: reader.readInputUnits(row),
  };
}

/** Reads a column whose measurement differs from row to row, as its type or unit says. */
function readTypedValue(reader: CellReader, row: Row, column: QuantityColumn): ValuesResult {
  const cell = getCell(row, column.index);
  if (isEmptyCell(cell)) return null;
  const quantity = reader.parseQuantity(cell);
  const unit = (typeof quantity === 'object' ? quantity.unit : null) ?? reader.readUnit(row);
  const unitRole = unit === 'unknown' ? null : getRoleOfUnit(unit ?? column.unit);
  const isPair = typeof reader.parsePressurePair(cell) === 'object';
  const role = reader.readType(row) ?? (isPair ? 'bloodPressure' : unitRole);
  switch (role) {
    case 'glucose':
    case 'weight':
      if (unit !== null && unitRole !== role) return { reason: 'invalidValue', text: cell };
      return role === 'glucose'
        ? readGlucose(reader, row, [column], null)
        : readWeight(reader, row, [column]);
    case 'bloodPressure':
      return readPressure(reader, row, { systolic: cell, isCombined: true });
    case 'pulse':
      return readPressure(reader, row, { pulse: cell });
    case 'systolic':
    case 'diastolic':
      return { role, cell };
    case 'controlFlag':
      return { reason: 'controlTest', text: '' };
    default:
      return null;
  }
}

export function readValues(reader: CellReader, row: Row, source: SourceValues): ValuesResult {
  switch (source.kind) {
    case 'pressure':
      return readPressure(reader, row, {
        systolic: getCell(row, source.systolicIndex),
        diastolic: getCell(row, source.diastolicIndex),
        pulse: getCell(row, source.pulseIndex),
        isCombined: source.systolicIndex === source.diastolicIndex,
        isScaled: source.isScaled,
      });
    case 'glucose':
      return readGlucose(reader, row, source.columns, source.context);
    case 'weight':
      return readWeight(reader, row, source.columns);
    case 'value':
      return readTypedValue(reader, row, source.column);
  }
}
