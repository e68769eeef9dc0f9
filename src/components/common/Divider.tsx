import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../theme/colors';

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { backgroundColor: COLORS.border, height: 1 },
});
