import { roundHalfUp } from '../numbers';
import type { BloodPressure } from '../readings/bloodPressure';
import { calculateStatistics } from '../readings/statistics';
import type { Statistics } from '../readings/statistics';
import type { HomeGuideline } from '../settings';

import type { GridDay } from './grid';

/** The fewest readings after day 1 that give a result. */
export const MIN_RESULT_READING_COUNT = 12;

export const HOME_THRESHOLDS: Record<HomeGuideline, BloodPressure> = {
  accAha: { systolic: 130, diastolic: 80 },
  eshNiceJsh: { systolic: 135, diastolic: 85 },
};

export interface PlanAverages {
  type: 'averages';
  readingCount: number;
  overall: Statistics;
  /** Null when the day part has no reading after day 1. */
  morning: Statistics | null;
  evening: Statistics | null;
  threshold: BloodPressure;
  /** `atOrAbove` when either value of the displayed overall average reaches the threshold. */
  comparison: 'below' | 'atOrAbove';
}

export type PlanResult = PlanAverages | { type: 'tooFewReadings'; readingCount: number };

/** Leaves out day 1, as the guidelines do, because first readings tend to be higher. */
export function calculatePlanResult(
  grid: readonly GridDay[],
  guideline: HomeGuideline,
): PlanResult {
  const countedDays = grid.slice(1);
  const morningReadings = countedDays.flatMap((day) => day.morning.readings);
  const eveningReadings = countedDays.flatMap((day) => day.evening.readings);
  const overall = calculateStatistics('bloodPressure', [...morningReadings, ...eveningReadings]);
  const readingCount = overall?.count ?? 0;
  if (!overall || readingCount < MIN_RESULT_READING_COUNT) {
    return { type: 'tooFewReadings', readingCount };
  }

  const threshold = HOME_THRESHOLDS[guideline];
  const [systolic = 0, diastolic = 0] = overall.mean.map((mean) => roundHalfUp(mean));
  const isBelow = systolic < threshold.systolic && diastolic < threshold.diastolic;
  return {
    type: 'averages',
    readingCount,
    overall,
    morning: calculateStatistics('bloodPressure', morningReadings),
    evening: calculateStatistics('bloodPressure', eveningReadings),
    threshold,
    comparison: isBelow ? 'below' : 'atOrAbove',
  };
}
