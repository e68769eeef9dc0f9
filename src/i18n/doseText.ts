import { addDays } from '../domain/dates/localDate';
import type { LocalDate, LocalTime, Weekday } from '../domain/dates/localDate';
import { getLocalDate, getLocalTime } from '../domain/dates/timestamp';
import type { Timestamp } from '../domain/dates/timestamp';
import { isScheduledDose } from '../domain/doses/schedule';
import type { ScheduledDose } from '../domain/doses/schedule';
import type { DoseAnswer } from '../domain/doses/status';
import type { DoseLog, Schedule } from '../domain/doses/types';
import type { NotificationFormatter } from '../domain/notifications/plan';

import type { DateStyle, Formatter } from './formatter';

/** Any Sunday: adding an ISO weekday to it gives a date with that weekday. */
const REFERENCE_SUNDAY = '2001-01-07';

/** Joins the parts that are not empty: `5 mg · 08:00`. */
export function joinDetails(parts: readonly (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinList({ t }: Formatter, items: readonly string[]): string {
  return items.join(t('medications.listSeparator'));
}

export function formatWeekday(formatter: Formatter, weekday: Weekday, style: DateStyle): string {
  return formatter.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** `Daily at 08:00, 20:00`, `Mon, Thu at 08:00` or `As needed`. */
export function formatSchedule(formatter: Formatter, schedule: Schedule): string {
  const { t, formatTime } = formatter;
  if (schedule.frequency === 'asNeeded') return t('medications.frequency.asNeeded');
  // A line break before AM or PM would seem to attach it to the next time.
  const timeTexts = schedule.reminderTimes.map((time) => formatTime(time).replace(' ', '\u00a0'));
  const times = joinList(formatter, timeTexts);
  if (schedule.frequency === 'daily') return t('medications.schedule.daily', { times });
  const weekdayNames = schedule.weekdays.map((day) =>
    formatWeekday(formatter, day, 'weekdayShort'),
  );
  return t('medications.schedule.weekdays', { weekdays: joinList(formatter, weekdayNames), times });
}

/** `Yesterday, 23:00`. */
export function formatDateTime(
  { t, formatRelativeDate, formatTime }: Formatter,
  { date, time }: { date: LocalDate; time: LocalTime },
  today: LocalDate,
): string {
  return t('medications.dose.dateTime', {
    date: formatRelativeDate(date, today),
    time: formatTime(time),
  });
}

/** `08:00`, with the date unless it is today. */
export function formatReminderTime(
  formatter: Formatter,
  { localDate: date, reminderTime: time }: ScheduledDose,
  today: LocalDate,
): string {
  return date === today
    ? formatter.formatTime(time)
    : formatDateTime(formatter, { date, time }, today);
}

/** `1 of 3 taken`, for the scheduled doses of one date. Undefined when it has none. */
export function formatTakenCount(
  { t }: Formatter,
  doses: readonly DoseLog[],
  date: LocalDate,
): string | undefined {
  const dayDoses = doses.filter((dose) => dose.localDate === date && dose.scheduledAt !== null);
  if (dayDoses.length === 0) return undefined;
  const takenCount = dayDoses.filter((dose) => dose.status === 'taken').length;
  return t('medications.takenCount', { takenCount, doseCount: dayDoses.length });
}

export function formatLastTaken(
  formatter: Formatter,
  takenAt: Timestamp | null,
  today: LocalDate,
): string {
  if (takenAt === null) return formatter.t('medications.dose.neverTaken');
  const wallClock = { date: getLocalDate(takenAt), time: getLocalTime(takenAt) };
  return formatter.t('medications.dose.lastTaken', {
    time: formatDateTime(formatter, wallClock, today),
  });
}

/** `Amlodipine marked as taken`, with the dose's date and time unless it is today's. */
export function formatNewAnswer(
  formatter: Formatter,
  { status, doses }: { status: DoseAnswer; doses: readonly DoseLog[] },
  today: LocalDate,
): string {
  const key = status === 'taken' ? 'markedTaken' : 'markedSkipped';
  const names = joinList(
    formatter,
    doses.map((dose) => dose.medicationName),
  );
  // A notification left from an earlier day looks the same as today's.
  const earlierDose = doses.filter(isScheduledDose).find((dose) => dose.localDate !== today);
  return joinDetails([
    formatter.t(`medications.dose.${key}`, { names }),
    earlierDose ? formatReminderTime(formatter, earlierDose, today) : null,
  ]);
}

/** `Already taken at 07:40`, with the date unless it is today. */
export function formatEarlierAnswer(
  formatter: Formatter,
  { status, actedAt }: { status: DoseAnswer; actedAt: Timestamp },
  today: LocalDate,
): string {
  const { t, formatTime } = formatter;
  const key = status === 'taken' ? 'alreadyTaken' : 'alreadySkipped';
  const date = getLocalDate(actedAt);
  const time = getLocalTime(actedAt);
  if (date === today) return t(`medications.dose.${key}`, { time: formatTime(time) });
  return t(`medications.dose.${key}OnDate`, {
    dateTime: formatDateTime(formatter, { date, time }, today),
  });
}

export function createNotificationFormatter(formatter: Formatter): NotificationFormatter {
  const { t, formatTime } = formatter;
  const formatDue = (time: LocalTime): string =>
    t('medications.notification.due', { time: formatTime(time) });
  return {
    formatNamedDose(medications, time) {
      const [medication] = medications;
      if (medication && medications.length === 1) {
        return {
          title: t('medications.notification.namedTitle', { name: medication.name }),
          body: joinDetails([medication.dosage, formatDue(time)]),
        };
      }
      const names = medications.map(({ name, dosage }) => `${name} ${dosage}`.trim());
      return {
        title: t('medications.notification.title'),
        body: joinDetails([formatDue(time), joinList(formatter, names)]),
      };
    },
    formatUnnamedDose: (time) => ({
      title: t('medications.notification.title'),
      body: formatDue(time),
    }),
    formatDoseCheck: (time) => ({
      title: t('medications.notification.checkTitle'),
      body: t('medications.notification.checkBody', { time: formatTime(time) }),
    }),
    formatLastReminder: ({ title, body }) => ({
      title,
      body: `${body}\n${t('medications.notification.lastReminder')}`,
    }),
    formatMeasurement: (dayPart) => ({
      title: t('monitoring.notification.title'),
      body: t(`monitoring.notification.${dayPart}`),
    }),
  };
}
