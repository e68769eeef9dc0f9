import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectReminderStatus } from '../../store/selectors/medications';
import { requestReminderPermission } from '../../store/thunks/reminderPermission';
import { synchronizeDoses } from '../../store/thunks/synchronizeDoses';

/** Shown while the week's reminders cannot fire. */
export function MeasurementReminderWarning(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { permission, hasFailed } = useAppSelector(selectReminderStatus);
  const { save: enableNotifications } = useSave(() =>
    permission === 'denied' ? system.openSettings() : dispatch(requestReminderPermission()),
  );

  if (permission !== null && permission !== 'granted') {
    return (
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
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      tone="warning"
      title={t('medications.notices.failedTitle')}
      message={t('monitoring.reminders.failedMessage')}
    >
      <Button
        label={t('common.tryAgain')}
        size="small"
        onPress={() => void dispatch(synchronizeDoses())}
      />
    </Notice>
  );
}
