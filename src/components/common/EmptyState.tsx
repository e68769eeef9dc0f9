import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  message?: string;
  /** The action, unless the screen's footer holds it. */
  children?: ReactNode;
}

/** The body of an empty, error or permission state. It centres itself in the free space. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} color={iconColor} size={88} />
      <View style={styles.texts}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
});
