import { extractCsv, listEntries } from './importCsv';

const createFile = (...dates) => ['Date;Pulse', ...dates.map((date) => `${date};70`)].join('\n');

describe('dates', () => {
  it.each([
    '2026-03-14 21:40',
    '2026-03-14T21:40:59.123',
    '2026/3/14 21:40',
    '2026.03.14. 21:40',
    '20260314T2140',
    '202603142140',
    '14.03.2026, 21:40 Uhr',
    '14.03.2026 21.40',
    '14/03/2026 - 21:40',
    '3/14/26 9:40 PM',
    '3/14/2026 9:40:00\u202Fpm',
    '21:40 14.03.2026',
    '14-Mar-26 21:40',
    'Saturday, March 14th, 2026 at 9:40 PM',
    'Sat Mar 14 21:40:00 2026',
    'Sat Mar 14 2026 21:40:00 GMT+0100',
    '14 марта 2026 г., 21:40',
    'сб, 14 мар. 2026 9:40 вечера',
    '2026-yil 14-mart, soat 21:40',
    '14 Mart 2026 Cumartesi ÖS 9:40',
    'Sa., 14. Mrz 2026 um 21:40',
    'sam. 14 mars 2026 à 21h40',
    'sáb, 14 de marzo de 2026, 9:40 p. m.',
    '14 marzo 2026 alle ore 21.40',
    '14 de março de 2026 às 21h40',
    '2026年3月14日(土) 午後9時40分',
    '2026年03月14日21:40',
    '令和8年3月14日 21:40',
    '２０２６／０３／１４　２１：４０',
    '2026/03/14 午後9:40',
    '46095.90277778',
    '1773520800',
    '1773520800000',
    '2026-03-14T20:40:00Z',
  ])('reads %s', async (date) => {
    expect(await listEntries(createFile(date))).toEqual(['2026-03-14T21:40 70 bpm']);
  });

  it.each([
    ['mar, 14 abr 2026', '2026-04-14'],
    ['14 juin 2026', '2026-06-14'],
    ['14 juil. 2026', '2026-07-14'],
    ['14 мая 2026', '2026-05-14'],
    ['14 ŞUBAT 2026', '2026-02-14'],
    ['14 ARALIK 2026', '2026-12-14'],
    ['14 set 2026', '2026-09-14'],
    ['14 out. 2026', '2026-10-14'],
    ['29 Feb 2024', '2024-02-29'],
  ])('reads the month of %s', async (text, date) => {
    expect(await listEntries(createFile(text))).toEqual([`${date}T12:00 70 bpm`]);
  });

  it.each(['31.02.2026', '14 jui 2026', '14.03', '2026-03-14 25:00', '2026-03-14 7:15 evening'])(
    'skips %s',
    async (date) => {
      const { skippedRows } = await extractCsv(createFile('2026-03-14', date));
      expect(skippedRows).toEqual([{ lineNumber: 3, reason: 'invalidDate', text: date }]);
    },
  );

  it('skips a date in the future', async () => {
    const { skippedRows } = await extractCsv(createFile('2027-01-12 10:00', '2027-01-12 10:01'));
    expect(skippedRows).toEqual([
      { lineNumber: 3, reason: 'futureDate', text: '2027-01-12 10:01' },
    ]);
  });
});

describe('date order', () => {
  it('is settled by one row of the column', async () => {
    const [firstEntry] = await listEntries(createFile('03/04/2026', '03/05/2026', '03/13/2026'));
    expect(firstEntry).toBe('2026-03-04T12:00 70 bpm');
  });

  it.each([
    [
      ['04.03.2026', '05.03.2026'],
      ['dayFirst', 'monthFirst'],
    ],
    [
      ['13/03/2026', '03/14/2026', '03/04/2026'],
      ['dayFirst', 'monthFirst'],
    ],
    [
      ['26/03/14', '26/03/15'],
      ['dayFirst', 'yearFirst'],
    ],
  ])('is asked for %j', async (dates, options) => {
    expect(await extractCsv(createFile(...dates))).toMatchObject({
      needsAnswers: true,
      questions: { dateOrder: { options } },
      entries: [],
    });
  });

  it('is not asked when every order gives the same dates', async () => {
    expect(await listEntries(createFile('03/03/2026'))).toEqual(['2026-03-03T12:00 70 bpm']);
  });

  it('is not year first when that puts a date in the future', async () => {
    const [firstEntry] = await listEntries(createFile('14.03.26', '28.03.26'));
    expect(firstEntry).toBe('2026-03-14T12:00 70 bpm');
  });

  it('is not settled as year first by one impossible date', async () => {
    expect((await extractCsv(createFile('14.03.26', '31.02.26'))).needsAnswers).toBe(true);
  });

  it('follows the answer', async () => {
    const entries = await listEntries(createFile('03/04/2026'), { dateOrder: 'monthFirst' });
    expect(entries).toEqual(['2026-03-04T12:00 70 bpm']);
  });
});

describe('time columns', () => {
  it.each([
    ['12:10 AM', '00:10'],
    ['12:05 pm', '12:05'],
    ['9pm', '21:00'],
    ['7.15', '07:15'],
    ['7h', '07:00'],
    ['930', '09:30'],
    ['0930', '09:30'],
    ['2,140', '21:40'],
    ['930 pm', '21:30'],
    ['0,395833333', '09:30'],
    ['午前0:10', '00:10'],
    ['9時5分', '09:05'],
    ['1899-12-30 07:15:00', '07:15'],
    ['', '12:00'],
  ])('reads %j as %s', async (text, time) => {
    const entries = await listEntries(`Date;Time;Pulse\n2026-03-14;${text};70`);
    expect(entries).toEqual([`2026-03-14T${time} 70 bpm`]);
  });

  it.each(['10', '15:00 AM', '7.5', '7-8'])('skips %s among compact times', async (text) => {
    const file = `Date;Time;Pulse\n2026-03-14;930;70\n2026-03-14;${text};70`;
    expect((await extractCsv(file)).skippedRows).toEqual([
      { lineNumber: 3, reason: 'invalidTime', text },
    ]);
  });

  it('applies a separate AM/PM column', async () => {
    const entries = await listEntries('Date,Time,AM/PM,Pulse\n2026-03-14,9:40,PM,70');
    expect(entries).toEqual(['2026-03-14T21:40 70 bpm']);
  });

  it('prefers the time column to midnight in the date column', async () => {
    const entries = await listEntries('Date,Time,Pulse\n2026-03-14 00:00:00,21:40,70');
    expect(entries).toEqual(['2026-03-14T21:40 70 bpm']);
  });

  it('marks a row with no time', async () => {
    expect((await extractCsv(createFile('2026-03-14'))).entries[0].timeKind).toBe('missing');
  });
});

describe('UTC offsets', () => {
  it.each([
    ['Date,Pulse\n2026-07-14 21:40:05,70', '2026-07-14T21:40:05+02:00'],
    ['Date,Pulse\n2026-03-29 03:30,70', '2026-03-29T03:30:00+02:00'],
    ['Date,Pulse\n2026-03-14 21:40:05 -0530,70', '2026-03-14T21:40:05-05:30'],
    ['Date,Time zone,Pulse\n2026-03-14 21:40,Asia/Tokyo,70', '2026-03-14T21:40:00+09:00'],
    ['Date,Time zone,Pulse\n2026-03-14 21:40,Nowhere/Else,70', '2026-03-14T21:40:00+01:00'],
    ['Date (UTC),Pulse\n2026-03-14 23:40,70', '2026-03-15T00:40:00+01:00'],
  ])('reads %j', async (file, measuredAt) => {
    expect((await extractCsv(file)).entries[0].measuredAt).toBe(measuredAt);
  });
});
