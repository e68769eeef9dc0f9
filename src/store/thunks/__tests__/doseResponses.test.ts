import { describeDoses, listDoses } from '../../../../test/doseFixtures';
import { openReminderHarness } from '../../../../test/reminderHarness';
import { answerListedDose, logAsNeededDose, saveDoseCorrection, undoAnswers } from '../doses';
import { updateSettings } from '../settings';

let app;

beforeEach(async () => {
  app = await openReminderHarness('android');
});

describe('notification actions', () => {
  it('answers a 23:00 dose at 00:20 and leaves the next one pending', async () => {
    await app.save({ reminderTimes: ['23:00'] });
    await app.respond(app.advanceTo('2027-01-13 00:20')[0], 'taken');
    expect(
      listDoses(app.getDiary())
        .slice(0, 2)
        .map(({ status }) => status),
    ).toEqual(['taken', 'pending']);
  });

  it('updates each dose when two notifications are answered in reverse order', async () => {
    await app.save({ reminderTimes: ['08:00', '09:00'] });
    const [first, second] = app.advanceTo('2027-01-12 09:05');
    await app.respond(second, 'taken');
    await app.respond(first, 'skipped');
    expect(describeDoses(app.getDiary(), '2027-01-12')).toEqual(['08:00 skipped', '09:00 taken']);
  });

  it('answers a dose that had no log yet after 12 unopened days', async () => {
    await app.save();
    await app.respond(app.advanceTo('2027-01-24 08:05').at(-1), 'taken');
    expect(describeDoses(app.getDiary(), '2027-01-24')).toEqual(['08:00 taken']);
  });

  it('answers only the unanswered doses of a merged notification', async () => {
    await app.runThunk(updateSettings({ showsMedicineNames: false }));
    await app.save({ id: 'a' });
    await app.save({ id: 'b' });
    const [notification] = app.advanceTo('2027-01-12 08:05');
    await app.runThunk(answerListedDose(listDoses(app.getDiary())[0], 'skipped'));
    await app.respond(notification, 'taken');
    expect(describeDoses(app.getDiary(), '2027-01-12')).toEqual(['08:00 skipped', '08:00 taken']);
  });

  it('dismisses the notification and clears the response', async () => {
    await app.save();
    const [notification] = app.advanceTo('2027-01-12 08:05');
    app.scheduler.respond(notification, 'snooze');
    await app.respond(notification, 'snooze');
    expect(await app.scheduler.listPresented()).toEqual([]);
    expect(app.scheduler.getLastResponse()).toBeNull();
  });

  it('keeps the notification when the answer cannot be stored', async () => {
    await app.save();
    const [notification] = app.advanceTo('2027-01-12 08:05');
    app.storage.failsWrites = true;
    await expect(app.respond(notification, 'taken')).rejects.toThrow();
    expect(await app.scheduler.listPresented()).toHaveLength(1);
  });
});

describe('snooze', () => {
  beforeEach(async () => {
    await app.save();
    await app.respond(app.advanceTo('2027-01-12 08:05')[0], 'snooze');
  });

  it('reminds again after 15 minutes, also across a restart', async () => {
    await app.restart();
    expect(app.listTimes(app.advanceTo('2027-01-12 12:00'))).toEqual(['2027-01-12 08:20']);
  });

  it('answers the original dose', async () => {
    await app.respond(app.advanceTo('2027-01-12 08:20')[0], 'taken');
    expect(describeDoses(app.getDiary(), '2027-01-12')).toEqual(['08:00 taken']);
  });

  it('is cancelled when the dose is answered in the app', async () => {
    await app.runThunk(answerListedDose(listDoses(app.getDiary())[0], 'taken'));
    expect(app.advanceTo('2027-01-12 12:00')).toEqual([]);
  });
});

describe('corrections', () => {
  it('returns an overdue dose to missed when its answer is undone', async () => {
    await app.save();
    app.advanceTo('2027-01-12 12:00');
    const { doses } = await app.runThunk(answerListedDose(listDoses(app.getDiary())[0], 'taken'));
    await app.runThunk(undoAnswers(doses));
    expect(describeDoses(app.getDiary(), '2027-01-12')).toEqual(['08:00 missed']);
  });

  it('logs one as-needed dose for a double tap', async () => {
    await app.save({ frequency: 'asNeeded' });
    const [medication] = app.getDiary().medications;
    await app.runThunk(logAsNeededDose(medication));
    app.clock.advanceBy(500);
    await app.runThunk(logAsNeededDose(medication));
    expect(listDoses(app.getDiary())).toHaveLength(1);
  });

  it('moves an as-needed dose to the month of its corrected time', async () => {
    await app.save({ frequency: 'asNeeded' });
    const { doses } = await app.runThunk(logAsNeededDose(app.getDiary().medications[0]));
    await app.runThunk(saveDoseCorrection(doses[0], 'taken', '2026-12-31T22:00:00+05:00'));
    expect(Object.keys(app.getDiary().doses)).toEqual(['2026-12']);
  });
});
