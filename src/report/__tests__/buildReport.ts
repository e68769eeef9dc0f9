import { createFakeClock } from '../../../test/fakes/clock';
import { buildDiary } from '../../../test/fakes/diary';
import { buildBPReading } from '../../../test/fakes/readings';
import { createFakeSystem } from '../../../test/fakes/system';
import { addDays } from '../../domain/dates/localDate';
import { METRICS } from '../../domain/readings/types';
import { createReport } from '../createReport';

export const LOCALE = createFakeSystem().locale;

/** Covers 1 to 12 January 2027 with everything included, unless options says otherwise. */
export function buildReport(contents, options = {}) {
  return createReport(buildDiary(contents), {
    range: { startDate: '2027-01-01', endDate: '2027-01-12' },
    metrics: METRICS,
    includesMedications: true,
    includesNotes: true,
    personName: '',
    now: createFakeClock().getNow(),
    locale: LOCALE,
    fonts: [],
    printerAppliesMargins: false,
    ...options,
  });
}

/** Returns the visible text of each page, with ` | ` between elements. */
export function readPages(contents, options?) {
  const pages = buildReport(contents, options).html.split('<section class="page">').slice(1);
  return pages.map((page) =>
    page
      .split(/<[^>]*>/)
      .map((text) => text.trim().replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)))
      .filter(Boolean)
      .join(' | '),
  );
}

export function readText(contents, options?) {
  return readPages(contents, options).join(' | ');
}

/** Takes a time in January 2027 such as `05T08:00` and a value such as `128/82`. */
export function buildPressure(dayAndTime, value, fields = {}) {
  const [systolic, diastolic] = value.split('/').map(Number);
  const measuredAt = `2027-01-${dayAndTime}:00+05:00`;
  return buildBPReading({ measuredAt, systolic, diastolic, ...fields });
}

/** Spreads 110/70 readings over the mornings of 1 to 10 January. */
export function buildNormalPressures(readingCount, fields = {}) {
  return Array.from({ length: readingCount }, (_, index) =>
    buildBPReading({
      measuredAt: `${addDays('2027-01-01', index % 10)}T08:00:00+05:00`,
      systolic: 110,
      diastolic: 70,
      ...fields,
    }),
  );
}
