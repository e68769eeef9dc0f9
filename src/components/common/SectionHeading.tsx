import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/layout';

import { Row } from './Row';
import { Text } from './Text';

export function SectionHeading({
  title,
  caption,
}: {
  title: string;
  caption?: string;
}): ReactElement {
  return (
    <Row isSpread wraps style={styles.heading}>
      <Text variant="heading">{title}</Text>
      {caption ? (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm, rowGap: 0 },
});
