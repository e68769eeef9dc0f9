import { roundHalfUp } from '../numbers';

import { getDisplayedBPCategory } from './bloodPressure';
import type { BloodPressure } from './bloodPressure';
import { LOW_GLUCOSE_MG_DL, VERY_LOW_GLUCOSE_MG_DL } from './glucose';
import type { Metric, ReadingByMetric } from './types';

export type CareAdvice = 'crisis' | 'lowPressure' | 'lowGlucose' | 'veryLowGlucose';

export function getPressureAdvice(pressure: BloodPressure): CareAdvice | null {
  const category = getDisplayedBPCategory(pressure);
  if (category === 'crisis') return 'crisis';
  return category === 'low' ? 'lowPressure' : null;
}

export function getGlucoseAdvice(valueMgDl: number): CareAdvice | null {
  const wholeMgDl = roundHalfUp(valueMgDl);
  if (wholeMgDl < VERY_LOW_GLUCOSE_MG_DL) return 'veryLowGlucose';
  return wholeMgDl < LOW_GLUCOSE_MG_DL ? 'lowGlucose' : null;
}

const ADVICE_RULES: {
  [TMetric in Metric]: (reading: ReadingByMetric[TMetric]) => CareAdvice | null;
} = {
  bloodPressure: getPressureAdvice,
  glucose: ({ valueMgDl }) => getGlucoseAdvice(valueMgDl),
  pulse: () => null,
  bmi: () => null,
};

export function getCareAdvice<TMetric extends Metric>(
  metric: TMetric,
  reading: ReadingByMetric[TMetric],
): CareAdvice | null {
  return ADVICE_RULES[metric](reading);
}
