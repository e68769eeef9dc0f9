import { z } from 'zod';

import type { LocalDate, LocalTime } from '../../dates/localDate';
import {
  getEpochMs,
  getLocalDate,
  getLocalTime,
  resolveTimestamp,
  toTimestamp,
} from '../../dates/timestamp';
import type { Timestamp } from '../../dates/timestamp';
import type { TimeZone, ZonedTime } from '../../dates/timeZone';
import { MAX_NOTE_LENGTH } from '../types';
import type { ReadingBase } from '../types';

import { INPUT_ERRORS } from './numberInput';

const SECONDS_INDEX = 'YYYY-MM-DDTHH:mm'.length;
const OFFSET_INDEX = 'YYYY-MM-DDTHH:mm:ss'.length;

/** The fields that every metric has. */
export interface DetailsValues {
  /** Date and time are both null until one is picked, which stands for the moment of saving. */
  date: LocalDate | null;
  time: LocalTime | null;
  note: string;
}

export type Details = Pick<ReadingBase, 'measuredAt' | 'note'>;

export function getDetailsValues(original?: Details): DetailsValues {
  if (!original) return { date: null, time: null, note: '' };
  const { measuredAt, note } = original;
  return { date: getLocalDate(measuredAt), time: getLocalTime(measuredAt), note };
}

/**
 * Keeps the seconds unless the time changed. A reading from another time zone keeps its UTC offset;
 * one from timeZone takes the offset of its new date, which daylight saving can change.
 */
function moveTimestamp(
  original: Timestamp,
  date: LocalDate,
  time: LocalTime,
  timeZone: TimeZone,
): Timestamp {
  const isSameTime = time === getLocalTime(original);
  if (isSameTime && date === getLocalDate(original)) return original;

  const isFromTimeZone = toTimestamp({ epochMs: getEpochMs(original), timeZone }) === original;
  const moved = isFromTimeZone
    ? resolveTimestamp(date, time, timeZone)
    : `${date}T${time}:00${original.slice(OFFSET_INDEX)}`;
  if (!isSameTime) return moved;
  const seconds = original.slice(SECONDS_INDEX, OFFSET_INDEX);
  return moved.slice(0, SECONDS_INDEX) + seconds + moved.slice(OFFSET_INDEX);
}

function getMeasuredAt(
  { date, time }: DetailsValues,
  now: ZonedTime,
  original?: Details,
): Timestamp {
  if (date === null || time === null) return toTimestamp(now);
  return original
    ? moveTimestamp(original.measuredAt, date, time, now.timeZone)
    : resolveTimestamp(date, time, now.timeZone);
}

/** original.measuredAt is accepted even if the clock has since been set back before it. */
export function createDetailsSchema(
  getNow: () => ZonedTime,
  original?: Details,
): z.ZodType<Details, DetailsValues> {
  return z
    .object({
      date: z.string().nullable(),
      time: z.string().nullable(),
      note: z.string().max(MAX_NOTE_LENGTH, INPUT_ERRORS.outOfRange),
    })
    .transform((values) => ({
      measuredAt: getMeasuredAt(values, getNow(), original),
      note: values.note === original?.note ? values.note : values.note.trim(),
    }))
    .refine(
      ({ measuredAt }) =>
        measuredAt === original?.measuredAt || getEpochMs(measuredAt) <= getNow().epochMs,
      { error: INPUT_ERRORS.future, path: ['time'], when: ({ issues }) => issues.length === 0 },
    );
}
