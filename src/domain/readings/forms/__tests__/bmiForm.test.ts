import fc from 'fast-check';

import { buildBMIEntry } from '../../../../../test/fakes/readings';
import { changeBmiUnits, createBmiSchema, getBmiValues } from '../bmiForm';

import { listIssues } from './listIssues';

const formatNumber = (value, fractionDigits) => value.toFixed(fractionDigits);

function buildValues({ cm = '178', feet = '5', inches = '10', kg = '80', lb = '180' }) {
  return { height: { cm, feet, inches }, weight: { kg, lb } };
}

it('converts 5 ft 10 in and 180 lb without rounding', () => {
  expect(createBmiSchema({ units: 'imperial' }).parse(buildValues({}))).toEqual({
    heightCm: 177.8,
    weightKg: expect.closeTo(81.6462, 6),
    bmi: expect.closeTo(25.827, 3),
    category: 'over',
    inputUnits: 'imperial',
  });
});

it.each([
  ['73.8', 'normal'],
  ['99.8', 'over'],
  ['119.8', 'obese'],
])('classifies %s kg at 200 cm, a BMI ending in 5, as %s', (kg, expected) => {
  const { category } = createBmiSchema({ units: 'metric' }).parse(buildValues({ cm: '200', kg }));
  expect(category).toBe(expected);
});

it('reads blank inches as 0', () => {
  const values = buildValues({ feet: '6', inches: '' });
  expect(createBmiSchema({ units: 'imperial' }).parse(values).heightCm).toBeCloseTo(182.88);
});

it.each([
  ['metric', { cm: '50', kg: '10' }],
  ['metric', { cm: '250', kg: '350' }],
  ['metric', { feet: 'x', lb: '' }],
  ['imperial', { feet: '1', inches: '8', lb: '22.1' }],
  ['imperial', { feet: '8', inches: '2', lb: '771.6' }],
])('accepts %s %j', (units, fields) => {
  expect(listIssues(createBmiSchema({ units }), buildValues(fields))).toEqual([]);
});

it.each([
  ['metric', { cm: '49.9' }, 'height.cm: outOfRange'],
  ['metric', { cm: '250.1' }, 'height.cm: outOfRange'],
  ['metric', { kg: '9.9' }, 'weight.kg: outOfRange'],
  ['metric', { kg: '350.1' }, 'weight.kg: outOfRange'],
  ['imperial', { feet: '' }, 'height.feet: malformed'],
  ['imperial', { feet: '9' }, 'height.feet: outOfRange'],
  ['imperial', { inches: '12' }, 'height.inches: malformed'],
  ['imperial', { feet: '1', inches: '7' }, 'height.inches: outOfRange'],
  ['imperial', { feet: '8', inches: '3' }, 'height.inches: outOfRange'],
  ['imperial', { lb: '22' }, 'weight.lb: outOfRange'],
  ['imperial', { lb: '771.7' }, 'weight.lb: outOfRange'],
])('refuses %s %j with "%s"', (units, fields, expected) => {
  expect(listIssues(createBmiSchema({ units }), buildValues(fields))).toEqual([expected]);
});

it.each([
  [182, { cm: '182', feet: '6', inches: '0' }],
  [179.07, { cm: '179.1', feet: '5', inches: '10.5' }],
])('fills the inputs for %d cm with %j', (heightCm, expected) => {
  expect(getBmiValues({ units: 'imperial', heightCm }, formatNumber).height).toEqual(expected);
});

it('keeps a prefilled height exact when the weight is entered in pounds', () => {
  const schema = createBmiSchema({ units: 'imperial', heightCm: 182 });
  expect(schema.parse(buildValues({ feet: '6', inches: '0' })).heightCm).toBe(182);
});

it('carries valid values to the other unit system and drops invalid ones', () => {
  expect(changeBmiUnits({ units: 'metric' }, buildValues({ kg: '8' }), 'imperial')).toEqual({
    units: 'imperial',
    heightCm: 178,
    weightKg: undefined,
  });
});

it('yields every stored value unchanged from untouched inputs, in either unit system', () => {
  const unitSystem = fc.constantFrom('metric', 'imperial');
  const height = fc.double({ min: 50, max: 250, noNaN: true });
  const weight = fc.double({ min: 10, max: 350, noNaN: true });
  const property = fc.property(
    height,
    weight,
    unitSystem,
    unitSystem,
    (heightCm, weightKg, inputUnits, units) => {
      const entry = buildBMIEntry({ heightCm, weightKg, inputUnits });
      const baseline = { units, heightCm, weightKg };
      const values = getBmiValues(baseline, formatNumber);
      expect(entry).toMatchObject(createBmiSchema(baseline, entry).parse(values));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
