import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { SPACING } from '../../theme/layout';

interface RowProps extends ViewProps {
  /** Pushes the children to both ends. */
  isSpread?: boolean;
  /** Moves children to further lines when they do not fit. */
  wraps?: boolean;
  gap?: number;
}

export function Row({
  isSpread = false,
  wraps = false,
  gap = SPACING.sm,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { gap }, isSpread && styles.spread, wraps && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
