import {
  BERLIN,
  describeDoses,
  listDoses,
  NEW_YORK,
  TASHKENT,
} from '../../../../test/doseFixtures';
import { openReminderHarness } from '../../../../test/reminderHarness';
import { MS_PER_MINUTE, padTwoDigits } from '../../../domain/dates/localDate';
import { answerListedDose } from '../doses';
import { deleteMedication } from '../medications';
import { openExactAlarmSettings } from '../reminderPermission';
import { updateSettings } from '../settings';

describe.each(['ios', 'android'])('on %s', (platform) => {
  describe('with the app closed', () => {
    function listDayThirty(app) {
      app.advanceTo('2027-02-11 00:00');
      return app.advanceTo('2027-02-11 23:59');
    }

    it('reminds of 8 medicines at 3 times a day on day 30', async () => {
      const app = await openReminderHarness(platform);
      for (const id of 'abcdefgh')
        await app.save({ id, reminderTimes: ['08:00', '14:00', '20:00'] });

      const doseKeys = listDayThirty(app).flatMap(({ request: { subject } }) =>
        subject.medicationIds.map((id) => `${id} ${subject.time}`),
      );

      expect(doseKeys).toHaveLength(24);
      expect(new Set(doseKeys).size).toBe(24);
    });

    it('reminds at 12 distinct times on day 30', async () => {
      const app = await openReminderHarness(platform);
      const times = Array.from({ length: 12 }, (_, index) => `${padTwoDigits(8 + index)}:00`);
      for (const time of times) await app.save({ id: time, reminderTimes: [time] });

      expect(app.listTimes(listDayThirty(app))).toEqual(times.map((time) => `2027-02-11 ${time}`));
    });

    it('reminds on each of 30 days after a medicine was first saved mid-day', async () => {
      const app = await openReminderHarness(platform, '2027-01-12 15:00');
      await app.save();
      expect(app.advanceTo('2027-02-11 23:59')).toHaveLength(30);
    });

    it('reminds on each of 30 days after a time was changed mid-day', async () => {
      const app = await openReminderHarness(platform);
      await app.save();
      app.advanceTo('2027-01-12 08:30');
      await app.save({ reminderTimes: ['09:00'] });
      expect(app.advanceTo('2027-02-11 23:59')).toHaveLength(30);
    });

    it('asks to open the app in the last reminder of a weekly medicine', async () => {
      const app = await openReminderHarness(platform);
      await app.save({ frequency: 'weekdays', weekdays: [2] });
      await app.runThunk(answerListedDose(listDoses(app.getDiary())[0], 'taken'));
      expect(app.advanceTo('2027-02-11 23:59').map(({ request }) => request.body)).toEqual([
        '5 mg · Due at 08:00\nOpen the app so that this reminder continues.',
      ]);
    });
  });

  describe('travel', () => {
    async function flyToNewYork() {
      const app = await openReminderHarness(platform);
      await app.save();
      await app.respond(app.advanceTo('2027-01-12 08:05')[0], 'taken');
      app.clock.setTimeZone(NEW_YORK);
      await app.synchronize();
      return app;
    }

    it('reminds at 08:00 in New York, except for the dose taken in Tashkent', async () => {
      const app = await flyToNewYork();
      expect(app.listTimes(app.advanceTo('2027-01-14 12:00'))).toEqual([
        '2027-01-13 08:00',
        '2027-01-14 08:00',
      ]);
    });

    it('reminds at 08:00 again after the return to Tashkent', async () => {
      const app = await flyToNewYork();
      app.advanceTo('2027-01-14 12:00');
      app.clock.setTimeZone(TASHKENT);
      await app.synchronize();
      expect(app.listTimes(app.advanceTo('2027-01-16 12:00'))).toEqual([
        '2027-01-15 08:00',
        '2027-01-16 08:00',
      ]);
    });

    it('answers the right dose when the zone changed while the app was closed', async () => {
      const app = await openReminderHarness(platform);
      await app.save();
      app.clock.setTimeZone(NEW_YORK);
      await app.respond(app.advanceTo('2027-01-12 08:05')[0], 'taken');
      expect(describeDoses(app.getDiary(), '2027-01-12')).toEqual(['08:00 taken']);
    });
  });

  describe('daylight saving in Berlin', () => {
    it('delivers a skipped 02:30 at 03:30', async () => {
      const app = await openReminderHarness(platform, '2027-03-27 12:00', BERLIN);
      await app.save({ reminderTimes: ['02:30'] });
      expect(app.listTimes(app.advanceTo('2027-03-29 12:00'))).toEqual([
        '2027-03-28 03:30',
        '2027-03-29 02:30',
      ]);
    });

    it('delivers a repeated 02:30 once, even when the app runs in the repeated hour', async () => {
      const app = await openReminderHarness(platform, '2027-10-30 12:00', BERLIN);
      await app.save({ reminderTimes: ['02:30'] });
      app.clock.setTime('2027-10-31T02:10:00+01:00');
      const notifications = app.scheduler.deliverDue();
      await app.restart();
      notifications.push(...app.advanceTo('2027-10-31 12:00'));
      expect(app.listTimes(notifications)).toEqual(['2027-10-31 02:30']);
    });
  });

  it('does not remind of a dose that was answered early', async () => {
    const app = await openReminderHarness(platform);
    await app.save();
    await app.runThunk(answerListedDose(listDoses(app.getDiary())[0], 'taken'));
    expect(app.listTimes(app.advanceTo('2027-01-13 12:00'))).toEqual(['2027-01-13 08:00']);
  });
});

describe('with one daily medication', () => {
  let app;

  beforeEach(async () => {
    app = await openReminderHarness('android');
    await app.save();
  });

  it('neither writes nor schedules when nothing changed', async () => {
    const schedule = jest.spyOn(app.scheduler, 'schedule');
    app.advanceTo('2027-01-12 07:30');
    app.storage.calls.length = 0;
    await app.synchronize();
    expect(app.storage.calls).toEqual([]);
    expect(schedule).not.toHaveBeenCalled();
  });

  it('restores alarms at the launch after Force stop', async () => {
    app.scheduler.forceStop();
    await app.restart();
    expect(app.advanceTo('2027-01-12 09:00')).toHaveLength(1);
  });

  it('restores alarms after a clock that ran ahead is corrected', async () => {
    app.advanceTo('2028-01-12 07:00');
    await app.synchronize();
    app.advanceTo('2027-01-12 07:30');
    await app.synchronize();
    expect(app.advanceTo('2027-01-12 09:00')).toHaveLength(1);
  });

  it('leaves the alarm of a due dose alone at launch, since it may only be late', async () => {
    const schedule = jest.spyOn(app.scheduler, 'schedule');
    app.advanceTo('2027-01-12 08:10');
    await app.restart();
    expect(schedule.mock.calls.map(([{ trigger }]) => trigger.weekday)).toEqual([1, 3, 4, 5, 6, 7]);
  });

  it('restores that alarm once the dose is answered', async () => {
    app.scheduler.forceStop();
    app.advanceTo('2027-01-12 08:10');
    await app.restart();
    await app.runThunk(answerListedDose(listDoses(app.getDiary())[0], 'taken'));
    expect(app.advanceTo('2027-01-19 09:00')).toHaveLength(7);
  });

  it('delivers a late alarm while its dose is unanswered', async () => {
    app.scheduler.state.alarmDelayMs = 30 * MS_PER_MINUTE;
    app.advanceTo('2027-01-12 08:10');
    await app.synchronize();
    await app.synchronize();
    expect(app.listTimes(app.advanceTo('2027-01-12 09:00'))).toEqual(['2027-01-12 08:30']);
  });

  it('discards a late alarm once its dose is answered', async () => {
    app.scheduler.state.alarmDelayMs = 30 * MS_PER_MINUTE;
    app.advanceTo('2027-01-12 08:10');
    await app.synchronize();
    await app.runThunk(answerListedDose(listDoses(app.getDiary())[0], 'taken'));
    expect(app.advanceTo('2027-01-12 09:00')).toEqual([]);
  });

  it('sets every alarm again after the exact-alarm setting was opened', async () => {
    const schedule = jest.spyOn(app.scheduler, 'schedule');
    await app.runThunk(openExactAlarmSettings());
    expect(schedule).toHaveBeenCalledTimes(7);
  });

  it('keeps its requests while permission is withdrawn', async () => {
    app.scheduler.state.permission = 'denied';
    await app.synchronize();
    app.scheduler.state.permission = 'granted';
    expect(app.advanceTo('2027-01-12 09:00')).toHaveLength(1);
  });

  it('keeps reminding while storage rejects writes', async () => {
    app.storage.failsWrites = true;
    app.advanceTo('2027-01-25 07:00');
    await app.synchronize();
    expect(app.advanceTo('2027-02-24 07:00')).toHaveLength(30);
  });

  it('recovers from a scheduling failure at the next run', async () => {
    app.scheduler.state.failsToSchedule = true;
    await app.save({ reminderTimes: ['09:00'] });
    app.scheduler.state.failsToSchedule = false;
    await app.synchronize();
    expect(app.listTimes(app.advanceTo('2027-01-12 12:00'))).toEqual(['2027-01-12 09:00']);
  });

  it('names the medicine and its dosage', () => {
    expect(app.advanceTo('2027-01-12 08:00')[0].request).toMatchObject({
      title: 'Time for Amlodipine',
      body: '5 mg · Due at 08:00',
    });
  });

  it('removes the name from every request when names are hidden', async () => {
    await app.runThunk(updateSettings({ showsMedicineNames: false }));
    expect(JSON.stringify(await app.scheduler.listScheduled())).not.toContain('Amlodipine');
  });

  it('delivers German text after the language changes to German', async () => {
    await app.runThunk(updateSettings({ language: 'de' }));
    expect(app.advanceTo('2027-01-12 08:00')[0].request).toMatchObject({
      title: 'Zeit für Amlodipine',
      body: '5 mg · Fällig um 08:00',
    });
  });

  it('has German buttons after the language changes to German', async () => {
    await app.runThunk(updateSettings({ language: 'de' }));
    expect(app.scheduler.state.labels.actionTitles).toEqual({
      taken: 'Genommen',
      skipped: 'Ausgelassen',
      snooze: 'In 15 Min. erinnern',
    });
  });

  it('dismisses the notification of a dose that is answered in the app', async () => {
    app.advanceTo('2027-01-12 08:05');
    await app.runThunk(answerListedDose(listDoses(app.getDiary())[0], 'taken'));
    expect(await app.scheduler.listPresented()).toEqual([]);
  });

  it('cancels the requests of a deleted medication', async () => {
    await app.runThunk(deleteMedication('amlodipine'));
    expect(await app.scheduler.listScheduled()).toEqual([]);
  });
});
