import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SURFACE_STYLE } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ProgressRing } from '../../components/common/ProgressRing';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { WeekSummary } from '../../store/selectors/summary';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

export function AdherenceSummaryCard({ summary }: { summary: WeekSummary }): ReactElement {
  const { t, formatPercent } = useFormatter();
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  const { percent, takenCount, skippedCount, missedCount } = summary.adherence;
  const previousPercent = summary.previousAdherence.percent;

  return (
    <Touchable
      onPress={() => navigation.navigate('DoseHistory')}
      style={[styles.card, !hasLargeText && styles.sideBySide]}
    >
      <ProgressRing progress={(percent ?? 0) / 100} size={hasLargeText ? 104 : 78} strokeWidth={8}>
        {percent === null ? (
          <Icon name="medical" color={COLORS.secondaryText} />
        ) : (
          <Text variant="figureSmall" maxScale={hasLargeText ? 1.5 : 1.1}>
            {formatPercent(percent)}
          </Text>
        )}
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('summary.dosesTaken')}</Text>
        <Text variant="caption" tone="secondary">
          {percent === null
            ? t('summary.noDoses')
            : t('summary.doseCounts', {
                taken: takenCount,
                skipped: skippedCount,
                missed: missedCount,
              })}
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
