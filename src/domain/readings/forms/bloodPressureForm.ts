import { z } from 'zod';

import { listPartitionKeys } from '../../partitions';
import type { Partitions } from '../../partitions';
import { classifyBloodPressure, DIASTOLIC_LIMITS, SYSTOLIC_LIMITS } from '../bloodPressure';
import type { BloodPressure } from '../bloodPressure';
import { ENTERED_PULSE_LIMITS } from '../pulse';
import { ARMS, MOODS, POSITIONS } from '../types';
import type { BPReading } from '../types';

import type { Measurement } from './buildReading';
import { allowBlank, createIntegerSchema, INPUT_ERRORS } from './numberInput';

const pressureSchema = z
  .object({
    systolic: createIntegerSchema(SYSTOLIC_LIMITS),
    diastolic: createIntegerSchema(DIASTOLIC_LIMITS),
  })
  .refine(({ systolic, diastolic }) => systolic > diastolic, {
    path: ['diastolic'],
    error: INPUT_ERRORS.pressureOrder,
    when: ({ issues }) => issues.length === 0,
  });

const contextSchema = z.object({
  pulse: allowBlank(createIntegerSchema(ENTERED_PULSE_LIMITS)),
  position: z.enum(POSITIONS).nullable(),
  arm: z.enum(ARMS).nullable(),
  mood: z.enum(MOODS).nullable(),
});

export const bloodPressureSchema = pressureSchema
  .and(contextSchema)
  .transform((values): Measurement<BPReading> => ({
    ...values,
    category: classifyBloodPressure(values),
  }));

export type BloodPressureValues = z.input<typeof bloodPressureSchema>;

/** Returns null unless both numbers are valid and in order. */
export function parsePressure(systolic: string, diastolic: string): BloodPressure | null {
  return pressureSchema.safeParse({ systolic, diastolic }).data ?? null;
}

/** Skips imported readings, whose position and arm are null. */
function findLastUsed<TKey extends 'position' | 'arm'>(
  partitions: Partitions<BPReading>,
  key: TKey,
): BPReading[TKey] | undefined {
  for (const partitionKey of listPartitionKeys(partitions).reverse()) {
    const reading = partitions[partitionKey]?.filter((record) => record[key] !== null).at(-1);
    if (reading) return reading[key];
  }
  return undefined;
}

export function getNewBloodPressureValues(partitions: Partitions<BPReading>): BloodPressureValues {
  return {
    systolic: '',
    diastolic: '',
    pulse: '',
    position: findLastUsed(partitions, 'position') ?? 'sitting',
    arm: findLastUsed(partitions, 'arm') ?? 'left',
    mood: null,
  };
}

export function getStoredBloodPressureValues(reading: BPReading): BloodPressureValues {
  return {
    systolic: String(reading.systolic),
    diastolic: String(reading.diastolic),
    pulse: String(reading.pulse ?? ''),
    position: reading.position,
    arm: reading.arm,
    mood: reading.mood,
  };
}
