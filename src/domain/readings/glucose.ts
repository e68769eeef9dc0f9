import type { NumberRange } from '../numbers';
import { roundHalfUp } from '../numbers';
import type { GlucoseUnit } from '../settings';

import type { GlucoseRange, MealContext } from './types';

const MG_DL_PER_MMOL_L = 18.016;

/** Input is validated in the unit entered: 1.1 mmol/L is accepted although it is 19.8 mg/dL. */
export const GLUCOSE_LIMITS: Record<GlucoseUnit, NumberRange> = {
  mgDl: { min: 20, max: 600 },
  mmolL: { min: 1.1, max: 33.3 },
};
export const GLUCOSE_FRACTION_DIGITS: Record<GlucoseUnit, number> = { mgDl: 0, mmolL: 1 };

export const LOW_GLUCOSE_MG_DL = 70;
export const VERY_LOW_GLUCOSE_MG_DL = 54;

/** The lowest whole mg/dL value of each range above normal. */
export const GLUCOSE_THRESHOLDS = {
  fasting: { prediabetes: 100, high: 126 },
  nonFasting: { prediabetes: 140, high: 200 },
} as const;
export type GlucoseScale = keyof typeof GLUCOSE_THRESHOLDS;

export function convertToMgDl(value: number, unit: GlucoseUnit): number {
  return unit === 'mmolL' ? value * MG_DL_PER_MMOL_L : value;
}

export function convertFromMgDl(valueMgDl: number, unit: GlucoseUnit): number {
  return unit === 'mmolL' ? valueMgDl / MG_DL_PER_MMOL_L : valueMgDl;
}

export function getGlucoseScale(context: MealContext): GlucoseScale {
  return context === 'fasting' ? 'fasting' : 'nonFasting';
}

export function classifyGlucoseOnScale(valueMgDl: number, scale: GlucoseScale): GlucoseRange {
  const wholeMgDl = roundHalfUp(valueMgDl);
  if (wholeMgDl < LOW_GLUCOSE_MG_DL) return 'low';
  if (wholeMgDl >= GLUCOSE_THRESHOLDS[scale].high) return 'high';
  return wholeMgDl >= GLUCOSE_THRESHOLDS[scale].prediabetes ? 'prediabetes' : 'normal';
}

/** Without a context, returns a range only where both scales agree. */
export function classifyGlucose(
  valueMgDl: number,
  context: MealContext | null,
): GlucoseRange | null {
  if (context !== null) return classifyGlucoseOnScale(valueMgDl, getGlucoseScale(context));
  const fastingRange = classifyGlucoseOnScale(valueMgDl, 'fasting');
  return fastingRange === classifyGlucoseOnScale(valueMgDl, 'nonFasting') ? fastingRange : null;
}
