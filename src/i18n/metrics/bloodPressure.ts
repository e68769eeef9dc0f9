import {
  DIASTOLIC_THRESHOLDS,
  getDisplayedBPCategory,
  SYSTOLIC_THRESHOLDS,
} from '../../domain/readings/bloodPressure';
import type { BloodPressure } from '../../domain/readings/bloodPressure';
import { calculateStatistics, filterByDayPart } from '../../domain/readings/statistics';
import type { SeriesValues } from '../../domain/readings/statistics';
import type { BPReading } from '../../domain/readings/types';
import { COLORS, METRIC_COLORS, STATUS_COLORS } from '../../theme/colors';

import type { MetricDefinitionFactory, Status } from './types';

export const BP_CATEGORY_COLORS = {
  low: STATUS_COLORS.low,
  normal: STATUS_COLORS.normal,
  elevated: STATUS_COLORS.elevated,
  stage1: STATUS_COLORS.raised,
  stage2: STATUS_COLORS.high,
  crisis: STATUS_COLORS.crisis,
};

export const defineBloodPressure: MetricDefinitionFactory<BPReading> = ({ t, formatNumber }) => {
  const formatValues = (values: SeriesValues): string =>
    values.map((value) => formatNumber(value)).join('/');

  function getStatus(pressure: BloodPressure): Status {
    const category = getDisplayedBPCategory(pressure);
    return { label: t(`readings.bpCategory.${category}`), color: BP_CATEGORY_COLORS[category] };
  }

  return {
    name: t('readings.metric.bloodPressure'),
    icon: 'speedometer',
    color: METRIC_COLORS.bloodPressure,
    series: [
      { label: t('readings.systolic'), color: METRIC_COLORS.bloodPressure },
      { label: t('readings.diastolic'), color: COLORS.text },
    ],
    unit: t('readings.unit.mmHg'),
    fractionDigits: 0,
    toDisplayValue: (value) => value,
    thresholds: [SYSTOLIC_THRESHOLDS.elevated, DIASTOLIC_THRESHOLDS.stage1],
    minSpan: 60,
    formatValues,
    getStatus,
    getAverageStatus: ([systolic = 0, diastolic = 0]) => getStatus({ systolic, diastolic }),
    listDetails: ({ pulse, position, arm, mood }) =>
      [
        pulse !== null && `${pulse}\u00A0${t('readings.unit.bpm')}`,
        position && t(`readings.position.${position}`),
        arm && t(`readings.arm.${arm}`),
        mood && t(`readings.mood.${mood}`),
      ].filter((detail) => typeof detail === 'string'),
    listBreakdowns: (readings) =>
      (['morning', 'evening'] as const).map((dayPart) => {
        const statistics = calculateStatistics('bloodPressure', filterByDayPart(readings, dayPart));
        return {
          label: t(`readings.${dayPart}`),
          text: statistics && formatValues(statistics.mean),
        };
      }),
  };
};
