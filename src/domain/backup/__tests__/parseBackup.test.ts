import { buildBackupText } from '../../../../test/backupFixtures';
import {
  buildBMIEntry,
  buildBPReading,
  buildGlucoseReading,
} from '../../../../test/fakes/readings';
import FIXTURE from '../../../../test/fixtures/backup-v1.json';
import { ignoreProgress } from '../../progress';
import { parseBackup } from '../parseBackup';

const FORMAT = { version: 1, migrate: (diary) => diary };

function parseFile(content, format = FORMAT, onProgress = ignoreProgress) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return parseBackup(bytes, format, onProgress);
}

function editFixture(edit) {
  const file = structuredClone(FIXTURE);
  edit(file.diary, file);
  return JSON.stringify(file);
}

const getPressure = (diary) => diary.bloodPressure['2026-11'][0];
const getDose = (diary) => diary.doses['2026-12'][0];

describe('refusals', () => {
  it.each([
    ['a CSV file', 'date,systolic\n2027-01-01,120'],
    ['a PDF file', '%PDF-1.7'],
    ['other JSON', '{"version":1,"readings":[]}'],
    ['other truncated JSON', '{"readings":[1,'],
    ['a JSON array', '[]'],
  ])('refuses %s as foreign', async (_name, text) => {
    await expect(parseFile(text)).rejects.toMatchObject({ reason: 'foreign' });
  });

  it('refuses a backup truncated at any byte as incomplete', async () => {
    const text = await buildBackupText({ bloodPressure: [buildBPReading({ note: '血圧' })] });
    const bytes = new TextEncoder().encode(text.trimEnd());

    for (let byteCount = 0; byteCount < bytes.length; byteCount += 1) {
      await expect(parseFile(bytes.subarray(0, byteCount))).rejects.toMatchObject({
        reason: 'incomplete',
      });
    }
  });

  it('refuses invalid UTF-8 instead of altering a note', async () => {
    const text = await buildBackupText({ bloodPressure: [buildBPReading({ note: '#' })] });
    const bytes = new TextEncoder().encode(text);
    bytes[text.indexOf('#')] = 0xff;

    await expect(parseFile(bytes)).rejects.toMatchObject({ reason: 'incomplete' });
  });

  it('refuses a newer version whatever its contents', async () => {
    const text = '{"format":"pulse-diary-backup","version":2}';

    await expect(parseFile(text)).rejects.toMatchObject({ reason: 'newerVersion' });
  });

  it.each([
    ['a number as text', (diary) => (getPressure(diary).systolic = '134')],
    ['a value above its limit', (diary) => (getPressure(diary).systolic = 261)],
    ['systolic below diastolic', (diary) => (getPressure(diary).systolic = 80)],
    ['a note of 501 characters', (diary) => (getPressure(diary).note = 'x'.repeat(501))],
    ['30 February', (diary) => (getPressure(diary).measuredAt = '2026-02-30T07:00:00+05:00')],
    ['a time with no offset', (diary) => (getPressure(diary).measuredAt = '2026-11-30T07:00:00')],
    ['one id in two months', (diary) => (diary.bloodPressure['2026-10'] = [getPressure(diary)])],
    ['a duplicate medication', (diary) => diary.medications.push(diary.medications[0])],
    ['the reminder time 24:00', (diary) => (diary.medications[0].reminderTimes = ['24:00'])],
    ['a dose whose id names another date', (diary) => (getDose(diary).localDate = '2026-12-03')],
    ['a taken dose with no actedAt', (diary) => (getDose(diary).actedAt = null)],
    ['an unknown language', (diary) => (diary.settings.language = 'xx')],
    ['a missing collection', (diary) => delete diary.glucose],
    ['a month that is not a list', (diary) => (diary.pulse['2026-12'] = null)],
    ['version 0', (_diary, file) => (file.version = 0)],
  ])('refuses %s as invalid', async (_name, edit) => {
    await expect(parseFile(editFixture(edit))).rejects.toMatchObject({ reason: 'invalid' });
  });
});

it('accepts a file that an editor indented and saved with a byte order mark', async () => {
  const backup = await parseFile(`\uFEFF${JSON.stringify(FIXTURE, null, 2)}`);

  expect(backup.bloodPressure).toEqual([getPressure(FIXTURE.diary)]);
});

it('accepts values that were within their limits in the unit entered', async () => {
  const glucose = [buildGlucoseReading({ valueMgDl: 1.1 * 18.016 })];
  const bmi = [buildBMIEntry({ weightKg: 22 * 0.45359 })];

  const backup = await parseFile(await buildBackupText({ glucose, bmi }));

  expect(backup).toMatchObject({ glucose, bmi });
});

it('classifies a reading again when its category disagrees with its values', async () => {
  const backup = await parseFile(editFixture((diary) => (getPressure(diary).systolic = 190)));

  expect(backup.bloodPressure[0].category).toBe('crisis');
});

it('migrates an older file before validating it', async () => {
  const text = editFixture((diary) => (diary.settings.language = 'uz-Latn'));
  const migrate = (diary, fileVersion) =>
    fileVersion === 1 ? { ...diary, settings: { ...diary.settings, language: 'uz' } } : diary;

  const backup = await parseFile(text, { version: 2, migrate });

  expect(backup.settings.language).toBe('uz');
});

it('reports progress after every 500 records', async () => {
  const bloodPressure = Array.from({ length: 2000 }, () => buildBPReading());
  const onProgress = jest.fn(ignoreProgress);

  await parseFile(await buildBackupText({ bloodPressure }), FORMAT, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});
