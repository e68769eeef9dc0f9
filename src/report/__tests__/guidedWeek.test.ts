import { parseTime } from '../../../test/doseFixtures';
import { createPlan } from '../../domain/monitoring/plan';

import { buildPressure, readText } from './buildReport';

const REMINDER_TIMES = { morningTime: '07:30', eveningTime: '20:00' };

/** A week from 2 January whose first sessions are done. Day 1 is 160/100. */
function buildWeek(completedSessionCount) {
  const plan = createPlan('plan', REMINDER_TIMES, parseTime('2027-01-02 07:00'));
  const bloodPressure = plan.sessions.slice(0, completedSessionCount).flatMap((session) => {
    const time = `${session.date.slice(8)}T${REMINDER_TIMES[`${session.dayPart}Time`]}`;
    const values = session.dayPart === 'morning' ? ['136/86', '134/84'] : ['126/78', '124/76'];
    const readings = values.map((value) =>
      buildPressure(time, session.date === plan.startDate ? '160/100' : value),
    );
    session.readingIds = readings.map((reading) => reading.id);
    return readings;
  });
  return { bloodPressure, monitoringPlans: [plan] };
}

it('gives the averages without day 1 and compares them with the threshold', () => {
  expect(readText(buildWeek(14))).toContain(
    'Average | 130/81 | 24 readings | Morning | 135/85 | 12 readings | Evening | 125/77 | 12 readings | At least one number',
  );
});

it('lists both readings of each session and a dash for a missed one', () => {
  expect(readText(buildWeek(13))).toContain('Day 7 · 8 Jan | 136/86 | 134/84 | – | –');
});

it('says when the week has too few readings', () => {
  expect(readText(buildWeek(7))).toContain('at least 12 readings after day 1. This week has 10.');
});

it('gives no result for a week in progress', () => {
  const text = readText(buildWeek(10), { now: parseTime('2027-01-07 06:00') });
  expect(text).toContain('This week is still in progress');
});

it('omits a week that has readings outside the dates', () => {
  const range = { startDate: '2027-01-03', endDate: '2027-01-12' };
  expect(readText(buildWeek(14), { range })).not.toContain('Guided week');
});

it('omits the week when blood pressure is not selected', () => {
  expect(readText(buildWeek(14), { metrics: ['pulse'] })).not.toContain('Guided week');
});
