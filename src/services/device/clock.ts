import { getCalendars } from 'expo-localization';

import { getTimeZone } from '../../domain/dates/timeZone';
import type { Clock } from '../clock';

export function createDeviceClock(): Clock {
  return {
    getNow: () => ({
      epochMs: Date.now(),
      // The zone is read on every call because it changes while the app stays in memory.
      timeZone: getTimeZone(
        getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      ),
    }),
  };
}
