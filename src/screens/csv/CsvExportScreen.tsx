import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { PeriodSelector } from '../../components/common/PeriodSelector';
import { ProgressState } from '../../components/common/ProgressState';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StackHeader } from '../../components/common/StackHeader';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import type { ProgressListener } from '../../domain/progress';
import { METRICS } from '../../domain/readings/types';
import type { Reading } from '../../domain/readings/types';
import { hideFlashMessage, showFlashMessage } from '../../hooks/flashMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import { selectExportedDoses, selectExportedReadings } from '../../store/selectors/csv';
import { shareDosesCsv, shareReadingsCsv } from '../../store/thunks/csvExport';
import { STATUS_COLORS } from '../../theme/colors';

import { CountsCard } from './CountsCard';
import type { Count } from './CountsCard';
import { getMetricAppearance } from './metricAppearance';

const SUBJECTS = ['readings', 'doses'] as const;
const DOSE_COLLECTIONS = ['doses'] as const;
const DOSE_APPEARANCES = [
  { status: 'taken', icon: 'checkmark', color: STATUS_COLORS.normal },
  { status: 'skipped', icon: 'remove', color: STATUS_COLORS.neutral },
  { status: 'missed', icon: 'close', color: STATUS_COLORS.high },
] as const;

export function CsvExportScreen(): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const [subject, setSubject] = useState<(typeof SUBJECTS)[number]>('readings');
  const selection = usePeriodSelection('all');
  const { progress, runTask } = useTaskProgress();
  const readingLists = useAppSelector((state) => selectExportedReadings(state, selection.range));
  const doses = useAppSelector((state) => selectExportedDoses(state, selection.range));

  const counts: Count[] =
    subject === 'readings'
      ? METRICS.map((metric) => ({
          ...getMetricAppearance(metric, formatter),
          count: readingLists[metric].length,
        }))
      : DOSE_APPEARANCES.map(({ status, icon, color }) => ({
          name: t(`csv.doseFile.${status}`),
          icon,
          color,
          count: doses.filter((dose) => dose.status === status).length,
        }));
  const rowCount = counts.reduce((sum, { count }) => sum + count, 0);

  function shareCsv(onProgress: ProgressListener): Promise<void> {
    if (subject === 'doses') return dispatch(shareDosesCsv(doses, onProgress));
    return dispatch(
      shareReadingsCsv(
        METRICS.flatMap<Reading>((metric) => readingLists[metric]),
        onProgress,
      ),
    );
  }

  // useSave ignores a second tap, for which the share sheet would reject.
  const { save: share, isSaving: isSharing } = useSave(async () => {
    hideFlashMessage();
    await runTask(shareCsv).catch(() =>
      showFlashMessage({ text: t('csv.export.failed'), isError: true }),
    );
  });

  const header = <StackHeader title={t('csv.export.title')} />;
  if (progress !== null) {
    return (
      <Screen header={header}>
        <ProgressState title={t('csv.export.preparing')} progress={progress} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('csv.export.share')}
          icon="share-outline"
          isLoading={isSharing}
          isDisabled={rowCount === 0}
          onPress={() => share()}
        />
      }
    >
      <SegmentedControl
        label={t('csv.export.subject')}
        options={SUBJECTS.map((value) => ({ value, label: t(`csv.export.${value}`) }))}
        value={subject}
        onChange={setSubject}
      />
      <PeriodSelector selection={selection} />
      <DamagedRowsNotice
        collections={subject === 'doses' ? DOSE_COLLECTIONS : METRICS}
        range={selection.range}
      />
      {rowCount === 0 ? (
        <EmptyState
          icon="file-tray"
          title={t('common.period.empty')}
          message={selection.period === 'all' ? undefined : t('csv.export.emptyMessage')}
        />
      ) : (
        <>
          <CountsCard label={t('csv.export.rows')} totalCount={rowCount} counts={counts} />
          <Notice tone="info" message={t('csv.export.privacy')} />
        </>
      )}
    </Screen>
  );
}
