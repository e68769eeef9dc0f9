import { getTimeZone } from '../timeZone';

afterEach(() => jest.restoreAllMocks());

/** Each case has its own zone id, because getTimeZone caches by id. */
it.each([
  ['midnight as hour 24', 'Etc/UTC', '1/12/2027, 24:00', 0],
  ['midnight as 12 AM', 'Etc/GMT', '1/12/2027, 12:00\u202FAM', 0],
  ['an evening on the 12-hour clock', 'America/New_York', '1/11/2027, 7:00\u202FPM', -300],
  ['a time without a comma', 'Asia/Kathmandu', '1/12/2027 05:45', 345],
])('reads the offset when Intl writes %s', (_, id, text, expectedMinutes) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => text });

  expect(getTimeZone(id).getOffsetMinutes(Date.parse('2027-01-12T00:00Z'))).toBe(expectedMinutes);
});
