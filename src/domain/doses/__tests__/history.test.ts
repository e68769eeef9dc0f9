import { EMPTY_DOSE_DIARY, parseTime, saveInto, takeDose } from '../../../../test/doseFixtures';
import { ALL_DATES } from '../../dates/period';
import { createDoseHistory } from '../history';

const savedAt = parseTime('2027-01-10 07:00');
const saved = saveInto(saveInto(EMPTY_DOSE_DIARY, savedAt, { id: 'a' }), savedAt, { id: 'b' });
const diary = takeDose(saved, parseTime('2027-01-12 08:05'), 'a/2027-01-12/08:00');

function createHistory(filter = {}) {
  return createDoseHistory(diary, {
    range: ALL_DATES,
    medicationId: null,
    today: '2027-01-12',
    ...filter,
  });
}

it('lists days newest first, without the pending doses of later days', () => {
  expect(createHistory().days.map(({ date }) => date)).toEqual([
    '2027-01-12',
    '2027-01-11',
    '2027-01-10',
  ]);
});

it('calculates adherence for the selected medication only', () => {
  expect(createHistory({ medicationId: 'a' }).adherence).toMatchObject({
    takenCount: 1,
    missedCount: 2,
  });
});

it('puts a medication change on its date', () => {
  expect(createHistory().days.map(({ changes }) => changes.length)).toEqual([0, 0, 2]);
});

it('leaves out doses and changes outside the range', () => {
  const { days } = createHistory({ range: { startDate: '2027-01-11', endDate: '2027-01-11' } });
  expect(days.map(({ date }) => date)).toEqual(['2027-01-11']);
});
