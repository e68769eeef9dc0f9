import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/common/Row';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Text } from '../../components/common/Text';
import { findLastTakenAt } from '../../domain/doses/queries';
import type { Medication } from '../../domain/doses/types';
import { useDoseFeedback } from '../../hooks/useDoseFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatLastTaken, formatSchedule, joinDetails } from '../../i18n/doseText';
import { selectDoses } from '../../store/selectors/medications';
import { logAsNeededDose } from '../../store/thunks/doses';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

function AsNeededControls({ medication }: { medication: Medication }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const today = useToday();
  const showFeedback = useDoseFeedback();
  const takenAt = findLastTakenAt(useAppSelector(selectDoses), medication.id);
  const { save: logDose } = useSave(async () =>
    showFeedback(await dispatch(logAsNeededDose(medication))),
  );

  return (
    <Row isSpread wraps style={styles.asNeeded}>
      <Text variant="caption" tone="secondary">
        {formatLastTaken(formatter, takenAt, today)}
      </Text>
      <Button
        label={t('medications.dose.record')}
        aria-label={t('medications.dose.recordLabel', { name: medication.name })}
        variant="secondary"
        size="small"
        onPress={logDose}
        style={styles.recordButton}
      />
    </Row>
  );
}

interface MedicationListProps {
  title: string;
  medications: readonly Medication[];
}

export function MedicationList({ title, medications }: MedicationListProps): ReactElement | null {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  if (medications.length === 0) return null;

  return (
    <>
      <SectionHeading title={title} />
      <ListCard>
        {medications.map((medication) => (
          <View key={medication.id}>
            <ListRow
              icon={medication.active ? 'medical' : 'pause'}
              iconColor={medication.active ? COLORS.accent : COLORS.secondaryText}
              title={medication.name}
              caption={joinDetails([medication.dosage, formatSchedule(formatter, medication)])}
              // Beside the chevron, a long name in large text would break within a word.
              trailing={hasLargeText ? false : undefined}
              onPress={() =>
                navigation.navigate('MedicationEditor', { medicationId: medication.id })
              }
            />
            {medication.active && medication.frequency === 'asNeeded' && (
              <AsNeededControls medication={medication} />
            )}
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  asNeeded: { paddingBottom: SPACING.md },
  recordButton: { marginLeft: 'auto' },
});
