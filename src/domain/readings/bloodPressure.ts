import type { NumberRange } from '../numbers';
import { roundHalfUp } from '../numbers';

import type { BPCategory } from './types';

export interface BloodPressure {
  systolic: number;
  diastolic: number;
}

export const SYSTOLIC_LIMITS: NumberRange = { min: 60, max: 260 };
export const DIASTOLIC_LIMITS: NumberRange = { min: 30, max: 160 };

/** The lowest whole mmHg value of each category on the ACC/AHA scale. */
export const SYSTOLIC_THRESHOLDS = {
  elevated: 120,
  stage1: 130,
  stage2: 140,
  crisis: 181,
} as const;
export const DIASTOLIC_THRESHOLDS = { stage1: 80, stage2: 90, crisis: 121 } as const;

/** A normal reading below either value is displayed as low. */
export const LOW_BP_THRESHOLD: BloodPressure = { systolic: 90, diastolic: 60 };

/** Classifies at whole mmHg, so it also accepts averages. */
export function classifyBloodPressure(pressure: BloodPressure): BPCategory {
  const systolic = roundHalfUp(pressure.systolic);
  const diastolic = roundHalfUp(pressure.diastolic);
  for (const category of ['crisis', 'stage2', 'stage1'] as const) {
    if (systolic >= SYSTOLIC_THRESHOLDS[category] || diastolic >= DIASTOLIC_THRESHOLDS[category]) {
      return category;
    }
  }
  return systolic >= SYSTOLIC_THRESHOLDS.elevated ? 'elevated' : 'normal';
}

/** The stored category, except that a low normal reading is displayed as low. */
export function getDisplayedBPCategory(pressure: BloodPressure): BPCategory | 'low' {
  const category = classifyBloodPressure(pressure);
  const isLow =
    roundHalfUp(pressure.systolic) < LOW_BP_THRESHOLD.systolic ||
    roundHalfUp(pressure.diastolic) < LOW_BP_THRESHOLD.diastolic;
  return category === 'normal' && isLow ? 'low' : category;
}
