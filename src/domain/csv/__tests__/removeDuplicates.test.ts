import { getTimeZone } from '../../dates/timeZone';
import { ignoreProgress } from '../../progress';
import { removeDuplicates } from '../import/removeDuplicates';

import { extractCsv, importReadings, NOW, toPartitions } from './importCsv';

const createFile = (...rows) => ['Date,SYS,DIA,Note', ...rows].join('\n');

async function listNewLines(storedFile, file, now = NOW) {
  const diary = toPartitions(storedFile ? await importReadings(storedFile) : {});
  const { entries } = await extractCsv(file, {}, now);
  const newEntries = await removeDuplicates(entries, diary, ignoreProgress);
  return newEntries.map(({ lineNumber }) => lineNumber);
}

it('adds nothing from the same file', async () => {
  const file = createFile('2026-03-14 21:40,134,86', '2026-03-15,120,80', '2026-03-15,120,80');
  expect(await listNewLines(file, file)).toEqual([]);
});

it.each(['2026-03-14 21:40', '1773520800'])(
  'adds nothing from %s in another zone',
  async (date) => {
    const file = createFile(`${date},134,86`);
    const now = { ...NOW, timeZone: getTimeZone('Asia/Tokyo') };
    expect(await listNewLines(file, file, now)).toEqual([]);
  },
);

it('keeps two different readings in one minute', async () => {
  const file = createFile('2026-03-14 21:40,134,86', '2026-03-14 21:40,131,86');
  expect(await listNewLines(null, file)).toEqual([2, 3]);
});

it('keeps equal values at different seconds', async () => {
  const rows = ['2026-03-14 21:40:05,134,86', '2026-03-14 21:40:50,134,86'];
  expect(await listNewLines(createFile(rows[1]), createFile(...rows))).toEqual([2]);
});

it('keeps equal values on a day without times', async () => {
  const file = createFile('2026-03-15,120,80', '2026-03-15,120,80');
  expect(await listNewLines(null, file)).toEqual([2, 3]);
});

it('drops a row that repeats another in every field', async () => {
  const file = createFile('2026-03-14 21:40,134,86', '2026-03-14 21:40,134,86');
  expect(await listNewLines(null, file)).toEqual([2]);
});

it('matches a stored reading that has other seconds and another note', async () => {
  const storedFile = createFile('2026-03-14 21:40:17,134,86,edited');
  expect(await listNewLines(storedFile, createFile('2026-03-14 21:40,134,86'))).toEqual([]);
});
