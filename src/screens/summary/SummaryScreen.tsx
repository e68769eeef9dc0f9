import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PeriodStepper } from '../../components/common/PeriodStepper';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { useAppSelector } from '../../hooks/useStore';
import { selectWeekSummary } from '../../store/selectors/summary';

import { AdherenceSummaryCard } from './AdherenceSummaryCard';
import { MetricSummaryCard } from './MetricSummaryCard';

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = usePeriodSelection();
  const week = selection.range;
  const summary = useAppSelector((state) => selectWeekSummary(state, week));
  const isEmpty =
    summary.adherence.dueCount === 0 &&
    summary.metrics.every(({ statistics }) => statistics === null);

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Summary')}
        action={
          <Button
            label={t('summary.report')}
            icon="document-text-outline"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Report')}
          />
        }
      />
      <PeriodStepper selection={selection} />
      <DamagedRowsNotice range={week} />
      {isEmpty ? (
        <EmptyState
          icon="stats-chart"
          title={t('common.period.empty')}
          message={t('summary.emptyMessage')}
        >
          <Button
            label={t('summary.addReading')}
            icon="add"
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      ) : (
        <>
          {summary.metrics.map((metricSummary) => (
            <MetricSummaryCard
              key={metricSummary.metric}
              summary={metricSummary}
              weekStartDate={week.startDate}
            />
          ))}
          <AdherenceSummaryCard summary={summary} />
        </>
      )}
    </Screen>
  );
}
