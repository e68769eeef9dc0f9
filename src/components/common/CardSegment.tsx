import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

import { Divider } from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list, drawn so that consecutive items form a single card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderTopWidth: 1,
    marginTop: SPACING.md,
  },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    borderBottomWidth: 1,
  },
  divider: { paddingHorizontal: SPACING.lg },
});
