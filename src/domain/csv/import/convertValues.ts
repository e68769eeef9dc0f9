import { isWithinRange, roundHalfUp } from '../../numbers';
import type { NumberRange } from '../../numbers';
import { convertToKg, WEIGHT_LIMITS_KG } from '../../readings/bmi';
import { convertToMgDl, GLUCOSE_LIMITS } from '../../readings/glucose';
import { POUNDS_PER_STONE } from '../cells/quantity';
import type { Quantity } from '../cells/quantity';
import type { ImportedGlucoseUnit, Unit } from '../vocabulary/unitTerms';

import { convertToMmHg, validatePressure } from './pressureValues';
import type {
  DraftValues,
  EntryValues,
  GlucoseValues,
  ImportAnswers,
  Problem,
  UnconvertedValues,
  WeightValues,
} from './types';

const MG_DL_PER_G_L = 100;
/** Covers both units' limits: 1.1 mmol/L is 19.8 mg/dL. */
const GLUCOSE_LIMITS_MG_DL: NumberRange = {
  min: convertToMgDl(GLUCOSE_LIMITS.mmolL.min, 'mmolL'),
  max: GLUCOSE_LIMITS.mgDl.max,
};
/** Below this a column is as likely to be in g/L, the French unit, as in mmol/L. */
const MIN_TYPICAL_MMOL_L = 3.5;
/** How far rounding can separate one value written in two units: 0.05 mmol/L plus 0.5 mg/dL. */
const TOLERANCE = { glucose: 1.5, bmi: 0.5 };

/** Returns the only unit that the values of a whole column allow, or null. */
export function inferGlucoseUnit(values: readonly number[]): ImportedGlucoseUnit | null {
  const isMost = (isMatch: (value: number) => boolean): boolean =>
    values.filter(isMatch).length * 2 > values.length;
  const isOnlyMgDl = (value: number): boolean => value > GLUCOSE_LIMITS.mmolL.max;
  const isBelowMgDl = (value: number): boolean => value < GLUCOSE_LIMITS.mgDl.min;
  if (!values.some(isBelowMgDl)) return isMost(isOnlyMgDl) ? 'mgDl' : null;
  if (values.some(isOnlyMgDl)) return null;
  return isMost((value) => value >= MIN_TYPICAL_MMOL_L && isBelowMgDl(value)) ? 'mmolL' : null;
}

/** Converts to mg/dL or kg. */
function convertToStoredUnit(value: number, unit: Unit | undefined): number {
  switch (unit) {
    case 'mmolL':
      return convertToMgDl(value, unit);
    case 'gL':
      return roundHalfUp(value * MG_DL_PER_G_L, 6);
    case 'lb':
      return convertToKg(value);
    case 'st':
      return convertToKg(value * POUNDS_PER_STONE);
    default:
      return value;
  }
}

function describeQuantities(quantities: readonly Quantity[]): string {
  return quantities.map(({ value }) => value).join(' / ');
}

function convertQuantities(
  values: UnconvertedValues,
  units: ImportAnswers,
): GlucoseValues | WeightValues | Problem {
  const { metric, quantities } = values;
  const defaultUnit = metric === 'glucose' ? units.glucoseUnit : units.weightUnit;
  // 12.5 is written for 12 st 7 lb and for 12 st 5 lb; only a second unit settles which.
  if (
    quantities.every(
      ({ value, unit }) => (unit ?? defaultUnit) === 'st' && !Number.isInteger(value),
    )
  ) {
    return { reason: 'decimalStones', text: describeQuantities(quantities) };
  }
  const storedValues = quantities.map(({ value, unit }) =>
    convertToStoredUnit(value, unit ?? defaultUnit),
  );
  // The stored unit needs no conversion, so it is the exact one of two.
  const exactIndex = Math.max(
    0,
    quantities.findIndex(({ unit }) => unit === 'mgDl' || unit === 'kg'),
  );
  const value = storedValues[exactIndex] ?? 0;
  if (storedValues.some((otherValue) => Math.abs(otherValue - value) > TOLERANCE[metric])) {
    return { reason: 'conflictingValues', text: describeQuantities(quantities) };
  }
  if (!isWithinRange(value, metric === 'glucose' ? GLUCOSE_LIMITS_MG_DL : WEIGHT_LIMITS_KG)) {
    return { reason: 'outOfLimits', text: describeQuantities(quantities) };
  }
  if (values.metric === 'glucose')
    return { metric: 'glucose', valueMgDl: value, context: values.context };
  const unit = quantities[exactIndex]?.unit ?? defaultUnit;
  const inputUnits = values.inputUnits ?? (unit === 'kg' ? 'metric' : 'imperial');
  return { metric: 'bmi', weightKg: value, heightCm: values.heightCm, inputUnits };
}

export function convertValues(values: DraftValues, units: ImportAnswers): EntryValues | Problem {
  if ('quantities' in values) return convertQuantities(values, units);
  if (!('isScaled' in values)) return values;
  const { isScaled: _isScaled, ...scaledValues } = values;
  const pressures = units.pressureUnit && convertToMmHg(values, units.pressureUnit);
  return validatePressure(
    { ...scaledValues, ...pressures },
    `${values.systolic}/${values.diastolic}`,
  );
}
