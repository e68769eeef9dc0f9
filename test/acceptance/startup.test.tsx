import { screen } from '@testing-library/react-native';

import { buildDiary } from '../fakes/diary';
import { seedStorage } from '../fakes/storeServices';
import { createPhoneServices, launchApp, press } from '../renderApp';

async function launchWithFailingReads() {
  const services = createPhoneServices();
  await seedStorage(services, buildDiary({ settings: { glucoseUnit: 'mmolL' } }));
  await jest.advanceTimersByTimeAsync(10);
  services.storage.failsReads = true;
  return launchApp(services);
}

it('shows a retry screen when the diary cannot be read', async () => {
  await launchWithFailingReads();

  expect(screen.getByRole('heading', { name: 'Your diary could not be opened' })).toBeVisible();
});

it('opens the diary when the retry succeeds', async () => {
  const { storage } = await launchWithFailingReads();
  storage.failsReads = false;

  await press('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('asks for an update when the diary has a newer format', async () => {
  const services = createPhoneServices();
  services.storage.rows.set('diary:999:1:index', '[]');

  await launchApp(services);

  expect(screen.getByRole('heading', { name: 'Please update the app' })).toBeVisible();
});
