import { getCalendars } from 'expo-localization';

import { createDeviceClock } from '../clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it('follows a change of time zone while the app is running', () => {
  const clock = createDeviceClock();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tashkent' }]);
  clock.getNow();

  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);

  expect(clock.getNow().timeZone.getOffsetMinutes(Date.parse('2027-01-12T00:00:00Z'))).toBe(-300);
});

it("uses the runtime's default zone when Intl rejects the phone's zone id", () => {
  getCalendars.mockReturnValue([{ timeZone: 'GMT+05:00' }]);

  const { epochMs, timeZone } = createDeviceClock().getNow();

  expect(timeZone.id).toBe('GMT+05:00');
  expect(timeZone.getOffsetMinutes(epochMs) + new Date(epochMs).getTimezoneOffset()).toBe(0);
});
