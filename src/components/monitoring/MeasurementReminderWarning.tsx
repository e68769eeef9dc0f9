import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectReminderStatus } from '../../store/selectors/medications';
import { requestReminderPermission } from '../../store/thunks/reminderPermission';
import { DeliveryWarnings } from '../medications/DeliveryWarnings';

/** Shown while the week's reminders cannot fire. It asks nothing about medicine names. */
export function MeasurementReminderWarning(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { permission } = useAppSelector(selectReminderStatus);
  const { save: enableNotifications } = useSave(() =>
    permission === 'denied' ? system.openSettings() : dispatch(requestReminderPermission()),
  );

  return (
    <DeliveryWarnings
      failureMessage={t('monitoring.reminders.failedMessage')}
      onEnableNotifications={enableNotifications}
    />
  );
}
