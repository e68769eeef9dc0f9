import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/dates/localDate';
import {
  describeDoses,
  EMPTY_DOSE_DIARY,
  listDoses,
  NEW_YORK,
  parseTime,
  saveInto,
} from '../doseFixtures';
import {
  advanceTime,
  createPhoneServices,
  enterText,
  launchApp,
  pickDateTime,
  press,
  readStoredDiary,
  renderApp,
  setAppState,
} from '../renderApp';

const TODAY = '2027-01-12';

function openMedications() {
  return press('Medications', 'tab');
}

/** Opens the Medications tab at 09:00 with one medication that was saved at savedAt. */
async function renderWithMedication(overrides = {}, savedAt = `${TODAY} 07:00`) {
  const diary = saveInto(EMPTY_DOSE_DIARY, parseTime(savedAt), overrides);
  const services = createPhoneServices();
  services.notificationScheduler.state.permission = 'granted';
  await renderApp(
    { ...diary, doses: listDoses(diary), settings: { showsMedicineNames: true } },
    services,
  );
  await openMedications();
  return services;
}

async function addMedicationAt(time) {
  await openMedications();
  await press('Add medicine');
  await enterText('Name', 'Amlodipine');
  await enterText('Dosage', '5 mg');
  await pickDateTime(/^Reminder time/, time);
  await press('Save');
}

async function readTodaysDoses(services) {
  return describeDoses(await readStoredDiary(services), TODAY);
}

async function respondToNotification({ notificationScheduler }, action) {
  const [notification] = await notificationScheduler.listPresented();
  act(() => notificationScheduler.respond(notification, action));
  await advanceTime(0);
  await advanceTime();
}

describe('notifications', () => {
  it('check 9: Taken on the notification marks the dose taken and adherence shows 100%', async () => {
    const services = await renderApp();
    await addMedicationAt('09:01');
    await press('Show medicine names');
    await advanceTime(MS_PER_MINUTE);

    await respondToNotification(services, 'taken');

    expect(await readTodaysDoses(services)).toEqual(['09:01 taken']);
    expect(screen.getByText('100%')).toBeOnTheScreen();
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
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('handles a response that is delivered twice once', async () => {
    const services = await renderWithMedication({ reminderTimes: ['09:01'] });
    await advanceTime(MS_PER_MINUTE);
    const [notification] = await services.notificationScheduler.listPresented();

    act(() => services.notificationScheduler.respond(notification, 'taken'));
    await advanceTime();
    act(() => services.notificationScheduler.respond(notification, 'taken'));
    await advanceTime();

    expect(screen.getByText('Amlodipine marked as taken')).toBeOnTheScreen();
  });

  it('says when a dose was already taken', async () => {
    const services = await renderWithMedication({ reminderTimes: ['09:01'] });
    await advanceTime(MS_PER_MINUTE);
    const [notification] = await services.notificationScheduler.listPresented();
    await press('Taken: Amlodipine, 09:01');

    act(() => services.notificationScheduler.respond(notification, 'skipped'));
    await advanceTime();

    expect(screen.getByText('Already taken at 09:01')).toBeOnTheScreen();
  });

  it('gives the date of an answer from an earlier day', async () => {
    const services = await renderWithMedication({ reminderTimes: ['09:01'] });
    await advanceTime(MS_PER_MINUTE);
    const [notification] = await services.notificationScheduler.listPresented();
    await press('Taken: Amlodipine, 09:01');
    services.clock.setTime('2027-01-13T08:00:00+05:00');

    act(() => services.notificationScheduler.respond(notification, 'taken'));
    await advanceTime();

    expect(screen.getByText('Already taken: Yesterday, 09:01')).toBeOnTheScreen();
  });

  it('names the date when a notification from an earlier day is answered', async () => {
    const services = await renderWithMedication({ reminderTimes: ['09:01'] });
    await advanceTime(MS_PER_MINUTE);
    services.clock.setTime('2027-01-13T08:00:00+05:00');

    await respondToNotification(services, 'taken');

    expect(screen.getByText('Amlodipine marked as taken · Yesterday, 09:01')).toBeOnTheScreen();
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

    expect(screen.getByText('Some reminders could not be set')).toBeOnTheScreen();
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
});

describe('doses', () => {
  it('undoes an answer', async () => {
    const services = await renderWithMedication();
    await press('Skip: Amlodipine, 08:00');
    await press('Undo');
    expect(await readTodaysDoses(services)).toEqual(['08:00 pending']);
  });

  it('withdraws Undo when the dose is opened for correction', async () => {
    await renderWithMedication();
    await press('Taken: Amlodipine, 08:00');
    await press(/^Amlodipine, 5 mg, 08:00/);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('withdraws the Undo of a deleted dose when all data is deleted', async () => {
    await renderWithMedication({ frequency: 'asNeeded' });
    await press('Record dose: Amlodipine');
    await press('Dose history');
    await press(/^Amlodipine, 5 mg, Taken/);
    await press('Delete dose');
    await press('Back');
    await press('Settings', 'tab');
    await press('Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await press('Delete everything');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('answers a dose from Home', async () => {
    const services = await renderWithMedication();
    await press('Home', 'tab');
    await press('Taken: Amlodipine, 08:00');
    expect(await readTodaysDoses(services)).toEqual(['08:00 taken']);
  });

  it('marks a dose as missed while the app is open', async () => {
    const services = await renderWithMedication();
    services.clock.advanceBy(MS_PER_HOUR);
    await advanceTime(MS_PER_MINUTE);
    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('logs an as-needed dose in one tap and shows when it was taken', async () => {
    await renderWithMedication({ frequency: 'asNeeded' });
    await press('Record dose: Amlodipine');
    expect(screen.getByText('Last taken: Today, 09:00')).toBeOnTheScreen();
  });

  it('shows when each medicine was last taken after a time-zone change', async () => {
    const services = await renderWithMedication();
    await press('Taken: Amlodipine, 08:00');
    services.clock.advanceBy(14 * MS_PER_HOUR);
    services.clock.setTimeZone(NEW_YORK);
    await setAppState('active');
    expect(screen.getByText('Last taken: 14 h ago')).toBeOnTheScreen();
  });

  it('corrects a missed dose and its time from the history', async () => {
    const services = await renderWithMedication({}, '2027-01-11 07:00');
    await press('Dose history');
    await press('Amlodipine, 5 mg, 08:00, Missed');
    await press('Taken', 'radio');
    await pickDateTime(/^Time/, '08:20');
    await press('Save');

    expect(listDoses(await readStoredDiary(services))[0]).toMatchObject({
      status: 'taken',
      actedAt: '2027-01-11T08:20:00+05:00',
    });
  });

  it('refuses a correction in the future', async () => {
    await renderWithMedication();
    await press(/^Amlodipine, 5 mg, 08:00/);
    await press('Taken', 'radio');
    await pickDateTime(/^Time/, '11:00');
    await press('Save');
    expect(screen.getByText(/This time is in the future/)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('names every missing value', async () => {
    await renderApp();
    await openMedications();
    await press('Add medicine');
    await press('Some days', 'radio');
    await press('Remove 08:00');
    await press('Save');

    expect(screen.getByText('Enter the name of the medicine.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one reminder time.')).toBeOnTheScreen();
  });

  it('says that a time change starts tomorrow once a dose was due', async () => {
    await renderWithMedication();
    await press(/Daily at 08:00/);
    await pickDateTime(/^Reminder time/, '10:00');
    expect(screen.getByText(/the new schedule starts tomorrow/)).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await renderWithMedication();
    await press(/Daily at 08:00/);
    await enterText('Dosage', '10 mg');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves one medication on retry after a failed write', async () => {
    const services = await renderApp();
    services.storage.failsWrites = true;
    await addMedicationAt('20:00');
    services.storage.failsWrites = false;
    await press('Try again');
    expect((await readStoredDiary(services)).medications).toMatchObject([{ name: 'Amlodipine' }]);
  });

  it('cancels the reminders of a paused medication and sets it apart', async () => {
    const services = await renderWithMedication();
    await press(/Daily at 08:00/);
    await press(/^Active/, 'switch');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(await services.notificationScheduler.listScheduled()).toEqual([]);
  });

  it('keeps the named logs of a deleted medication in the history', async () => {
    await renderWithMedication();
    await press('Taken: Amlodipine, 08:00');
    await press(/Daily at 08:00/);
    await press('Delete medicine');
    await press('Delete');
    await press('Dose history');

    expect(
      screen.getByRole('button', { name: 'Amlodipine, 5 mg, 08:00, Taken 09:00' }),
    ).toBeOnTheScreen();
  });
});
