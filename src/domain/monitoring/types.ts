import type { LocalDate, LocalTime } from '../dates/localDate';
import type { DayPart, Instant } from '../dates/timestamp';

export const PLAN_DAY_COUNT = 7;
export const READINGS_PER_SESSION = 2;
export const DAY_PARTS: readonly DayPart[] = ['morning', 'evening'];

export interface MeasurementSession {
  date: LocalDate;
  dayPart: DayPart;
  /**
   * Ids of at most READINGS_PER_SESSION ordinary BPReadings. An id is ignored while its reading is
   * deleted or has a time outside the session.
   */
  readingIds: string[];
}

/** A guided week of morning and evening blood pressure measurements. */
export interface MonitoringPlan {
  id: string;
  startDate: LocalDate;
  morningTime: LocalTime;
  eveningTime: LocalTime;
  /** In time order. A week that started after noon has no session for its first morning. */
  sessions: MeasurementSession[];
  /** Set when the user ended the week early. */
  stoppedOn: LocalDate | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export type ReminderTimes = Pick<MonitoringPlan, 'morningTime' | 'eveningTime'>;

export type SessionKey = Pick<MeasurementSession, 'date' | 'dayPart'>;
