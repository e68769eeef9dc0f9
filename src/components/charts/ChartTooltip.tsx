import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartPoint } from '../../domain/charts/chartPoints';
import { getLocalTime } from '../../domain/dates/timestamp';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { Text } from '../common/Text';

interface ChartTooltipProps {
  point: ChartPoint;
  valueText: string;
  /** The point's horizontal position, from 0 to 1. */
  position: number;
}

/** Two flexible spacers keep the label over its point and inside the chart at any text length. */
export function ChartTooltip({ point, valueText, position }: ChartTooltipProps): ReactElement {
  const { formatDateRange, formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const { dates, measuredAt } = point;
  const timeText = measuredAt
    ? `${formatRelativeDate(dates.startDate, today)} ${formatTime(getLocalTime(measuredAt))}`
    : formatDateRange(dates, today);

  return (
    <View style={styles.track}>
      <View style={{ flexGrow: position }} />
      <View style={styles.label}>
        <Text variant="captionStrong" color={COLORS.onBadge} maxScale={1.4} isCentered>
          {[valueText, timeText].join(' · ')}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  label: {
    backgroundColor: COLORS.text,
    borderRadius: SPACING.sm,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
