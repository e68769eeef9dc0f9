import { readFile } from 'node:fs/promises';

import { listImportEntries, describeSkippedRow } from './listImportEntries';

async function printPreview(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) throw new Error('Usage: npm run --silent import:preview -- FILE');
  const { entries, skippedRows } = await listImportEntries(await readFile(filePath));
  console.log(JSON.stringify({ entries }, null, 2));
  for (const skippedRow of skippedRows) console.error(describeSkippedRow(skippedRow));
}

printPreview(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
