import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconCircle } from '../../components/common/IconCircle';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { getLocalDate, getEpochMs, toTimestamp } from '../../domain/dates/timestamp';
import type { ImportRecord } from '../../domain/diary';
import { METRICS } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useNow, useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { SPACING } from '../../theme/layout';

import { getMetricAppearance } from './metricAppearance';
import { UndoImportButton } from './UndoImportButton';

function ImportRow({ record }: { record: ImportRecord }): ReactElement {
  const { t, formatRelativeDate } = useFormatter();
  const { isCompact } = useLayout();
  const { timeZone } = useNow();
  const today = useToday();
  const date = getLocalDate(toTimestamp({ epochMs: getEpochMs(record.importedAt), timeZone }));
  const caption = `${t('readings.count', { count: record.readingCount })} · ${formatRelativeDate(date, today)}`;
  const button = <UndoImportButton record={record} size="small" />;
  if (!isCompact) return <ListRow title={record.fileName} caption={caption} trailing={button} />;
  return (
    <View style={styles.stackedRow}>
      <ListRow title={record.fileName} caption={caption} />
      {button}
    </View>
  );
}

export function StartStep({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const imports = useAppSelector((state) => state.diary.imports);
  return (
    <Screen
      header={<StackHeader title={t('csv.import.title')} />}
      footer={
        <Button label={t('csv.import.chooseFile')} icon="folder-open" onPress={onChooseFile} />
      }
    >
      <EmptyState
        icon="download"
        title={t('csv.import.introTitle')}
        message={t('csv.import.introMessage')}
      >
        <Row gap={SPACING.md}>
          {METRICS.map((metric) => {
            const { icon, color } = getMetricAppearance(metric, formatter);
            return <IconCircle key={metric} name={icon} color={color} size={44} />;
          })}
        </Row>
      </EmptyState>
      {imports.length > 0 && (
        <>
          <SectionHeading title={t('csv.undo.heading')} />
          <ListCard>
            {[...imports].reverse().map((record) => (
              <ImportRow key={record.id} record={record} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stackedRow: { paddingBottom: SPACING.md },
});
