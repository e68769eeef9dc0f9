import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../theme/colors';
import { RADII } from '../../theme/layout';

import { Text } from './Text';

export function Badge({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Text variant="captionStrong" color={COLORS.onBadge} isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.card, maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 2 },
});
