import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';

import { Row } from './Row';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A line above the title, such as today's date. */
  caption?: string;
  action?: ReactNode;
}

/** The large title of a tab. It is the first child of the Screen and scrolls with the content. */
export function TabHeader({ title, caption, action }: TabHeaderProps): ReactElement {
  return (
    <Row isSpread wraps style={styles.header}>
      <View style={styles.texts}>
        {caption ? (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        ) : null}
        <Text variant="title">{title}</Text>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
  texts: { flexShrink: 1 },
});
