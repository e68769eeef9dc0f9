import type { ReactElement } from 'react';

import { CategoryScale } from '../../components/readings/CategoryScale';
import type { ScaleSelection } from '../../components/readings/CategoryScale';
import { classifyPulse, TYPICAL_PULSE_RANGE } from '../../domain/readings/pulse';
import type { PulseLevel } from '../../domain/readings/pulse';
import type { PulseReading } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { PULSE_LEVEL_COLORS } from '../../i18n/metrics/pulse';

import { formatBounds } from './formatBounds';

type TaggedPulse = Pick<PulseReading, 'bpm' | 'tag'>;

const RESTING_LEVELS: readonly PulseLevel[] = ['low', 'typical', 'high'];
const SCALE_COLORS = RESTING_LEVELS.map((level) => PULSE_LEVEL_COLORS[level]);
const THRESHOLDS = [TYPICAL_PULSE_RANGE.min, TYPICAL_PULSE_RANGE.max + 1];

function getSelection({ bpm, tag }: TaggedPulse, formatter: Formatter): ScaleSelection {
  const { t } = formatter;
  const level = classifyPulse(bpm, tag);
  const index = RESTING_LEVELS.indexOf(classifyPulse(bpm, null));
  return {
    index,
    label: t(`readings.pulseLevel.${level}`),
    color: PULSE_LEVEL_COLORS[level],
    boundsText:
      level === 'afterExercise'
        ? t('forms.exercisePulse')
        : formatBounds(THRESHOLDS, index, 0, formatter),
  };
}

export function PulseScale({ pulse }: { pulse: TaggedPulse | null }): ReactElement {
  const formatter = useFormatter();
  return (
    <CategoryScale
      colors={SCALE_COLORS}
      selection={pulse && getSelection(pulse, formatter)}
      placeholder={formatter.t('forms.placeholder.pulse')}
    />
  );
}
