import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectReminderStatus } from '../../store/selectors/medications';
import { synchronizeDoses } from '../../store/thunks/synchronizeDoses';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface DeliveryWarningsProps {
  /** Says what is saved although scheduling failed. */
  failureMessage: string;
  onEnableNotifications: () => void;
}

/** A missing permission and a scheduling failure, which silence reminders of every kind. */
export function DeliveryWarnings({
  failureMessage,
  onEnableNotifications,
}: DeliveryWarningsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, hasFailed } = useAppSelector(selectReminderStatus);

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
            onPress={onEnableNotifications}
          />
        </Notice>
      )}
      {hasFailed && (
        <Notice
          tone="warning"
          title={t('medications.notices.failedTitle')}
          message={failureMessage}
          isAnnounced
        >
          <Button
            label={t('common.tryAgain')}
            size="small"
            onPress={() => void dispatch(synchronizeDoses())}
          />
        </Notice>
      )}
    </>
  );
}
