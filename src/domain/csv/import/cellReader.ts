import { isWithinRange } from '../../numbers';
import { HEIGHT_LIMITS_CM } from '../../readings/bmi';
import { ARMS, MOODS, POSITIONS, PULSE_TAGS, SIGNAL_QUALITIES } from '../../readings/types';
import type { MealContext } from '../../readings/types';
import { UNIT_SYSTEMS } from '../../settings';
import type { UnitSystem } from '../../settings';
import { isEmptyCell } from '../cells/emptyCell';
import { parsePressurePair, parseQuantity } from '../cells/quantity';
import { memoizeByText } from '../memoizeByText';
import { classifyHeader } from '../table/classifyHeader';
import type { Column, ColumnRole } from '../table/types';
import { findExportLabelKey } from '../vocabulary/exportLabels';
import type { ExportLabelKey } from '../vocabulary/exportLabels';
import { CONTROL_TERMS } from '../vocabulary/headerTerms';
import { parseMealContext } from '../vocabulary/mealTerms';
import { toWords } from '../vocabulary/terms';
import { parseUnit } from '../vocabulary/unitTerms';
import type { Unit } from '../vocabulary/unitTerms';

import { findColumnIndexes } from './planSources';
import type { PressureValues, PulseValues } from './types';

type Row = readonly string[];

/** Reads the cells of one table, parsing each distinct text once. */
export interface CellReader {
  parseQuantity: typeof parseQuantity;
  parsePressurePair: typeof parsePressurePair;
  /** Null without a unit column or with an empty cell. */
  readUnit: (row: Row) => Unit | 'unknown' | null;
  /** What the row measures. Null without a type column or where the cell names no measurement. */
  readType: (row: Row) => ReturnType<typeof classifyHeader>;
  readMealContext: (row: Row) => MealContext | null;
  isControlTest: (row: Row) => boolean;
  readPressureDetails: (row: Row) => Pick<PressureValues, 'position' | 'arm' | 'mood'>;
  readPulseDetails: (row: Row) => Pick<PulseValues, 'tag' | 'signalQuality' | 'durationSec'>;
  readHeightCm: (row: Row) => number | null;
  readInputUnits: (row: Row) => UnitSystem | null;
}

const NEGATIVE_MARK_PATTERN =
  /^(?:|no|n|false|off|нет|ложь|yoq|hayir|nein|falsch|non|faux|falso|nao|いいえ|なし|無)$/;

function isMarked(cell: string): boolean {
  if (isEmptyCell(cell)) return false;
  const words = toWords(cell);
  // A tick has no letters, and 0 is the only such cell that means no.
  return words === '' ? parseQuantity(cell) !== 'empty' : !NEGATIVE_MARK_PATTERN.test(words);
}

function parseType(cell: string): ReturnType<typeof classifyHeader> {
  const role = classifyHeader(cell);
  // An unknown type, such as cholesterol, must not be read as glucose by its unit.
  return role === 'mealFlag' ? null : (role ?? 'ignored');
}

function parseNumber(cell: string): number | null {
  const quantity = parseQuantity(cell);
  return typeof quantity === 'object' ? quantity.value : null;
}

export function createCellReader(columns: readonly Column[]): CellReader {
  function createColumnReader<TValue extends NonNullable<unknown>>(
    role: ColumnRole,
    parseCell: (cell: string) => TValue | null,
  ): (row: Row) => TValue | null {
    const [index] = findColumnIndexes(columns, role);
    if (index === undefined) return () => null;
    const parse = memoizeByText((cell) => (isEmptyCell(cell) ? null : parseCell(cell)));
    return (row) => parse(row[index] ?? '');
  }

  function createLabelReader<TKey extends ExportLabelKey>(role: ColumnRole, keys: readonly TKey[]) {
    return createColumnReader(role, (cell) => findExportLabelKey(keys, cell));
  }

  const readPosition = createLabelReader('position', POSITIONS);
  const readArm = createLabelReader('arm', ARMS);
  const readMood = createLabelReader('mood', MOODS);
  const readTag = createLabelReader('tag', PULSE_TAGS);
  const readSignalQuality = createLabelReader('signalQuality', SIGNAL_QUALITIES);
  const readDurationSec = createColumnReader('durationSec', parseNumber);

  const isMarkedCell = memoizeByText(isMarked);
  const parseContextCell = memoizeByText(parseMealContext);
  const isControlCell = memoizeByText((cell) => CONTROL_TERMS.test(toWords(cell)));
  const contextIndexes = findColumnIndexes(columns, 'mealContext', 'type');
  const mealFlagIndexes = findColumnIndexes(columns, 'mealFlag');
  const controlFlagIndexes = findColumnIndexes(columns, 'controlFlag');

  function readMealContext(row: Row): MealContext | null {
    const contexts = contextIndexes.map((index) => parseContextCell(row[index] ?? ''));
    for (const index of mealFlagIndexes) {
      if (isMarkedCell(row[index] ?? ''))
        contexts.push(parseContextCell(columns[index]?.header ?? ''));
    }
    const [context = null, ...otherContexts] = contexts.filter((value) => value !== null);
    return otherContexts.every((otherContext) => otherContext === context) ? context : null;
  }

  return {
    parseQuantity: memoizeByText(parseQuantity),
    parsePressurePair: memoizeByText(parsePressurePair),
    readUnit: createColumnReader('unit', (cell) => parseUnit(cell) ?? 'unknown'),
    readType: createColumnReader('type', parseType),
    readMealContext,
    isControlTest: (row) =>
      controlFlagIndexes.some((index) => isMarkedCell(row[index] ?? '')) ||
      contextIndexes.some((index) => isControlCell(row[index] ?? '')),
    readPressureDetails: (row) => ({
      position: readPosition(row),
      arm: readArm(row),
      mood: readMood(row),
    }),
    readPulseDetails: (row) => ({
      tag: readTag(row),
      signalQuality: readSignalQuality(row),
      durationSec: Math.round(readDurationSec(row) ?? 0),
    }),
    readHeightCm: createColumnReader('height', (cell) => {
      const heightCm = parseNumber(cell);
      return heightCm !== null && isWithinRange(heightCm, HEIGHT_LIMITS_CM) ? heightCm : null;
    }),
    readInputUnits: createLabelReader('inputUnits', UNIT_SYSTEMS),
  };
}
