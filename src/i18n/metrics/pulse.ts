import { classifyPulse, TYPICAL_PULSE_RANGE } from '../../domain/readings/pulse';
import type { PulseLevel } from '../../domain/readings/pulse';
import type { PulseReading } from '../../domain/readings/types';
import { METRIC_COLORS, STATUS_COLORS } from '../../theme/colors';

import type { MetricDefinitionFactory, Status } from './types';

export const PULSE_LEVEL_COLORS: Record<PulseLevel, string> = {
  low: STATUS_COLORS.low,
  typical: STATUS_COLORS.normal,
  high: STATUS_COLORS.high,
  afterExercise: STATUS_COLORS.neutral,
};

function getSource({ signalQuality, importId }: PulseReading): 'camera' | 'imported' | 'manual' {
  if (signalQuality !== null) return 'camera';
  return importId === undefined ? 'manual' : 'imported';
}

export const definePulse: MetricDefinitionFactory<PulseReading> = ({ t, formatNumber }) => {
  const name = t('readings.metric.pulse');
  const toStatus = (level: PulseLevel): Status => ({
    label: t(`readings.pulseLevel.${level}`),
    color: PULSE_LEVEL_COLORS[level],
  });

  return {
    name,
    icon: 'heart',
    color: METRIC_COLORS.pulse,
    series: [{ label: name, color: METRIC_COLORS.pulse }],
    unit: t('readings.unit.bpm'),
    fractionDigits: 0,
    toDisplayValue: (value) => value,
    thresholds: [TYPICAL_PULSE_RANGE.min, TYPICAL_PULSE_RANGE.max],
    minSpan: 30,
    formatValues: ([bpm = 0]) => formatNumber(bpm),
    getStatus: ({ bpm, tag }) => toStatus(classifyPulse(bpm, tag)),
    getAverageStatus: ([bpm = 0], readings) =>
      readings.some(({ tag }) => tag === 'exercise') ? null : toStatus(classifyPulse(bpm, null)),
    listDetails: (reading) =>
      [
        t(`readings.pulseSource.${getSource(reading)}`),
        reading.signalQuality === 'poor' && t('readings.signalQuality.poor'),
        // The status already says "After exercise".
        reading.tag !== null && reading.tag !== 'exercise' && t(`readings.tag.${reading.tag}`),
      ].filter((detail) => typeof detail === 'string'),
    listBreakdowns: () => [],
  };
};
