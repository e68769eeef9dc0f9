import { classifyBloodPressure, getDisplayedBPCategory } from '../bloodPressure';
import { classifyBmi, convertToImperialHeight } from '../bmi';
import { classifyGlucose, convertToMgDl } from '../glucose';
import { classifyPulse } from '../pulse';

describe('blood pressure', () => {
  it.each([
    [119, 79, 'normal'],
    [120, 79, 'elevated'],
    [125, 80, 'stage1'],
    [130, 70, 'stage1'],
    [139.5, 70, 'stage2'],
    [118, 90, 'stage2'],
    [180, 120, 'stage2'],
    [181, 100, 'crisis'],
    [170, 121, 'crisis'],
    [88, 58, 'normal'],
  ])('classifies %d/%d as %s', (systolic, diastolic, expected) => {
    expect(classifyBloodPressure({ systolic, diastolic })).toBe(expected);
  });

  it.each([
    [89, 65, 'low'],
    [100, 59, 'low'],
    [90, 60, 'normal'],
    [135, 55, 'stage1'],
  ])('displays %d/%d as %s', (systolic, diastolic, expected) => {
    expect(getDisplayedBPCategory({ systolic, diastolic })).toBe(expected);
  });
});

describe('glucose', () => {
  it.each([
    [69.4, 'fasting', 'low'],
    [99.4, 'fasting', 'normal'],
    [99.5, 'fasting', 'prediabetes'],
    [126, 'fasting', 'high'],
    [130, 'beforeMeal', 'normal'],
    [140, 'afterMeal', 'prediabetes'],
    [90, null, 'normal'],
    [130, null, null],
    [210, null, 'high'],
  ])('classifies %d mg/dL with context=%s as %s', (valueMgDl, context, expected) => {
    expect(classifyGlucose(valueMgDl, context)).toBe(expected);
  });

  it('classifies a non-fasting 11.1 mmol/L as high', () => {
    expect(classifyGlucose(convertToMgDl(11.1, 'mmolL'), 'random')).toBe('high');
  });
});

describe('BMI', () => {
  it.each([
    [18.44, 'under'],
    [18.45, 'normal'],
    [24.95, 'over'],
    [29.95, 'obese'],
  ])('classifies %d as %s', (bmi, expected) => {
    expect(classifyBmi(bmi)).toBe(expected);
  });

  it('converts 182 cm to 6 ft 0 in', () => {
    expect(convertToImperialHeight(182)).toEqual({ feet: 6, inches: 0 });
  });
});

describe('pulse', () => {
  it.each([
    [59, 'rest', 'low'],
    [60, null, 'typical'],
    [100, null, 'typical'],
    [101, 'other', 'high'],
    [140, 'exercise', 'afterExercise'],
  ])('classifies %d BPM with tag=%s as %s', (bpm, tag, expected) => {
    expect(classifyPulse(bpm, tag)).toBe(expected);
  });
});
