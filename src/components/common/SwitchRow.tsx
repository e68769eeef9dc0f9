import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { COLORS } from '../../theme/colors';
import { RADII } from '../../theme/layout';

import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'caption' | 'icon' | 'iconColor'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }),
    [value],
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: 'rgba(255,255,255,0.3)',
    borderRadius: RADII.pill,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  checkedTrack: { backgroundColor: COLORS.accent },
  thumb: {
    backgroundColor: COLORS.text,
    borderRadius: RADII.pill,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
});
