import { extractCsv, listEntries } from './importCsv';

const createFile = (header, ...cells) =>
  [`Date;${header}`, ...cells.map((cell) => `2026-03-14;${cell}`)].join('\n');

describe('values', () => {
  it.each([
    ['Weight', '79,4 kg', '79.4 kg'],
    ['Weight (kg)', '176 lbs', '79.83 kg'],
    ['Weight', '12 st 8 lb', '79.83 kg'],
    ['Weight (kg)', '７９．４', '79.4 kg'],
    ['Weight (kg)', '7.94E+01', '79.4 kg'],
    ['Weight (lb);Weight (kg)', '176;79.8', '79.8 kg'],
    ['Glycémie (g/L)', '1,05', '105 mg/dL'],
    ['Glucose (mmol/L)', '1.1', '19.8 mg/dL'],
    ['Glucose;Unit', '7;mmol/l', '126.1 mg/dL'],
    ['BP', '128 / 82 mmHg', '128/82'],
    ['BP/Pulse', '128/82/66', '128/82 66'],
    ['Pressão', '128x82', '128/82'],
    ['SYS;DIA;Pulse', '128 mmHg;82 mmHg;66 /min', '128/82 66'],
    ['SYS;DIA;Pulse', '128;82;0', '128/82'],
    ['SYS;DIA;Pulse', '-;-;66', '66 bpm'],
  ])('reads %s %s', async (header, cell, expected) => {
    expect(await listEntries(createFile(header, cell))).toEqual([`2026-03-14T12:00 ${expected}`]);
  });

  it.each([
    ['SYS;DIA', '261;80', 'outOfLimits'],
    ['SYS;DIA', '90;90', 'systolicNotAboveDiastolic'],
    ['SYS;DIA;Pulse', ';80;66', 'incompletePressure'],
    ['SYS;DIA;Pulse', '120;80;666', 'outOfLimits'],
    ['SYS;DIA', 'about 120;80', 'invalidValue'],
    ['SYS;DIA', '-120;80', 'invalidValue'],
    ['Tension', '53/8', 'outOfLimits'],
    ['Glucose (mg/dL)', 'HI', 'invalidValue'],
    ['Glucose (mg/dL)', '>600', 'invalidValue'],
    ['Glucose (mg/dL)', '5,6', 'outOfLimits'],
    ['Glucose (mmol/L);Glucose (mg/dL)', '7;100', 'conflictingValues'],
    ['Weight (kg)', '79,4,1', 'invalidValue'],
    ['Weight (kg)', '351', 'outOfLimits'],
    ['Weight (kg)', 'null', 'noMeasurement'],
  ])('skips %s %s as %s', async (header, cell, reason) => {
    expect(await extractCsv(createFile(header, cell))).toMatchObject({
      entries: [],
      skippedRows: [{ lineNumber: 2, reason }],
    });
  });

  it.each(['Date,Weight (kg)\n2026-03-14,78,45', 'Date,Weight (kg),Note\n2026-03-14,78,45,'])(
    'skips an unquoted decimal comma in %j',
    async (file) => {
      expect((await extractCsv(file)).skippedRows[0].reason).toBe('extraCells');
    },
  );
});

describe('missing units', () => {
  it.each([
    [['5.5', '12'], '99.1 mg/dL'],
    [['99', '30', '150'], '99 mg/dL'],
  ])('settles glucose %j from the column', async (cells, expected) => {
    const [firstEntry] = await listEntries(createFile('Glucose', ...cells));
    expect(firstEntry).toBe(`2026-03-14T12:00 ${expected}`);
  });

  it.each([[['22', '30']], [['5.5', '99']], [['1,10', '1,26']]])(
    'asks for glucose %j',
    async (cells) => {
      expect(await extractCsv(createFile('Glucose', ...cells))).toMatchObject({
        needsAnswers: true,
        questions: { glucoseUnit: expect.anything() },
      });
    },
  );

  it.each(['Weight', 'Weight (kg/lb)'])('asks for the unit of %s', async (header) => {
    const { questions } = await extractCsv(createFile(header, '130'));
    expect(questions).toEqual({ weightUnit: { exampleValue: 130 } });
  });

  it('converts with the answered unit', async () => {
    const entries = await listEntries(createFile('Weight', '130'), { weightUnit: 'lb' });
    expect(entries).toEqual(['2026-03-14T12:00 58.97 kg']);
  });
});

describe('notes', () => {
  it('cuts a long note without splitting a character', async () => {
    const { entries } = await extractCsv(createFile('Pulse;Note', `70;${'a'.repeat(499)}😀`));
    expect(entries[0]).toMatchObject({ note: 'a'.repeat(499), isNoteTruncated: true });
  });

  it('rejoins a last column that unquoted commas split', async () => {
    const { entries } = await extractCsv('Date,Pulse,Note\n2026-03-14,70,tired, no coffee');
    expect(entries[0].note).toBe('tired, no coffee');
  });
});
