import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import type { LocalDate } from '../../domain/dates/localDate';
import { getLocalDate } from '../../domain/dates/timestamp';
import type { Metric } from '../../domain/readings/types';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useAppSelector } from '../../hooks/useStore';
import { selectHomeCard } from '../../store/selectors/home';

interface EmptyHistoryProps {
  metric: Metric;
  onShowDate: (date: LocalDate) => void;
}

export function EmptyHistory({ metric, onShowDate }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, color } = useMetricDefinition(metric);
  const latestReading = useAppSelector((state) => selectHomeCard(state, metric).at(-1));

  return (
    <EmptyState
      icon={icon}
      iconColor={color}
      title={t('common.period.empty')}
      message={t(latestReading ? 'history.emptyPeriodMessage' : 'history.emptyMessage')}
    >
      {latestReading ? (
        <Button
          label={t('history.showLatest')}
          variant="secondary"
          onPress={() => onShowDate(getLocalDate(latestReading.measuredAt))}
        />
      ) : (
        <Button
          label={t('summary.addReading')}
          icon="add"
          onPress={() => navigation.navigate('ReadingEditor', { metric })}
        />
      )}
    </EmptyState>
  );
}
