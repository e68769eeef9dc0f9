import { createMedicationInput } from '../../../test/doseFixtures';
import { buildDiary } from '../../../test/fakes/diary';
import { buildBPReading } from '../../../test/fakes/readings';
import { createFakeStoreServices, seedStorage } from '../../../test/fakes/storeServices';
import { buildWeek, REMINDER_TIMES } from '../../../test/monitoringFixtures';
import { MS_PER_MINUTE } from '../../domain/dates/localDate';
import { openStore } from '../openStore';
import { saveMedication } from '../thunks/medications';
import {
  changeReminderTimes,
  deletePlan,
  saveSessionReading,
  startPlan,
  stopPlan,
} from '../thunks/monitoring';
import { deleteReading, restoreReading } from '../thunks/readings';
import { synchronizeDoses } from '../thunks/synchronizeDoses';

const PLAN_ID = 'plan-2027-01-12';
const FIRST_MORNING = { date: '2027-01-12', dayPart: 'morning' };

/** The clock is at 07:00 on the week's first day, before its first reminder. */
async function openWeekStore(contents = buildWeek('2027-01-12'), platform = 'ios') {
  const services = createFakeStoreServices(platform);
  services.clock.setTime('2027-01-12T07:00:00+05:00');
  services.notificationScheduler.state.permission = 'granted';
  await seedStorage(services, buildDiary(contents));
  const store = await openStore(services);
  await store.dispatch(synchronizeDoses());
  return { services, store };
}

async function readStoredDiary(services) {
  return (await openStore(services)).getState().diary;
}

function getFirstSessionIds(diary) {
  return diary.monitoringPlans[0].sessions[0].readingIds;
}

async function listReminderTimes({ services, store }) {
  await store.dispatch(synchronizeDoses());
  const requests = await services.notificationScheduler.listScheduled();
  return requests
    .filter(({ subject }) => subject.type === 'measurement')
    .map(({ trigger }) => new Date(trigger.epochMs).toISOString())
    .sort();
}

async function completeFirstSession(store) {
  await store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, buildBPReading()));
  await store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, buildBPReading()));
}

describe('startPlan', () => {
  it('does not start a second week while one is active', async () => {
    const { store } = await openWeekStore();
    await store.dispatch(startPlan(REMINDER_TIMES));
    expect(store.getState().diary.monitoringPlans).toHaveLength(1);
  });

  it('keeps the week when the permission request fails', async () => {
    const { services, store } = await openWeekStore({});
    services.notificationScheduler.requestPermission = () => Promise.reject(new Error('failed'));
    await store.dispatch(startPlan(REMINDER_TIMES));
    expect((await readStoredDiary(services)).monitoringPlans).toHaveLength(1);
  });
});

describe('saveSessionReading', () => {
  it('stores the reading and its link', async () => {
    const { services, store } = await openWeekStore();
    const reading = buildBPReading();
    await store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, reading));
    const diary = await readStoredDiary(services);
    expect(diary.bloodPressure).toEqual({ '2027-01': [reading] });
    expect(getFirstSessionIds(diary)).toEqual([reading.id]);
  });

  it('stores neither when the write fails', async () => {
    const { services, store } = await openWeekStore();
    services.storage.failsWrites = true;
    await expect(
      store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, buildBPReading())),
    ).rejects.toThrow();
    services.storage.failsWrites = false;
    const diary = await readStoredDiary(services);
    expect(diary.bloodPressure).toEqual({});
    expect(getFirstSessionIds(diary)).toEqual([]);
  });

  it('links a reading once when it is saved twice', async () => {
    const { store } = await openWeekStore();
    const reading = buildBPReading();
    await store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, reading));
    await store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, reading));
    expect(getFirstSessionIds(store.getState().diary)).toEqual([reading.id]);
  });

  it('stores a reading after the session has ended without linking it', async () => {
    const { store } = await openWeekStore();
    const reading = buildBPReading({ measuredAt: '2027-01-12T12:15:00+05:00' });
    await store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, reading));
    const { diary } = store.getState();
    expect(diary.bloodPressure).toEqual({ '2027-01': [reading] });
    expect(getFirstSessionIds(diary)).toEqual([]);
  });

  it('does not link a third reading', async () => {
    const { store } = await openWeekStore(buildWeek('2027-01-12', ['130/80 120/70']));
    await store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, buildBPReading()));
    expect(getFirstSessionIds(store.getState().diary)).toHaveLength(2);
  });

  it('keeps the repeated reading when the deleted one is restored', async () => {
    const week = buildWeek('2027-01-12', ['130/80 120/70']);
    const [keptReading, deletedReading] = week.bloodPressure;
    const repeatedReading = buildBPReading();
    const { store } = await openWeekStore(week);
    await store.dispatch(deleteReading('bloodPressure', deletedReading));
    await store.dispatch(saveSessionReading(PLAN_ID, FIRST_MORNING, repeatedReading));
    await store.dispatch(restoreReading('bloodPressure', deletedReading));
    expect(getFirstSessionIds(store.getState().diary)).toEqual([
      keptReading.id,
      repeatedReading.id,
    ]);
  });
});

describe('measurement reminders', () => {
  it('are scheduled from the first morning to the last evening', async () => {
    const reminderTimes = await listReminderTimes(await openWeekStore());
    expect(reminderTimes).toHaveLength(14);
    expect(reminderTimes[0]).toBe('2027-01-12T02:30:00.000Z');
    expect(reminderTimes[13]).toBe('2027-01-18T15:00:00.000Z');
  });

  it('omit a session once it is complete', async () => {
    const context = await openWeekStore();
    await completeFirstSession(context.store);
    expect((await listReminderTimes(context))[0]).toBe('2027-01-12T15:00:00.000Z');
  });

  it('move to a changed time', async () => {
    const context = await openWeekStore();
    await context.store.dispatch(changeReminderTimes(PLAN_ID, { morningTime: '08:15' }));
    expect((await listReminderTimes(context)).slice(0, 3)).toEqual([
      '2027-01-12T03:15:00.000Z',
      '2027-01-12T15:00:00.000Z',
      '2027-01-13T03:15:00.000Z',
    ]);
  });

  it('keep their wall-clock time after a time zone change', async () => {
    const context = await openWeekStore();
    context.services.clock.setTimeZone('Europe/Berlin');
    expect((await listReminderTimes(context))[0]).toBe('2027-01-12T06:30:00.000Z');
  });

  it.each([
    ['stopped', stopPlan],
    ['deleted', deletePlan],
  ])('are cancelled when the week is %s', async (_name, endPlan) => {
    const context = await openWeekStore();
    await context.store.dispatch(endPlan(PLAN_ID));
    expect(await listReminderTimes(context)).toEqual([]);
  });

  it('fire 14 times and then end while the app stays closed', async () => {
    const { services } = await openWeekStore();
    services.clock.setTime('2027-02-12T07:00:00+05:00');
    expect(services.notificationScheduler.deliverDue()).toHaveLength(14);
    expect(services.notificationScheduler.getNextDeliveryMs()).toBeNull();
  });

  it('share the limit of 64 requests with doses that would fill it alone', async () => {
    const context = await openWeekStore();
    const reminderTimes = ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '21:00', '22:00'];
    await context.store.dispatch(saveMedication(createMedicationInput({ reminderTimes })));
    expect(await listReminderTimes(context)).toHaveLength(14);
    expect(context.store.getState().reminderStatus).toMatchObject({
      hasFailed: false,
      uncoveredMedicationNames: [],
    });
  });
});

describe.each([
  ['its session is unfinished', () => undefined, 1],
  ['its session is complete', completeFirstSession, 0],
  ['its week is stopped', (store) => store.dispatch(stopPlan(PLAN_ID)), 0],
])('the 07:30 reminder, when at 07:40 %s', (_name, changeWeek, expectedCount) => {
  async function openChangedWeek(alarmDelayMs) {
    const { services, store } = await openWeekStore(buildWeek('2027-01-12'), 'android');
    services.notificationScheduler.state.alarmDelayMs = alarmDelayMs;
    services.clock.setTime('2027-01-12T07:40:00+05:00');
    await changeWeek(store);
    await store.dispatch(synchronizeDoses());
    return services;
  }

  it(`fires ${expectedCount} time(s) from an alarm that is 30 minutes late`, async () => {
    const { clock, notificationScheduler } = await openChangedWeek(30 * MS_PER_MINUTE);
    clock.setTime('2027-01-12T09:00:00+05:00');
    expect(notificationScheduler.deliverDue()).toHaveLength(expectedCount);
  });

  it(`leaves ${expectedCount} notification(s) on display after a punctual alarm`, async () => {
    const { notificationScheduler } = await openChangedWeek(0);
    expect(await notificationScheduler.listPresented()).toHaveLength(expectedCount);
  });
});
