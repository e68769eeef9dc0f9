import { sum } from 'd3-array';
import fc from 'fast-check';

import { calculatePercentages } from '../percentages';

it('gives the missing percent to the largest remainder', () => {
  expect(calculatePercentages([1, 0, 2, 4])).toEqual([14, 0, 29, 57]);
});

it('adds up to 100 with each share within one percent of its exact value', () => {
  const countLists = fc.array(fc.nat(5000), { maxLength: 6 }).filter((counts) => sum(counts) > 0);
  fc.assert(
    fc.property(countLists, (counts) => {
      const percentages = calculatePercentages(counts);
      expect(sum(percentages)).toBe(100);
      percentages.forEach((percent, index) => {
        expect(Math.abs(percent - (100 * counts[index]) / sum(counts))).toBeLessThan(1);
      });
    }),
    { seed: 1 },
  );
});
