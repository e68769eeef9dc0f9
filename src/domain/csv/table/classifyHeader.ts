import * as terms from '../vocabulary/headerTerms';
import { parseMealContext } from '../vocabulary/mealTerms';
import { toWords } from '../vocabulary/terms';
import { findUnit, isGlucoseUnit, isWeightUnit, parseUnit } from '../vocabulary/unitTerms';
import type { Unit } from '../vocabulary/unitTerms';

import type { ColumnRole } from './types';

/** upper and lower become systolic and diastolic when a table has both. */
export type HeaderRole = ColumnRole | 'upper' | 'lower';

const MAX_HEADER_LENGTH = 120;
/** A namespace such as `com.vendor.blood_pressure.`, and hours that would read as heart rate. */
const NOISE_PATTERN = /^(?:[a-z_]{3,}\.){2,}(?=[a-z])|\(hrs?\)/;
const GRAMS_PATTERN = /[([][gг][)\]]/;

export function getRoleOfUnit(unit: Unit | null): ColumnRole | null {
  if (isGlucoseUnit(unit)) return 'glucose';
  if (isWeightUnit(unit)) return 'weight';
  if (unit === 'mmHg') return 'bloodPressure';
  return unit === 'bpm' ? 'pulse' : null;
}

function classifyPressure(words: string): HeaderRole | null {
  const isUpper = terms.UPPER_TERMS.test(words) || terms.MAXIMUM_TERMS.test(words);
  const isLower = terms.LOWER_TERMS.test(words) || terms.MINIMUM_TERMS.test(words);
  if (isUpper === isLower) return 'bloodPressure';
  return isUpper ? 'upper' : 'lower';
}

function classifyMeasurement(words: string, header: string): HeaderRole | null {
  const isSystolic = terms.SYSTOLIC_TERMS.test(words);
  const isDiastolic = terms.DIASTOLIC_TERMS.test(words);
  if (isSystolic) return isDiastolic ? 'bloodPressure' : 'systolic';

  // `min` after a slash or a preposition is the minute of a pulse unit.
  const isExtreme =
    terms.MAXIMUM_TERMS.test(words) ||
    terms.MINIMUM_TERMS.test(
      toWords(header.replace(/(?:\/|per|pro|par|por|al) ?min|min[-⁻]/gi, '')),
    );
  if (terms.GLUCOSE_TERMS.test(words)) return isExtreme ? 'ignored' : 'glucose';
  if (terms.WEIGHT_TERMS.test(words)) return isExtreme ? 'ignored' : 'weight';
  if (terms.PULSE_TERMS.test(words)) {
    // With a pressure term it is the pulse pressure, or `BP/pulse` in one cell.
    if (terms.PRESSURE_TERMS.test(words)) return header.includes('/') ? 'bloodPressure' : 'ignored';
    return isExtreme ? 'ignored' : 'pulse';
  }
  if (isDiastolic) return 'diastolic';
  if (terms.PRESSURE_TERMS.test(words)) return classifyPressure(words);
  if (terms.UPPER_TERMS.test(words)) return 'upper';
  return terms.LOWER_TERMS.test(words) ? 'lower' : null;
}

/** Returns what a header says that its column holds: null if unknown, ignored if unrelated. */
export function classifyHeader(header: string): HeaderRole | null {
  const words = header.length > MAX_HEADER_LENGTH ? '' : toWords(header.replace(NOISE_PATTERN, ''));
  if (words === '') return null;
  if (GRAMS_PATTERN.test(header)) return 'ignored';
  if (terms.TIME_ZONE_TERMS.test(words)) return 'timeZone';
  if (terms.PERSON_HEADER_PATTERN.test(words)) return 'person';
  if (terms.CONTROL_TERMS.test(words)) return 'controlFlag';
  if (terms.NOTE_TERMS.test(words)) return 'note';
  if (terms.DERIVED_TERMS.test(words) || terms.UNRELATED_TERMS.test(words)) return 'ignored';

  const unit = findUnit(header);
  if (terms.UNIT_TERMS.test(words) && unit === null) return 'unit';
  const measurementRole = classifyMeasurement(words, header);
  if (measurementRole) return measurementRole;
  if (terms.DATE_TERMS.test(words)) return 'date';
  if (terms.TIME_TERMS.test(words)) return terms.MEDICATION_TERMS.test(words) ? 'ignored' : 'time';
  if (terms.HEIGHT_TERMS.test(words)) return unit === 'cm' ? 'height' : 'ignored';
  if (parseMealContext(header) !== null) return 'mealFlag';
  if (terms.TYPE_TERMS.test(words)) return 'type';
  if (terms.VALUE_TERMS.test(words)) return getRoleOfUnit(unit) ?? 'value';
  if (terms.MEAL_TERMS.test(words)) return 'mealContext';
  // Beside an unknown word a unit proves nothing: cholesterol is also in mg/dL.
  return getRoleOfUnit(parseUnit(header));
}
