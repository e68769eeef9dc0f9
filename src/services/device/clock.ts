import { getCalendars } from 'expo-localization';

import { getDeviceTimeZone } from '../../domain/dates/timeZone';
import type { Clock } from '../clock';

export function createDeviceClock(): Clock {
  return {
    getNow: () => ({
      epochMs: Date.now(),
      // The zone is read on every call because it changes while the app stays in memory.
      timeZone: getDeviceTimeZone(
        getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      ),
    }),
  };
}
