import {
  EMPTY_DOSE_DIARY,
  listDoses,
  parseTime,
  saveInto,
  takeDose,
} from '../../../../test/doseFixtures';
import { padTwoDigits } from '../../dates/localDate';
import { planNotifications } from '../plan';
import { createSnooze } from '../snoozes';

/** A Tuesday. */
const NOW = parseTime('2027-01-12 07:00');
const THREE_TIMES = ['08:00', '14:00', '20:00'];

const formatter = {
  formatNamedDose: (medications) => ({
    title: medications.map(({ name }) => name).join('+'),
    body: '',
  }),
  formatUnnamedDose: () => ({ title: 'unnamed', body: '' }),
  formatDoseCheck: () => ({ title: 'check', body: '' }),
  formatLastReminder: ({ title }) => ({ title, body: 'last' }),
  formatMeasurement: (dayPart) => ({ title: dayPart, body: '' }),
};

function createDiary(...schedules) {
  return schedules.reduce(
    (diary, schedule, index) =>
      saveInto(diary, NOW, { id: `m${index}`, name: `M${index}`, ...schedule }),
    EMPTY_DOSE_DIARY,
  );
}

function createPlan(diary, overrides = {}) {
  return planNotifications({
    ...diary,
    scheduledRequests: [],
    newSnoozes: [],
    measurementReminders: [],
    showsMedicineNames: true,
    requestLimit: 64,
    formatter,
    now: NOW,
    ...overrides,
  });
}

/** Returns times at intervals of 10 minutes from 08:00. */
function listTimes(timeCount) {
  return Array.from(
    { length: timeCount },
    (_, index) => `${padTwoDigits(8 + Math.floor(index / 6))}:${index % 6}0`,
  );
}

function countTriggers({ requests }) {
  const counts = {};
  for (const { trigger } of requests) counts[trigger.type] = (counts[trigger.type] ?? 0) + 1;
  return counts;
}

function describeOneOffs({ requests }) {
  return requests
    .filter(({ trigger }) => trigger.type === 'date')
    .map(({ subject, title }) => `${subject.date} ${subject.time} ${title}`);
}

describe('strategy', () => {
  const eightMedications = createDiary(...Array(8).fill({ reminderTimes: THREE_TIMES }));

  it('uses one weekly request per dose when they fit', () => {
    expect(countTriggers(createPlan(eightMedications, { requestLimit: 500 }))).toEqual({
      weekly: 168,
    });
  });

  it('merges doses that share a time when they do not fit', () => {
    expect(countTriggers(createPlan(eightMedications))).toEqual({ weekly: 21 });
  });

  it('merges doses and omits their names when names are hidden', () => {
    const { requests } = createPlan(createDiary({}, {}), { showsMedicineNames: false });
    expect(requests.map(({ title }) => title)).toEqual(Array(7).fill('unnamed'));
  });

  it('uses daily requests for 12 distinct times', () => {
    expect(countTriggers(createPlan(createDiary({ reminderTimes: listTimes(12) })))).toEqual({
      daily: 12,
    });
  });

  it('reserves 4 requests for snoozes', () => {
    const plan = createPlan(createDiary({ reminderTimes: listTimes(9) }));
    expect(countTriggers(plan)).toEqual({ daily: 9 });
  });

  it('reserves the requests of a guided week', () => {
    const measurementReminders = ['13', '14', '15', '16', '17'].map((day) => ({
      planId: 'plan',
      date: `2027-01-${day}`,
      dayPart: 'morning',
      time: '07:00',
    }));
    const plan = createPlan(createDiary({ reminderTimes: listTimes(8) }), { measurementReminders });
    expect(countTriggers(plan)).toEqual({ daily: 8, date: 5 });
  });

  it('names the medication that does not fit', () => {
    const plan = createPlan(
      createDiary({ reminderTimes: listTimes(60) }, { reminderTimes: ['23:00'] }),
    );
    expect(plan.uncoveredMedications.map(({ name }) => name)).toEqual(['M1']);
  });

  it('does not name a medication in a daily request that also fires on its free days', () => {
    const diary = createDiary(
      { reminderTimes: listTimes(58) },
      { frequency: 'weekdays', weekdays: [1] },
    );
    expect(createPlan(diary).requests[0].title).toBe('check');
  });
});

describe('dose answered early', () => {
  function takeFirstDose(diary) {
    return takeDose(diary, NOW, 'm0/2027-01-12/08:00');
  }

  it('is replaced by a one-off request for the following week', () => {
    expect(describeOneOffs(createPlan(takeFirstDose(createDiary({}))))).toEqual([
      '2027-01-19 08:00 M0',
    ]);
  });

  it('gets its weekly request back after its time', () => {
    const plan = createPlan(takeFirstDose(createDiary({})), { now: parseTime('2027-01-12 08:01') });
    expect(countTriggers(plan)).toEqual({ weekly: 7 });
  });

  it('is left out of the text of a merged request', () => {
    const plan = createPlan(takeFirstDose(createDiary({}, {})), { requestLimit: 12 });
    expect(describeOneOffs(plan)).toEqual(['2027-01-12 08:00 M1', '2027-01-19 08:00 M0+M1']);
  });

  it('turns its daily request into weekly ones when there is room', () => {
    const plan = createPlan(takeFirstDose(createDiary({ reminderTimes: listTimes(12) })));
    expect(countTriggers(plan)).toEqual({ daily: 11, weekly: 6, date: 1 });
  });

  it('gives its daily request neutral text when there is no room', () => {
    const plan = createPlan(takeFirstDose(createDiary({ reminderTimes: listTimes(58) })));
    expect(plan.requests[0].title).toBe('check');
  });
});

describe('time change that starts tomorrow', () => {
  const now = parseTime('2027-01-12 08:30');
  const diary = saveInto(createDiary({ reminderTimes: ['08:00', '20:00'] }), now, {
    id: 'm0',
    name: 'M0',
    reminderTimes: ['09:00'],
  });

  it('reminds of the previous times today and not of the new ones', () => {
    const oneOffs = describeOneOffs(createPlan(diary, { now }));
    expect(oneOffs.filter((text) => text.startsWith('2027-01-12'))).toEqual([
      '2027-01-12 20:00 M0',
    ]);
  });

  it('replaces the weekly request of today’s weekday for 12 weeks', () => {
    const oneOffs = describeOneOffs(createPlan(diary, { now }));
    expect(oneOffs.filter((text) => text.includes('09:00'))).toHaveLength(12);
  });

  it('replaces it for only as many weeks as fit', () => {
    expect(describeOneOffs(createPlan(diary, { now, requestLimit: 13 }))).toEqual([
      '2027-01-19 09:00 M0',
      '2027-01-26 09:00 M0',
      '2027-01-12 20:00 M0',
    ]);
  });

  it('asks to open the app only in the last replacement', () => {
    const lastRequests = createPlan(diary, { now }).requests.filter(({ body }) => body === 'last');
    expect(lastRequests.map(({ subject }) => subject.date)).toEqual(['2027-04-06']);
  });
});

describe('snooze', () => {
  const now = parseTime('2027-01-12 08:01');
  const diary = createDiary({}, {});

  function createSnoozes(snoozedDiary) {
    return listDoses(snoozedDiary, '2027-01-12').map((dose) => createSnooze([dose], now));
  }

  it('merges the snoozes of one time into one request', () => {
    const plan = createPlan(diary, { now, newSnoozes: createSnoozes(diary) });
    expect(describeOneOffs(plan)).toEqual(['2027-01-12 08:00 M0+M1']);
  });

  it('drops a dose that was answered since', () => {
    const taken = takeDose(diary, now, 'm0/2027-01-12/08:00');
    const plan = createPlan(taken, { now, newSnoozes: createSnoozes(taken) });
    expect(describeOneOffs(plan)).toEqual(['2027-01-12 08:00 M1']);
  });

  it('drops a medication that was paused since', () => {
    const paused = saveInto(diary, now, { id: 'm1', active: false });
    const plan = createPlan(paused, { now, newSnoozes: createSnoozes(paused) });
    expect(describeOneOffs(plan)).toEqual(['2027-01-12 08:00 M0']);
  });
});

describe('one-off request that has not fired at its time', () => {
  const diary = takeDose(createDiary({}, {}), NOW, 'm0/2027-01-12/08:00');
  const scheduledRequests = createPlan(diary, { requestLimit: 12 }).requests;
  const now = parseTime('2027-01-12 08:00');

  it('stays while its dose is unanswered', () => {
    expect(describeOneOffs(createPlan(diary, { now, scheduledRequests }))).toEqual([
      '2027-01-12 08:00 M1',
    ]);
  });

  it('is dropped once its dose is answered', () => {
    const taken = takeDose(diary, now, 'm1/2027-01-12/08:00');
    expect(describeOneOffs(createPlan(taken, { now, scheduledRequests }))).toEqual([]);
  });
});
