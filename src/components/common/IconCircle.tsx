import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, withOpacity } from '../../theme/colors';
import { RADII } from '../../theme/layout';

import { Icon } from './Icon';
import type { IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  color?: string;
  size?: number;
}

export function IconCircle({
  name,
  color = COLORS.accent,
  size = 36,
}: IconCircleProps): ReactElement {
  const appearance = { width: size, height: size, backgroundColor: withOpacity(color, 0.18) };
  return (
    <View style={[styles.circle, appearance]}>
      <Icon name={name} color={color} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: RADII.pill, justifyContent: 'center' },
});
