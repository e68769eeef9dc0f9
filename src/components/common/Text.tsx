import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import { useTextStyle } from '../../hooks/useTextStyle';
import { COLORS } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';

const TONE_COLORS = {
  primary: COLORS.text,
  secondary: COLORS.secondaryText,
  accent: COLORS.accent,
  error: COLORS.error,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: keyof typeof TONE_COLORS;
  /** Overrides tone. */
  color?: string;
  isCentered?: boolean;
  /** Limits the font scale where the space is fixed, such as inside a ring. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  color = TONE_COLORS[tone],
  isCentered = false,
  maxScale,
  style,
  ...textProps
}: TextProps): ReactElement {
  const textStyle = useTextStyle(variant, maxScale);
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      allowFontScaling={false}
      role={isHeading ? 'heading' : undefined}
      style={[textStyle, { color, flexShrink: 1 }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
