import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPermission } from '../../domain/notifications/types';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectReminderStatus } from '../../store/selectors/medications';
import { selectSettings } from '../../store/selectors/settings';
import { requestReminderPermission } from '../../store/thunks/reminderPermission';
import { updateSettings } from '../../store/thunks/settings';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

export interface NotificationPermissionControls {
  permission: NotificationPermission | null;
  /** Explains notifications the first time, then shows the system prompt if it still can. */
  requestPermission: () => void;
  /** As requestPermission, but opens the system settings when no prompt can be shown. */
  enableNotifications: () => void;
  /** The explanation; the caller renders it. */
  sheet: ReactElement | null;
}

/** onFinish runs when requestPermission ends, whatever the user chose. */
export function useNotificationPermission(onFinish?: () => void): NotificationPermissionControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { permission } = useAppSelector(selectReminderStatus);
  const { showsMedicineNames } = useAppSelector(selectSettings);
  const [isExplaining, setIsExplaining] = useState(false);

  const { save: showPrompt } = useSave(async (showsNames?: boolean) => {
    setIsExplaining(false);
    if (showsNames !== undefined)
      await dispatch(updateSettings({ showsMedicineNames: showsNames }));
    // A failed request leaves the permission as it was, which ReminderWarnings shows.
    await dispatch(requestReminderPermission()).catch(() => undefined);
    onFinish?.();
  });

  function requestPermission(): void {
    if (showsMedicineNames === null) setIsExplaining(true);
    else showPrompt();
  }

  function enableNotifications(): void {
    if (permission === 'undetermined') requestPermission();
    else void system.openSettings();
  }

  function closeSheet(): void {
    setIsExplaining(false);
    onFinish?.();
  }

  const sheet = isExplaining ? (
    <Sheet title={t('medications.permission.title')} onClose={closeSheet}>
      <Text tone="secondary">{t('medications.permission.message')}</Text>
      <Button
        label={t('medications.permission.showNames')}
        icon="eye-outline"
        onPress={() => showPrompt(true)}
      />
      <Button
        label={t('medications.permission.hideNames')}
        icon="eye-off-outline"
        variant="secondary"
        onPress={() => showPrompt(false)}
      />
      <Button label={t('common.notNow')} variant="plain" onPress={closeSheet} />
    </Sheet>
  ) : null;
  return { permission, requestPermission, enableNotifications, sheet };
}
