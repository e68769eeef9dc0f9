import { toInstant, toTimestamp } from '../src/domain/dates/timestamp';
import { openStore } from '../src/store/openStore';
import { saveMedication } from '../src/store/thunks/medications';
import { handleNotificationResponse } from '../src/store/thunks/notificationResponses';
import { updateSettings } from '../src/store/thunks/settings';
import { synchronizeDoses } from '../src/store/thunks/synchronizeDoses';

import { createMedicationInput, parseTime, TASHKENT } from './doseFixtures';
import { createFakeStoreServices } from './fakes/storeServices';

// The fake clock runs with Date.now; these tests need it to move only when they move it.
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(0));

/** A store with notifications allowed. Like the app, it synchronizes after each change. */
export async function openReminderHarness(
  platform,
  startTime = '2027-01-12 07:00',
  timeZoneId = TASHKENT,
) {
  const services = createFakeStoreServices(platform);
  const { clock, notificationScheduler: scheduler } = services;

  /** Moves the clock to a wall-clock time in its zone and returns what was delivered meanwhile. */
  function advanceTo(time) {
    clock.setTime(toInstant(parseTime(time, clock.getNow().timeZone.id).epochMs));
    return scheduler.deliverDue();
  }

  clock.setTimeZone(timeZoneId);
  advanceTo(startTime);
  scheduler.state.permission = 'granted';
  let store = await openStore(services);

  async function runThunk(thunk) {
    const result = await store.dispatch(thunk);
    await store.dispatch(synchronizeDoses());
    return result;
  }

  await runThunk(updateSettings({ showsMedicineNames: true }));
  return {
    ...services,
    scheduler,
    advanceTo,
    runThunk,
    getState: () => store.getState(),
    getDiary: () => store.getState().diary,
    synchronize: () => store.dispatch(synchronizeDoses()),
    save: (overrides = {}) => runThunk(saveMedication(createMedicationInput(overrides))),
    respond: (notification, action) =>
      runThunk(handleNotificationResponse({ ...notification, action })),
    async restart() {
      store = await openStore(services);
      await store.dispatch(synchronizeDoses());
    },
    /** Returns delivery times in the clock's zone, such as `2027-01-12 08:00`. */
    listTimes: (notifications) =>
      notifications.map(({ deliveredAtMs }) =>
        toTimestamp({ ...clock.getNow(), epochMs: deliveredAtMs })
          .slice(0, 16)
          .replace('T', ' '),
      ),
  };
}
