import type { ZonedTime } from '../domain/dates/timeZone';

export interface Clock {
  getNow: () => ZonedTime;
}
