import { buildGlucoseReading } from '../../../../../test/fakes/readings';
import { createGlucoseSchema } from '../glucoseForm';

import { listIssues } from './listIssues';

const mmolSchema = createGlucoseSchema('mmolL');

it.each(['5,6', '5.6', '５．６', ' 5.6 '])('reads "%s" as 5.6 mmol/L', (value) => {
  expect(mmolSchema.parse({ value, context: 'fasting' }).valueMgDl).toBeCloseTo(100.8896, 4);
});

it.each([
  ['mmolL', '1.1', 'fasting', 'low'],
  ['mmolL', '33.3', 'fasting', 'high'],
  ['mmolL', '11.1', 'afterMeal', 'high'],
  ['mgDl', '20', 'fasting', 'low'],
  ['mgDl', '600', 'fasting', 'high'],
  ['mgDl', '99.4', 'fasting', 'normal'],
  ['mgDl', '99.5', 'fasting', 'prediabetes'],
  ['mgDl', '130', 'beforeMeal', 'normal'],
])('accepts %s value %s with context %s as %s', (unit, value, context, expected) => {
  expect(createGlucoseSchema(unit).parse({ value, context }).range).toBe(expected);
});

it.each([
  ['mmolL', '', 'malformed'],
  ['mmolL', '5,6,1', 'malformed'],
  ['mmolL', '12abc', 'malformed'],
  ['mmolL', '1.0', 'outOfRange'],
  ['mmolL', '33.4', 'outOfRange'],
  ['mgDl', '19.9', 'outOfRange'],
  ['mgDl', '601', 'outOfRange'],
])('refuses %s value "%s" as %s', (unit, value, expected) => {
  expect(listIssues(createGlucoseSchema(unit), { value, context: 'fasting' })).toEqual([
    `value: ${expected}`,
  ]);
});

it('requires a meal context', () => {
  expect(listIssues(mmolSchema, { value: '7.2', context: null })).toEqual(['context: required']);
});

it('keeps the null context and range of an imported reading', () => {
  const schema = createGlucoseSchema(
    'mgDl',
    buildGlucoseReading({ valueMgDl: 130, context: null }),
  );
  expect(schema.parse({ value: '130', context: null })).toEqual({
    valueMgDl: 130,
    context: null,
    range: null,
  });
});

it('reclassifies the unrounded stored value when only the context changes', () => {
  const reading = buildGlucoseReading({ valueMgDl: 99.49, context: 'random' });
  expect(createGlucoseSchema('mmolL', reading).parse({ value: '5.5', context: 'fasting' })).toEqual(
    {
      valueMgDl: 99.49,
      context: 'fasting',
      range: 'normal',
    },
  );
});

it('replaces the stored value with a changed one', () => {
  const schema = createGlucoseSchema('mgDl', buildGlucoseReading({ valueMgDl: 99.49 }));
  expect(schema.parse({ value: '100', context: 'fasting' }).valueMgDl).toBe(100);
});
