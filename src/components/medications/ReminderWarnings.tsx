import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { joinList } from '../../i18n/doseText';
import { selectHasReminders, selectReminderStatus } from '../../store/selectors/medications';
import { synchronizeDoses } from '../../store/thunks/synchronizeDoses';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

import { useNotificationPermission } from './useNotificationPermission';

/** Everything that would make a dose reminder silent. */
export function ReminderWarnings(): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const hasReminders = useAppSelector(selectHasReminders);
  const { hasFailed, uncoveredMedicationNames } = useAppSelector(selectReminderStatus);
  const { permission, enableNotifications, sheet } = useNotificationPermission();
  if (!hasReminders) return null;

  return (
    <>
      {permission !== null && permission !== 'granted' && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={t('medications.permission.offTitle')}
          message={t('medications.permission.offMessage')}
        >
          <Button
            label={t('medications.permission.enable')}
            size="small"
            onPress={enableNotifications}
          />
        </Notice>
      )}
      {hasFailed && (
        <Notice
          tone="warning"
          title={t('medications.notices.failedTitle')}
          message={t('medications.notices.failedMessage')}
          isAnnounced
        >
          <Button
            label={t('common.tryAgain')}
            size="small"
            onPress={() => void dispatch(synchronizeDoses())}
          />
        </Notice>
      )}
      {uncoveredMedicationNames.length > 0 && (
        <Notice
          tone="warning"
          title={t('medications.notices.limitTitle')}
          message={t('medications.notices.limitMessage', {
            names: joinList(formatter, uncoveredMedicationNames),
          })}
        />
      )}
      {sheet}
    </>
  );
}
