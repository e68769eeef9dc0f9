import { countDaysBetween, getWeekday, padTwoDigits } from '../../src/domain/dates/localDate';
import type { LocalDate } from '../../src/domain/dates/localDate';
import { listDates } from '../../src/domain/dates/period';
import type { DateRange } from '../../src/domain/dates/period';
import { getEpochMs, resolveTimestamp } from '../../src/domain/dates/timestamp';
import type { Timestamp } from '../../src/domain/dates/timestamp';
import type { ZonedTime } from '../../src/domain/dates/timeZone';
import { roundHalfUp } from '../../src/domain/numbers';
import type { Metric, ReadingLists } from '../../src/domain/readings/types';
import { createRandom } from '../../test/fakes/random';
import {
  buildBMIEntry,
  buildBPReading,
  buildGlucoseReading,
  buildPulseReading,
} from '../../test/fakes/readings';

/** The hours of the day at which each metric is measured. BMI is measured twice a week. */
export type MeasurementHours = Record<Metric, readonly number[]>;

const SEED = 2027;
const BMI_WEEKDAYS = [1, 4];
const NOTES = ['After a walk', 'Slept badly', 'Before coffee', 'Slight headache'];
const NOTE_PROBABILITY = 0.08;
/** The sample's pressure is lower from this many days ago, when its dosage was raised. */
export const DOSAGE_CHANGE_AGE_DAYS = 24;

export function createSampleReadings(
  range: DateRange,
  hours: MeasurementHours,
  now: ZonedTime,
): ReadingLists {
  const { getUniform, getGaussian } = createRandom(SEED);
  const dates = listDates(range);
  const getValue = (mean: number, deviation: number, fractionDigits = 0): number =>
    roundHalfUp(mean + deviation * getGaussian(), fractionDigits);
  const getNote = (): string =>
    NOTES[Math.floor(getUniform(0, NOTES.length / NOTE_PROBABILITY))] ?? '';

  function listMeasurements(metric: Metric, measuredDates: readonly LocalDate[] = dates) {
    return measuredDates
      .flatMap((date) =>
        hours[metric].map((hour) => {
          const time = `${padTwoDigits(hour)}:${padTwoDigits(Math.floor(getUniform(0, 60)))}`;
          const measuredAt: Timestamp = resolveTimestamp(date, time, now.timeZone);
          const ageDays = countDaysBetween(date, range.endDate);
          return { hour, ageDays, fields: { measuredAt, note: getNote() } };
        }),
      )
      .filter(({ fields }) => getEpochMs(fields.measuredAt) <= now.epochMs);
  }

  return {
    bloodPressure: listMeasurements('bloodPressure').map(({ hour, ageDays, fields }) => {
      const level =
        (ageDays > DOSAGE_CHANGE_AGE_DAYS ? 9 : 0) + (hour < 12 ? 2 : 0) + getValue(0, 3);
      return buildBPReading({
        ...fields,
        systolic: getValue(126 + level, 3),
        diastolic: getValue(79 + level / 2, 2),
        pulse: getValue(69, 4),
      });
    }),
    pulse: listMeasurements('pulse').map(({ fields }) =>
      buildPulseReading({ ...fields, bpm: getValue(69, 4), tag: 'rest' }),
    ),
    glucose: listMeasurements('glucose').map(({ hour, fields }) =>
      hour < 9
        ? buildGlucoseReading({ ...fields, valueMgDl: getValue(97, 6), context: 'fasting' })
        : buildGlucoseReading({ ...fields, valueMgDl: getValue(126, 12), context: 'afterMeal' }),
    ),
    bmi: listMeasurements(
      'bmi',
      dates.filter((date) => BMI_WEEKDAYS.includes(getWeekday(date))),
    ).map(({ ageDays, fields }) =>
      buildBMIEntry({ ...fields, weightKg: getValue(81.6 + 4 * Math.sin(ageDays / 200), 0.3, 1) }),
    ),
  };
}
