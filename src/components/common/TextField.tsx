import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useTextStyle } from '../../hooks/useTextStyle';
import { COLORS, withOpacity } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

import { SURFACE_STYLE } from './Card';
import { Field } from './Field';

/** The props that every TextInput shares. Its font size comes from useTextStyle. */
export const INPUT_APPEARANCE = {
  allowFontScaling: false,
  keyboardAppearance: 'dark',
  placeholderTextColor: COLORS.secondaryText,
  cursorColor: COLORS.accent,
  selectionHandleColor: COLORS.accent,
  // Android draws this colour unchanged behind the white text; iOS also uses it for the caret.
  selectionColor: Platform.OS === 'android' ? withOpacity(COLORS.accent, 0.5) : COLORS.accent,
} as const satisfies TextInputProps;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A lineHeight shifts the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('body');
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        {...INPUT_APPEARANCE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textStyle,
          inputProps.multiline && {
            minHeight: 2 * lineHeight + 2 * SPACING.md,
            verticalAlign: 'top',
          },
          isFocused && { borderColor: COLORS.accent },
          Boolean(error) && { borderColor: COLORS.error },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...SURFACE_STYLE,
    borderRadius: RADII.control,
    color: COLORS.text,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
