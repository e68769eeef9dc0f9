import { getGlucoseAdvice, getPressureAdvice } from '../careAdvice';

it.each([
  [180, 120, null],
  [181, 100, 'crisis'],
  [170, 121, 'crisis'],
  [90, 60, null],
  [89, 60, 'lowPressure'],
  [100, 59, 'lowPressure'],
])('%d/%d mmHg has the advice %s', (systolic, diastolic, expected) => {
  expect(getPressureAdvice({ systolic, diastolic })).toBe(expected);
});

it.each([
  [69.5, null],
  [69.4, 'lowGlucose'],
  [53.5, 'lowGlucose'],
  [53.4, 'veryLowGlucose'],
])('%d mg/dL has the advice %s', (valueMgDl, expected) => {
  expect(getGlucoseAdvice(valueMgDl)).toBe(expected);
});
