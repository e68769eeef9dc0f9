import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { ALL_DATES } from '../src/domain/dates/period';
import type { Diary } from '../src/domain/diary';
import { getReadingsInRange } from '../src/domain/readings/queries';
import type { Metric } from '../src/domain/readings/types';
import { openDiary } from '../src/store/persistence/openDiary';

import { PICKER_LABEL } from './fakes/dateTimePicker';
import { buildDiary } from './fakes/diary';
import type { DiaryContents } from './fakes/diary';
import { createFakeServices } from './fakes/services';
import type { FakeServices } from './fakes/services';
import { createInMemoryStorage } from './fakes/storage';
import { seedStorage } from './fakes/storeServices';

/** Longer than a screen transition. */
const SETTLE_DURATION_MS = 700;

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** The clock starts on Tuesday 2027-01-12 at 09:00 in Tashkent. */
export function createPhoneServices(): FakeServices {
  return createFakeServices(Platform.OS === 'android' ? 'android' : 'ios');
}

/** Runs timers and promises for the duration. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on whatever the services' storage holds; empty storage is a fresh install. */
export async function launchApp(services = createPhoneServices()): Promise<FakeServices> {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {/* A copy, because the app keeps one store for each services object. */}
      <App services={{ ...services }} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  await advanceTime();
  return services;
}

/** Starts the app on Home with the given diary. */
export async function renderApp(
  contents: DiaryContents = {},
  services = createPhoneServices(),
): Promise<FakeServices> {
  await seedStorage(services, buildDiary(contents));
  await jest.advanceTimersByTimeAsync(10);
  return launchApp(services);
}

export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTime();
}

/** Presses the control with this accessible name and waits for what it starts. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await advanceTime();
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Sets a DateTimeButton to a value such as `2027-01-12` or `07:42`. */
export async function pickDateTime(buttonName: string | RegExp, value: string): Promise<void> {
  await press(buttonName);
  await enterText(PICKER_LABEL, value);
  await press('Done');
}

/** Returns what a restart would load. */
export async function readStoredDiary({ storage }: FakeServices): Promise<Diary> {
  const emptyDiary = buildDiary({ settings: { disclaimerAccepted: false } });
  return (await openDiary(createInMemoryStorage(storage.rows), emptyDiary)).diary;
}

export async function readStoredReadings<TMetric extends Metric>(
  services: FakeServices,
  metric: TMetric,
) {
  return getReadingsInRange(await readStoredDiary(services), metric, ALL_DATES);
}
