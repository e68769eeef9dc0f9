import { extractCsv, listEntries } from './importCsv';

async function listSkipReasons(file, answers = {}) {
  const { skippedRows } = await extractCsv(file, answers);
  return skippedRows.map(({ lineNumber, reason }) => `${lineNumber} ${reason}`);
}

describe('a date on the first row of each day', () => {
  it.each(['', '""""', '〃'])('continues in a later time under the date cell %j', async (cell) => {
    expect(await listEntries(`Date,Time,BP\n2026-03-14,7:05,131/84\n${cell},19:30,128/80`)).toEqual(
      ['2026-03-14T07:05 131/84', '2026-03-14T19:30 128/80'],
    );
  });

  it('continues in a row that names a part of the day', async () => {
    const file = 'Date;Moment;SYS;DIA\n14/03/2026;matin;131;84\n;soir;141;88';
    expect(await listEntries(file)).toEqual(['2026-03-14T12:00 131/84', '2026-03-14T12:00 141/88']);
  });

  it('does not continue in an earlier time, which belongs to another day', async () => {
    const file = 'Date,Time,BP\n2026-03-14,19:30,131/84\n,7:05,128/80\n,20:00,126/79';
    expect(await listSkipReasons(file)).toEqual(['3 missingDate', '4 missingDate']);
  });

  it('does not continue in a row without a time, which can be an average', async () => {
    const file = 'Date,Time,BP\n2026-03-14,7:05,131/84\n,,128/80';
    expect(await listSkipReasons(file)).toEqual(['3 missingDate']);
  });

  it('does not continue past an invalid date', async () => {
    const file = 'Date,Time,BP\n2026-03-14,7:05,131/84\n2026-13-45,8:00,\n,19:30,128/80';
    expect(await listEntries(file)).toEqual(['2026-03-14T07:05 131/84']);
  });

  it('continues from a heading row in the time column', async () => {
    const file = 'Time,Weight\n" Mar 15, 2026",\n9:05 PM,80.9 kg\n7:05 AM,80.2 kg';
    expect(await listEntries(file)).toEqual([
      '2026-03-15T21:05 80.9 kg',
      '2026-03-15T07:05 80.2 kg',
    ]);
  });
});

describe('12-hour times without AM or PM', () => {
  it.each([
    'Date,AM time,AM BP,PM time,PM BP\n2026-03-14,7:05,131/84,8:30,128/80',
    'Date,Morning,,Evening,\n,Time,BP,Time,BP\n2026-03-14,7:05,131/84,8:30,128/80',
    'Date,Morning,BP,Evening,BP\n2026-03-14,7:05,131/84,8:30,128/80',
    'Date,Part,Time,BP\n2026-03-14,Morning,7:05,131/84\n2026-03-14,Evening,8:30,128/80',
    'Date,Time,BP,When\n2026-03-14,7:05,131/84,Morning\n2026-03-14,8:30,128/80,Evening',
  ])('take the half of the day from %j', async (file) => {
    expect(await listEntries(file)).toEqual(['2026-03-14T07:05 131/84', '2026-03-14T20:30 128/80']);
  });

  it('read 11 in a PM column as 23', async () => {
    expect(await listEntries('Date,PM time,BP\n2026-03-14,11:05,131/84')).toEqual([
      '2026-03-14T23:05 131/84',
    ]);
  });

  it('ignore a label beside a column that has 24-hour times', async () => {
    const file = 'Date,Time,BP,Pills\n2026-03-14,7:05,131/84,Evening\n2026-03-14,19:05,128/80,';
    expect(await listEntries(file)).toEqual(['2026-03-14T07:05 131/84', '2026-03-14T19:05 128/80']);
  });

  it('leave a time after midnight in an evening column as written', async () => {
    expect(await listEntries('Date,Evening time,BP\n2026-03-14,1:15,131/84')).toEqual([
      '2026-03-14T01:15 131/84',
    ]);
  });
});

it.each(['Moyenne', 'Daily average', 'Max', '平均'])(
  'skips a dated row labelled %s',
  async (label) => {
    const file = `Date;No.;SYS;DIA\n2026-03-14;1;131;84\n2026-03-14;${label};129;83`;
    expect(await listSkipReasons(file)).toEqual(['3 summaryRow']);
  },
);

it('does not take the name of a meter for a summary label', async () => {
  const file = 'Date,Meter,Glucose\n2026-03-14,Nova Max,99\n2026-03-15,Nova Max,104';
  expect(await listEntries(file)).toHaveLength(2);
});

it('does not take the time of a dose for that of a measurement', async () => {
  const file = 'Date,Time,Medication time,Weight (kg)\n2026-03-14,705,8:00,80';
  expect(await listEntries(file)).toEqual(['2026-03-14T07:05 80 kg']);
});

it.each(['Stones,Pounds', 'Weight (st),Weight (lb)'])('adds the columns %s', async (header) => {
  expect(await listEntries(`Date,${header}\n2026-03-14,12,11\n2026-03-21,13,0`)).toEqual([
    '2026-03-14T12:00 81.19 kg',
    '2026-03-21T12:00 82.55 kg',
  ]);
});

it('skips decimal stones, whose fraction may be pounds', async () => {
  const { skippedRows } = await extractCsv('Date,Weight (st)\n2026-03-14,12.11\n2026-03-21,13');
  expect(skippedRows).toMatchObject([{ lineNumber: 2, reason: 'decimalStones' }]);
});

describe('systolic and diastolic on separate rows', () => {
  const file = [
    'type,startDate,unit,value',
    'BloodPressureSystolic,2026-03-14 07:05:00,mmHg,131',
    'BloodPressureSystolic,2026-03-15 07:05:00,mmHg,140',
    'BloodPressureDiastolic,2026-03-14 07:05:00,mmHg,84',
  ].join('\n');

  it('are paired by their time', async () => {
    expect(await listEntries(file)).toEqual(['2026-03-14T07:05 131/84']);
  });

  it('are skipped without the other pressure', async () => {
    expect(await listSkipReasons(file)).toEqual(['3 incompletePressure']);
  });
});

describe('pressures such as 13/8', () => {
  const file = 'Data;Pressão\n2026-03-14;13,5x8\n2026-03-15;128x82';

  it('raise a question', async () => {
    expect(await extractCsv(file)).toMatchObject({
      needsAnswers: true,
      questions: { pressureUnit: { example: { systolic: 13.5, diastolic: 8 } } },
    });
  });

  it.each([
    ['cmHg', '135/80'],
    ['kPa', '101/60'],
  ])('are converted from %s', async (pressureUnit, expectedPressure) => {
    expect(await listEntries(file, { pressureUnit })).toEqual([
      `2026-03-14T12:00 ${expectedPressure}`,
      '2026-03-15T12:00 128/82',
    ]);
  });

  it('are out of limits in a column of mmHg values', async () => {
    expect(await listSkipReasons(`${file}\n2026-03-16;131x84`)).toEqual(['2 outOfLimits']);
  });
});

describe('a column of people', () => {
  const file = 'Date,User,BP\n2026-03-14,1,131/84\n2026-03-14,2,110/70';

  it('raises a question', async () => {
    expect(await extractCsv(file)).toMatchObject({
      needsAnswers: true,
      questions: { person: { options: ['1', '2'] } },
    });
  });

  it('raises no question with one person', async () => {
    expect((await extractCsv('Date,Name,BP\n2026-03-14,A,131/84')).needsAnswers).toBe(false);
  });

  it('skips the readings of the others', async () => {
    expect(await listSkipReasons(file, { person: { name: '2' } })).toEqual(['2 otherPerson']);
  });

  it('keeps every reading when no one is singled out', async () => {
    expect(await listEntries(file, { person: { name: null } })).toHaveLength(2);
  });
});
