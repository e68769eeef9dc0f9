import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  caption?: string;
  icon?: IconName;
  iconColor?: string;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  caption,
  icon,
  iconColor,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const chevron = onPress && <Icon name="chevron-forward" size={20} color={COLORS.secondaryText} />;
  const content = (
    <>
      {icon && !hasLargeText && <IconCircle name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {caption ? (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing ?? chevron}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
