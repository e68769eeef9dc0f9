import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from '../../domain/csv/table/refusal';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { STATUS_COLORS } from '../../theme/colors';

import type { Refusal } from './useCsvImport';

interface RefusalStepProps {
  refusal: Refusal;
  onChooseFile: () => void;
}

export function RefusalStep({ refusal, onChooseFile }: RefusalStepProps): ReactElement {
  const { t, formatDate, language } = useFormatter();
  const title = t('csv.refusal.title');
  const message =
    refusal.reason === 'monthTooLarge'
      ? t('csv.refusal.monthTooLarge', { month: formatDate(`${refusal.month}-01`, 'monthYear') })
      : t(`csv.refusal.${refusal.reason}`, {
          megabytes: MAX_CSV_MEGABYTES,
          rowCount: MAX_CSV_ROW_COUNT.toLocaleString(language),
        });
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen
      header={<StackHeader title={t('csv.import.title')} />}
      footer={<Button label={t('csv.import.chooseAnotherFile')} onPress={onChooseFile} />}
    >
      <EmptyState
        icon="alert-circle"
        iconColor={STATUS_COLORS.elevated}
        title={title}
        message={message}
      />
    </Screen>
  );
}
