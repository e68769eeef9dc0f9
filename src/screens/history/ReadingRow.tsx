import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Figure } from '../../components/readings/Figure';
import { getLocalTime } from '../../domain/dates/timestamp';
import { getSeriesValues } from '../../domain/readings/statistics';
import type { Metric, Reading } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { SPACING } from '../../theme/layout';

import { SwipeToDelete } from './SwipeToDelete';

interface ReadingRowProps {
  metric: Metric;
  reading: Reading;
  onEdit: (reading: Reading) => void;
  onDelete: (reading: Reading) => void;
}

export function ReadingRow({ metric, reading, onEdit, onDelete }: ReadingRowProps): ReactElement {
  const { t, formatTime } = useFormatter();
  const definition = useMetricDefinition(metric);
  const isSwipe = useRef(false);
  const value = definition.formatValues(getSeriesValues(metric, reading));
  const status = definition.getStatus(reading);
  const details = definition.listDetails(reading);
  const time = formatTime(getLocalTime(reading.measuredAt));
  const spokenParts = [
    `${value} ${definition.unit}`.trim(),
    status?.label,
    time,
    ...details,
    reading.note,
  ];

  function handlePress(): void {
    // The release that ends a swipe can also arrive as a press.
    if (isSwipe.current) isSwipe.current = false;
    else onEdit(reading);
  }

  return (
    <SwipeToDelete
      onSwipeChange={(isActive) => {
        isSwipe.current = isActive;
      }}
      testID={`swipe-${reading.id}`}
      onDelete={() => onDelete(reading)}
    >
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityHint={t('history.rowHint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete(reading);
        }}
        onPress={handlePress}
        style={styles.row}
      >
        <Row isSpread wraps style={styles.line}>
          <Figure value={value} unit={definition.unit} variant="figureRow" />
          {status && <Badge {...status} />}
        </Row>
        <Row isSpread style={styles.details}>
          <Text variant="caption" tone="secondary">
            {details.join(' · ')}
          </Text>
          <Text variant="caption" tone="secondary" style={styles.time}>
            {time}
          </Text>
        </Row>
        {reading.note ? (
          <Text variant="caption" numberOfLines={2}>
            {reading.note}
          </Text>
        ) : null}
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { rowGap: 2 },
  details: { alignItems: 'flex-start' },
  time: { flexShrink: 0 },
});
