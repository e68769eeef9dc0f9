import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Figure } from '../../components/readings/Figure';
import { getLocalTime } from '../../domain/dates/timestamp';
import { getSeriesValues } from '../../domain/readings/statistics';
import type { BPReading } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

interface SessionReadingListProps {
  readings: readonly BPReading[];
  /** Called before a reading's editor opens. */
  onOpen?: () => void;
}

export function SessionReadingList({ readings, onOpen }: SessionReadingListProps): ReactElement {
  const { formatTime } = useFormatter();
  const { formatValues, getStatus, unit } = useMetricDefinition('bloodPressure');
  const navigation = useNavigation();

  function openEditor(reading: BPReading): void {
    onOpen?.();
    navigation.navigate('ReadingEditor', { metric: 'bloodPressure', reading });
  }

  return (
    <ListCard>
      {readings.map((reading) => {
        const value = formatValues(getSeriesValues('bloodPressure', reading));
        const status = getStatus(reading);
        const time = formatTime(getLocalTime(reading.measuredAt));
        return (
          <Touchable
            key={reading.id}
            aria-label={[`${value} ${unit}`, status?.label, time].join(', ')}
            onPress={() => openEditor(reading)}
            style={styles.row}
          >
            <Row isSpread wraps style={styles.content}>
              <View>
                <Figure value={value} unit={unit} variant="figureRow" />
                <Text variant="caption" tone="secondary">
                  {time}
                </Text>
              </View>
              {status && <Badge {...status} />}
            </Row>
            <Icon name="chevron-forward" size={20} color={COLORS.secondaryText} />
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.md },
  content: { flex: 1 },
});
