import type { ReactElement } from 'react';

import { getEpochMs } from '../../domain/dates/timestamp';
import { findLastTakenAt } from '../../domain/doses/queries';
import type { Medication } from '../../domain/doses/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectDoses,
  selectDoseSynchronization,
  selectMedications,
} from '../../store/selectors/medications';
import { dismissTimeZoneNotice } from '../../store/thunks/medications';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function TimeZoneNotice(): ReactElement | null {
  const { t, formatElapsed } = useFormatter();
  const dispatch = useAppDispatch();
  const now = useNow();
  const medications = useAppSelector(selectMedications);
  const doses = useAppSelector(selectDoses);
  const { hasTimeZoneNotice } = useAppSelector(selectDoseSynchronization);
  const { save: dismissNotice } = useSave(() => dispatch(dismissTimeZoneNotice()));
  if (!hasTimeZoneNotice) return null;

  // Elapsed time, because a clock time from the previous zone would mislead.
  function formatLastDose({ id, name }: Medication): string {
    const takenAt = findLastTakenAt(doses, id);
    const value = takenAt
      ? t('medications.dose.lastTaken', { time: formatElapsed(now.epochMs - getEpochMs(takenAt)) })
      : t('medications.dose.neverTaken');
    return `${name} · ${value}`;
  }

  const lastDoses = medications.filter(({ active }) => active).map(formatLastDose);
  return (
    <Notice
      tone="info"
      icon="earth"
      title={t('medications.notices.timeZoneTitle')}
      message={[t('medications.notices.timeZoneMessage'), '', ...lastDoses].join('\n')}
    >
      <Button
        label={t('common.dismiss')}
        variant="secondary"
        size="small"
        onPress={dismissNotice}
      />
    </Notice>
  );
}
