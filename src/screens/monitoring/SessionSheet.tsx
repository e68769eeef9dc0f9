import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import type { GridCell } from '../../domain/monitoring/grid';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';

import { SessionReadingList } from './SessionReadingList';

interface SessionSheetProps {
  cell: GridCell;
  onClose: () => void;
}

export function SessionSheet({ cell, onClose }: SessionSheetProps): ReactElement {
  const { t, formatDayHeading } = useFormatter();
  const today = useToday();
  return (
    <Sheet title={t(`monitoring.measurement.${cell.dayPart}`)} onClose={onClose}>
      <Text tone="secondary">{formatDayHeading(cell.date, today)}</Text>
      <SessionReadingList readings={cell.readings} onOpen={onClose} />
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
