import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

/** The translucent fill and border that cards, fields and segmented controls share. */
export const SURFACE_STYLE: ViewStyle = {
  backgroundColor: COLORS.card,
  borderColor: COLORS.border,
  borderRadius: RADII.card,
  borderWidth: 1,
};

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { ...SURFACE_STYLE, gap: SPACING.md, padding: SPACING.lg },
});
