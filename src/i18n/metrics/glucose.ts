import {
  classifyGlucoseOnScale,
  convertFromMgDl,
  GLUCOSE_FRACTION_DIGITS,
  GLUCOSE_THRESHOLDS,
  getGlucoseScale,
  LOW_GLUCOSE_MG_DL,
} from '../../domain/readings/glucose';
import { calculateStatistics, splitByFasting } from '../../domain/readings/statistics';
import type { SeriesValues } from '../../domain/readings/statistics';
import type { GlucoseRange, GlucoseReading } from '../../domain/readings/types';
import { METRIC_COLORS, STATUS_COLORS } from '../../theme/colors';

import type { MetricDefinitionFactory, Status } from './types';

export const GLUCOSE_RANGE_COLORS: Record<GlucoseRange, string> = {
  low: STATUS_COLORS.low,
  normal: STATUS_COLORS.normal,
  prediabetes: STATUS_COLORS.elevated,
  high: STATUS_COLORS.high,
};

export const defineGlucose: MetricDefinitionFactory<GlucoseReading> = (formatter) => {
  const { t, formatNumber, glucoseUnit } = formatter;
  const name = t('readings.metric.glucose');
  const fractionDigits = GLUCOSE_FRACTION_DIGITS[glucoseUnit];
  const toDisplayValue = (valueMgDl: number): number => convertFromMgDl(valueMgDl, glucoseUnit);
  const formatValues = ([valueMgDl = 0]: SeriesValues): string =>
    formatNumber(toDisplayValue(valueMgDl), fractionDigits);
  const toStatus = (range: GlucoseRange): Status => ({
    label: t(`readings.glucoseRange.${range}`),
    color: GLUCOSE_RANGE_COLORS[range],
  });

  return {
    name,
    icon: 'water',
    color: METRIC_COLORS.glucose,
    series: [{ label: name, color: METRIC_COLORS.glucose }],
    unit: t(`readings.unit.${glucoseUnit}`),
    fractionDigits,
    toDisplayValue,
    thresholds: [
      LOW_GLUCOSE_MG_DL,
      GLUCOSE_THRESHOLDS.fasting.prediabetes,
      GLUCOSE_THRESHOLDS.nonFasting.prediabetes,
    ],
    minSpan: 50,
    formatValues,
    getStatus: ({ range }) => range && toStatus(range),
    getAverageStatus: ([valueMgDl = 0], readings) => {
      const [scale, ...otherScales] = new Set(
        readings.map(({ context }) => context && getGlucoseScale(context)),
      );
      return scale && otherScales.length === 0
        ? toStatus(classifyGlucoseOnScale(valueMgDl, scale))
        : null;
    },
    listDetails: ({ context }) => [
      context ? t(`readings.context.${context}`) : t('readings.noContext'),
    ],
    listBreakdowns: (readings) => {
      const groups = splitByFasting(readings);
      return (['fasting', 'other'] as const).map((group) => {
        const statistics = calculateStatistics('glucose', groups[group]);
        return {
          label: t(`readings.glucoseGroup.${group}`),
          text: statistics && formatValues(statistics.mean),
        };
      });
    },
  };
};
