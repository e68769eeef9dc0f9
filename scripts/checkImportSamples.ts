import { deepStrictEqual } from 'node:assert';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { listImportEntries } from './listImportEntries';

/** Their headers are outside the app's languages, so the user may have to assign the columns. */
const EXCLUDED_FILE_NAMES = ['mysugr_danish.csv', 'contour_polish.csv'];

function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

async function checkSample(filePath: string): Promise<void> {
  const expectedText = await readFile(filePath.replace(/\.csv$/, '.expected.json'), 'utf8');
  const { entries } = await listImportEntries(await readFile(filePath));
  deepStrictEqual({ entries }, JSON.parse(expectedText));
}

async function checkSamples(samplesDirectory: string | undefined): Promise<void> {
  if (samplesDirectory === undefined) {
    throw new Error('Usage: npx tsx scripts/checkImportSamples.ts SAMPLES_DIRECTORY');
  }
  const fileNames = (await readdir(samplesDirectory)).filter(
    (fileName) => fileName.endsWith('.csv') && !EXCLUDED_FILE_NAMES.includes(fileName),
  );
  if (fileNames.length === 0)
    throw new Error(`samplesDirectory=${samplesDirectory} has no CSV file`);
  for (const fileName of fileNames) {
    try {
      await checkSample(join(samplesDirectory, fileName));
      console.log(`PASS ${fileName}`);
    } catch (error) {
      console.log(`FAIL ${fileName}`);
      reportFailure(error);
    }
  }
}

checkSamples(process.argv[2]).catch(reportFailure);
