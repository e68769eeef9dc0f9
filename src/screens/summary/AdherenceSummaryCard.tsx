import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SURFACE_STYLE } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { AdherenceRing } from '../../components/medications/AdherenceRing';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { WeekSummary } from '../../store/selectors/summary';
import { SPACING } from '../../theme/layout';

export function AdherenceSummaryCard({ summary }: { summary: WeekSummary }): ReactElement {
  const { t, formatPercent } = useFormatter();
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  const { adherence } = summary;
  const previousPercent = summary.previousAdherence.percent;

  return (
    <Touchable
      onPress={() => navigation.navigate('DoseHistory')}
      style={[styles.card, !hasLargeText && styles.sideBySide]}
    >
      <AdherenceRing adherence={adherence} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('medications.adherence.title')}</Text>
        <Text variant="caption" tone="secondary">
          {adherence.percent === null
            ? t('medications.adherence.none')
            : t('medications.adherence.counts', { ...adherence })}
        </Text>
        {previousPercent !== null && (
          <Text variant="caption" tone="secondary">
            {t('summary.previousAdherence', { percent: formatPercent(previousPercent) })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SURFACE_STYLE,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  sideBySide: { alignItems: 'center', flexDirection: 'row' },
  texts: { flexShrink: 1 },
});
