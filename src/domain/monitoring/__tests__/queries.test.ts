import { parseTime } from '../../../../test/doseFixtures';
import { buildDiary } from '../../../../test/fakes/diary';
import { buildWeek, repeatSession } from '../../../../test/monitoringFixtures';
import { findActivePlan, findRecentlyEndedPlan } from '../queries';
import { listMeasurementReminders } from '../reminders';

function findActive(contents, time) {
  const { monitoringPlans, bloodPressure } = buildDiary(contents);
  return findActivePlan(monitoringPlans, bloodPressure, parseTime(time));
}

function listReminders(contents, time) {
  const { monitoringPlans, bloodPressure } = buildDiary(contents);
  return listMeasurementReminders(monitoringPlans, bloodPressure, parseTime(time));
}

describe('findActivePlan', () => {
  it('continues with the next session after missed ones', () => {
    expect(findActive(buildWeek('2027-01-12'), '2027-01-14 13:00')).toMatchObject({
      dayNumber: 3,
      isDue: false,
      nextCell: { date: '2027-01-14', dayPart: 'evening' },
    });
  });

  it('ends with the last reading', () => {
    expect(
      findActive(buildWeek('2027-01-12', repeatSession('130/80', 14)), '2027-01-18 21:00'),
    ).toBeNull();
  });

  it('ends at midnight when the last session is missed', () => {
    expect(findActive(buildWeek('2027-01-12'), '2027-01-19 00:00')).toBeNull();
  });

  it('stays on day 7 while the last session is finished after midnight', () => {
    const week = buildWeek('2027-01-12', [...Array(13).fill(''), '130/80']);
    expect(findActive(week, '2027-01-19 00:05')).toMatchObject({ dayNumber: 7, isDue: true });
  });

  it('returns the newer of two unfinished weeks', () => {
    const monitoringPlans = ['2027-01-10', '2027-01-12'].flatMap(
      (date) => buildWeek(date).monitoringPlans,
    );
    expect(findActive({ monitoringPlans }, '2027-01-13 09:00').plan.startDate).toBe('2027-01-12');
  });
});

describe('findRecentlyEndedPlan', () => {
  const { monitoringPlans } = buildWeek('2027-01-12');

  it('returns a week 3 days after its last day', () => {
    expect(findRecentlyEndedPlan(monitoringPlans, '2027-01-21')).toBe(monitoringPlans[0]);
  });

  it('returns null 4 days after the last day', () => {
    expect(findRecentlyEndedPlan(monitoringPlans, '2027-01-22')).toBeNull();
  });
});

describe('listMeasurementReminders', () => {
  it('lists only the sessions that can still be measured', () => {
    expect(listReminders(buildWeek('2027-01-12'), '2027-01-18 12:00')).toEqual([
      { planId: 'plan-2027-01-12', date: '2027-01-18', dayPart: 'evening', time: '20:00' },
    ]);
  });

  it('omits a session that was completed before its reminder', () => {
    expect(
      listReminders(buildWeek('2027-01-12', ['130/80 130/80']), '2027-01-12 07:00'),
    ).toHaveLength(13);
  });

  it('keeps the reminder of a session that has one reading', () => {
    expect(listReminders(buildWeek('2027-01-12', ['130/80']), '2027-01-12 07:00')).toHaveLength(14);
  });

  it('lists none for a stopped week', () => {
    const week = buildWeek('2027-01-12', [], { stoppedOn: '2027-01-13' });
    expect(listReminders(week, '2027-01-13 07:00')).toEqual([]);
  });
});
