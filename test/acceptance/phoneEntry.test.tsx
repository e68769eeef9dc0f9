import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import '../../index';
import { advanceTime, enterText, press } from '../renderApp';

// index.ts runs with the device services; only the libraries' native calls are mocked.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'IN', decimalSeparator: '.' }],
  getCalendars: () => [{ timeZone: 'Asia/Kolkata', uses24hourClock: true }],
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock(
  'react-native-vision-camera',
  () =>
    jest.requireActual('../../src/services/device/__tests__/visionCameraMock').visionCameraModule,
);

it('runs the phone entry point from first launch to a stored reading', async () => {
  const [PhoneRoot] = registerRootComponent.mock.lastCall;
  render(<PhoneRoot />);
  await advanceTime(0);
  await advanceTime();

  await press('I understand');
  await press('Add blood pressure');
  await enterText('Systolic', '128');
  await enterText('Diastolic', '82');
  await press('Save');

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(hideSplashScreen).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: /^128\/82 mmHg/ })).toBeVisible();
  expect(rows.flat().join()).toContain('"systolic":128');
});
