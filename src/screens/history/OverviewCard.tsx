import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { Figure } from '../../components/readings/Figure';
import type { Statistics } from '../../domain/readings/statistics';
import type { Metric } from '../../domain/readings/types';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import type { PeriodSelection } from '../../hooks/usePeriodSelection';
import type { History } from '../../store/selectors/history';

import { ChartExplanation } from './ChartExplanation';
import { HistoryChart } from './HistoryChart';
import { StatisticsRow } from './StatisticsRow';

interface OverviewCardProps {
  metric: Metric;
  selection: PeriodSelection;
  history: History;
  statistics: Statistics;
}

/** The period's average, chart and extremes. */
export function OverviewCard({
  metric,
  selection: { period, range },
  history,
  statistics,
}: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const definition = useMetricDefinition(metric);
  const { readings, chart } = history;
  const { count, mean, min, max } = statistics;

  const status = useMemo(
    () => definition.getAverageStatus(mean, readings),
    [definition, mean, readings],
  );
  const breakdowns = useMemo(() => definition.listBreakdowns(readings), [definition, readings]);
  const chartRange = useMemo(
    () => (period === 'all' && chart.dates ? chart.dates : range),
    [period, range, chart],
  );

  return (
    <Card>
      <View accessible>
        <Text variant="caption" tone="secondary">
          {t(count === 1 ? 'readings.count' : 'readings.averageOf', { count })}
        </Text>
        <Row isSpread wraps>
          <Figure value={definition.formatValues(mean)} unit={definition.unit} />
          {status && <Badge {...status} />}
        </Row>
      </View>
      <HistoryChart
        metric={metric}
        range={chartRange}
        points={chart.points}
        statistics={statistics}
      />
      <Divider />
      <StatisticsRow
        figures={[
          { label: t('readings.lowest'), text: definition.formatValues(min) },
          { label: t('readings.highest'), text: definition.formatValues(max) },
          ...breakdowns,
        ]}
      />
      <ChartExplanation metric={metric} bucketPeriod={chart.bucketPeriod} />
    </Card>
  );
}
