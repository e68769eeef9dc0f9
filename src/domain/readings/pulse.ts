import type { NumberRange } from '../numbers';
import { roundHalfUp } from '../numbers';

import type { PulseTag } from './types';

export type PulseLevel = 'low' | 'typical' | 'high' | 'afterExercise';

/** Accepted for a pulse that is typed or imported, alone or with a blood pressure reading. */
export const ENTERED_PULSE_LIMITS: NumberRange = { min: 30, max: 250 };
export const TYPICAL_PULSE_RANGE: NumberRange = { min: 60, max: 100 };

export function classifyPulse(bpm: number, tag: PulseTag | null): PulseLevel {
  if (tag === 'exercise') return 'afterExercise';
  const displayedBpm = roundHalfUp(bpm);
  if (displayedBpm < TYPICAL_PULSE_RANGE.min) return 'low';
  return displayedBpm > TYPICAL_PULSE_RANGE.max ? 'high' : 'typical';
}
