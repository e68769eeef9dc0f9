import { buildDiary } from '../../../../test/fakes/diary';
import { buildBPReading } from '../../../../test/fakes/readings';
import { compareAroundChange } from '../changeComparison';

const CHANGED_AT = '2026-12-15T12:00:00+05:00';

function buildReadings(dayTimes, systolic, diastolic) {
  return dayTimes.map((dayTime) =>
    buildBPReading({ systolic, diastolic, measuredAt: `2026-12-${dayTime}:00+05:00` }),
  );
}

function compare(bloodPressure) {
  return compareAroundChange(buildDiary({ bloodPressure }).bloodPressure, CHANGED_AT);
}

const before = buildReadings(['01T12:00', '05T08:00', '09T08:00', '14T08:00', '15T11:59'], 140, 90);
const after = buildReadings(['15T12:00', '16T08:00', '20T08:00', '25T08:00', '29T11:59'], 130, 80);

it('averages the 14 days on each side of the change', () => {
  const outside = buildReadings(['01T11:59', '29T12:00'], 200, 110);

  expect(compare([...before, ...after, ...outside])).toEqual({
    beforeCount: 5,
    afterCount: 5,
    means: { before: [140, 90], after: [130, 80] },
  });
});

it('gives no averages when one side has fewer than 5 readings', () => {
  expect(compare([...before, ...after.slice(1)])).toEqual({
    beforeCount: 5,
    afterCount: 4,
    means: null,
  });
});
