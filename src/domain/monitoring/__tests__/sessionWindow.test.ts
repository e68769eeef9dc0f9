import { fromWallClockMs, MS_PER_MINUTE, toWallClockMs } from '../../dates/localDate';
import { getDayPart } from '../../dates/timestamp';
import { getWindowPosition } from '../sessionWindow';

const DATE = '2027-01-12';

describe('getWindowPosition', () => {
  it.each(['morning', 'evening'])('agrees with getDayPart on every minute of the %s', (dayPart) => {
    const times = Array.from(
      { length: 24 * 60 },
      (_, minuteIndex) => fromWallClockMs(toWallClockMs(DATE) + minuteIndex * MS_PER_MINUTE).time,
    );
    const insideTimes = times.filter(
      (time) => getWindowPosition({ date: DATE, dayPart }, `${DATE}T${time}:00+05:00`) === 'inside',
    );
    expect(insideTimes).toEqual(times.filter((time) => getDayPart(time) === dayPart));
  });

  it.each([
    ['morning', '2027-01-12T03:59:59+05:00', 'before'],
    ['morning', '2027-01-12T11:59:59+05:00', 'inside'],
    ['morning', '2027-01-12T12:14:59+05:00', 'gracePeriod'],
    ['morning', '2027-01-12T12:15:00+05:00', 'after'],
    ['evening', '2027-01-13T00:14:59+05:00', 'gracePeriod'],
    ['evening', '2027-01-13T20:00:00+05:00', 'after'],
  ])('returns for the %s at %s: %s', (dayPart, timestamp, expected) => {
    expect(getWindowPosition({ date: DATE, dayPart }, timestamp)).toBe(expected);
  });

  it('uses the wall-clock time in any time zone', () => {
    const session = { date: DATE, dayPart: 'evening' };
    expect(getWindowPosition(session, '2027-01-12T20:00:00-08:00')).toBe('inside');
  });
});
