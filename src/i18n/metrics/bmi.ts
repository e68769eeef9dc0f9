import { roundHalfUp } from '../../domain/numbers';
import {
  BMI_THRESHOLDS,
  classifyBmi,
  convertToImperialHeight,
  convertToPounds,
} from '../../domain/readings/bmi';
import type { BMICategory, BMIEntry } from '../../domain/readings/types';
import { METRIC_COLORS, STATUS_COLORS } from '../../theme/colors';
import type { Formatter } from '../formatter';

import type { MetricDefinitionFactory, Status } from './types';

export const BMI_CATEGORY_COLORS: Record<BMICategory, string> = {
  under: STATUS_COLORS.low,
  normal: STATUS_COLORS.normal,
  over: STATUS_COLORS.elevated,
  obese: STATUS_COLORS.high,
};

function toDisplayWeight(weightKg: number, { unitSystem }: Formatter): number {
  return roundHalfUp(unitSystem === 'metric' ? weightKg : convertToPounds(weightKg), 1);
}

function appendWeightUnit(text: string, { t, unitSystem }: Formatter): string {
  return `${text}\u00A0${t(unitSystem === 'metric' ? 'readings.unit.kg' : 'readings.unit.lb')}`;
}

/** `81.6 kg` or `180.0 lb`. */
function formatWeight(weightKg: number, formatter: Formatter): string {
  return appendWeightUnit(
    formatter.formatNumber(toDisplayWeight(weightKg, formatter), 1),
    formatter,
  );
}

/** `178 cm` or `5 ft 10 in`. */
export function formatHeight(heightCm: number, { t, formatNumber, unitSystem }: Formatter): string {
  if (unitSystem === 'metric') {
    const fractionDigits = Number.isInteger(roundHalfUp(heightCm, 1)) ? 0 : 1;
    return `${formatNumber(heightCm, fractionDigits)}\u00A0${t('readings.unit.cm')}`;
  }
  const { feet, inches } = convertToImperialHeight(heightCm);
  return [feet, t('readings.unit.ft'), inches, t('readings.unit.in')].join('\u00A0');
}

/** Subtracts the displayed weights, so that the change agrees with the list. */
function formatWeightChange(first: BMIEntry, last: BMIEntry, formatter: Formatter): string {
  const change =
    toDisplayWeight(last.weightKg, formatter) - toDisplayWeight(first.weightKg, formatter);
  return appendWeightUnit(formatter.formatSignedNumber(change, 1), formatter);
}

export const defineBmi: MetricDefinitionFactory<BMIEntry> = (formatter) => {
  const { t, formatNumber } = formatter;
  const name = t('readings.metric.bmi');
  const toStatus = (category: BMICategory): Status => ({
    label: t(`readings.bmiCategory.${category}`),
    color: BMI_CATEGORY_COLORS[category],
  });

  return {
    name,
    icon: 'scale',
    color: METRIC_COLORS.bmi,
    series: [{ label: name, color: METRIC_COLORS.bmi }],
    unit: '',
    fractionDigits: 1,
    toDisplayValue: (value) => value,
    thresholds: Object.values(BMI_THRESHOLDS),
    minSpan: 3,
    formatValues: ([bmi = 0]) => formatNumber(bmi, 1),
    getStatus: ({ category }) => toStatus(category),
    getAverageStatus: ([bmi = 0]) => toStatus(classifyBmi(bmi)),
    listDetails: ({ weightKg, heightCm }) => [
      formatWeight(weightKg, formatter),
      formatHeight(heightCm, formatter),
    ],
    listBreakdowns: (entries) => {
      const [first] = entries;
      const last = entries.at(-1);
      return [
        { label: t('readings.weight'), text: last ? formatWeight(last.weightKg, formatter) : null },
        {
          label: t('readings.weightChange'),
          text: first && last && first !== last ? formatWeightChange(first, last, formatter) : null,
        },
      ];
    },
  };
};
