import { useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useTextStyle } from '../../hooks/useTextStyle';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { SURFACE_STYLE } from '../common/Card';
import { Text } from '../common/Text';
import { INPUT_APPEARANCE } from '../common/TextField';

/** The advance width of a digit in the figure font, as a fraction of its size. */
const DIGIT_WIDTH_EM = 0.6;
const CARET_WIDTH = 4;
/** Longer than any valid value, so that extra digits cause an error instead of being cut off. */
const MAX_TEXT_LENGTH = 8;

export interface NumberInputHandle {
  focus: () => void;
}

interface NumberInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** The unit, shown below the number. */
  caption: string;
  /** The length of the longest usual value, which sets the minimum width. */
  characterCount: number;
  value: string;
  hasError: boolean;
  onBlur: () => void;
  ref: Ref<NumberInputHandle>;
}

/** A card with one large number. A tap anywhere on the card focuses the input. */
export function NumberInput({
  label,
  caption,
  characterCount,
  value,
  hasError,
  onBlur,
  ref,
  'aria-label': accessibleName = label,
  ...inputProps
}: NumberInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // Null while the input is not focused.
  const [textAtFocus, setTextAtFocus] = useState<string | null>(null);
  const isFocused = textAtFocus !== null;
  // A lineHeight shifts the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('figureMain');
  const width = characterCount * DIGIT_WIDTH_EM * textStyle.fontSize + CARET_WIDTH;
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[
        styles.card,
        (isFocused || hasError) && styles.highlighted,
        hasError && { borderColor: COLORS.error },
      ]}
    >
      <Text variant="caption" tone="secondary" isCentered aria-hidden>
        {label}
      </Text>
      <TextInput
        ref={inputRef}
        aria-label={accessibleName}
        accessibilityHint={caption}
        {...INPUT_APPEARANCE}
        autoComplete="off"
        maxLength={MAX_TEXT_LENGTH}
        placeholder={isFocused ? undefined : '–'}
        // The selection is made asynchronously, so in a blank input it could take the first digit.
        selectTextOnFocus={(textAtFocus ?? value) !== ''}
        value={value}
        onFocus={() => setTextAtFocus(value)}
        onBlur={() => {
          setTextAtFocus(null);
          onBlur();
        }}
        style={[styles.input, textStyle, { minHeight: lineHeight, width }]}
        {...inputProps}
      />
      <Text variant="caption" tone="secondary" isCentered aria-hidden>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SURFACE_STYLE,
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: '22%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  // The padding gives up the point that the border gains, so the content does not move.
  highlighted: {
    borderColor: COLORS.accent,
    borderWidth: 2,
    paddingHorizontal: SPACING.xs - 1,
    paddingVertical: SPACING.sm - 1,
  },
  // The card's border shows the focus, also with a hardware keyboard.
  input: {
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
    textAlign: 'center',
  },
});
