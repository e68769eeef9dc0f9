import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useNotificationPermission } from '../../components/medications/useNotificationPermission';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../store/selectors/settings';
import { openExactAlarmSettings } from '../../store/thunks/reminderPermission';
import { updateSettings } from '../../store/thunks/settings';
import { COLORS, STATUS_COLORS } from '../../theme/colors';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notificationScheduler } = useServices();
  const { showsMedicineNames } = useAppSelector(selectSettings);
  const { permission, enableNotifications, sheet } = useNotificationPermission();
  const { save: setShowsNames } = useSave((value: boolean) =>
    dispatch(updateSettings({ showsMedicineNames: value })),
  );
  const { save: openAlarmSettings } = useSave(() => dispatch(openExactAlarmSettings()));
  const isGranted = permission === 'granted';

  return (
    <>
      <SectionHeading title={t('medications.settings.title')} />
      <ListCard>
        <ListRow
          icon={isGranted ? 'notifications' : 'notifications-off'}
          iconColor={isGranted ? COLORS.accent : STATUS_COLORS.elevated}
          title={t('medications.settings.notifications')}
          caption={permission ? t(`medications.settings.${permission}`) : t('common.loading')}
          onPress={enableNotifications}
        />
        <SwitchRow
          icon="eye"
          title={t('medications.permission.showNames')}
          caption={t('medications.settings.showNamesCaption')}
          value={showsMedicineNames === true}
          onChange={setShowsNames}
        />
        {notificationScheduler.needsExactAlarmPermission && (
          <ListRow
            icon="alarm"
            title={t('medications.settings.exactAlarm')}
            caption={t('medications.settings.exactAlarmCaption')}
            onPress={openAlarmSettings}
          />
        )}
      </ListCard>
      {sheet}
    </>
  );
}
