import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { STATUS_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TONES = {
  info: { color: STATUS_COLORS.low, icon: 'information-circle' },
  success: { color: STATUS_COLORS.normal, icon: 'checkmark-circle' },
  warning: { color: STATUS_COLORS.elevated, icon: 'alert-circle' },
  urgent: { color: STATUS_COLORS.crisis, icon: 'warning' },
} as const;

export interface NoticeProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  icon?: IconName;
  /** Has the screen reader speak the notice when it appears. */
  isAnnounced?: boolean;
  /** Small buttons. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONES[tone].icon,
  isAnnounced = false,
  children,
}: NoticeProps): ReactElement {
  const { hasLargeText } = useLayout();
  const { color } = TONES[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Card style={(tone === 'urgent' || tone === 'warning') && { borderColor: color }}>
      <View style={hasLargeText ? styles.stacked : styles.sideBySide}>
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text tone={title ? 'secondary' : 'primary'}>{message}</Text>
        </View>
      </View>
      {children ? (
        <Row wraps style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: SPACING.md },
  stacked: { gap: SPACING.xs },
  texts: { flexShrink: 1, gap: 2 },
  actions: { justifyContent: 'flex-end' },
});
