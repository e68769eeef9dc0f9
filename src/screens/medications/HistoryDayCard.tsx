import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { DoseRow } from '../../components/medications/DoseRow';
import type { HistoryDay } from '../../domain/doses/history';
import type { MedicationChange, MedicationChangeType } from '../../domain/doses/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { formatTakenCount, joinDetails } from '../../i18n/doseText';
import { STATUS_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

const CHANGE_ICONS: Record<MedicationChangeType, IconName> = {
  started: 'flag',
  dosageChanged: 'swap-vertical',
  paused: 'pause',
  resumed: 'play',
  stopped: 'stop',
};
const ABSENT_DOSAGE = '–';

export function HistoryDayCard({ day }: { day: HistoryDay }): ReactElement {
  const formatter = useFormatter();
  const { t, formatDayHeading, formatTime } = formatter;
  const today = useToday();

  function formatChange({ type, dosage, previousDosage }: MedicationChange): string {
    const text = t(`medications.history.changes.${type}`, {
      dosage: dosage || ABSENT_DOSAGE,
      previousDosage: previousDosage || ABSENT_DOSAGE,
    });
    return joinDetails([text, type === 'started' && dosage]);
  }

  return (
    <View style={styles.day}>
      <ListCard>
        <Row isSpread wraps style={styles.heading}>
          <Text variant="captionStrong" tone="secondary" role="heading">
            {formatDayHeading(day.date, today)}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatTakenCount(formatter, day.doses, day.date)}
          </Text>
        </Row>
        {day.changes.map((change) => (
          <ListRow
            key={change.id}
            icon={CHANGE_ICONS[change.type]}
            iconColor={STATUS_COLORS.low}
            title={change.medicationName}
            caption={formatChange(change)}
          />
        ))}
        {day.doses.map((dose) => (
          <DoseRow
            key={dose.id}
            dose={dose}
            detail={
              dose.reminderTime
                ? formatTime(dose.reminderTime)
                : t('medications.frequency.asNeeded')
            }
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.md },
  heading: { paddingBottom: SPACING.sm, paddingTop: SPACING.md },
});
