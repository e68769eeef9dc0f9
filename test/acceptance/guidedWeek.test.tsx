import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { buildWeek, repeatSession } from '../monitoringFixtures';
import {
  advanceTime,
  createPhoneServices,
  enterText,
  pickDateTime,
  press,
  readStoredDiary,
  readStoredReadings,
  renderApp,
  restartApp,
  setAppState,
} from '../renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const FULL_WEEK_TIMEOUT_MS = 300_000;

/** Date, morning readings, evening readings. */
const MEASURED_DAYS = [
  ['2027-01-12', '160/100 158/98', '156/96 154/94'],
  ['2027-01-13', '140/88 136/86', '128/80 126/78'],
  ['2027-01-14', '138/86 134/84', '130/82 124/78'],
  ['2027-01-15', '142/90 138/88', '126/78 122/76'],
  ['2027-01-16', '136/84 132/83', '131/82 128/80'],
  ['2027-01-17', '139/87 135/85', '127/79 125/77'],
  ['2027-01-18', '137/85 133/82', '129/81 123/77'],
];

async function saveReading(pressureText) {
  const [systolic, diastolic] = pressureText.split('/');
  await enterText('Systolic', systolic);
  await enterText('Diastolic', diastolic);
  await press('Save reading');
}

async function openForm() {
  await press('Measure now');
  await press('I have rested');
}

async function returnToAppAt(services, isoTime) {
  await setAppState('background');
  services.clock.setTime(isoTime);
  await setAppState('active');
}

async function measureSession(services, isoTime, sessionText) {
  const [firstPressure, secondPressure] = sessionText.split(' ');
  await returnToAppAt(services, isoTime);
  await openForm();
  await saveReading(firstPressure);
  services.clock.advanceBy(60_000);
  await advanceTime();
  await saveReading(secondPressure);
}

function renderWithReminders(contents) {
  const services = createPhoneServices();
  services.notificationScheduler.state.permission = 'granted';
  return renderApp(contents, services);
}

async function countReminders(services) {
  return (await services.notificationScheduler.listScheduled()).length;
}

it(
  'completes a guided week and shows its averages without day 1',
  async () => {
    const services = await renderApp();
    await press(/^Guided week/);
    await press('Start the week');
    for (const [date, morningText, eveningText] of MEASURED_DAYS) {
      await measureSession(services, `${date}T09:30:00+05:00`, morningText);
      await press('Done');
      await measureSession(services, `${date}T19:30:00+05:00`, eveningText);
      await press(date === '2027-01-18' ? 'See the result' : 'Done');
    }

    expect(screen.getByText('Average of 24 readings')).toBeVisible();
    expect(screen.getByText('132/82')).toBeVisible();
    expect(screen.getByLabelText('Morning: 137/86 mmHg, 12 readings')).toBeVisible();
    expect(screen.getByLabelText('Evening: 127/79 mmHg, 12 readings')).toBeVisible();
    expect(screen.getByText('At or above 130/80')).toBeVisible();
    expect(await readStoredReadings(services, 'bloodPressure')).toHaveLength(28);
    expect(await countReminders(services)).toBe(0);
  },
  FULL_WEEK_TIMEOUT_MS,
);

describe('starting a week', () => {
  it('asks for permission and schedules the reminders at the chosen times', async () => {
    const services = await renderApp();
    await press(/^Guided week/);
    await pickDateTime(/^Evening reminder/, '21:15');
    await press('Start the week');
    expect(await countReminders(services)).toBe(13);
    expect(services.notificationScheduler.getNextDeliveryMs()).toBe(
      Date.parse('2027-01-12T21:15:00+05:00'),
    );
  });

  it('refuses a reminder time outside its day part', async () => {
    await renderApp();
    await press(/^Guided week/);
    await pickDateTime(/^Morning reminder/, '13:00');
    expect(screen.getByText('Choose a time from 04:00 to 11:59.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Morning reminder: 07:30' })).toBeVisible();
  });

  it('offers the system settings when notifications are denied', async () => {
    const services = await renderApp();
    services.notificationScheduler.state.promptResult = 'denied';
    await press(/^Guided week/);
    await press('Start the week');
    await press('Enable notifications');
    expect(services.system.openSettingsCount).toBe(1);
  });

  it('warns on Home while notifications are not allowed', async () => {
    await renderApp(buildWeek('2027-01-12'));
    expect(screen.getByText('Reminders are off')).toBeVisible();
  });

  it('offers the exact-alarm setting only on Android', async () => {
    await renderApp();
    await press(/^Guided week/);
    await press('Start the week');
    expect(screen.queryAllByText('Get reminders on time')).toHaveLength(
      Platform.select({ ios: 0, android: 1 }),
    );
  });

  it('warns when the reminders could not be scheduled', async () => {
    const services = await renderApp();
    services.notificationScheduler.state.failsToSchedule = true;
    await press(/^Guided week/);
    await press('Start the week');
    expect(screen.getByText('Your week is saved, but a reminder may not arrive.')).toBeVisible();
  });

  it('counts no missed morning after a start in the evening from History', async () => {
    const services = await renderApp();
    await returnToAppAt(services, '2027-01-12T19:00:00+05:00');
    await press(/^Blood pressure/);
    await press(/^Guided week/);
    await press('Start the week');
    expect(screen.getByLabelText('Measurements done: 0 of 13')).toBeVisible();
    expect(screen.getByText('Evening measurement')).toBeVisible();
  });
});

describe('a session', () => {
  it('resumes its minute after a restart', async () => {
    const services = await renderApp(buildWeek('2027-01-12'));
    await openForm();
    await saveReading('128/82');
    await restartApp(services);
    const [{ createdAt }] = await readStoredReadings(services, 'bloodPressure');
    services.clock.setTime(createdAt);
    services.clock.advanceBy(20_000);
    await press('Take the second reading');
    expect(screen.getByText('0:40')).toBeVisible();
  });

  it('counts the minute while the app is in the background', async () => {
    const services = await renderApp(buildWeek('2027-01-12'));
    await openForm();
    await saveReading('128/82');
    await returnToAppAt(services, '2027-01-12T09:01:10+05:00');
    expect(screen.getByText('Second reading')).toBeVisible();
  });

  it('keeps the screen awake during the minute', async () => {
    await renderApp(buildWeek('2027-01-12'));
    await openForm();
    jest.mocked(useKeepAwake).mockClear();
    await saveReading('128/82');
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('opens the form when the rest timer ends', async () => {
    const services = await renderApp(buildWeek('2027-01-12'));
    await press('Measure now');
    await press('Time my 5 minutes of rest');
    services.clock.advanceBy(300_000);
    await advanceTime();
    expect(screen.getByText('First reading')).toBeVisible();
  });

  it('shows the care notice after a crisis reading is saved', async () => {
    await renderApp(buildWeek('2027-01-12'));
    await openForm();
    await saveReading('185/95');
    expect(screen.getByText(/Your first reading is saved/)).toBeVisible();
    expect(screen.getByText(/call emergency services/)).toBeVisible();
  });

  it('saves one reading when a failed write is retried', async () => {
    const services = await renderApp(buildWeek('2027-01-12'));
    await openForm();
    services.storage.failsWrites = true;
    await saveReading('128/82');
    services.storage.failsWrites = false;
    await press('Try again');
    expect(await readStoredReadings(services, 'bloodPressure')).toMatchObject([
      { systolic: 128, diastolic: 82 },
    ]);
  });

  it('asks before discarding typed values', async () => {
    await renderApp(buildWeek('2027-01-12'));
    await openForm();
    await enterText('Systolic', '128');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('says that a reading saved after the session has ended does not count', async () => {
    const services = await renderApp(buildWeek('2027-01-12'));
    await openForm();
    await returnToAppAt(services, '2027-01-12T14:00:00+05:00');
    await saveReading('128/82');
    expect(screen.getByText(/saved in your diary but does not count/)).toBeVisible();
  });

  it('cancels its reminder when it is completed early', async () => {
    const services = await renderWithReminders(buildWeek('2027-01-12'));
    await measureSession(services, '2027-01-12T19:00:00+05:00', '128/82 126/80');
    expect(services.notificationScheduler.getNextDeliveryMs()).toBe(
      Date.parse('2027-01-13T07:30:00+05:00'),
    );
  });
});

describe('an active week', () => {
  it('opens from a tap on its reminder', async () => {
    const services = await renderWithReminders(buildWeek('2027-01-12'));
    await returnToAppAt(services, '2027-01-12T20:00:30+05:00');
    const [notification] = await services.notificationScheduler.listPresented();
    act(() => services.notificationScheduler.respond(notification, 'open'));
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Stop the week' })).toBeVisible();
  });

  it('reschedules when a reminder time changes', async () => {
    const services = await renderWithReminders(buildWeek('2027-01-12'));
    await press(/^Guided week/);
    await pickDateTime(/^Evening reminder/, '18:00');
    expect(services.notificationScheduler.getNextDeliveryMs()).toBe(
      Date.parse('2027-01-12T18:00:00+05:00'),
    );
  });

  it('stops early, without reminders and with too few readings for a result', async () => {
    const services = await renderWithReminders(buildWeek('2027-01-09', repeatSession('130/80', 6)));
    await press(/^Guided week/);
    await press('Stop the week');
    await press('Stop now');
    expect(
      screen.getByText('An average needs at least 12 readings after day 1. This week has 8.'),
    ).toBeVisible();
    expect(await countReminders(services)).toBe(0);
  });
});

describe('a past week', () => {
  async function openPastWeek() {
    const services = await renderApp(buildWeek('2026-12-01', repeatSession('132/81', 8)));
    await press(/^Guided week/);
    await press(/132\/81 mmHg · 12 readings/);
    return services;
  }

  async function openReading() {
    await press(/^Day 2, Morning/);
    await press('132/81 mmHg, Stage 1, 07:40');
  }

  it('is compared with the threshold that the user chooses', async () => {
    await openPastWeek();
    await press(/^Threshold your doctor uses/);
    await press('135/85 mmHg (ESH, NICE, JSH)', 'radio');
    expect(screen.getByText('Below 135/85')).toBeVisible();
  });

  it('has a new average after a reading is edited', async () => {
    await openPastWeek();
    await openReading();
    await enterText('Systolic', '156');
    await press('Save');
    await press('Back');
    expect(screen.getByLabelText('Morning: 136/81 mmHg, 6 readings')).toBeVisible();
  });

  it('has too few readings after one of 12 is deleted', async () => {
    await openPastWeek();
    await openReading();
    await press('Delete reading');
    expect(screen.getByText('Too few readings')).toBeVisible();
  });

  it('opens the report with its dates', async () => {
    await openPastWeek();
    await press('Create a report');
    expect(screen.getByRole('button', { name: /: 1 Dec 2026$/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /: 7 Dec 2026$/ })).toBeVisible();
  });

  it('keeps its readings when it is deleted', async () => {
    const services = await openPastWeek();
    await press('Delete this week');
    await press('Delete');
    expect((await readStoredDiary(services)).monitoringPlans).toEqual([]);
    expect(await readStoredReadings(services, 'bloodPressure')).toHaveLength(16);
  });
});
