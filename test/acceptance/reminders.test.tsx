import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MS_PER_MINUTE } from '../../src/domain/dates/localDate';
import {
  TODAY,
  renderWithMedication,
  addMedicationAt,
  readTodaysDoses,
  respondToNotification,
} from '../medicationSteps';
import {
  advanceTime,
  createPhoneServices,
  launchApp,
  press,
  readStoredDiary,
  renderApp,
  setAppState,
} from '../renderApp';

it('check 9: Taken on the notification marks the dose taken and adherence shows 100%', async () => {
  const services = await renderApp();
  await addMedicationAt('09:01');
  await press('Show medicine names');
  await advanceTime(MS_PER_MINUTE);

  await respondToNotification(services, 'taken');

  expect(await readTodaysDoses(services)).toEqual(['09:01 taken']);
  expect(screen.getByText('100%')).toBeVisible();
});

it('check 9: Taken on the notification works from a cold start', async () => {
  const services = await renderApp();
  await addMedicationAt('09:01');
  await press('Show medicine names');
  screen.unmount();
  services.clock.advanceBy(MS_PER_MINUTE);

  await respondToNotification(services, 'taken');
  await launchApp(services);

  expect(await readTodaysDoses(services)).toEqual(['09:01 taken']);
  expect(screen.getByText('100%')).toBeVisible();
});

it('handles a response that is delivered twice once', async () => {
  const services = await renderWithMedication({ reminderTimes: ['09:01'] });
  await advanceTime(MS_PER_MINUTE);
  const [notification] = await services.notificationScheduler.listPresented();

  act(() => services.notificationScheduler.respond(notification, 'taken'));
  await advanceTime();
  act(() => services.notificationScheduler.respond(notification, 'taken'));
  await advanceTime();

  expect(screen.getByText('Amlodipine marked as taken')).toBeVisible();
});

it('says when a dose was already taken', async () => {
  const services = await renderWithMedication({ reminderTimes: ['09:01'] });
  await advanceTime(MS_PER_MINUTE);
  const [notification] = await services.notificationScheduler.listPresented();
  await press('Taken: Amlodipine, 09:01');

  act(() => services.notificationScheduler.respond(notification, 'skipped'));
  await advanceTime();

  expect(screen.getByText('Already taken at 09:01')).toBeVisible();
});

it('gives the date of an answer from an earlier day', async () => {
  const services = await renderWithMedication({ reminderTimes: ['09:01'] });
  await advanceTime(MS_PER_MINUTE);
  const [notification] = await services.notificationScheduler.listPresented();
  await press('Taken: Amlodipine, 09:01');
  services.clock.setTime('2027-01-13T08:00:00+05:00');

  act(() => services.notificationScheduler.respond(notification, 'taken'));
  await advanceTime();

  expect(screen.getByText('Already taken: Yesterday, 09:01')).toBeVisible();
});

it('names the date when a notification from an earlier day is answered', async () => {
  const services = await renderWithMedication({ reminderTimes: ['09:01'] });
  await advanceTime(MS_PER_MINUTE);
  services.clock.setTime('2027-01-13T08:00:00+05:00');

  await respondToNotification(services, 'taken');

  expect(screen.getByText('Amlodipine marked as taken · Yesterday, 09:01')).toBeVisible();
});

it('stores an answer on retry after a failed write', async () => {
  const services = await renderWithMedication({ reminderTimes: ['09:01'] });
  await advanceTime(MS_PER_MINUTE);
  services.storage.failsWrites = true;
  await respondToNotification(services, 'taken');

  services.storage.failsWrites = false;
  await press('Try again');

  expect(await readTodaysDoses(services)).toEqual(['09:01 taken']);
});

it('shows a banner while permission is denied and schedules once it is granted', async () => {
  const services = await renderApp();
  const scheduler = services.notificationScheduler;
  scheduler.state.promptResult = 'denied';
  await addMedicationAt('20:00');
  await press('Hide medicine names');
  await press('Enable notifications');
  expect(services.system.openSettingsCount).toBe(1);
  expect(await scheduler.listScheduled()).toEqual([]);

  scheduler.state.permission = 'granted';
  await setAppState('active');

  expect(screen.queryByText('Reminders are off')).toBeNull();
  expect(await scheduler.listScheduled()).toHaveLength(7);
});

it('shows a scheduling failure and keeps the medication', async () => {
  const services = await renderApp();
  services.notificationScheduler.state.failsToSchedule = true;
  await addMedicationAt('20:00');
  await press('Show medicine names');

  expect(screen.getByText('Some reminders could not be set')).toBeVisible();
  expect((await readStoredDiary(services)).medications).toHaveLength(1);
});

it('opens the guided week from a measurement reminder', async () => {
  const services = createPhoneServices();
  services.notificationScheduler.state.permission = 'granted';
  const createdAt = '2027-01-12T03:00:00.000Z';
  const plan = {
    id: 'plan',
    startDate: TODAY,
    morningTime: '09:01',
    eveningTime: '20:00',
    sessions: [{ date: TODAY, dayPart: 'morning', readingIds: [] }],
    stoppedOn: null,
    createdAt,
    updatedAt: createdAt,
  };
  await renderApp({ monitoringPlans: [plan] }, services);
  await advanceTime(MS_PER_MINUTE);

  await respondToNotification(services, 'open');

  expect(services.analytics.events.at(-1).props.screen).toBe('GuidedWeek');
});

it('offers the exact-alarm setting only on Android', async () => {
  await renderWithMedication();
  expect(screen.queryAllByText('Get reminders on time')).toHaveLength(
    Platform.select({ ios: 0, android: 1 }),
  );
});
