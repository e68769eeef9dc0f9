import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<TValue> {
  value: TValue;
  label: string;
  /** Replaces an abbreviated label for screen readers. */
  accessibleName?: string;
}

interface OptionButtonProps {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** One choice of a SegmentedControl or ChipGroup. */
export function OptionButton({
  option,
  role,
  isSelected,
  onPress,
  style,
}: OptionButtonProps): ReactElement {
  const { system } = useServices();
  return (
    <Touchable
      role={role}
      aria-label={option.accessibleName ?? option.label}
      aria-checked={isSelected}
      onPress={() => {
        system.playHaptic('selection');
        onPress();
      }}
      style={[styles.option, style, isSelected && styles.selected]}
    >
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? COLORS.onAccent : COLORS.text}
        isCentered
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  selected: { backgroundColor: COLORS.accent, borderColor: COLORS.accent },
});
