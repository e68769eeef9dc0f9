import { getTimeZone } from '../../dates/timeZone';
import { changePartitions } from '../../partitions';
import { ignoreProgress } from '../../progress';
import { READING_SCHEME } from '../../readings/partitionScheme';
import { METRICS } from '../../readings/types';
import { createReadings } from '../import/createReadings';
import { extractEntries } from '../import/extractEntries';
import { removeDuplicates } from '../import/removeDuplicates';
import { readCsvFile } from '../table/readCsvFile';

export const NOW = {
  epochMs: Date.parse('2027-01-12T09:00:00Z'),
  timeZone: getTimeZone('Europe/Berlin'),
};

export function readTables(text, encoding = null) {
  const bytes = typeof text === 'string' ? new TextEncoder().encode(text) : text;
  return readCsvFile(bytes, encoding, ignoreProgress);
}

export async function extractCsv(text, answers = {}, now = NOW) {
  return extractEntries(await readTables(text), answers, now, ignoreProgress);
}

function describeValues(values) {
  switch (values.metric) {
    case 'bloodPressure':
      return `${values.systolic}/${values.diastolic} ${values.pulse ?? ''}`;
    case 'pulse':
      return `${values.bpm} bpm`;
    case 'glucose':
      return `${Number(values.valueMgDl.toFixed(1))} mg/dL ${values.context ?? ''}`;
    default:
      return `${Number(values.weightKg.toFixed(2))} kg`;
  }
}

/** Returns one line of text per entry, such as `2026-03-14T21:40 134/86 72`. */
export async function listEntries(text, answers = {}) {
  const { entries } = await extractCsv(text, answers);
  return entries.map(({ measuredAt, values }) =>
    `${measuredAt.slice(0, 16)} ${describeValues(values)}`.trim(),
  );
}

/** Returns the readings that importing the file into an empty diary creates. */
export async function importReadings(text, heightCm = null) {
  const { entries } = await extractCsv(text);
  const newEntries = await removeDuplicates(entries, toPartitions({}), ignoreProgress);
  const context = { importId: 'import', importedAt: '2027-01-12T09:00:00.000Z', heightCm };
  let idCount = 0;
  return createReadings(newEntries, context, () => `id-${(idCount += 1)}`, ignoreProgress);
}

export function toPartitions(lists) {
  return Object.fromEntries(
    METRICS.map((metric) => [
      metric,
      changePartitions({}, { saved: lists[metric] }, READING_SCHEME),
    ]),
  );
}
