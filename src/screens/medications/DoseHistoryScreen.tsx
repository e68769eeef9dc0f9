import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { PeriodSelector } from '../../components/common/PeriodSelector';
import { Row } from '../../components/common/Row';
import { ScreenBackground } from '../../components/common/ScreenBackground';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { AdherenceRing } from '../../components/medications/AdherenceRing';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import type { Adherence } from '../../domain/doses/adherence';
import { createDoseHistory } from '../../domain/doses/history';
import { useToday } from '../../hooks/useNow';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectDoses, selectMedicationChanges } from '../../store/selectors/medications';
import { SPACING } from '../../theme/layout';

import { HistoryDayCard } from './HistoryDayCard';
import { MedicationFilter } from './MedicationFilter';

function AdherenceCard({ adherence }: { adherence: Adherence }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible>
      <Row wraps gap={SPACING.lg}>
        <AdherenceRing adherence={adherence} />
        <View style={styles.adherenceTexts}>
          <Text variant="bodyStrong">{t('medications.adherence.title')}</Text>
          <Text variant="caption" tone="secondary">
            {adherence.percent === null
              ? t('medications.adherence.none')
              : t('medications.adherence.counts', { ...adherence })}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

export function DoseHistoryScreen({ route }: ScreenProps<'DoseHistory'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const doses = useAppSelector(selectDoses);
  const medicationChanges = useAppSelector(selectMedicationChanges);
  const selection = usePeriodSelection();
  const [medicationId, setMedicationId] = useState(route.params?.medicationId ?? null);
  const { range } = selection;
  const { days, adherence } = useMemo(
    () => createDoseHistory({ doses, medicationChanges }, { range, medicationId, today }),
    [doses, medicationChanges, range, medicationId, today],
  );

  return (
    <ScreenBackground>
      <StackHeader title={t('medications.history.title')} />
      <FlashList
        data={days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <HistoryDayCard day={item} />}
        indicatorStyle="white"
        // A new period replaces the data; keeping the previous rows in view would scroll the list.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
        ListHeaderComponent={
          <View style={styles.header}>
            <MedicationFilter medicationId={medicationId} onChange={setMedicationId} />
            <PeriodSelector selection={selection} />
            <DamagedRowsNotice collections={['doses']} range={range} />
            {days.length > 0 && <AdherenceCard adherence={adherence} />}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              icon="calendar"
              title={t('common.period.empty')}
              message={t('medications.history.emptyMessage')}
            />
          </View>
        }
      />
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  adherenceTexts: { flexBasis: 144, flexGrow: 1 },
  empty: { paddingTop: SPACING.xxl },
});
