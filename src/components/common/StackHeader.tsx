import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  /** Forms and tasks close; screens that only show something go back. */
  exitStyle?: 'back' | 'close';
  /** An IconButton at the trailing edge. */
  action?: ReactNode;
}

export function StackHeader({ title, exitStyle = 'back', action }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={exitStyle === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${exitStyle}`)}
        onPress={() => navigation.goBack()}
      />
      <Text variant="heading" isCentered maxScale={1.2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
