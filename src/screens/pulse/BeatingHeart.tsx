import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../components/common/Icon';
import { METRIC_COLORS } from '../../theme/colors';

const BEAT_SCALE = 1.2;
/** Together shorter than the 300 ms between beats at 200 BPM. */
const EXPANSION_DURATION_MS = 90;
const CONTRACTION_DURATION_MS = 200;

/** Beats at `bpm` and rests while it is null. With reduced motion, withTiming skips the beat. */
export function BeatingHeart({ bpm, size }: { bpm: number | null; size: number }): ReactElement {
  const scale = useSharedValue(1);
  const isBeating = bpm !== null;
  // Read at each beat, because restarting the timer for a new estimate would add a beat.
  const getBpm = useEffectEvent(() => bpm);

  useEffect(() => {
    if (!isBeating) return;
    let timeoutId: ReturnType<typeof setTimeout>;
    function playBeat(): void {
      const currentBpm = getBpm();
      if (currentBpm === null) return;
      scale.set(
        withSequence(
          withTiming(BEAT_SCALE, { duration: EXPANSION_DURATION_MS }),
          withTiming(1, { duration: CONTRACTION_DURATION_MS }),
        ),
      );
      timeoutId = setTimeout(playBeat, 60_000 / currentBpm);
    }
    playBeat();
    return () => clearTimeout(timeoutId);
  }, [isBeating, scale]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={animatedStyle}>
      <Icon name="heart" size={size} color={METRIC_COLORS.pulse} />
    </Animated.View>
  );
}
