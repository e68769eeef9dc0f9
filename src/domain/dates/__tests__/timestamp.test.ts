import { getDayPart, resolveTimestamp, toTimestamp } from '../timestamp';
import { getTimeZone } from '../timeZone';

describe('toTimestamp', () => {
  it.each([
    ['Asia/Tashkent', '2027-01-12T07:42:00+05:00'],
    ['America/New_York', '2027-01-11T21:42:00-05:00'],
    ['Asia/Kathmandu', '2027-01-12T08:27:00+05:45'],
    ['America/St_Johns', '2027-01-11T23:12:00-03:30'],
    ['UTC', '2027-01-12T02:42:00+00:00'],
  ])('writes the offset of %s', (timeZoneId, expected) => {
    const epochMs = Date.parse('2027-01-12T02:42:00Z');
    expect(toTimestamp({ epochMs, timeZone: getTimeZone(timeZoneId) })).toBe(expected);
  });
});

describe('resolveTimestamp in Berlin', () => {
  const berlin = getTimeZone('Europe/Berlin');

  it('moves a skipped 02:30 to 03:30', () => {
    expect(resolveTimestamp('2027-03-28', '02:30', berlin)).toBe('2027-03-28T03:30:00+02:00');
  });

  it('takes the first of a repeated 02:30', () => {
    expect(resolveTimestamp('2027-10-31', '02:30', berlin)).toBe('2027-10-31T02:30:00+02:00');
  });

  it('uses the new offset after a transition', () => {
    expect(resolveTimestamp('2027-10-31', '08:00', berlin)).toBe('2027-10-31T08:00:00+01:00');
  });
});

describe('getDayPart', () => {
  it.each([
    ['03:59', null],
    ['04:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', null],
    ['16:59', null],
    ['17:00', 'evening'],
    ['23:59', 'evening'],
  ])('maps %s to %s', (time, expected) => {
    expect(getDayPart(time)).toBe(expected);
  });
});
