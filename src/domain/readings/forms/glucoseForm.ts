import { z } from 'zod';

import { roundHalfUp } from '../../numbers';
import type { GlucoseUnit } from '../../settings';
import {
  classifyGlucose,
  convertFromMgDl,
  convertToMgDl,
  GLUCOSE_FRACTION_DIGITS,
  GLUCOSE_LIMITS,
} from '../glucose';
import { MEAL_CONTEXTS } from '../types';
import type { GlucoseReading, MealContext } from '../types';

import type { Measurement } from './buildReading';
import { decimalSchema, INPUT_ERRORS } from './numberInput';
import { createQuantitySchema } from './quantity';

export interface GlucoseValues {
  value: string;
  context: MealContext | null;
}

/** Yields mg/dL. */
export function createGlucoseValueSchema(
  unit: GlucoseUnit,
  storedReading?: GlucoseReading,
): z.ZodType<number, string> {
  return createQuantitySchema(
    decimalSchema,
    {
      limits: GLUCOSE_LIMITS[unit],
      toStoredValue: (value) => convertToMgDl(value, unit),
      toEnteredValue: (valueMgDl) =>
        roundHalfUp(convertFromMgDl(valueMgDl, unit), GLUCOSE_FRACTION_DIGITS[unit]),
    },
    storedReading?.valueMgDl,
  );
}

/** The meal context is required, except on an imported reading that never had one. */
export function createGlucoseSchema(
  unit: GlucoseUnit,
  storedReading?: GlucoseReading,
): z.ZodType<Measurement<GlucoseReading>, GlucoseValues> {
  return z
    .object({
      value: createGlucoseValueSchema(unit, storedReading),
      context: z
        .enum(MEAL_CONTEXTS)
        .nullable()
        .refine(
          (context) => context !== null || storedReading?.context === null,
          INPUT_ERRORS.required,
        ),
    })
    .transform(({ value, context }) => ({
      valueMgDl: value,
      context,
      range: classifyGlucose(value, context),
    }));
}
