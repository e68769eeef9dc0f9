import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

import { THRESHOLD_DASHES } from './ChartDrawing';
import { MARKER_ICON } from './ChartMarkers';

interface ChartLegendProps {
  series: readonly { label: string; color: string }[];
  thresholdTexts: readonly string[];
  /** Omitted when the chart has no markers. */
  markerLabel?: string;
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap={6}>
      {children}
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({
  series,
  thresholdTexts,
  markerLabel,
}: ChartLegendProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Row wraps aria-hidden style={styles.legend}>
      {series.length > 1 &&
        series.map(({ label, color }) => (
          <LegendItem key={label} label={label}>
            <Svg width={8} height={8}>
              <Circle cx={4} cy={4} r={4} fill={color} />
            </Svg>
          </LegendItem>
        ))}
      {thresholdTexts.length > 0 && (
        <LegendItem label={t('history.thresholds', { values: thresholdTexts.join(' · ') })}>
          <Svg width={12} height={2}>
            <Line
              x2={12}
              y1={1}
              y2={1}
              stroke={COLORS.secondaryText}
              strokeDasharray={THRESHOLD_DASHES}
            />
          </Svg>
        </LegendItem>
      )}
      {markerLabel ? (
        <LegendItem label={markerLabel}>
          <Icon name={MARKER_ICON} size={14} color={COLORS.accent} />
        </LegendItem>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, justifyContent: 'center', marginTop: SPACING.xs, rowGap: 0 },
});
