import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { IconCircle } from '../../components/common/IconCircle';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useLayout } from '../../hooks/useLayout';

import type { Appearance } from './metricAppearance';

export interface Count extends Appearance {
  count: number;
}

interface CountsCardProps {
  label: string;
  totalCount: number;
  caption?: string;
  /** Counts of zero are left out. */
  counts: readonly Count[];
}

export function CountsCard({ label, totalCount, caption, counts }: CountsCardProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Card>
      <View accessible>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="figureMain">{totalCount}</Text>
        {caption ? <Text tone="secondary">{caption}</Text> : null}
      </View>
      <Divider />
      {counts
        .filter(({ count }) => count > 0)
        .map(({ name, icon, color, count }) => (
          <Row key={name} accessible>
            {!hasLargeText && <IconCircle name={icon} color={color} size={32} />}
            <Text style={styles.name}>{name}</Text>
            <Text variant="figureRow" style={styles.count}>
              {count}
            </Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  count: { flexShrink: 0 },
});
