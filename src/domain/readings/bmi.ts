import type { NumberRange } from '../numbers';
import { roundHalfUp } from '../numbers';

import type { BMICategory } from './types';

export const CM_PER_INCH = 2.54;
const KG_PER_POUND = 0.45359;
export const INCHES_PER_FOOT = 12;

export const HEIGHT_LIMITS_CM: NumberRange = { min: 50, max: 250 };
export const WEIGHT_LIMITS_KG: NumberRange = { min: 10, max: 350 };

/** The lowest one-decimal BMI of each category above underweight. */
export const BMI_THRESHOLDS = { normal: 18.5, over: 25, obese: 30 } as const;

export interface ImperialHeight {
  feet: number;
  inches: number;
}

export function calculateBmi(heightCm: number, weightKg: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

export function classifyBmi(bmi: number): BMICategory {
  const displayedBmi = roundHalfUp(bmi, 1);
  if (displayedBmi >= BMI_THRESHOLDS.obese) return 'obese';
  if (displayedBmi >= BMI_THRESHOLDS.over) return 'over';
  return displayedBmi >= BMI_THRESHOLDS.normal ? 'normal' : 'under';
}

/** Rounds to whole inches before splitting, so that 182 cm is 6 ft 0 in and not 5 ft 12 in. */
export function convertToImperialHeight(heightCm: number): ImperialHeight {
  const totalInches = roundHalfUp(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertToKg(weightLb: number): number {
  return weightLb * KG_PER_POUND;
}

export function convertToPounds(weightKg: number): number {
  return weightKg / KG_PER_POUND;
}
