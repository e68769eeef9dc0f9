import { createPlan } from '../src/domain/monitoring/plan';

import { parseTime } from './doseFixtures';
import { buildBPReading } from './fakes/readings';

export const REMINDER_TIMES = { morningTime: '07:30', eveningTime: '20:00' };

/**
 * Returns diary contents with one week that started at 07:00 on startDate in Tashkent. sessionTexts
 * has one item per session in time order, such as `128/82 126/80`; an empty item has no readings.
 */
export function buildWeek(startDate, sessionTexts = [], overrides = {}) {
  const emptyPlan = createPlan(
    `plan-${startDate}`,
    REMINDER_TIMES,
    parseTime(`${startDate} 07:00`),
  );
  const bloodPressure = [];
  const sessions = emptyPlan.sessions.map((session, sessionIndex) => {
    const hour = session.dayPart === 'morning' ? '07' : '20';
    const pressureTexts = sessionTexts[sessionIndex]?.match(/\S+/g) ?? [];
    const readings = pressureTexts.map((pressureText, readingIndex) => {
      const [systolic, diastolic] = pressureText.split('/').map(Number);
      const measuredAt = `${session.date}T${hour}:4${2 * readingIndex}:00+05:00`;
      return buildBPReading({ systolic, diastolic, measuredAt });
    });
    bloodPressure.push(...readings);
    return { ...session, readingIds: readings.map(({ id }) => id) };
  });
  return { bloodPressure, monitoringPlans: [{ ...emptyPlan, sessions, ...overrides }] };
}

/** Returns sessionCount sessions that each have the pressure twice. */
export function repeatSession(pressureText, sessionCount) {
  return Array(sessionCount).fill(`${pressureText} ${pressureText}`);
}
