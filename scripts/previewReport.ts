import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { createSampleContents } from '../dev/samples/sampleDiary';
import { getToday } from '../src/domain/dates/timestamp';
import { METRICS } from '../src/domain/readings/types';
import { LANGUAGES } from '../src/domain/settings';
import type { Language } from '../src/domain/settings';
import { createReport } from '../src/report/createReport';
import { getRecentRange } from '../src/report/ranges';
import type { PrintJob } from '../src/services/reportPrinter';
import { createFakeClock } from '../test/fakes/clock';
import { buildDiary } from '../test/fakes/diary';
import { createFakeSystem } from '../test/fakes/system';

import { getChromiumLaunchOptions } from './chromium';
import { printReport, readReportFonts } from './printReport';

const USAGE = `Usage: npm run --silent report:preview -- OUTPUT.pdf [${LANGUAGES.join('|')}]`;
const DAY_COUNT = 90;

function createSampleReport(language: Language): PrintJob {
  const now = createFakeClock().getNow();
  const sample = createSampleContents('sample', now);
  return createReport(buildDiary({ ...sample, settings: { ...sample.settings, language } }), {
    range: getRecentRange(DAY_COUNT, getToday(now)),
    metrics: METRICS,
    includesMedications: true,
    includesNotes: true,
    personName: '',
    now,
    locale: createFakeSystem().locale,
    fonts: readReportFonts(language),
    printerAppliesMargins: false,
  });
}

async function writePreview(outputPath: string | undefined, languageCode = 'en'): Promise<void> {
  const language = LANGUAGES.find((candidate) => candidate === languageCode);
  if (outputPath === undefined || language === undefined) throw new Error(USAGE);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const pdf = await printReport(await browser.newPage(), createSampleReport(language));
    await writeFile(outputPath, pdf);
  } finally {
    await browser.close();
  }
}

writePreview(process.argv[2], process.argv[3]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
