import { buildDiary } from '../../../../test/fakes/diary';
import { buildWeek, repeatSession } from '../../../../test/monitoringFixtures';
import { getPlanGrid } from '../grid';
import { calculatePlanResult } from '../result';

const DAY_ONE = repeatSession('200/110', 2);

function calculateResult(laterSessionTexts, guideline = 'accAha') {
  const diary = buildDiary(buildWeek('2027-01-12', [...DAY_ONE, ...laterSessionTexts]));
  return calculatePlanResult(getPlanGrid(diary.monitoringPlans[0], diary.bloodPressure), guideline);
}

describe('calculatePlanResult', () => {
  it('averages the readings after day 1, overall and by day part', () => {
    const day = ['140/90 136/86', '122/78 118/74'];
    expect(calculateResult([...day, ...day, ...day])).toMatchObject({
      overall: { count: 12, mean: [129, 82] },
      morning: { count: 6, mean: [138, 88] },
      evening: { count: 6, mean: [120, 76] },
    });
  });

  it('weights each reading equally when a session has only one', () => {
    const result = calculateResult([...repeatSession('120/70', 6), '146/83']);
    expect(result.overall.mean).toEqual([122, 71]);
  });

  it('has too few readings with 11 after day 1', () => {
    expect(calculateResult([...repeatSession('120/70', 5), '120/70'])).toEqual({
      type: 'tooFewReadings',
      readingCount: 11,
    });
  });

  it('has no evening average when every evening was missed', () => {
    expect(calculateResult(Array(6).fill(['120/70 120/70', '']).flat()).evening).toBeNull();
  });

  it.each([
    ['129/79 129/79', 'accAha', 'below'],
    ['130/70 130/70', 'accAha', 'atOrAbove'],
    ['120/80 120/80', 'accAha', 'atOrAbove'],
    ['134/84 134/84', 'eshNiceJsh', 'below'],
    ['135/70 135/70', 'eshNiceJsh', 'atOrAbove'],
    ['120/85 120/85', 'eshNiceJsh', 'atOrAbove'],
  ])('compares sessions of %s with %s as %s', (sessionText, guideline, expected) => {
    expect(calculateResult(Array(6).fill(sessionText), guideline).comparison).toBe(expected);
  });

  it('compares a mean of 129.5 as the displayed 130', () => {
    expect(calculateResult(Array(6).fill('129/70 130/70')).comparison).toBe('atOrAbove');
  });
});
