import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Status } from '../../i18n/metrics/types';
import { COLORS, withOpacity } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

const MARKER_SIZE = 18;
const INACTIVE_OPACITY = 0.5;

export interface ScaleSelection extends Status {
  index: number;
  /** The category's bounds, such as `60–100`. */
  boundsText: string;
}

interface CategoryScaleProps {
  /** One for each category, lowest first. */
  colors: readonly string[];
  /** Null while the value is missing or invalid. */
  selection: ScaleSelection | null;
  placeholder: string;
  /** Shown above the category, such as a calculated value. */
  children?: ReactNode;
}

export function CategoryScale({
  colors,
  selection,
  placeholder,
  children,
}: CategoryScaleProps): ReactElement {
  useAnnouncement(selection?.label);
  return (
    <Card style={styles.card}>
      {children}
      <Row isSpread wraps accessible style={styles.heading}>
        {selection && <Badge label={selection.label} color={selection.color} />}
        <Text variant="caption" tone="secondary">
          {selection?.boundsText ?? placeholder}
        </Text>
      </Row>
      <Row gap={SPACING.xs} aria-hidden style={styles.track}>
        {colors.map((color, index) =>
          index === selection?.index ? (
            <View key={color} style={[styles.segment, { backgroundColor: selection.color }]}>
              <View style={[styles.marker, { borderColor: selection.color }]} />
            </View>
          ) : (
            <View
              key={color}
              style={[styles.segment, { backgroundColor: withOpacity(color, INACTIVE_OPACITY) }]}
            />
          ),
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  heading: { alignContent: 'center', minHeight: 24 },
  track: { height: MARKER_SIZE },
  segment: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flex: 1,
    height: 8,
    justifyContent: 'center',
  },
  marker: {
    backgroundColor: COLORS.text,
    borderRadius: RADII.pill,
    borderWidth: 4,
    height: MARKER_SIZE,
    width: MARKER_SIZE,
  },
});
