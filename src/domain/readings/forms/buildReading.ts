import { toInstant, toTimestamp } from '../../dates/timestamp';
import type { Timestamp } from '../../dates/timestamp';
import type { ZonedTime } from '../../dates/timeZone';
import type { ReadingBase } from '../types';

/** The fields that are specific to one metric. Each form schema yields them. */
export type Measurement<TReading extends ReadingBase> = Omit<TReading, keyof ReadingBase>;

interface ReadingOptions {
  /** Created once per form, so that a retry replaces the reading instead of adding another. */
  id: string;
  now: ZonedTime;
  /** Defaults to now. */
  measuredAt?: Timestamp;
  note?: string;
  /** The reading being edited. Its createdAt and importId are kept. */
  storedReading?: ReadingBase;
}

export function buildReading<TMeasurement extends object>(
  measurement: TMeasurement,
  { id, now, measuredAt = toTimestamp(now), note = '', storedReading }: ReadingOptions,
): TMeasurement & ReadingBase {
  const updatedAt = toInstant(now.epochMs);
  return {
    createdAt: updatedAt,
    ...storedReading,
    ...measurement,
    id,
    measuredAt,
    note,
    updatedAt,
  };
}
