import { useMemo } from 'react';
import type { ReactElement } from 'react';

import type { IconName } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Text } from '../../components/common/Text';
import { mergeMedications } from '../../domain/backup/mergeMedications';
import { summarizeBackup } from '../../domain/backup/summarizeBackup';
import type { Backup } from '../../domain/backup/types';
import { ALL_DATES } from '../../domain/dates/period';
import { getEpochMs, getToday } from '../../domain/dates/timestamp';
import { hasReminders } from '../../domain/doses/schedule';
import type { Medication } from '../../domain/doses/types';
import { METRICS } from '../../domain/readings/types';
import type { Metric } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { describeDamagedRows, ENTRY_COLLECTIONS } from '../../i18n/damagedRows';

interface CountRowProps {
  title: string;
  icon: IconName;
  iconColor?: string;
  count: number;
}

function CountRow({ count, ...rowProps }: CountRowProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <ListRow {...rowProps} trailing={<Text variant="figureRow">{formatNumber(count)}</Text>} />
  );
}

function MetricRow({ metric, count }: { metric: Metric; count: number }): ReactElement {
  const { name, icon, color } = useMetricDefinition(metric);
  return <CountRow title={name} icon={icon} iconColor={color} count={count} />;
}

function formatNames(medications: readonly Medication[]): string {
  return medications.map(({ name, dosage }) => `${name} ${dosage}`.trim()).join('; ');
}

/** What the file holds, and what restoring it does to reminders. */
export function BackupPreview({ backup }: { backup: Backup }): ReactElement {
  const formatter = useFormatter();
  const { t, formatDate, formatDateRange } = formatter;
  const { timeZone } = useNow();
  const diary = useAppSelector((state) => state.diary);
  const { range, doseCount } = useMemo(() => summarizeBackup(backup), [backup]);
  const { restored, stopped } = mergeMedications(diary, backup);
  const reminded = restored.filter(hasReminders);
  const date = getToday({ epochMs: getEpochMs(backup.createdAt), timeZone });
  const damageText = describeDamagedRows(
    backup.damagedRows,
    ENTRY_COLLECTIONS,
    ALL_DATES,
    formatter,
  );

  return (
    <>
      <SectionHeading
        title={t('backup.previewTitle', { date: formatDate(date, 'dayMonthYear') })}
      />
      {range && (
        <Text tone="secondary">{t('backup.previewRange', { range: formatDateRange(range) })}</Text>
      )}
      {damageText && (
        <Notice tone="warning" title={t('backup.missingTitle')} message={damageText} />
      )}
      {stopped.length > 0 && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message={t('backup.stoppedNote', { names: formatNames(stopped) })}
        />
      )}
      <ListCard>
        {METRICS.map((metric) => (
          <MetricRow key={metric} metric={metric} count={backup[metric].length} />
        ))}
        <CountRow title={t('backup.medicines')} icon="medical" count={backup.medications.length} />
        <CountRow title={t('readings.damagedName.doses')} icon="checkmark-done" count={doseCount} />
      </ListCard>
      {reminded.length > 0 && (
        <Notice
          tone="info"
          icon="notifications"
          message={t('backup.remindersNote', { names: formatNames(reminded) })}
        />
      )}
      {diary.settings.disclaimerAccepted && <Notice tone="info" message={t('backup.mergeNote')} />}
    </>
  );
}
