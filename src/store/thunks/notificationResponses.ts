import type { LocalTime } from '../../domain/dates/localDate';
import { getLocalTime, toTimestamp } from '../../domain/dates/timestamp';
import { reconcileDoses } from '../../domain/doses/synchronization';
import { findNotifiedDoses } from '../../domain/notifications/responses';
import { createSnooze, listAwaitedMedications } from '../../domain/notifications/snoozes';
import type { NotificationResponse } from '../../domain/notifications/types';
import type { AppThunk } from '../types';

import { answerDoses, describeUnchangedDoses } from './doses';
import type { AnswerResult } from './doses';
import { synchronizeDoses } from './synchronizeDoses';

export type ResponseResult =
  | AnswerResult
  | { type: 'opened' }
  | { type: 'snoozed'; time: LocalTime }
  | { type: 'snoozeFailed' };

/** Responses with equal keys are deliveries of the same press. */
export function getResponseKey({ request, deliveredAtMs, action }: NotificationResponse): string {
  return [request.identifier, deliveredAtMs, action].join('/');
}

function snoozeNotification(response: NotificationResponse): AppThunk<Promise<ResponseResult>> {
  return async (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const { doses, medications } = reconcileDoses(getState().diary, now);
    const notifiedDoses = findNotifiedDoses(doses, response, now.timeZone);
    if (listAwaitedMedications(notifiedDoses, medications).length === 0) {
      return describeUnchangedDoses(notifiedDoses);
    }
    const snooze = createSnooze(notifiedDoses, now);
    await dispatch(synchronizeDoses({ newSnoozes: [snooze] }));
    const { hasFailed, permission } = getState().reminderStatus;
    if (hasFailed || permission !== 'granted') return { type: 'snoozeFailed' };
    return {
      type: 'snoozed',
      time: getLocalTime(toTimestamp({ ...now, epochMs: snooze.epochMs })),
    };
  };
}

function applyResponse(response: NotificationResponse): AppThunk<Promise<ResponseResult>> {
  const { action } = response;
  if (action === 'open') return () => Promise.resolve({ type: 'opened' });
  if (action === 'snooze') return snoozeNotification(response);
  return answerDoses((doses, now) => findNotifiedDoses(doses, response, now.timeZone), action);
}

/** Rejects when the answer cannot be stored; the notification and the response then remain. */
export function handleNotificationResponse(
  response: NotificationResponse,
): AppThunk<Promise<ResponseResult>> {
  return async (dispatch, _getState, { notificationScheduler }) => {
    const result = await dispatch(applyResponse(response));
    if (result.type !== 'snoozeFailed') {
      // The answer is stored, so a notification that stays visible must not report a failed save.
      await notificationScheduler.dismiss(response.request.identifier).catch(() => undefined);
    }
    const lastResponse = notificationScheduler.getLastResponse();
    if (lastResponse && getResponseKey(lastResponse) === getResponseKey(response)) {
      notificationScheduler.clearLastResponse();
    }
    return result;
  };
}
