import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { ProgressRing } from '../../components/common/ProgressRing';
import { Text } from '../../components/common/Text';
import { clampToRange } from '../../domain/numbers';
import { useLayout } from '../../hooks/useLayout';
import { COLORS, METRIC_COLORS } from '../../theme/colors';

import { BeatingHeart } from './BeatingHeart';
import { FingerDrawing } from './FingerDrawing';
import { CHECK_DURATION_SEC } from './liveCheck';
import type { LiveStatus } from './liveCheck';

const SIZE_RANGE = { min: 168, max: 264 };
/** Screen height that everything around the dial takes. */
const RESERVED_HEIGHT = 560;
/** The face's diameter relative to the ring's. */
const FACE_RATIO = 0.8;
/** Below this size, three digits of the large figure do not fit the face. */
const MIN_LARGE_FIGURE_SIZE = 220;
const NO_VALUE = '--';

export function useDialSize(): number {
  const { height, hasLargeText } = useLayout();
  const max = hasLargeText ? MIN_LARGE_FIGURE_SIZE : SIZE_RANGE.max;
  return clampToRange(height - RESERVED_HEIGHT, { ...SIZE_RANGE, max });
}

function Glow({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={size} height={size} viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id="dialGlow">
            <Stop offset={0} stopColor={METRIC_COLORS.pulse} stopOpacity={0.28} />
            <Stop offset={1} stopColor={METRIC_COLORS.pulse} stopOpacity={0.12} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill="url(#dialGlow)" />
      </Svg>
    </View>
  );
}

/** The progress ring around the running BPM, or around the drawing until a finger is placed. */
export function PulseDial({ status }: { status: LiveStatus }): ReactElement {
  const { t } = useTranslation();
  const size = useDialSize();
  const { phase, bpm, elapsedSec } = status;
  const progress = elapsedSec / CHECK_DURATION_SEC;
  const isPaused = phase === 'paused';
  const unit = t('readings.unit.bpm');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('pulse.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      aria-valuetext={bpm === null ? undefined : `${bpm} ${unit}`}
    >
      <ProgressRing
        progress={progress}
        size={size}
        strokeWidth={Math.round(size / 19)}
        color={isPaused ? COLORS.secondaryText : COLORS.accent}
        animationDurationMs={1000}
      >
        {phase === 'waiting' ? (
          <FingerDrawing size={size * FACE_RATIO} />
        ) : (
          <>
            <Glow size={size * FACE_RATIO} />
            <BeatingHeart bpm={isPaused ? null : bpm} size={size * 0.15} />
            <Text
              variant={size < MIN_LARGE_FIGURE_SIZE ? 'figureMain' : 'figureLive'}
              tone={bpm === null || isPaused ? 'secondary' : 'primary'}
              maxScale={1}
            >
              {bpm ?? NO_VALUE}
            </Text>
            <Text variant="caption" tone="secondary" maxScale={1.3}>
              {unit}
            </Text>
          </>
        )}
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute' },
});
