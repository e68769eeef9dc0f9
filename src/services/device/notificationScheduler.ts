import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MS_PER_SECOND } from '../../domain/dates/localDate';
import { DAYS_PER_WEEK } from '../../domain/notifications/occurrences';
import { DOSE_ACTIONS, REQUEST_LIMITS } from '../../domain/notifications/types';
import type {
  DeliveredNotification,
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../../domain/notifications/types';
import type { NotificationLabels, NotificationScheduler } from '../notificationScheduler';

const DOSE_CHANNEL_ID = 'doses';
const MEASUREMENT_CHANNEL_ID = 'measurements';
const DOSE_CATEGORY_ID = 'dose';
/** The data field that holds the request as JSON. Rename it when NotificationRequest changes. */
const REQUEST_DATA_KEY = 'requestV1';
/** Android 12. */
const EXACT_ALARM_PERMISSION_API_LEVEL = 31;

function toNativeTrigger({
  trigger,
  subject,
}: NotificationRequest): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const channelId = subject.type === 'measurement' ? MEASUREMENT_CHANNEL_ID : DOSE_CHANNEL_ID;
  if (trigger.type === 'date') return { type: DATE, date: trigger.epochMs, channelId };
  const hour = Number(trigger.time.slice(0, 2));
  const minute = Number(trigger.time.slice(3));
  if (trigger.type === 'daily') return { type: DAILY, hour, minute, channelId };
  // The library's weekday 1 is Sunday.
  return { type: WEEKLY, weekday: (trigger.weekday % DAYS_PER_WEEK) + 1, hour, minute, channelId };
}

/** Each platform reports triggers in its own form, so the request is read back from its data. */
function readRequest({ content }: Notifications.NotificationRequest): NotificationRequest | null {
  const json = content.data?.[REQUEST_DATA_KEY];
  return typeof json === 'string' ? (JSON.parse(json) as NotificationRequest) : null;
}

function readNotification(notification: Notifications.Notification): DeliveredNotification | null {
  const request = readRequest(notification.request);
  // notification.date is in seconds on iOS and in milliseconds on Android.
  const deliveredAtMs = notification.date * (Platform.OS === 'ios' ? MS_PER_SECOND : 1);
  return request && { request, deliveredAtMs };
}

function readResponse(response: Notifications.NotificationResponse): NotificationResponse | null {
  const notification = readNotification(response.notification);
  const action = DOSE_ACTIONS.find((name) => name === response.actionIdentifier) ?? 'open';
  return notification && { ...notification, action };
}

async function readPermission(
  status: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  // Android 13 can report `denied` before the first prompt, so canAskAgain decides.
  if (!status.granted) return status.canAskAgain ? 'undetermined' : 'denied';
  if (Platform.OS !== 'android') return 'granted';
  // Android 13 reports `granted` with this status when notifications are disabled by other means.
  if (status.status === Notifications.PermissionStatus.DENIED) return 'denied';
  // The user can turn off the channel while the app's permission stays granted.
  const channel = await Notifications.getNotificationChannelAsync(DOSE_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

async function configure(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    const options = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };
    await Notifications.setNotificationChannelAsync(DOSE_CHANNEL_ID, {
      ...options,
      name: labels.doseChannelName,
    });
    await Notifications.setNotificationChannelAsync(MEASUREMENT_CHANNEL_ID, {
      ...options,
      name: labels.measurementChannelName,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    DOSE_CATEGORY_ID,
    DOSE_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: labels.actionTitles[action],
      // iOS can suspend a background action before its write completes.
      options: { opensAppToForeground: true },
    })),
  );
}

async function listScheduled(): Promise<NotificationRequest[]> {
  const requests: NotificationRequest[] = [];
  for (const nativeRequest of await Notifications.getAllScheduledNotificationsAsync()) {
    const request = readRequest(nativeRequest);
    if (request) requests.push(request);
    // A request in another format would repeat forever and count against requestLimit.
    else await Notifications.cancelScheduledNotificationAsync(nativeRequest.identifier);
  }
  return requests;
}

async function schedule(request: NotificationRequest): Promise<void> {
  const doseContent = {
    categoryIdentifier: DOSE_CATEGORY_ID,
    interruptionLevel: 'timeSensitive',
  } as const;
  await Notifications.scheduleNotificationAsync({
    identifier: request.identifier,
    content: {
      title: request.title,
      body: request.body,
      sound: true,
      data: { [REQUEST_DATA_KEY]: JSON.stringify(request) },
      ...(request.subject.type === 'measurement' ? {} : doseContent),
    },
    trigger: toNativeTrigger(request),
  });
}

async function openExactAlarmSettings(): Promise<void> {
  const packageName = Constants.expoConfig?.android?.package;
  // Without a package URI, Android lists every app instead of opening this app's switch.
  await startActivityAsync(
    ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
    packageName ? { data: `package:${packageName}` } : {},
  );
}

export function createDeviceNotificationScheduler(): NotificationScheduler {
  // Without a handler, nothing appears while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    requestLimit: Platform.OS === 'ios' ? REQUEST_LIMITS.ios : REQUEST_LIMITS.android,
    needsExactAlarmPermission:
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_PERMISSION_API_LEVEL,
    configure,
    getPermission: async () => readPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      readPermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),
    openExactAlarmSettings,
    listScheduled,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    async listPresented() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(readNotification).filter((notification) => notification !== null);
    },
    dismiss: Notifications.dismissNotificationAsync,
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
    subscribeToResponses(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(
        (nativeResponse) => {
          const response = readResponse(nativeResponse);
          if (response) listener(response);
        },
      );
      return () => subscription.remove();
    },
    getLastResponse() {
      const nativeResponse = Notifications.getLastNotificationResponse();
      return nativeResponse && readResponse(nativeResponse);
    },
    clearLastResponse: Notifications.clearLastNotificationResponse,
  };
}
