import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDoseSynchronization, selectReminderStatus } from '../../store/selectors/medications';
import { dismissExactAlarmNotice } from '../../store/thunks/medications';
import { openExactAlarmSettings } from '../../store/thunks/reminderPermission';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Shown until it is acted on, because the permission's status cannot be read. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { needsExactAlarmPermission } = useServices().notificationScheduler;
  const { permission } = useAppSelector(selectReminderStatus);
  const { isExactAlarmNoticeDismissed } = useAppSelector(selectDoseSynchronization);
  const { save: dismissNotice } = useSave(() => dispatch(dismissExactAlarmNotice()));
  const { save: openSettings } = useSave(async () => {
    await dispatch(openExactAlarmSettings());
    await dispatch(dismissExactAlarmNotice());
  });
  const isRelevant = needsExactAlarmPermission && permission === 'granted';
  if (!isRelevant || isExactAlarmNoticeDismissed) return null;

  return (
    <Notice
      tone="info"
      icon="alarm"
      title={t('medications.notices.exactAlarmTitle')}
      message={t('medications.notices.exactAlarmMessage')}
    >
      <Button label={t('common.openSettings')} size="small" onPress={openSettings} />
      <Button
        label={t('common.dismiss')}
        variant="secondary"
        size="small"
        onPress={dismissNotice}
      />
    </Notice>
  );
}
