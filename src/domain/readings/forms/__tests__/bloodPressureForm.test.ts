import { buildDiary } from '../../../../../test/fakes/diary';
import { buildBPReading } from '../../../../../test/fakes/readings';
import { DIASTOLIC_LIMITS, SYSTOLIC_LIMITS } from '../../bloodPressure';
import {
  bloodPressureSchema,
  getNewBloodPressureValues,
  getStoredBloodPressureValues,
  parsePressure,
} from '../bloodPressureForm';
import { isIntegerComplete } from '../numberInput';

import { listIssues } from './listIssues';

const VALUES = { ...getNewBloodPressureValues({}), systolic: '128', diastolic: '82' };

it('yields numbers and the category, with null for a blank pulse and mood', () => {
  expect(bloodPressureSchema.parse(VALUES)).toEqual({
    systolic: 128,
    diastolic: 82,
    pulse: null,
    position: 'sitting',
    arm: 'left',
    mood: null,
    category: 'stage1',
  });
});

it.each([
  ['60', '30', '30', 'normal'],
  ['260', '160', '250', 'crisis'],
  ['180', '120', '', 'stage2'],
  ['181', '100', ' ', 'crisis'],
  ['88', '58', '', 'normal'],
  ['１２８', ' 82 ', '', 'stage1'],
])('accepts %s/%s with pulse "%s" as %s', (systolic, diastolic, pulse, expected) => {
  const { category } = bloodPressureSchema.parse({ ...VALUES, systolic, diastolic, pulse });
  expect(category).toBe(expected);
});

it.each([
  [{ systolic: '' }, 'systolic: malformed'],
  [{ systolic: '12abc' }, 'systolic: malformed'],
  [{ systolic: '128.5' }, 'systolic: malformed'],
  [{ systolic: '59' }, 'systolic: outOfRange'],
  [{ systolic: '261' }, 'systolic: outOfRange'],
  [{ diastolic: '29' }, 'diastolic: outOfRange'],
  [{ diastolic: '161' }, 'diastolic: outOfRange'],
  [{ systolic: '90', diastolic: '90' }, 'diastolic: pressureOrder'],
  [{ pulse: '29' }, 'pulse: outOfRange'],
  [{ pulse: '251' }, 'pulse: outOfRange'],
])('refuses %j with "%s"', (fields, expected) => {
  expect(listIssues(bloodPressureSchema, { ...VALUES, ...fields })).toEqual([expected]);
});

it('reports the order error together with a pulse error', () => {
  expect(listIssues(bloodPressureSchema, { ...VALUES, systolic: '80', pulse: 'x' })).toEqual([
    'diastolic: pressureOrder',
    'pulse: malformed',
  ]);
});

it.each([
  ['185', ''],
  ['300', '80'],
  ['80', '90'],
])('has no pressure to preview for "%s"/"%s"', (systolic, diastolic) => {
  expect(parsePressure(systolic, diastolic)).toBeNull();
});

it.each([
  ['12', SYSTOLIC_LIMITS, false],
  ['26', SYSTOLIC_LIMITS, false],
  ['95', SYSTOLIC_LIMITS, true],
  ['100', SYSTOLIC_LIMITS, true],
  ['10', DIASTOLIC_LIMITS, false],
  ['60', DIASTOLIC_LIMITS, true],
  ['105', DIASTOLIC_LIMITS, true],
])('isIntegerComplete("%s", %j) is %s', (text, limits, expected) => {
  expect(isIntegerComplete(text, limits)).toBe(expected);
});

it('defaults to the position and arm last used, skipping imported readings', () => {
  const { bloodPressure } = buildDiary({
    bloodPressure: [
      buildBPReading({ measuredAt: '2026-11-01T08:00:00+05:00', position: 'standing' }),
      buildBPReading({ measuredAt: '2026-11-02T08:00:00+05:00', position: 'lying', arm: 'right' }),
      buildBPReading({ position: null, arm: null }),
    ],
  });
  expect(getNewBloodPressureValues(bloodPressure)).toMatchObject({
    position: 'lying',
    arm: 'right',
  });
});

it('keeps the null position, arm and mood of an imported reading', () => {
  const reading = buildBPReading({ position: null, arm: null, mood: null, pulse: 66 });
  expect(reading).toMatchObject(bloodPressureSchema.parse(getStoredBloodPressureValues(reading)));
});
