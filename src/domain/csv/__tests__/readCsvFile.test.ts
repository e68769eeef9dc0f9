import fc from 'fast-check';

import { ignoreProgress } from '../../progress';
import { extractEntries } from '../import/extractEntries';
import { readCsvFile } from '../table/readCsvFile';
import { CsvRefusalError } from '../table/refusal';

import { extractCsv, listEntries, NOW, readTables } from './importCsv';

const LINES = ['Date,Time,Weight (kg),Note', '2026-03-14,21:40,79.4,a', '2026-03-15,07:15,80,'];
const FILE = LINES.join('\n');

describe('the same table saved differently', () => {
  it.each([
    ['semicolons and decimal commas', FILE.replace(/,/g, ';').replace('79.4', '79,4')],
    ['tabs', FILE.replace(/,/g, '\t')],
    ['vertical bars', FILE.replace(/,/g, '|')],
    ['aligned spaces', FILE.replace(' (', '(').replace(/,/g, '   ')],
    ['quotes after spaces', FILE.replace(/[^,\n]+/g, ' "$&"')],
    ['CRLF', LINES.join('\r\n')],
    ['CR', LINES.join('\r')],
    ['mixed line ends', `${LINES[0]}\r${LINES[1]}\r\n${LINES[2]}\n`],
    ['capitals', FILE.toUpperCase()],
    ['title rows', `sep=,\nWeight log; my own\nExported,2026-04-01\n\n${FILE}`],
    ['empty rows', LINES.join('\n\n , , ,\n')],
    ['a repeated header', [LINES[0], LINES[1], LINES[0], LINES[2]].join('\n')],
    ['UTF-16', Buffer.from(`\uFEFF${FILE}`, 'utf16le')],
  ])('gives the same entries with %s', async (_, file) => {
    expect(await listEntries(file)).toEqual(['2026-03-14T21:40 79.4 kg', '2026-03-15T07:15 80 kg']);
  });
});

describe('line numbers', () => {
  it('count blank lines and line ends within quotes', async () => {
    const file = 'Title\r\n\r\nDate,Pulse,Note\r\n2026-03-14,70,"a\r\nb"\r\n\r\n2026-03-15,999,';
    expect((await extractCsv(file)).skippedRows[0].lineNumber).toBe(7);
  });

  it('stay true across chunks', async () => {
    const rows = '2026-03-14,70,"first line\nsecond line"\n'.repeat(3000);
    const { skippedRows } = await extractCsv(`Date,Pulse,Note\n${rows}2026-03-15,999,`);
    expect(skippedRows).toEqual([{ lineNumber: 6002, reason: 'outOfLimits', text: '999' }]);
  });
});

it('reads the rows after an unclosed quote', async () => {
  const entries = await listEntries('Date,Pulse,Note\n2026-03-14,70,"oops\n2026-03-15,71,"b"');
  expect(entries).toEqual(['2026-03-14T12:00 70 bpm', '2026-03-15T12:00 71 bpm']);
});

it('reports rising progress several times for a long file', async () => {
  const fractions = [];
  const bytes = Buffer.from(`Date,Pulse\n${'2026-03-14,70\n'.repeat(10_000)}`);
  await readCsvFile(bytes, null, async (fraction) => void fractions.push(fraction));
  expect(fractions.length).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

describe('encodings', () => {
  const windows1251File = Buffer.from('\xC4\xE0\xF2\xE0;\xC2\xE5\xF1\n2026-03-14;80', 'latin1');

  it('requires a choice for text that is not UTF-8', async () => {
    await expect(readTables(windows1251File)).rejects.toMatchObject({ reason: 'encodingRequired' });
  });

  it('decodes with the chosen one', async () => {
    const [table] = await readTables(windows1251File, 'windows-1251');
    expect(table.columns.map(({ header }) => header)).toEqual(['Дата', 'Вес']);
  });
});

describe('refusals', () => {
  it.each([
    ['spreadsheet', 'PK\x03\x04rest'],
    ['pdf', '%PDF-1.7'],
    ['notCsv', '{"version": 1, "readings": []}'],
    ['notCsv', 'a letter\nwith no table'],
    ['noRows', ''],
    ['noRows', 'Date,Pulse\n'],
    ['tooLarge', new Uint8Array(20 * 1024 * 1024 + 1)],
    ['tooManyRows', `Date,Pulse\n${'1,1\n'.repeat(200_001)}`],
  ])('refuses with %s', async (reason, file) => {
    await expect(readTables(file)).rejects.toMatchObject({ reason });
  });
});

describe('arbitrary input', () => {
  async function expectResultOrRefusal(bytes) {
    try {
      const tables = await readTables(bytes, 'utf-8');
      const answers = { dateOrder: 'dayFirst', glucoseUnit: 'mgDl', weightUnit: 'kg' };
      const { entries } = await extractEntries(tables, answers, NOW, ignoreProgress);
      for (const entry of entries) expect(Date.parse(entry.measuredAt)).not.toBeNaN();
    } catch (error) {
      if (!(error instanceof CsvRefusalError)) throw error;
    }
  }

  it('never crashes on random bytes', async () => {
    const bytes = fc.uint8Array({ maxLength: 400, size: 'max' });
    await fc.assert(fc.asyncProperty(bytes, expectResultOrRefusal), { seed: 1, numRuns: 200 });
  });

  it('never crashes on fragments of tables', async () => {
    const fragment = fc.constantFrom(
      ...['Date', 'Time', 'SYS', 'DIA', 'Pulse', 'Glucose', 'kg', 'Value', 'Unit', 'Time zone'],
      ...[
        '2026-03-14',
        '1/2/03',
        '9999999999999',
        '21:40',
        '+14:59',
        '120',
        '5,5',
        '120/80',
        '1e999',
      ],
      ...[',', ',', ',', ';', '\n', '\n', '\r', '"', ' ', '\uFEFF', '\0'],
    );
    const text = fc
      .tuple(
        fc.constantFrom('', 'Date,Pulse,Time,Time zone\n2026-03-14,70,'),
        fc.array(fragment, { maxLength: 80, size: 'max' }),
      )
      .map(([start, fragments]) => start + fragments.join(''));
    await fc.assert(fc.asyncProperty(text, expectResultOrRefusal), { seed: 2, numRuns: 400 });
  });
});
