import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';

import { SURFACE_STYLE } from './Card';
import { OptionButton } from './OptionButton';
import type { Option } from './OptionButton';
import { Row } from './Row';

interface ChipGroupProps<TValue> {
  /** Names the group for screen readers; wrap the group in a Field to show it. */
  label: string;
  options: readonly Option<TValue>[];
  selectedValues: readonly (TValue | null)[];
  allowsMultiple?: boolean;
  /** Also called for a selected chip, so that the caller can clear it. */
  onPress: (value: TValue) => void;
}

export function ChipGroup<TValue extends string | number>({
  label,
  options,
  selectedValues,
  allowsMultiple = false,
  onPress,
}: ChipGroupProps<TValue>): ReactElement {
  return (
    <Row wraps gap={6} role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          option={option}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { ...SURFACE_STYLE, borderRadius: MIN_TOUCH_SIZE / 2, paddingHorizontal: 9 },
});
