import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { NotificationResponse } from '../../domain/notifications/types';
import { useDoseFeedback } from '../../hooks/useDoseFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDoses, selectMedications } from '../../store/selectors/medications';
import { selectSettings } from '../../store/selectors/settings';
import {
  getResponseKey,
  handleNotificationResponse,
} from '../../store/thunks/notificationResponses';
import { synchronizeDoses } from '../../store/thunks/synchronizeDoses';

function useSynchronization(): void {
  const dispatch = useAppDispatch();
  // Changes on each minute and on return to the foreground, and carries the time zone.
  const now = useNow();
  const { language, uses24HourClock } = useFormatter();
  const { showsMedicineNames } = useAppSelector(selectSettings);
  const medications = useAppSelector(selectMedications);
  const doses = useAppSelector(selectDoses);
  const monitoringPlans = useAppSelector((state) => state.diary.monitoringPlans);

  useEffect(() => {
    void dispatch(synchronizeDoses());
  }, [
    dispatch,
    now,
    language,
    uses24HourClock,
    showsMedicineNames,
    medications,
    doses,
    monitoringPlans,
  ]);
}

function useNotificationResponses(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { notificationScheduler } = useServices();
  const showFeedback = useDoseFeedback();
  const handledKeys = useRef(new Set<string>());

  function showDestination({ request, action }: NotificationResponse): void {
    if (request.subject.type === 'measurement') {
      navigation.navigate('GuidedWeek', undefined, { pop: true });
      return;
    }
    // A button's result is told in a message, so it need not interrupt an open form.
    const hasOpenScreen = (navigation.getState()?.index ?? 0) > 0;
    if (action === 'open' || !hasOpenScreen) {
      navigation.navigate('Tabs', { screen: 'Medications' }, { pop: true });
    }
  }

  const { save: handleResponse } = useSave(async (response: NotificationResponse) => {
    const key = getResponseKey(response);
    if (handledKeys.current.has(key)) return;
    handledKeys.current.add(key);
    try {
      const result = await dispatch(handleNotificationResponse(response));
      if (result.type === 'snoozeFailed') handledKeys.current.delete(key);
      showDestination(response);
      showFeedback(result);
    } catch (error) {
      handledKeys.current.delete(key);
      throw error;
    }
  });
  const onResponse = useEffectEvent(handleResponse);

  useEffect(() => {
    const unsubscribe = notificationScheduler.subscribeToResponses((response) =>
      onResponse(response),
    );
    const launchResponse = notificationScheduler.getLastResponse();
    if (launchResponse) onResponse(launchResponse);
    return unsubscribe;
  }, [notificationScheduler]);
}

/** Keeps doses and notifications synchronized, and handles presses on notifications. */
export function ReminderLifecycle(): null {
  useNotificationResponses();
  useSynchronization();
  return null;
}
