import { createContext } from 'react';

import type { LocalDate } from '../domain/dates/localDate';
import type { ZonedTime } from '../domain/dates/timeZone';

import { useRequiredContext } from './useRequiredContext';

export const NowContext = createContext<ZonedTime | null>(null);
export const TodayContext = createContext<LocalDate | null>(null);

/** Updates on each minute and on return to the foreground. To stamp a record, ask the clock. */
export function useNow(): ZonedTime {
  return useRequiredContext(NowContext, 'NowContext');
}

/** Re-renders only when the date changes. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
