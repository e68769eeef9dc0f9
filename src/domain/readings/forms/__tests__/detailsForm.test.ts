import { getTimeZone } from '../../../dates/timeZone';
import { createDetailsSchema, getDetailsValues } from '../detailsForm';

import { listIssues } from './listIssues';

const NOW = {
  epochMs: Date.parse('2027-01-12T09:00:30+01:00'),
  timeZone: getTimeZone('Europe/Berlin'),
};
const newSchema = createDetailsSchema(() => NOW);

function editDetails(original, changes) {
  const details = { note: '', ...original };
  return createDetailsSchema(() => NOW, details).parse({
    ...getDetailsValues(details),
    ...changes,
  });
}

describe('a new reading', () => {
  it('is measured now, with the UTC offset, while date and time are untouched', () => {
    expect(newSchema.parse(getDetailsValues()).measuredAt).toBe('2027-01-12T09:00:30+01:00');
  });

  it('takes the UTC offset of the picked date', () => {
    const { measuredAt } = newSchema.parse({ date: '2026-07-01', time: '07:42', note: '' });
    expect(measuredAt).toBe('2026-07-01T07:42:00+02:00');
  });

  it.each([
    ['09:00', []],
    ['09:01', ['time: future']],
  ])('at %s today has the issues %j', (time, expected) => {
    expect(listIssues(newSchema, { date: '2027-01-12', time, note: '' })).toEqual(expected);
  });

  it.each([
    [500, []],
    [501, ['note: outOfRange']],
  ])('with a note of %d characters has the issues %j', (length, expected) => {
    const values = { ...getDetailsValues(), note: 'a'.repeat(length) };
    expect(listIssues(newSchema, values)).toEqual(expected);
  });

  it('has its note trimmed', () => {
    expect(newSchema.parse({ ...getDetailsValues(), note: ' Walk\n' }).note).toBe('Walk');
  });
});

describe('an edited reading', () => {
  it.each([
    ['2027-01-10T07:42:17+09:00', { note: 'Walk' }, '2027-01-10T07:42:17+09:00'],
    ['2027-01-10T07:42:17+09:00', { date: '2027-01-09' }, '2027-01-09T07:42:17+09:00'],
    ['2027-01-10T07:42:17+09:00', { time: '08:00' }, '2027-01-10T08:00:00+09:00'],
    ['2027-01-10T07:42:17+01:00', { date: '2026-07-01' }, '2026-07-01T07:42:17+02:00'],
    ['2026-10-25T02:30:00+01:00', { note: 'Repeated hour' }, '2026-10-25T02:30:00+01:00'],
    ['2027-01-13T07:00:00+01:00', { note: 'Clock set back' }, '2027-01-13T07:00:00+01:00'],
  ])('from %s with %j is measured at %s', (measuredAt, changes, expected) => {
    expect(editDetails({ measuredAt }, changes).measuredAt).toBe(expected);
  });

  it('cannot be moved into the future', () => {
    const original = { measuredAt: '2027-01-11T20:00:00+01:00' };
    expect(() => editDetails(original, { date: '2027-01-12' })).toThrow('future');
  });

  it('keeps the whitespace of an untouched note', () => {
    const original = { measuredAt: '2027-01-11T20:00:00+01:00', note: ' Walk ' };
    expect(editDetails(original, { time: '19:00' }).note).toBe(' Walk ');
  });
});
