import { addPeriods, getDateRange } from '../period';

describe('getDateRange', () => {
  it.each([
    ['week', '2027-01-10', '2027-01-04', '2027-01-10'],
    ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['year', '2027-06-15', '2027-01-01', '2027-12-31'],
  ])('returns the %s of %s', (period, date, startDate, endDate) => {
    expect(getDateRange(period, date)).toEqual({ startDate, endDate });
  });
});

describe('addPeriods', () => {
  it('clamps the day when the previous month is shorter', () => {
    expect(addPeriods('2027-03-31', 'month', -1)).toBe('2027-02-28');
  });
});
