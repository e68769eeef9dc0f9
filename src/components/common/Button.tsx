import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { COLORS, STATUS_COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/layout';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_COLORS = {
  primary: { backgroundColor: COLORS.accent, color: COLORS.onAccent },
  secondary: { backgroundColor: COLORS.control, color: COLORS.text },
  danger: { backgroundColor: STATUS_COLORS.high, color: COLORS.onBadge },
  /** On the card colour, where the error text has enough contrast. */
  dangerOutline: { backgroundColor: COLORS.card, color: COLORS.error },
  plain: { backgroundColor: 'transparent', color: COLORS.text },
};

export type ButtonVariant = keyof typeof BUTTON_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` for a screen's own actions, `small` inside cards and rows. */
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces the label for screen readers, where several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        variant === 'dangerOutline' && styles.outlined,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: 54, paddingHorizontal: SPACING.lg },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  outlined: { borderColor: COLORS.border, borderWidth: 1 },
});
