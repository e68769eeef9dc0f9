import { buildDiary } from '../../../test/fakes/diary';
import { buildBPReading, buildGlucoseReading } from '../../../test/fakes/readings';
import { getDiaryRange, getRecentRange, limitRangeToToday, setRangeBound } from '../ranges';

const TODAY = '2027-01-12';
const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

it('counts today among the last 7 days', () => {
  expect(getRecentRange(7, TODAY)).toEqual({ startDate: '2027-01-06', endDate: TODAY });
});

it('starts the diary range at the first reading of any metric', () => {
  const diary = buildDiary({
    bloodPressure: [buildBPReading({ measuredAt: '2026-05-09T08:00:00+05:00' })],
    glucose: [buildGlucoseReading({ measuredAt: '2026-03-02T08:00:00+05:00' })],
  });
  expect(getDiaryRange(diary, TODAY)).toEqual({ startDate: '2026-03-02', endDate: TODAY });
});

it('gives an empty diary the range of today', () => {
  expect(getDiaryRange(buildDiary(), TODAY)).toEqual({ startDate: TODAY, endDate: TODAY });
});

it.each([
  ['startDate', '2027-01-11'],
  ['endDate', '2027-01-02'],
])('moves the other bound when %s crosses it', (bound, date) => {
  expect(setRangeBound(WEEK, bound, date)).toEqual({ startDate: date, endDate: date });
});

it('ends a range that reaches into the future today', () => {
  expect(limitRangeToToday(WEEK, '2027-01-06').endDate).toBe('2027-01-06');
});
