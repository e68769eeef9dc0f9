import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" accessible style={styles.error}>
      <Icon name="alert-circle" size={20} color={COLORS.error} />
      <Text tone="error">{message}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  error: {
    backgroundColor: COLORS.card,
    borderRadius: RADII.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
