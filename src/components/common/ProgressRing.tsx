import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '../../theme/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: string;
  animationDurationMs?: number;
  /** Centred in the ring. */
  children?: ReactNode;
}

/** Decorative: the caller states the progress in text. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = COLORS.accent,
  animationDurationMs = 400,
  children,
}: ProgressRingProps): ReactElement {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedProgress = useSharedValue(progress);

  useEffect(() => {
    // withTiming jumps to the end when the system's reduce-motion setting is on.
    animatedProgress.set(
      withTiming(progress, { duration: animationDurationMs, easing: Easing.linear }),
    );
  }, [animatedProgress, progress, animationDurationMs]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={COLORS.control} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
