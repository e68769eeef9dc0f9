import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { fromWallClockMs, toWallClockMs } from '../../src/domain/dates/localDate';
import type { DateTimePicker, DateTimePickerProps } from '../../src/services/dateTimePicker';

export const PICKER_LABEL = 'Picker value';

/** A text box that takes `2027-01-12` or `07:42`. */
function TextPicker({ mode, valueMs, onChange }: DateTimePickerProps): ReactElement {
  const value = fromWallClockMs(valueMs);

  function handleChangeText(text: string): void {
    const newValue = { ...value, [mode]: text };
    const newValueMs = toWallClockMs(newValue.date, newValue.time);
    if (text.length === value[mode].length && !Number.isNaN(newValueMs)) onChange(newValueMs);
  }

  return (
    <TextInput
      aria-label={PICKER_LABEL}
      defaultValue={value[mode]}
      onChangeText={handleChangeText}
      style={styles.input}
    />
  );
}

export function createFakeDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', Picker: TextPicker };
}

const styles = StyleSheet.create({
  input: { color: 'white', fontSize: 28, padding: 24, textAlign: 'center', width: 260 },
});
