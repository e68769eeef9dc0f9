import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

const EMPTY = { sample: 'empty' } as const;

const MIXED_FILE = [
  'Date,Time,Systolic,Diastolic,Pulse,Glucose (mg/dL),Meal,Device,Notes',
  '2026-11-02,07:15,128,82,66,98,Fasting,M3,after a short walk',
  '2026-11-02,21:40,134,86,72,,,M3,',
  '2026-11-02,21:40,134,86,72,,,M3,',
  '2026-11-03,,121,78,70,,,M3,',
  '2026-11-04,07:20,1210,78,70,,,M3,',
  '2026-11-31,07:05,125,80,64,,,M3,',
  '2026-12-01,07:05,,,,HI,,M3,',
  '2026-12-02,07:05,,80,,,,M3,',
  '2026-12-03,07:05,,,,,,M3,',
  '2026-12-20,08:00,119,76,61,141,After meal,M3,',
].join('\n');
const AMBIGUOUS_FILE = 'Date,Weight,Glucose\n03/04/2026,176.4,22\n05/04/2026,175,25';
const SHARED_FILE = 'Date;User;BP\n2026-11-02;User 1;13/8\n2026-11-02;User 2;11,5/7';
const WEIGHT_FILE = 'Date,Weight (kg)\n2026-11-02 07:15,81.6\n2026-11-09 07:10,81.1';
const UNKNOWN_FILE = 'Päivä;Ylä;Ala;Syke\n14.03.2026;134;86;72\n15.03.2026;128;82;66';
const WINDOWS_1251_FILE = '\xC4\xE0\xF2\xE0;\xCF\xF3\xEB\xFC\xF1\n14.03.2026;72';
const IMPORTS = [
  {
    id: 'a',
    fileName: 'Report_2026.csv',
    readingCount: 412,
    importedAt: '2026-12-20T10:00:00.000Z',
  },
  { id: 'b', fileName: 'weight.csv', readingCount: 36, importedAt: '2027-01-12T03:00:00.000Z' },
];

async function openFromSettings({ t, press }: PreviewPage, label: string): Promise<void> {
  await press(t('common.tabs.Settings'), 'tab');
  await press(new RegExp(`^${label}`));
}

const openImport = (preview: PreviewPage) =>
  openFromSettings(preview, preview.t('csv.import.title'));
const openExport = (preview: PreviewPage) =>
  openFromSettings(preview, preview.t('csv.export.title'));

/** Each character of content is one byte when encoding is latin1. */
async function chooseFile(
  preview: PreviewPage,
  content: string,
  encoding: BufferEncoding = 'utf8',
): Promise<void> {
  await openImport(preview);
  await preview.page.evaluate(
    (bytes) => previewFakes.files.setNextPickedFile('Readings_2026.csv', Uint8Array.from(bytes)),
    [...Buffer.from(content, encoding)],
  );
  await preview.press(preview.t('csv.import.chooseFile'));
}

function createFileScene(
  name: string,
  content: string,
  continueScene?: (preview: PreviewPage) => Promise<unknown>,
): Scene {
  return {
    name,
    options: EMPTY,
    async open(preview) {
      await chooseFile(preview, content);
      await continueScene?.(preview);
    },
  };
}

/** Makes every chunk exceed its time slice, and each pause last long enough for a screenshot. */
function slowDownTasks(): void {
  const schedule = window.setTimeout;
  let nowMs = performance.now();
  performance.now = () => (nowMs += 50);
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs = 0) => schedule(callback, delayMs || 50),
  });
}

const openColumns = ({ t, press }: PreviewPage) => press(new RegExp(`^${t('csv.columns.title')}`));

export const SCENES: Scene[] = [
  { name: 'csv-import-start', options: EMPTY, open: openImport },
  {
    name: 'csv-import-earlier',
    options: { ...EMPTY, contents: { imports: IMPORTS } },
    open: openImport,
  },
  {
    name: 'csv-import-undo',
    options: { ...EMPTY, contents: { imports: IMPORTS } },
    async open(preview) {
      await openImport(preview);
      await preview.press(preview.t('csv.undo.actionFor', { fileName: 'weight.csv' }));
    },
  },
  createFileScene('csv-import-preview', MIXED_FILE),
  createFileScene('csv-import-skipped', MIXED_FILE, ({ t, press }) =>
    press(t('csv.skipped.showAll')),
  ),
  createFileScene('csv-import-columns', MIXED_FILE, openColumns),
  createFileScene('csv-import-column-role', MIXED_FILE, async (preview) => {
    await openColumns(preview);
    await preview.press(/^Device/);
  }),
  createFileScene('csv-import-result', MIXED_FILE, ({ t, press }) =>
    press(t('csv.import.confirm', { count: 6 })),
  ),
  createFileScene('csv-import-questions', AMBIGUOUS_FILE),
  createFileScene('csv-import-people', SHARED_FILE),
  createFileScene('csv-import-height', WEIGHT_FILE, ({ t, press }) =>
    press(t('csv.import.confirm', { count: 2 })),
  ),
  createFileScene('csv-import-unknown-columns', UNKNOWN_FILE),
  createFileScene('csv-import-nothing-new', 'Date,Pulse\n2026-11-02,999'),
  createFileScene('csv-import-refused', 'PK\x03\x04'),
  {
    name: 'csv-import-encoding',
    options: EMPTY,
    open: (preview) => chooseFile(preview, WINDOWS_1251_FILE, 'latin1'),
  },
  {
    name: 'csv-import-progress',
    options: EMPTY,
    async open(preview) {
      await preview.page.evaluate(slowDownTasks);
      await chooseFile(preview, `Date,Pulse\n${'2026-11-02,70\n'.repeat(20_000)}`);
    },
  },
  { name: 'csv-export-readings', options: { sample: 'sample' }, open: openExport },
  {
    name: 'csv-export-doses-failed',
    options: { sample: 'sample' },
    async open(preview) {
      await openExport(preview);
      await preview.page.evaluate(() => Object.assign(previewFakes.files, { failsSharing: true }));
      await preview.press(preview.t('csv.export.doses'), 'radio');
      await preview.press(preview.t('csv.export.share'));
    },
  },
  { name: 'csv-export-empty', options: EMPTY, open: openExport },
];
