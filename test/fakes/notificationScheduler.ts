import { MS_PER_SECOND } from '../../src/domain/dates/localDate';
import type { ZonedTime } from '../../src/domain/dates/timeZone';
import { getNextOccurrence } from '../../src/domain/notifications/occurrences';
import { REQUEST_LIMITS } from '../../src/domain/notifications/types';
import type {
  DeliveredNotification,
  NotificationAction,
  NotificationPermission,
  NotificationPlatform,
  NotificationRequest,
  NotificationResponse,
} from '../../src/domain/notifications/types';
import type {
  NotificationLabels,
  NotificationScheduler,
} from '../../src/services/notificationScheduler';

interface FakeNotificationSchedulerOptions {
  clock: { getNow: () => ZonedTime };
  platform: NotificationPlatform;
}

interface Alarm {
  request: NotificationRequest;
  /** The next delivery is the first occurrence after this time. */
  armedAt: ZonedTime;
  /** True after forceStop: the request is still listed but never fires. */
  isDisarmed: boolean;
}

interface FakeNotificationState {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  failsToSchedule: boolean;
  /** How late every alarm fires, as Android's inexact alarms do. */
  alarmDelayMs: number;
  labels: NotificationLabels | null;
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** Mutable, so that a test or the preview can change it. */
  state: FakeNotificationState;
  /** Presents what became due since the last call of any method, and returns it oldest first. */
  deliverDue: () => DeliveredNotification[];
  /** Returns the time of the next delivery, or null when nothing is scheduled. */
  getNextDeliveryMs: () => number | null;
  /** Presses a notification or its button. With no subscriber, this is a cold start. */
  respond: (notification: DeliveredNotification, action: NotificationAction) => void;
  /** Android's Force stop, which removes alarms but not the library's list of requests. */
  forceStop: () => void;
}

export function createFakeNotificationScheduler({
  clock,
  platform,
}: FakeNotificationSchedulerOptions): FakeNotificationScheduler {
  const requestLimit = REQUEST_LIMITS[platform];
  const alarms = new Map<string, Alarm>();
  const presented = new Map<string, DeliveredNotification>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  const state: FakeNotificationState = {
    permission: 'undetermined',
    promptResult: 'granted',
    failsToSchedule: false,
    alarmDelayMs: 0,
    labels: null,
  };
  let lastResponse: NotificationResponse | null = null;

  function getDeliveryMs({ request: { trigger }, armedAt, isDisarmed }: Alarm): number {
    if (isDisarmed) return Infinity;
    if (trigger.type === 'date') return trigger.epochMs + state.alarmDelayMs;
    // Android computed its next alarm in the zone of the time; iOS follows the current zone.
    const timeZone = platform === 'android' ? armedAt.timeZone : clock.getNow().timeZone;
    const { epochMs } = getNextOccurrence(trigger, { epochMs: armedAt.epochMs, timeZone });
    return epochMs + state.alarmDelayMs;
  }

  function fireAlarm(alarm: Alarm, now: ZonedTime): DeliveredNotification[] {
    const { request } = alarm;
    const notifications: DeliveredNotification[] = [];
    while (alarms.has(request.identifier) && getDeliveryMs(alarm) <= now.epochMs) {
      const deliveredAtMs = getDeliveryMs(alarm);
      notifications.push({ request, deliveredAtMs });
      alarm.armedAt = { epochMs: deliveredAtMs, timeZone: now.timeZone };
      if (request.trigger.type === 'date') alarms.delete(request.identifier);
    }
    // A later zone change must not make iOS fire for a time that has already passed.
    if (platform === 'ios') alarm.armedAt = now;
    return notifications;
  }

  function deliverDue(): DeliveredNotification[] {
    const now = clock.getNow();
    const notifications = [...alarms.values()]
      .flatMap((alarm) => fireAlarm(alarm, now))
      .sort((first, second) => first.deliveredAtMs - second.deliveredAtMs);
    if (state.permission !== 'granted') return [];
    for (const notification of notifications) {
      presented.set(notification.request.identifier, notification);
    }
    return notifications;
  }

  /** Alarms are checked once a second, so that a run of calls does not cost requestCount². */
  let lastCheckedSecond: number | null = null;

  /** Runs an operation as the native module would: asynchronously, after due alarms fired. */
  function runNative<TResult>(operation: () => TResult): Promise<TResult> {
    return new Promise((resolve) => {
      const second = Math.floor(clock.getNow().epochMs / MS_PER_SECOND);
      if (second !== lastCheckedSecond) deliverDue();
      lastCheckedSecond = second;
      resolve(operation());
    });
  }

  function addAlarm(request: NotificationRequest): void {
    const { identifier, trigger } = request;
    const now = clock.getNow();
    if (state.failsToSchedule) throw new Error(`Scheduling failed for identifier=${identifier}`);
    if (trigger.type === 'date' && trigger.epochMs <= now.epochMs) {
      throw new RangeError(`epochMs=${trigger.epochMs} of identifier=${identifier} has elapsed`);
    }
    alarms.delete(identifier);
    const [oldestIdentifier] = alarms.keys();
    if (alarms.size >= requestLimit && oldestIdentifier !== undefined) {
      if (platform === 'android') throw new RangeError(`requestLimit=${requestLimit} reached`);
      // iOS keeps the requests that were scheduled last.
      alarms.delete(oldestIdentifier);
    }
    alarms.set(identifier, { request, armedAt: now, isDisarmed: false });
  }

  return {
    state,
    requestLimit,
    needsExactAlarmPermission: platform === 'android',
    configure: (labels) =>
      runNative(() => {
        state.labels = labels;
      }),
    getPermission: () => runNative(() => state.permission),
    requestPermission: () =>
      runNative(() => {
        if (state.permission === 'undetermined') state.permission = state.promptResult;
        return state.permission;
      }),
    openExactAlarmSettings: () => Promise.resolve(),
    listScheduled: () => runNative(() => [...alarms.values()].map(({ request }) => request)),
    schedule: (request) => runNative(() => addAlarm(request)),
    cancel: (identifier) => runNative(() => void alarms.delete(identifier)),
    listPresented: () => runNative(() => [...presented.values()]),
    dismiss: (identifier) => runNative(() => void presented.delete(identifier)),
    clearAll: () =>
      runNative(() => {
        alarms.clear();
        presented.clear();
        lastResponse = null;
      }),
    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getLastResponse: () => lastResponse,
    clearLastResponse() {
      lastResponse = null;
    },
    deliverDue,
    getNextDeliveryMs() {
      const deliveryMs = Math.min(...[...alarms.values()].map(getDeliveryMs));
      return Number.isFinite(deliveryMs) ? deliveryMs : null;
    },
    respond(notification, action) {
      // Android leaves the notification visible after one of its buttons is pressed.
      if (platform === 'ios' || action === 'open')
        presented.delete(notification.request.identifier);
      const response = { ...notification, action };
      lastResponse = response;
      listeners.forEach((listener) => listener(response));
    },
    forceStop() {
      for (const alarm of alarms.values()) alarm.isDisarmed = true;
    },
  };
}
