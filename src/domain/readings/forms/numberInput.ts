import { z } from 'zod';

import { isWithinRange, parseDecimal } from '../../numbers';
import type { NumberRange } from '../../numbers';

/** The schemas' issue messages. The forms translate them, with the limits in the unit entered. */
export const INPUT_ERRORS = {
  malformed: 'malformed',
  outOfRange: 'outOfRange',
  pressureOrder: 'pressureOrder',
  required: 'required',
  future: 'future',
} as const;

export const decimalSchema = z
  .string()
  .transform(parseDecimal)
  .pipe(z.number(INPUT_ERRORS.malformed));

export function createIntegerSchema(limits: NumberRange): z.ZodType<number, string> {
  return decimalSchema
    .refine(Number.isInteger, INPUT_ERRORS.malformed)
    .refine((value) => isWithinRange(value, limits), INPUT_ERRORS.outOfRange);
}

/** Yields null for blank text. */
export function allowBlank(schema: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** True when one more digit would exceed limits.max: 95 and 128 are complete, 12 is not. */
export function isIntegerComplete(text: string, limits: NumberRange): boolean {
  const value = parseDecimal(text);
  return value !== null && value * 10 > limits.max;
}
