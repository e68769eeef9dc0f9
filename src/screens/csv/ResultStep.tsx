import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import type { ImportPreview } from '../../domain/csv/import/createPreview';
import { getLocalDate } from '../../domain/dates/timestamp';
import type { ImportRecord } from '../../domain/diary';
import { METRICS } from '../../domain/readings/types';
import type { Metric } from '../../domain/readings/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';

import { getMetricAppearance } from './metricAppearance';
import { UndoImportButton } from './UndoImportButton';

interface ResultStepProps {
  record: ImportRecord;
  preview: ImportPreview;
  onUndone: () => void;
}

export function ResultStep({ record, preview, onUndone }: ResultStepProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const title = t('csv.import.done', { count: record.readingCount });
  useAnnouncement(title);

  function openHistory(metric: Metric): void {
    const latestTimestamp = preview.entries.reduce(
      (latest, { values, measuredAt }) =>
        values.metric === metric && measuredAt > latest ? measuredAt : latest,
      '',
    );
    navigation.navigate('History', { metric, date: getLocalDate(latestTimestamp) });
  }

  return (
    <Screen
      header={<StackHeader title={t('csv.import.title')} exitStyle="close" />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState icon="checkmark-circle" title={title} message={t('csv.import.doneMessage')} />
      <ListCard>
        {METRICS.filter((metric) => preview.countsByMetric[metric] > 0).map((metric) => {
          const { name, icon, color } = getMetricAppearance(metric, formatter);
          return (
            <ListRow
              key={metric}
              title={name}
              caption={t('readings.count', { count: preview.countsByMetric[metric] })}
              icon={icon}
              iconColor={color}
              onPress={() => openHistory(metric)}
            />
          );
        })}
      </ListCard>
      <UndoImportButton record={record} size="large" onUndone={onUndone} />
    </Screen>
  );
}
