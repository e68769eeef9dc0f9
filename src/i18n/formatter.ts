import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { uz } from 'date-fns/locale/uz';
import type { TFunction } from 'i18next';

import {
  countDaysBetween,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toCalendarDate,
} from '../domain/dates/localDate';
import type { LocalDate, LocalTime } from '../domain/dates/localDate';
import type { DateRange } from '../domain/dates/period';
import { roundHalfUp } from '../domain/numbers';
import type { DeviceLocale, GlucoseUnit, Language, Settings, UnitSystem } from '../domain/settings';

import { getTranslator } from './i18n';
import type en from './locales/en.json';

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, ru, uz, tr, de, fr, es, it, pt, ja };

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

const SIGNS = ['−', '', '+'];

export type DateStyle = keyof typeof en.format.datePatterns;

/** Turns values into text in the user's language, units and clock style. */
export interface Formatter {
  t: TFunction;
  language: Language;
  unitSystem: UnitSystem;
  glucoseUnit: GlucoseUnit;
  uses24HourClock: boolean;
  /** Rounds half up and uses no digit grouping, so parseDecimal can read the result. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** `+1.2`, `−0.4` or `0.0`. */
  formatSignedNumber: (value: number, fractionDigits?: number) => string;
  formatPercent: (wholePercent: number) => string;
  formatTime: (time: LocalTime) => string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** `Today`, `Yesterday`, `Tomorrow` or a short date, with the year unless it is today's. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** `Sunday, 10 January`, with the year unless it is today's. */
  formatDayHeading: (date: LocalDate, today: LocalDate) => string;
  /** `4 – 10 January`. The year is omitted only when today is given and in the same year. */
  formatDateRange: (range: DateRange, today?: LocalDate) => string;
  /** `12 min ago`. */
  formatElapsed: (elapsedMs: number) => string;
  /** `In 11 h`. */
  formatRemaining: (remainingMs: number) => string;
}

function isSameYear(first: LocalDate, second: LocalDate | undefined): boolean {
  return first.slice(0, 4) === second?.slice(0, 4);
}

export function createFormatter(
  { language, unitSystem, glucoseUnit }: Pick<Settings, 'language' | 'unitSystem' | 'glucoseUnit'>,
  deviceLocale: DeviceLocale,
): Formatter {
  const t = getTranslator(language);
  const { uses24HourClock } = deviceLocale;
  const datePatterns = t('format.datePatterns', { returnObjects: true });
  const twelveHourPattern = t('format.twelveHourPattern');
  // The phone knows the regional variant of its own language: Mexico writes 5.6 and Spain 5,6.
  const decimalSeparator =
    deviceLocale.languageCodes[0] === language
      ? deviceLocale.decimalSeparator.replace(/[^.,]/, '.')
      : t('format.decimalSeparator');

  const formatPattern = (date: Date, pattern: string): string =>
    format(date, pattern, { locale: DATE_LOCALES[language], weekStartsOn: 1 });

  const formatDate: Formatter['formatDate'] = (date, style) =>
    formatPattern(toCalendarDate(date), datePatterns[style]);

  const formatNumber: Formatter['formatNumber'] = (value, fractionDigits = 0) =>
    roundHalfUp(value, fractionDigits).toFixed(fractionDigits).replace('.', decimalSeparator);

  function formatTime(time: LocalTime): string {
    if (uses24HourClock) return time;
    // No zone changed its clocks on this date, so every wall-clock time exists on it.
    const date = new Date(2001, 0, 10, Number(time.slice(0, 2)), Number(time.slice(3)));
    return formatPattern(date, twelveHourPattern);
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    if (key) return t(key);
    return formatDate(date, isSameYear(date, today) ? 'dayMonthShort' : 'dayMonthYearShort');
  }

  function formatDateRange({ startDate, endDate }: DateRange, today?: LocalDate): string {
    const omitsYear = isSameYear(startDate, today) && isSameYear(endDate, today);
    if (startDate === endDate)
      return formatDate(startDate, omitsYear ? 'dayMonth' : 'dayMonthYear');
    if (omitsYear && startDate.slice(0, 7) === endDate.slice(0, 7)) {
      return t('format.range', {
        start: formatPattern(toCalendarDate(startDate), t('format.sameMonthRange.startPattern')),
        end: formatPattern(toCalendarDate(endDate), t('format.sameMonthRange.endPattern')),
      });
    }
    const style = omitsYear ? 'dayMonthShort' : 'dayMonthYearShort';
    return t('format.range', {
      start: formatDate(startDate, style),
      end: formatDate(endDate, style),
    });
  }

  function formatElapsed(elapsedMs: number): string {
    const countUnits = (unitMs: number): number => Math.floor(elapsedMs / unitMs);
    if (elapsedMs < MS_PER_MINUTE) return t('format.justNow');
    if (elapsedMs < MS_PER_HOUR)
      return t('format.minutesAgo', { value: countUnits(MS_PER_MINUTE) });
    if (elapsedMs < MS_PER_DAY) return t('format.hoursAgo', { value: countUnits(MS_PER_HOUR) });
    return t('format.daysAgo', { count: countUnits(MS_PER_DAY) });
  }

  function formatRemaining(remainingMs: number): string {
    const minuteCount = Math.ceil(remainingMs / MS_PER_MINUTE);
    return minuteCount < 60
      ? t('format.inMinutes', { value: minuteCount })
      : t('format.inHours', { value: roundHalfUp(minuteCount / 60) });
  }

  return {
    t,
    language,
    unitSystem,
    glucoseUnit,
    uses24HourClock,
    formatNumber,
    formatSignedNumber: (value, fractionDigits) =>
      (SIGNS[Math.sign(value) + 1] ?? '') + formatNumber(Math.abs(value), fractionDigits),
    formatPercent: (wholePercent) => t('format.percent', { value: wholePercent }),
    formatTime,
    formatDate,
    formatRelativeDate,
    formatDayHeading: (date, today) =>
      formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'weekdayDayMonthYear'),
    formatDateRange,
    formatElapsed,
    formatRemaining,
  };
}
