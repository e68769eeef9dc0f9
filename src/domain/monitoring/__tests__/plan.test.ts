import { parseTime } from '../../../../test/doseFixtures';
import { REMINDER_TIMES } from '../../../../test/monitoringFixtures';
import { createPlan } from '../plan';

function createSessions(startTime) {
  return createPlan('plan', REMINDER_TIMES, parseTime(startTime)).sessions;
}

describe('createPlan', () => {
  it('has 14 sessions when started in the morning', () => {
    expect(createSessions('2027-01-12 11:59')).toHaveLength(14);
  });

  it.each(['12:00', '21:00'])('begins with the evening when started at %s', (time) => {
    expect(createSessions(`2027-01-12 ${time}`)[0]).toEqual({
      date: '2027-01-12',
      dayPart: 'evening',
      readingIds: [],
    });
  });

  it('ends on the seventh evening across a year boundary', () => {
    expect(createSessions('2026-12-30 21:00').at(-1)).toMatchObject({
      date: '2027-01-05',
      dayPart: 'evening',
    });
  });
});
