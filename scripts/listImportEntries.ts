import { extractEntries } from '../src/domain/csv/import/extractEntries';
import type { ImportEntry, ImportQuestions, SkippedRow } from '../src/domain/csv/import/types';
import { isTableReadable, readCsvFile } from '../src/domain/csv/table/readCsvFile';
import { CsvRefusalError, MAX_CSV_BYTES, MAX_CSV_ROW_COUNT } from '../src/domain/csv/table/refusal';
import type { CsvRefusalReason } from '../src/domain/csv/table/refusal';
import { getEpochMs, toInstant } from '../src/domain/dates/timestamp';
import { getTimeZone } from '../src/domain/dates/timeZone';
import { roundHalfUp } from '../src/domain/numbers';
import { ignoreProgress } from '../src/domain/progress';

export interface ImportListing {
  entries: object[];
  skippedRows: SkippedRow[];
}

const REFUSAL_MESSAGES: Record<CsvRefusalReason, string> = {
  tooLarge: `The file is larger than ${MAX_CSV_BYTES} bytes.`,
  tooManyRows: `The file has more than ${MAX_CSV_ROW_COUNT} rows.`,
  spreadsheet: 'The file is a spreadsheet or a ZIP archive. Save it as CSV UTF-8.',
  pdf: 'The file is a PDF. Export the data as CSV.',
  notCsv: 'The file is not a CSV table.',
  encodingRequired:
    'The text is not valid UTF-8 and needs an encoding choice. Save it as CSV UTF-8.',
  noRows: 'The file has no data rows.',
};

function describeQuestion({
  dateOrder,
  glucoseUnit,
  pressureUnit,
  person,
}: ImportQuestions): string {
  if (person) return `The file has readings of several people: ${person.options.join(', ')}.`;
  if (pressureUnit) {
    const { systolic, diastolic } = pressureUnit.example;
    return `The unit of the blood pressure ${systolic}/${diastolic} is ambiguous. Write it in mmHg.`;
  }
  return dateOrder
    ? `The date "${dateOrder.example.text}" is ambiguous: ${dateOrder.options.join(' or ')}. Write dates as YYYY-MM-DD.`
    : `The unit of the glucose value ${glucoseUnit?.exampleValue} is ambiguous. Add mg/dL or mmol/L to the header.`;
}

export function describeSkippedRow({ lineNumber, reason, text }: SkippedRow): string {
  return `Line ${lineNumber} skipped: ${reason} ${text}`.trim();
}

function formatEntry({ measuredAt, timeKind, values, note }: ImportEntry): object {
  const time =
    timeKind === 'absolute'
      ? { utcTime: `${toInstant(getEpochMs(measuredAt)).slice(0, 16)}:00Z` }
      : { localTime: measuredAt.slice(0, 16) };
  switch (values.metric) {
    case 'bloodPressure': {
      const { systolic, diastolic, pulse } = values;
      return { type: 'bloodPressure', ...time, systolic, diastolic, pulse, note };
    }
    case 'pulse':
      return { type: 'pulse', ...time, bpm: values.bpm };
    case 'glucose':
      return { type: 'glucose', ...time, valueMgDl: roundHalfUp(values.valueMgDl, 1) };
    case 'bmi':
      return { type: 'weight', ...time, weightKg: roundHalfUp(values.weightKg, 2) };
  }
}

/** Throws where the app would refuse or ask, except that a weight with no unit is in kilograms. */
export async function listImportEntries(bytes: Uint8Array): Promise<ImportListing> {
  const tables = await readCsvFile(bytes, null, ignoreProgress).catch((error: unknown) => {
    throw error instanceof CsvRefusalError ? new Error(REFUSAL_MESSAGES[error.reason]) : error;
  });
  if (!tables.some(isTableReadable)) {
    throw new Error('No date column with a measurement column was recognized. Assign the columns.');
  }
  const timeZone = getTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
  const now = { epochMs: Date.now(), timeZone };
  const { needsAnswers, questions, entries, skippedRows } = await extractEntries(
    tables,
    { weightUnit: 'kg' },
    now,
    ignoreProgress,
  );
  if (needsAnswers) throw new Error(describeQuestion(questions));
  if (entries.length === 0) {
    const reasons = skippedRows.slice(0, 10).map(describeSkippedRow);
    throw new Error(['No row can be imported.', ...reasons].join('\n'));
  }
  return { entries: entries.map(formatEntry), skippedRows };
}
