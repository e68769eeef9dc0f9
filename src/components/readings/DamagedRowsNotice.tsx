import type { ReactElement } from 'react';

import { ALL_DATES } from '../../domain/dates/period';
import type { DateRange } from '../../domain/dates/period';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { describeDamagedRows, ENTRY_COLLECTIONS } from '../../i18n/damagedRows';
import type { EntryCollection } from '../../i18n/damagedRows';
import { Notice } from '../common/Notice';

interface DamagedRowsNoticeProps {
  collections?: readonly EntryCollection[];
  range?: DateRange;
}

/** Names the months that could not be read. Renders nothing when there are none. */
export function DamagedRowsNotice({
  collections = ENTRY_COLLECTIONS,
  range = ALL_DATES,
}: DamagedRowsNoticeProps): ReactElement | null {
  const formatter = useFormatter();
  const damagedRows = useAppSelector((state) => state.diary.damagedRows);
  const message = describeDamagedRows(damagedRows, collections, range, formatter);
  if (message === null) return null;
  return <Notice tone="warning" title={formatter.t('readings.damagedTitle')} message={message} />;
}
