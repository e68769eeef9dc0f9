import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MS_PER_HOUR } from '../../domain/dates/localDate';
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
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

/** For spacing two doses, `28 h ago` is useful and `1 day ago` is not. */
const MAX_DISPLAYED_HOURS = 72;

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
  function formatLastDose({ id }: Medication): string {
    const takenAt = findLastTakenAt(doses, id);
    if (takenAt === null) return t('medications.dose.neverTaken');
    const elapsedMs = now.epochMs - getEpochMs(takenAt);
    const hourCount = Math.floor(elapsedMs / MS_PER_HOUR);
    const isInHours = hourCount > 0 && hourCount < MAX_DISPLAYED_HOURS;
    const time = isInHours ? t('format.hoursAgo', { value: hourCount }) : formatElapsed(elapsedMs);
    return t('medications.dose.lastTaken', { time });
  }

  return (
    <Notice
      tone="info"
      icon="earth"
      title={t('medications.notices.timeZoneTitle')}
      message={t('medications.notices.timeZoneMessage')}
    >
      <View style={styles.list}>
        {medications
          .filter(({ active }) => active)
          .map((medication) => (
            <Fragment key={medication.id}>
              <Divider />
              <ListRow title={medication.name} caption={formatLastDose(medication)} />
            </Fragment>
          ))}
      </View>
      <Button
        label={t('common.dismiss')}
        variant="secondary"
        size="small"
        onPress={dismissNotice}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%' },
});
