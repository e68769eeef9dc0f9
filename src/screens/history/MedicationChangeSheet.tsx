import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Row } from '../../components/common/Row';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { Figure } from '../../components/readings/Figure';
import { getLocalDate } from '../../domain/dates/timestamp';
import type { MedicationChange } from '../../domain/doses/types';
import { compareAroundChange } from '../../domain/readings/changeComparison';
import { useFormatter } from '../../hooks/useFormatter';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useAppSelector } from '../../hooks/useStore';
import { describeMedicationChange } from '../../i18n/medicationChange';

const SIDES = ['before', 'after'] as const;

function ChangeCard({ change }: { change: MedicationChange }): ReactElement {
  const { t, formatDate } = useFormatter();
  const { formatValues, unit } = useMetricDefinition('bloodPressure');
  const partitions = useAppSelector((state) => state.diary.bloodPressure);
  const comparison = compareAroundChange(partitions, change.changedAt);
  const { means, beforeCount, afterCount } = comparison;

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{describeMedicationChange(change, t)}</Text>
        <Text variant="caption" tone="secondary">
          {formatDate(getLocalDate(change.changedAt), 'dayMonthYear')}
        </Text>
      </View>
      <Divider />
      {means ? (
        <Row wraps>
          {SIDES.map((side) => (
            <View key={side} accessible style={styles.side}>
              <Text variant="captionStrong" tone="secondary">
                {t(`history.changes.${side}`)}
              </Text>
              <Figure value={formatValues(means[side])} unit={unit} variant="figureRow" />
              <Text variant="caption" tone="secondary">
                {t('readings.count', { count: comparison[`${side}Count`] })}
              </Text>
            </View>
          ))}
        </Row>
      ) : (
        <Text tone="secondary">{t('history.changes.tooFew', { beforeCount, afterCount })}</Text>
      )}
    </Card>
  );
}

interface MedicationChangeSheetProps {
  changes: readonly MedicationChange[];
  onClose: () => void;
}

export function MedicationChangeSheet({
  changes,
  onClose,
}: MedicationChangeSheetProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Sheet title={t('history.changes.title')} onClose={onClose}>
      {changes.map((change) => (
        <ChangeCard key={change.id} change={change} />
      ))}
      <Text variant="caption" tone="secondary">
        {t('history.changes.noCause')}
      </Text>
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, maxWidth: '100%' },
});
