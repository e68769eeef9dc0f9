import { addDays, MS_PER_SECOND } from '../../src/domain/dates/localDate';
import { isDateInRange } from '../../src/domain/dates/period';
import {
  getLocalDate,
  getToday,
  resolveEpochMs,
  toTimestamp,
} from '../../src/domain/dates/timestamp';
import type { ZonedTime } from '../../src/domain/dates/timeZone';
import { createPlan, getPlanRange, getReminderTime } from '../../src/domain/monitoring/plan';
import type { SessionKey } from '../../src/domain/monitoring/types';
import { roundHalfUp } from '../../src/domain/numbers';
import type { BPReading } from '../../src/domain/readings/types';
import type { DiaryContents } from '../../test/fakes/diary';
import { createRandom } from '../../test/fakes/random';
import { buildBPReading } from '../../test/fakes/readings';

const SEED = 7;
const PLAN_ID = '00000000-0000-4000-b000-000000000001';
const REMINDER_TIMES = { morningTime: '07:30', eveningTime: '20:00' };
const START_AGE_DAYS = 10;
/** The evening of day 4. */
const MISSED_SESSION_INDEX = 7;
/** Seconds from the reminder to each reading of a session. */
const READING_DELAYS_SEC = [360, 470];

/** Adds a finished week, whose readings replace the sample's other blood pressure of those days. */
export function addSampleGuidedWeek(contents: DiaryContents, now: ZonedTime): DiaryContents {
  const { getGaussian } = createRandom(SEED);
  const { timeZone } = now;
  const startDate = addDays(getToday(now), -START_AGE_DAYS);
  const startedAt = { epochMs: resolveEpochMs(startDate, '07:00', timeZone), timeZone };
  const plan = createPlan(PLAN_ID, REMINDER_TIMES, startedAt);

  function createSessionReadings({ date, dayPart }: SessionKey): BPReading[] {
    const reminderMs = resolveEpochMs(date, getReminderTime(plan, dayPart), timeZone);
    const level =
      (dayPart === 'morning' ? 3 : 0) + (date === startDate ? 6 : 0) + 3 * getGaussian();
    return READING_DELAYS_SEC.map((delaySec, readingIndex) =>
      buildBPReading({
        measuredAt: toTimestamp({ epochMs: reminderMs + delaySec * MS_PER_SECOND, timeZone }),
        systolic: roundHalfUp(127 + level - 3 * readingIndex + 2 * getGaussian()),
        diastolic: roundHalfUp(78 + level / 2 - readingIndex + getGaussian()),
        pulse: roundHalfUp(68 + 3 * getGaussian()),
      }),
    );
  }

  const measurements = plan.sessions.map((session, sessionIndex) => ({
    session,
    readings: sessionIndex === MISSED_SESSION_INDEX ? [] : createSessionReadings(session),
  }));
  const sessions = measurements.map(({ session, readings }) => ({
    ...session,
    readingIds: readings.map(({ id }) => id),
  }));
  const planRange = getPlanRange(plan);
  const otherReadings = (contents.bloodPressure ?? []).filter(
    ({ measuredAt }) => !isDateInRange(getLocalDate(measuredAt), planRange),
  );
  return {
    ...contents,
    bloodPressure: [...otherReadings, ...measurements.flatMap(({ readings }) => readings)],
    monitoringPlans: [{ ...plan, sessions }],
  };
}
