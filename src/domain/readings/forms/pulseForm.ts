import { z } from 'zod';

import { ENTERED_PULSE_LIMITS } from '../pulse';
import { PULSE_TAGS } from '../types';
import type { PulseReading, PulseTag } from '../types';

import type { Measurement } from './buildReading';
import { createIntegerSchema } from './numberInput';

export interface PulseValues {
  bpm: string;
  tag: PulseTag | null;
}

export type PulseResult = Pick<PulseReading, 'bpm' | 'durationSec' | 'signalQuality'>;

/** A bpm that differs from originalResult's was not measured by the camera: it is a hand entry. */
export function createPulseSchema(
  originalResult?: PulseResult,
): z.ZodType<Measurement<PulseReading>, PulseValues> {
  return z
    .object({
      bpm: createIntegerSchema(ENTERED_PULSE_LIMITS),
      tag: z.enum(PULSE_TAGS).nullable(),
    })
    .transform(({ bpm, tag }) => {
      if (bpm !== originalResult?.bpm) return { bpm, tag, durationSec: 0, signalQuality: null };
      const { durationSec, signalQuality } = originalResult;
      return { bpm, tag, durationSec, signalQuality };
    });
}
