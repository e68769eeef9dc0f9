import type { LocalDate, LocalTime } from '../dates/localDate';
import type { DayPart, Instant } from '../dates/timestamp';

export interface MeasurementSession {
  date: LocalDate;
  dayPart: DayPart;
  /** Ids of ordinary BPReadings. An id whose reading was deleted is ignored. */
  readingIds: string[];
}

/** A guided week of morning and evening blood pressure measurements. */
export interface MonitoringPlan {
  id: string;
  startDate: LocalDate;
  morningTime: LocalTime;
  eveningTime: LocalTime;
  sessions: MeasurementSession[];
  /** Set when the user ended the week early. */
  stoppedOn: LocalDate | null;
  createdAt: Instant;
  updatedAt: Instant;
}
