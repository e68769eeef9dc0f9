import fc from 'fast-check';

import { BERLIN, listDoses, NEW_YORK, TASHKENT } from '../../../../test/doseFixtures';
import { openReminderHarness } from '../../../../test/reminderHarness';
import { MS_PER_DAY, MS_PER_MINUTE, WEEKDAYS } from '../../../domain/dates/localDate';
import { getEpochMs } from '../../../domain/dates/timestamp';
import { hasReminders } from '../../../domain/doses/schedule';
import { isAnswered, isUpcoming } from '../../../domain/doses/status';
import { findNotifiedDoses } from '../../../domain/notifications/responses';
import { answerListedDose } from '../doses';
import { deleteMedication } from '../medications';
import { updateSettings } from '../settings';

const SEED = 3;
const RUN_COUNT = 40;
// prettier-ignore
const TIMES = [
  '00:00', '02:30', '06:00', '08:00', '08:05', '09:00', '12:00', '14:30', '18:00', '20:00', '22:00',
  '23:55',
];

const medicationId = fc.constantFrom('a', 'b', 'c', 'd');
const saveStep = fc.record({
  type: fc.constant('save'),
  input: fc.record({
    id: medicationId,
    dosage: fc.constantFrom('5 mg', '10 mg'),
    frequency: fc.constantFrom('daily', 'daily', 'daily', 'weekdays', 'asNeeded'),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    reminderTimes: fc.subarray(TIMES, { minLength: 1, maxLength: 6 }),
    active: fc.constantFrom(true, true, true, false),
  }),
});
const step = fc.oneof(
  { weight: 4, arbitrary: saveStep },
  fc.record({ type: fc.constant('delete'), id: medicationId }),
  { weight: 2, arbitrary: fc.record({ type: fc.constant('answer'), index: fc.nat(5) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('respond'),
      index: fc.nat(),
      action: fc.constantFrom('taken', 'skipped', 'snooze'),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('jump'),
      minuteCount: fc.constantFrom(-1500, -90, 1, 20, 60, 125, 400, 1440, 13_000),
    }),
  },
  fc.record({
    type: fc.constant('travel'),
    timeZoneId: fc.constantFrom(TASHKENT, NEW_YORK, BERLIN, 'Pacific/Kiritimati'),
  }),
  fc.record({ type: fc.constant('names'), value: fc.boolean() }),
);

const STEP_RUNNERS = {
  save: (app, { input }) => app.save(input),
  delete: (app, { id }) => app.runThunk(deleteMedication(id)),
  async answer(app, { index }) {
    const dose = listDoses(app.getDiary()).filter(({ status }) => status === 'pending')[index];
    if (dose) await app.runThunk(answerListedDose(dose, 'taken'));
  },
  async respond(app, { index, action }) {
    const notifications = await app.scheduler.listPresented();
    if (notifications.length > 0)
      await app.respond(notifications[index % notifications.length], action);
  },
  jump(app, { minuteCount }) {
    app.clock.advanceBy(minuteCount * MS_PER_MINUTE);
    // A clock change reaches the scheduled alarms through the rearming at launch.
    return minuteCount < 0 ? app.restart() : app.synchronize();
  },
  travel(app, { timeZoneId }) {
    app.clock.setTimeZone(timeZoneId);
    return app.synchronize();
  },
  names: (app, { value }) => app.runThunk(updateSettings({ showsMedicineNames: value })),
};

function expectNoDuplicateDose(doses) {
  const keys = doses.map((dose) => `${dose.medicationId} ${dose.localDate} ${dose.reminderTime}`);
  expect(new Set(keys).size).toBe(keys.length);
}

function expectPastLogsUnchanged(previousDoses, doses, { type }, epochMs) {
  const dosesById = new Map(doses.map((dose) => [dose.id, dose]));
  // Only a response may change a missed dose, and only a clock set back can reopen one.
  const changedDoses = previousDoses
    .filter(
      (dose) =>
        isAnswered(dose) ||
        (dose.status === 'missed' && type !== 'respond' && !isUpcoming(dose, epochMs)),
    )
    .filter((dose) => JSON.stringify(dose) !== JSON.stringify(dosesById.get(dose.id)));
  expect(changedDoses).toEqual([]);
}

async function expectOnlyActiveMedicationsScheduled(app) {
  const activeIds = app
    .getDiary()
    .medications.filter(hasReminders)
    .map(({ id }) => id);
  const scheduledIds = (await app.scheduler.listScheduled()).flatMap(
    ({ subject }) => subject.medicationIds,
  );
  expect(scheduledIds.filter((id) => !activeIds.includes(id))).toEqual([]);
}

/** The fake drops the excess silently, as iOS does, so the count is checked before each call. */
function recordExcessRequests({ scheduler }) {
  const { schedule } = scheduler;
  const excessRequests = [];
  scheduler.schedule = async (request) => {
    const others = (await scheduler.listScheduled()).filter(
      ({ identifier }) => identifier !== request.identifier,
    );
    if (others.length >= scheduler.requestLimit) excessRequests.push(request);
    return schedule(request);
  };
  return excessRequests;
}

/** With the app closed for 6 days, each pending dose is reminded once and no answered one is. */
function expectExactReminders(app) {
  const { epochMs, timeZone } = app.clock.getNow();
  const diary = app.getDiary();
  app.clock.advanceBy(6 * MS_PER_DAY);
  const expectedIds = listDoses(diary)
    .filter((dose) => dose.status === 'pending' && isUpcoming(dose, epochMs))
    .filter((dose) => getEpochMs(dose.scheduledAt) <= app.clock.getNow().epochMs)
    .map(({ id }) => id);
  const remindedIds = app.scheduler
    .deliverDue()
    .filter(({ request }) => request.subject.type === 'dose')
    .flatMap((notification) => {
      const doses = findNotifiedDoses(diary.doses, notification, timeZone);
      const isNeutral = notification.request.title === 'Check your medicines';
      if (isNeutral) return doses.filter(({ id }) => expectedIds.includes(id));
      expect(doses).toHaveLength(notification.request.subject.medicationIds.length);
      return doses;
    })
    .map(({ id }) => id);
  expect(remindedIds.sort()).toEqual(expectedIds.sort());
}

it.each(['ios', 'android'])(
  'holds its invariants on %s under random edits, actions, clock jumps and travel',
  (platform) =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 20 }), async (steps) => {
        // Daylight saving starts in Berlin two days later.
        const app = await openReminderHarness(platform, '2027-03-26 07:00', BERLIN);
        const excessRequests = recordExcessRequests(app);
        for (const currentStep of steps) {
          const previousDoses = listDoses(app.getDiary());
          await STEP_RUNNERS[currentStep.type](app, currentStep);
          const doses = listDoses(app.getDiary());
          expectNoDuplicateDose(doses);
          expectPastLogsUnchanged(previousDoses, doses, currentStep, app.clock.getNow().epochMs);
          await expectOnlyActiveMedicationsScheduled(app);
          expect(app.getState().reminderStatus.hasFailed).toBe(false);
        }
        expect(excessRequests).toEqual([]);
        expectExactReminders(app);
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
);
