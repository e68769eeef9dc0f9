import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { RADII } from '../../theme/layout';

import { SURFACE_STYLE } from './Card';
import { OptionButton } from './OptionButton';
import type { Option } from './OptionButton';

const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

interface SegmentedControlProps<TValue> {
  /** Names the group for screen readers; wrap the control in a Field to show it. */
  label: string;
  options: readonly Option<TValue>[];
  value: TValue | null;
  onChange: (value: TValue) => void;
}

/** Segments wrap to further lines instead of truncating. */
export function SegmentedControl<TValue extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactElement {
  const { hasLargeText } = useLayout();
  const columnCount = hasLargeText
    ? Math.min(options.length, MAX_LARGE_TEXT_COLUMN_COUNT)
    : options.length;
  // Leaves room for longer labels while keeping short ones close to equal in width.
  const minWidth = `${Math.floor(80 / columnCount)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => (
        <OptionButton
          key={String(option.value)}
          option={option}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, { minWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { ...SURFACE_STYLE, flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
  segment: { borderRadius: RADII.control, flexGrow: 1, paddingHorizontal: 6 },
});
