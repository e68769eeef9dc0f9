import { isWithinRange, roundHalfUp } from '../../numbers';
import { ENTERED_PULSE_LIMITS } from '../../readings/pulse';
import type { ParsedCell, PressurePair } from '../cells/quantity';
import type { Unit } from '../vocabulary/unitTerms';

import type { CellReader } from './cellReader';
import { MAX_SCALED_PRESSURE, validatePressure } from './pressureValues';
import type { DraftValues, PressureValues, Problem } from './types';

interface PressureCells {
  systolic: string;
  diastolic: string;
  pulse: string;
  /** Whether the systolic cell holds both pressures. */
  isCombined: boolean;
  /** Whether the column is mostly in cmHg or kPa. */
  isScaled: boolean;
}

const EMPTY_CELLS: PressureCells = {
  systolic: '',
  diastolic: '',
  pulse: '',
  isCombined: false,
  isScaled: false,
};

function readNumber(reader: CellReader, cell: string, unit: Unit): ParsedCell<number> {
  const quantity = reader.parseQuantity(cell);
  if (typeof quantity === 'string') return quantity;
  return quantity.unit === null || quantity.unit === unit ? quantity.value : 'invalid';
}

function readPair(
  reader: CellReader,
  cells: PressureCells,
): ParsedCell<PressurePair> | 'incomplete' {
  if (cells.isCombined) return reader.parsePressurePair(cells.systolic);
  const systolic = readNumber(reader, cells.systolic, 'mmHg');
  const diastolic = readNumber(reader, cells.diastolic, 'mmHg');
  if (systolic === 'invalid' || diastolic === 'invalid') return 'invalid';
  if (systolic === 'empty' && diastolic === 'empty') return 'empty';
  if (systolic === 'empty' || diastolic === 'empty') return 'incomplete';
  return { systolic, diastolic, pulse: null };
}

function describePair({ systolic, diastolic, isCombined }: PressureCells): string {
  return isCombined ? systolic : `${systolic.trim()}/${diastolic.trim()}`;
}

/** Returns a blood pressure, a pulse when the row has only that, or null when it has neither. */
export function readPressure(
  reader: CellReader,
  row: readonly string[],
  filledCells: Partial<PressureCells>,
): DraftValues | Problem | null {
  const cells = { ...EMPTY_CELLS, ...filledCells };
  const pair = readPair(reader, cells);
  if (pair === 'invalid') return { reason: 'invalidValue', text: describePair(cells) };
  if (pair === 'incomplete') return { reason: 'incompletePressure', text: describePair(cells) };

  const pulseCell = readNumber(reader, cells.pulse, 'bpm');
  if (pulseCell === 'invalid') return { reason: 'invalidValue', text: cells.pulse };
  const pairPulse = pair === 'empty' ? null : pair.pulse;
  const unroundedPulse = pulseCell === 'empty' ? pairPulse : pulseCell;
  const pulse = unroundedPulse === null ? null : roundHalfUp(unroundedPulse);
  if (pulse !== null && !isWithinRange(pulse, ENTERED_PULSE_LIMITS)) {
    return { reason: 'outOfLimits', text: String(pulse) };
  }
  if (pair === 'empty') {
    return pulse === null ? null : { metric: 'pulse', bpm: pulse, ...reader.readPulseDetails(row) };
  }

  const values: PressureValues = {
    metric: 'bloodPressure',
    ...pair,
    pulse,
    ...reader.readPressureDetails(row),
  };
  if (cells.isScaled && pair.systolic <= MAX_SCALED_PRESSURE) return { ...values, isScaled: true };
  return validatePressure(values, describePair(cells));
}
