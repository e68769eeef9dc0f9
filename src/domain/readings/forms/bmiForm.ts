import { z } from 'zod';

import { roundHalfUp } from '../../numbers';
import type { NumberRange } from '../../numbers';
import type { UnitSystem } from '../../settings';
import {
  calculateBmi,
  classifyBmi,
  CM_PER_INCH,
  convertToKg,
  convertToPounds,
  HEIGHT_LIMITS_CM,
  INCHES_PER_FOOT,
  WEIGHT_LIMITS_KG,
} from '../bmi';
import type { BMIEntry } from '../types';

import type { Measurement } from './buildReading';
import { allowBlank, createIntegerSchema, decimalSchema, INPUT_ERRORS } from './numberInput';
import { createQuantitySchema } from './quantity';
import type { InputUnit } from './quantity';

const INCH_FRACTION_DIGITS = 2;
const INCH_TOLERANCE = 1e-6;

/** Only the fields of the selected unit system are read. */
export interface BmiValues {
  height: { cm: string; feet: string; inches: string };
  weight: { kg: string; lb: string };
}

/** The selected unit system, and the unrounded values that its inputs were filled from. */
export interface BmiBaseline {
  units: UnitSystem;
  heightCm?: number;
  weightKg?: number;
}

/** Rounds inward, so that every value within the result is also within the metric limits. */
function narrowLimits(min: number, max: number, fractionDigits: number): NumberRange {
  const factor = 10 ** fractionDigits;
  return { min: Math.ceil(min * factor) / factor, max: Math.floor(max * factor) / factor };
}

function createMetricUnit(limits: NumberRange): InputUnit {
  return {
    limits,
    toStoredValue: (value) => value,
    toEnteredValue: (value) => roundHalfUp(value, 1),
  };
}

/** Keeps a fraction that was entered in inches (70.5), and rounds one from a conversion. */
function convertToEnteredInches(heightCm: number): number {
  const inches = heightCm / CM_PER_INCH;
  const fractionalInches = roundHalfUp(inches, INCH_FRACTION_DIGITS);
  return Math.abs(inches - fractionalInches) < INCH_TOLERANCE
    ? fractionalInches
    : roundHalfUp(inches);
}

/** The imperial unit is the total in inches. */
export const HEIGHT_UNITS: Record<UnitSystem, InputUnit> = {
  metric: createMetricUnit(HEIGHT_LIMITS_CM),
  imperial: {
    limits: narrowLimits(HEIGHT_LIMITS_CM.min / CM_PER_INCH, HEIGHT_LIMITS_CM.max / CM_PER_INCH, 0),
    toStoredValue: (inches) => inches * CM_PER_INCH,
    toEnteredValue: convertToEnteredInches,
  },
};

export const WEIGHT_UNITS: Record<UnitSystem, InputUnit> = {
  metric: createMetricUnit(WEIGHT_LIMITS_KG),
  imperial: {
    limits: narrowLimits(
      convertToPounds(WEIGHT_LIMITS_KG.min),
      convertToPounds(WEIGHT_LIMITS_KG.max),
      1,
    ),
    toStoredValue: convertToKg,
    toEnteredValue: (weightKg) => roundHalfUp(convertToPounds(weightKg), 1),
  },
};

export const FEET_LIMITS: NumberRange = {
  min: Math.floor(HEIGHT_UNITS.imperial.limits.min / INCHES_PER_FOOT),
  max: Math.floor(HEIGHT_UNITS.imperial.limits.max / INCHES_PER_FOOT),
};

const heightTextSchema = z.object({ cm: z.string(), feet: z.string(), inches: z.string() });
const weightTextSchema = z.object({ kg: z.string(), lb: z.string() });

const totalInchesSchema = heightTextSchema
  .extend({
    feet: createIntegerSchema(FEET_LIMITS),
    inches: allowBlank(
      decimalSchema.refine((inches) => inches < INCHES_PER_FOOT, INPUT_ERRORS.malformed),
    ),
  })
  .transform(({ feet, inches }) =>
    roundHalfUp(feet * INCHES_PER_FOOT + (inches ?? 0), INCH_FRACTION_DIGITS),
  );

/** Yields centimetres. */
function createHeightSchema({
  units,
  heightCm,
}: BmiBaseline): z.ZodType<number, BmiValues['height']> {
  if (units === 'imperial') {
    return createQuantitySchema(totalInchesSchema, HEIGHT_UNITS.imperial, heightCm, ['inches']);
  }
  return heightTextSchema
    .extend({ cm: createQuantitySchema(decimalSchema, HEIGHT_UNITS.metric, heightCm) })
    .transform(({ cm }) => cm);
}

/** Yields kilograms. */
function createWeightSchema({
  units,
  weightKg,
}: BmiBaseline): z.ZodType<number, BmiValues['weight']> {
  const valueSchema = createQuantitySchema(decimalSchema, WEIGHT_UNITS[units], weightKg);
  return units === 'imperial'
    ? weightTextSchema.extend({ lb: valueSchema }).transform(({ lb }) => lb)
    : weightTextSchema.extend({ kg: valueSchema }).transform(({ kg }) => kg);
}

export function createBmiSchema(
  baseline: BmiBaseline,
  storedEntry?: BMIEntry,
): z.ZodType<Measurement<BMIEntry>, BmiValues> {
  return z
    .object({ height: createHeightSchema(baseline), weight: createWeightSchema(baseline) })
    .transform(({ height: heightCm, weight: weightKg }) => {
      const bmi = calculateBmi(heightCm, weightKg);
      const isUnchanged = heightCm === storedEntry?.heightCm && weightKg === storedEntry.weightKg;
      const inputUnits = isUnchanged ? storedEntry.inputUnits : baseline.units;
      return { heightCm, weightKg, bmi, category: classifyBmi(bmi), inputUnits };
    });
}

/** Carries the valid values over to another unit system, unrounded. */
export function changeBmiUnits(
  baseline: BmiBaseline,
  values: BmiValues,
  units: UnitSystem,
): BmiBaseline {
  return {
    units,
    heightCm: createHeightSchema(baseline).safeParse(values.height).data,
    weightKg: createWeightSchema(baseline).safeParse(values.weight).data,
  };
}

/** Fills the inputs of both unit systems. */
export function getBmiValues(
  { heightCm, weightKg }: BmiBaseline,
  formatNumber: (value: number, fractionDigits: number) => string,
): BmiValues {
  const formatInput = (value: number): string =>
    formatNumber(value, String(value).split('.')[1]?.length ?? 0);

  const values = { height: { cm: '', feet: '', inches: '' }, weight: { kg: '', lb: '' } };
  if (heightCm !== undefined) {
    const totalInches = HEIGHT_UNITS.imperial.toEnteredValue(heightCm);
    values.height = {
      cm: formatInput(HEIGHT_UNITS.metric.toEnteredValue(heightCm)),
      feet: formatInput(Math.floor(totalInches / INCHES_PER_FOOT)),
      inches: formatInput(roundHalfUp(totalInches % INCHES_PER_FOOT, INCH_FRACTION_DIGITS)),
    };
  }
  if (weightKg !== undefined) {
    values.weight = {
      kg: formatInput(WEIGHT_UNITS.metric.toEnteredValue(weightKg)),
      lb: formatInput(WEIGHT_UNITS.imperial.toEnteredValue(weightKg)),
    };
  }
  return values;
}
