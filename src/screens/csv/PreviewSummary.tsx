import type { ReactElement } from 'react';

import { ListCard } from '../../components/common/ListCard';
import { Notice } from '../../components/common/Notice';
import { SectionHeading } from '../../components/common/SectionHeading';
import type { ImportPreview } from '../../domain/csv/import/createPreview';
import { DEFAULT_TIME } from '../../domain/csv/import/resolveTime';
import { MAX_NOTE_LENGTH, METRICS } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { STATUS_COLORS } from '../../theme/colors';

import { CountsCard } from './CountsCard';
import { EntryRow } from './EntryRow';
import { getMetricAppearance } from './metricAppearance';

const SHOWN_ENTRY_COUNT = 4;

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { entries, range, duplicateCount, missingTimeCount, truncatedNoteCount } = preview;
  if (range === null) {
    return (
      <Notice
        tone={duplicateCount > 0 ? 'success' : 'warning'}
        title={t('csv.preview.nothingNewTitle')}
        message={t(duplicateCount > 0 ? 'csv.preview.allDuplicates' : 'csv.preview.allSkipped')}
        isAnnounced
      />
    );
  }

  return (
    <>
      <CountsCard
        label={t('csv.preview.newReadings')}
        totalCount={entries.length}
        caption={formatter.formatDateRange(range)}
        counts={[
          ...METRICS.map((metric) => ({
            ...getMetricAppearance(metric, formatter),
            count: preview.countsByMetric[metric],
          })),
          {
            name: t('csv.preview.duplicates'),
            icon: 'copy',
            color: STATUS_COLORS.neutral,
            count: duplicateCount,
          },
          {
            name: t('csv.skipped.title'),
            icon: 'alert',
            color: STATUS_COLORS.elevated,
            count: preview.skippedRows.length,
          },
        ]}
      />
      {missingTimeCount > 0 && (
        <Notice
          tone="info"
          icon="time"
          message={t('csv.preview.missingTime', {
            count: missingTimeCount,
            time: formatter.formatTime(DEFAULT_TIME),
          })}
        />
      )}
      {truncatedNoteCount > 0 && (
        <Notice
          tone="info"
          message={t('csv.preview.truncatedNotes', {
            count: truncatedNoteCount,
            maxLength: MAX_NOTE_LENGTH,
          })}
        />
      )}
      <SectionHeading title={t('csv.preview.firstReadings')} />
      <ListCard>
        {entries.slice(0, SHOWN_ENTRY_COUNT).map((entry, index) => (
          <EntryRow key={index} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
