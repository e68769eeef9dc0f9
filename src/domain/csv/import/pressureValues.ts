import { isWithinRange, roundHalfUp } from '../../numbers';
import { DIASTOLIC_LIMITS, SYSTOLIC_LIMITS } from '../../readings/bloodPressure';
import type { ScaledPressureUnit } from '../vocabulary/unitTerms';

import type { Pressures, PressureValues, Problem } from './types';

const MM_HG_PER_UNIT: Record<ScaledPressureUnit, number> = { cmHg: 10, kPa: 7.50062 };
/** The highest accepted systolic pressure, 260 mmHg, is 34.7 kPa. */
export const MAX_SCALED_PRESSURE = 35;

export function convertToMmHg(pressures: Pressures, unit: ScaledPressureUnit): Pressures {
  return {
    systolic: roundHalfUp(pressures.systolic * MM_HG_PER_UNIT[unit]),
    diastolic: roundHalfUp(pressures.diastolic * MM_HG_PER_UNIT[unit]),
  };
}

/** Applies the form's rules to values in mmHg. The text is what a problem quotes. */
export function validatePressure(values: PressureValues, text: string): PressureValues | Problem {
  const systolic = roundHalfUp(values.systolic);
  const diastolic = roundHalfUp(values.diastolic);
  if (!isWithinRange(systolic, SYSTOLIC_LIMITS) || !isWithinRange(diastolic, DIASTOLIC_LIMITS)) {
    return { reason: 'outOfLimits', text };
  }
  if (systolic <= diastolic) return { reason: 'systolicNotAboveDiastolic', text };
  return { ...values, systolic, diastolic };
}
