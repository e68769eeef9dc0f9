import type { TFunction } from 'i18next';

import { DAY_PARTS } from '../domain/monitoring/types';
import { filterByDayPart, splitByFasting } from '../domain/readings/statistics';
import type { Metric, PulseReading, ReadingByMetric } from '../domain/readings/types';

/** A subset of one metric's readings that has its own average. */
export interface ReadingGroup<TReading> {
  label: string;
  readings: readonly TReading[];
}

export function isCameraReading(reading: PulseReading): boolean {
  return reading.signalQuality !== null;
}

const GROUP_FACTORIES: {
  [TMetric in Metric]: (
    readings: readonly ReadingByMetric[TMetric][],
    t: TFunction,
  ) => ReadingGroup<ReadingByMetric[TMetric]>[];
} = {
  bloodPressure: (readings, t) =>
    DAY_PARTS.map((dayPart) => ({
      label: t(`readings.${dayPart}`),
      readings: filterByDayPart(readings, dayPart),
    })),
  pulse: (readings, t) => [
    { label: t('readings.pulseSource.camera'), readings: readings.filter(isCameraReading) },
    {
      label: t('report.document.otherPulse'),
      readings: readings.filter((reading) => !isCameraReading(reading)),
    },
  ],
  glucose: (readings, t) => {
    const { fasting, other } = splitByFasting(readings);
    return [
      { label: t('readings.glucoseGroup.fasting'), readings: fasting },
      { label: t('readings.glucoseGroup.other'), readings: other },
    ];
  },
  bmi: () => [],
};

export function listReadingGroups<TMetric extends Metric>(
  metric: TMetric,
  readings: readonly ReadingByMetric[TMetric][],
  t: TFunction,
): ReadingGroup<ReadingByMetric[TMetric]>[] {
  return GROUP_FACTORIES[metric](readings, t);
}
