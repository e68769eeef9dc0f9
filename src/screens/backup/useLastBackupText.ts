import { getEpochMs, getToday } from '../../domain/dates/timestamp';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectBackupStatus } from '../../store/selectors/backup';

export function useLastBackupText(): string {
  const { t, formatRelativeDate } = useFormatter();
  const now = useNow();
  const { lastBackupAt } = useAppSelector(selectBackupStatus);
  if (lastBackupAt === null) return t('backup.noBackup');
  const date = getToday({ ...now, epochMs: getEpochMs(lastBackupAt) });
  return t('backup.lastBackup', { date: formatRelativeDate(date, getToday(now)) });
}
