import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotificationScheduler } from '../notificationScheduler';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.pulse' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => {
  // The library's own validation and enums, with the native calls replaced.
  const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');
  const requests = new Map();
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    scheduleNotificationAsync: async ({ identifier, content, trigger }) =>
      requests.set(identifier, { identifier, content, trigger: parseTrigger(trigger) }),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const DELIVERED_AT_MS = 1_799_722_800_000;
const REQUEST = {
  identifier: 'dose/2/08:05/a',
  title: 'Amlodipine',
  body: '5 mg',
  trigger: { type: 'weekly', weekday: 2, time: '08:05' },
  subject: { type: 'dose', medicationIds: ['a'], time: '08:05', date: null },
  timeZoneId: 'Asia/Tashkent',
};
const LABELS = {
  doseChannelName: 'Medikamente',
  measurementChannelName: 'Blutdruck',
  actionTitles: { taken: 'Genommen', skipped: 'Ausgelassen', snooze: 'Später' },
};

let scheduler;

beforeEach(async () => {
  jest.resetAllMocks();
  await Notifications.cancelAllScheduledNotificationsAsync();
  scheduler = createDeviceNotificationScheduler();
});

async function scheduleNative(overrides = {}) {
  await scheduler.schedule({ ...REQUEST, ...overrides });
  return (await Notifications.getAllScheduledNotificationsAsync())[0];
}

async function createNativeResponse(actionIdentifier) {
  const date = Platform.select({ ios: DELIVERED_AT_MS / 1000, android: DELIVERED_AT_MS });
  return { actionIdentifier, notification: { date, request: await scheduleNative() } };
}

describe('scheduling', () => {
  it.each([
    [
      { type: 'weekly', weekday: 1, time: '08:05' },
      { type: 'weekly', weekday: 2, hour: 8, minute: 5 },
    ],
    [
      { type: 'weekly', weekday: 7, time: '23:59' },
      { type: 'weekly', weekday: 1, hour: 23, minute: 59 },
    ],
    [
      { type: 'daily', time: '00:00' },
      { type: 'daily', hour: 0, minute: 0 },
    ],
    [
      { type: 'date', epochMs: 5000 },
      { type: 'date', timestamp: 5000 },
    ],
  ])('converts the trigger %j', async (trigger, expected) => {
    expect((await scheduleNative({ trigger })).trigger).toEqual({
      ...expected,
      channelId: 'doses',
    });
  });

  it('gives a dose sound and buttons', async () => {
    expect((await scheduleNative()).content).toMatchObject({
      sound: true,
      categoryIdentifier: 'dose',
    });
  });

  it('gives a measurement no buttons', async () => {
    const { content } = await scheduleNative({ subject: { type: 'measurement' } });
    expect(content.categoryIdentifier).toBeUndefined();
  });

  it('lists a request as it was scheduled', async () => {
    await scheduler.schedule(REQUEST);
    expect(await scheduler.listScheduled()).toEqual([REQUEST]);
  });

  it('cancels a request in an unknown format', async () => {
    await Notifications.scheduleNotificationAsync({ identifier: 'x', content: {}, trigger: null });
    await scheduler.listScheduled();
    expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
  });

  it('cancels and dismisses everything on clearAll', async () => {
    await scheduler.schedule(REQUEST);
    await scheduler.clearAll();
    expect(await scheduler.listScheduled()).toEqual([]);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('configuration', () => {
  it('shows notifications in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.calls[0];
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('registers translated buttons that open the app', async () => {
    await scheduler.configure(LABELS);
    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
      { identifier: 'taken', buttonTitle: 'Genommen', options },
      { identifier: 'skipped', buttonTitle: 'Ausgelassen', options },
      { identifier: 'snooze', buttonTitle: 'Später', options },
    ]);
  });

  it('creates channels only on Android', async () => {
    await scheduler.configure(LABELS);
    const names = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
    expect(names).toEqual(Platform.select({ ios: [], android: ['Medikamente', 'Blutdruck'] }));
  });

  it('opens the exact-alarm setting of this package', async () => {
    await scheduler.openExactAlarmSettings();
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.pulse' },
    );
  });
});

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (status, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);
    expect(await scheduler.getPermission()).toBe(expected);
  });

  it('treats disabled notifications as denied on Android although the permission is held', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });
    expect(await scheduler.getPermission()).toBe(
      Platform.select({ ios: 'granted', android: 'denied' }),
    );
  });

  it('treats a channel that is turned off as denied on Android', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await scheduler.getPermission()).toBe(
      Platform.select({ ios: 'granted', android: 'denied' }),
    );
  });
});

describe('responses', () => {
  it('reports the last response with its delivery time in milliseconds', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(await createNativeResponse('taken'));
    expect(scheduler.getLastResponse()).toEqual({
      action: 'taken',
      deliveredAtMs: DELIVERED_AT_MS,
      request: REQUEST,
    });
  });

  it('passes a tap on the notification to the listener as open', async () => {
    const listener = jest.fn();
    scheduler.subscribeToResponses(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
    emitResponse(await createNativeResponse('expo.modules.notifications.actions.DEFAULT'));
    expect(listener.mock.calls[0][0].action).toBe('open');
  });
});
