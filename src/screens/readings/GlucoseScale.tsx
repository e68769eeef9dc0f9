import type { ReactElement } from 'react';

import { CategoryScale } from '../../components/readings/CategoryScale';
import type { ScaleSelection } from '../../components/readings/CategoryScale';
import {
  classifyGlucose,
  convertFromMgDl,
  getGlucoseScale,
  GLUCOSE_FRACTION_DIGITS,
  GLUCOSE_THRESHOLDS,
  LOW_GLUCOSE_MG_DL,
} from '../../domain/readings/glucose';
import { GLUCOSE_RANGES } from '../../domain/readings/types';
import type { GlucoseRange, MealContext } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { GLUCOSE_RANGE_COLORS } from '../../i18n/metrics/glucose';

import { formatBounds } from './formatBounds';

const SCALE_COLORS = GLUCOSE_RANGES.map((range) => GLUCOSE_RANGE_COLORS[range]);

/** Without a context, the thresholds of the values on which both scales agree. */
const SHARED_THRESHOLDS = {
  prediabetes: GLUCOSE_THRESHOLDS.fasting.prediabetes,
  high: GLUCOSE_THRESHOLDS.nonFasting.high,
};

function getSelection(
  range: GlucoseRange,
  context: MealContext | null,
  formatter: Formatter,
): ScaleSelection {
  const { t, glucoseUnit } = formatter;
  const index = GLUCOSE_RANGES.indexOf(range);
  const { prediabetes, high } = context
    ? GLUCOSE_THRESHOLDS[getGlucoseScale(context)]
    : SHARED_THRESHOLDS;
  const thresholds = [LOW_GLUCOSE_MG_DL, prediabetes, high].map((valueMgDl) =>
    convertFromMgDl(valueMgDl, glucoseUnit),
  );
  return {
    index,
    label: t(`readings.glucoseRange.${range}`),
    color: GLUCOSE_RANGE_COLORS[range],
    boundsText: formatBounds(thresholds, index, GLUCOSE_FRACTION_DIGITS[glucoseUnit], formatter),
  };
}

interface GlucoseScaleProps {
  valueMgDl: number | null;
  context: MealContext | null;
}

export function GlucoseScale({ valueMgDl, context }: GlucoseScaleProps): ReactElement {
  const formatter = useFormatter();
  const range = valueMgDl === null ? null : classifyGlucose(valueMgDl, context);
  const placeholderKey = valueMgDl === null ? 'glucose' : 'mealContext';
  return (
    <CategoryScale
      colors={SCALE_COLORS}
      selection={range && getSelection(range, context, formatter)}
      placeholder={formatter.t(`forms.placeholder.${placeholderKey}`)}
    />
  );
}
