import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { joinList } from '../../i18n/doseText';
import { selectHasReminders, selectReminderStatus } from '../../store/selectors/medications';
import { Notice } from '../common/Notice';

import { DeliveryWarnings } from './DeliveryWarnings';
import { useNotificationPermission } from './useNotificationPermission';

/** Everything that would make a dose reminder silent. */
export function ReminderWarnings(): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const hasReminders = useAppSelector(selectHasReminders);
  const { uncoveredMedicationNames } = useAppSelector(selectReminderStatus);
  const { enableNotifications, sheet } = useNotificationPermission();
  if (!hasReminders) return null;

  return (
    <>
      <DeliveryWarnings
        failureMessage={t('medications.notices.failedMessage')}
        onEnableNotifications={enableNotifications}
      />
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
