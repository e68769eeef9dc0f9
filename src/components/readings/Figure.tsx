import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { Text } from '../common/Text';

interface FigureProps {
  value: string;
  unit: string;
  variant?: 'figureMain' | 'figureCard' | 'figureRow';
}

/** A large value with its unit on the same baseline. */
export function Figure({ value, unit, variant = 'figureCard' }: FigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <Text variant={variant}>{value}</Text>
      {unit ? (
        <Text variant="caption" tone="secondary">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignItems: 'baseline',
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
});
