import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '../../components/charts/Sparkline';
import { SURFACE_STYLE } from '../../components/common/Card';
import { IconCircle } from '../../components/common/IconCircle';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Figure } from '../../components/readings/Figure';
import type { LocalDate } from '../../domain/dates/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { describeWeeklyChange } from '../../i18n/weeklyChange';
import type { MetricSummary } from '../../store/selectors/summary';
import { SPACING } from '../../theme/layout';

interface MetricSummaryCardProps {
  summary: MetricSummary;
  weekStartDate: LocalDate;
}

export function MetricSummaryCard({
  summary,
  weekStartDate,
}: MetricSummaryCardProps): ReactElement {
  const { metric, statistics, previousStatistics, dailyMeans } = summary;
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const definition = useMetricDefinition(metric);

  return (
    <Touchable
      onPress={() => navigation.navigate('History', { metric, date: weekStartDate })}
      style={styles.card}
    >
      <Row isSpread wraps style={styles.header}>
        <Row>
          <IconCircle name={definition.icon} color={definition.color} size={32} />
          <Text variant="bodyStrong">{definition.name}</Text>
        </Row>
        <Text variant="caption" tone="secondary">
          {statistics ? t('readings.count', { count: statistics.count }) : t('summary.noReadings')}
        </Text>
      </Row>
      {statistics && (
        <View>
          <Row isSpread>
            <Figure value={definition.formatValues(statistics.mean)} unit={definition.unit} />
            {!isCompact && (
              <Sparkline
                values={dailyMeans}
                series={definition.series}
                minSpan={definition.minSpan}
              />
            )}
          </Row>
          <Text variant="caption" tone="secondary">
            {previousStatistics
              ? describeWeeklyChange(
                  statistics.mean,
                  previousStatistics.mean,
                  definition,
                  formatter,
                )
              : t('summary.noComparison')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...SURFACE_STYLE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { rowGap: 2 },
});
