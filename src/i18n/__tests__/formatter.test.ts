import { createFormatter } from '../formatter';
import { createMetricDefinition } from '../metrics/metricDefinition';
import { describeWeeklyChange } from '../weeklyChange';

const TODAY = '2027-01-12';

function createTestFormatter(settings = {}, locale = {}) {
  return createFormatter(
    { language: 'en', unitSystem: 'metric', glucoseUnit: 'mgDl', ...settings },
    {
      languageCodes: ['en'],
      regionCode: 'GB',
      uses24HourClock: true,
      decimalSeparator: '.',
      ...locale,
    },
  );
}

describe('formatNumber', () => {
  it('rounds 24.95 up', () => {
    expect(createTestFormatter().formatNumber(24.95, 1)).toBe('25.0');
  });

  it("uses the phone's separator for the phone's own language", () => {
    expect(createTestFormatter({}, { decimalSeparator: ',' }).formatNumber(5.6, 1)).toBe('5,6');
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['15:04', '3:04 PM'],
  ])('writes %s as %s on a 12-hour phone', (time, expected) => {
    expect(createTestFormatter({}, { uses24HourClock: false }).formatTime(time)).toBe(expected);
  });

  it('keeps 15:04 in Uzbek on a 24-hour phone', () => {
    expect(createTestFormatter({ language: 'uz' }).formatTime('15:04')).toBe('15:04');
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-04', '2027-01-10', '4 – 10 January'],
    ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb'],
    ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
    ['2026-03-02', '2026-03-02', '2 March 2026'],
  ])('writes %s to %s as %s', (startDate, endDate, expected) => {
    expect(createTestFormatter().formatDateRange({ startDate, endDate }, TODAY)).toBe(expected);
  });
});

describe('formatElapsed', () => {
  it.each([
    [59_000, 'Just now'],
    [3_599_000, '59 min ago'],
    [86_399_000, '23 h ago'],
    [86_400_000, '1 day ago'],
  ])('writes %d ms as %s', (elapsedMs, expected) => {
    expect(createTestFormatter().formatElapsed(elapsedMs)).toBe(expected);
  });
});

describe('describeWeeklyChange', () => {
  const formatter = createTestFormatter({ glucoseUnit: 'mmolL' });

  it.each([
    ['bloodPressure', [130.4, 80], [130.5, 80], '1/0 lower than the week before'],
    ['bloodPressure', [132, 79], [130, 80], '+2/−1 compared with the week before'],
    ['pulse', [68.4], [67.6], 'Same as the week before'],
    ['glucose', [106], [102], '0.2 higher than the week before'],
  ])('describes %s %j after %j as "%s"', (metric, mean, previousMean, expected) => {
    const definition = createMetricDefinition(metric, formatter);

    expect(describeWeeklyChange(mean, previousMean, definition, formatter)).toBe(expected);
  });
});

describe('in another language than the phone', () => {
  it("uses that language's decimal separator", () => {
    expect(createTestFormatter({ language: 'de' }).formatNumber(5.6, 1)).toBe('5,6');
  });

  it.each([
    ['de', 'Dienstag, 12. Januar'],
    ['ru', 'вторник, 12 января'],
    ['ja', '1月12日(火)'],
  ])('writes the day heading in %s', (language, expected) => {
    expect(createTestFormatter({ language }).formatDayHeading(TODAY, TODAY)).toBe(expected);
  });

  it.each([
    [1, '1 день назад'],
    [3, '3 дня назад'],
    [11, '11 дней назад'],
  ])('picks the Russian plural form for %d days', (dayCount, expected) => {
    expect(createTestFormatter({ language: 'ru' }).formatElapsed(dayCount * 86_400_000)).toBe(
      expected,
    );
  });
});
