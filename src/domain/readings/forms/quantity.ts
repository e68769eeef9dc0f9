import type { z } from 'zod';

import { isWithinRange } from '../../numbers';
import type { NumberRange } from '../../numbers';

import { INPUT_ERRORS } from './numberInput';

/** A unit in which a value is entered, and its relation to the unit in which it is stored. */
export interface InputUnit {
  /** In this unit, exactly as the error message states them. */
  limits: NumberRange;
  toStoredValue: (enteredValue: number) => number;
  /** Rounds to the precision that the input displays. */
  toEnteredValue: (storedValue: number) => number;
}

/**
 * Validates a number in the unit entered and yields it in the stored unit. While the number is
 * still the rounded form of exactValue, yields exactValue, so opening a form never rounds it.
 */
export function createQuantitySchema<TInput>(
  numberSchema: z.ZodType<number, TInput>,
  unit: InputUnit,
  exactValue: number | undefined,
  errorPath: string[] = [],
): z.ZodType<number, TInput> {
  const getUnchangedValue = (value: number): number | undefined =>
    exactValue !== undefined && value === unit.toEnteredValue(exactValue) ? exactValue : undefined;

  return numberSchema
    .refine(
      (value) => getUnchangedValue(value) !== undefined || isWithinRange(value, unit.limits),
      {
        error: INPUT_ERRORS.outOfRange,
        path: errorPath,
        when: ({ issues }) => issues.length === 0,
      },
    )
    .transform((value) => getUnchangedValue(value) ?? unit.toStoredValue(value));
}
