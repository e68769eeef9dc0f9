import { scaleProgress } from '../../progress';
import type { ProgressListener } from '../../progress';

import { decodeText } from './decodeText';
import type { TextEncoding } from './decodeText';
import { detectColumns, isOwnExportHeader } from './detectColumns';
import { detectDelimiter } from './detectDelimiter';
import { findSections } from './findSections';
import type { Section } from './findSections';
import { parseRows } from './parseRows';
import { CsvRefusalError, MAX_CSV_ROW_COUNT } from './refusal';
import { isMeasurementRole } from './types';
import type { CsvTable } from './types';

const MAX_TABLE_COUNT = 50;
const PARSING_PROGRESS = 0.8;

/** Joins the sections that have the same header, as a report repeats it on every page. */
function joinSections(sections: readonly Section[]): Section[] {
  const sectionsByHeader = new Map<string, Section>();
  for (const section of sections.filter(({ rows }) => rows.length > 0)) {
    const key = JSON.stringify(section.headers);
    const firstSection = sectionsByHeader.get(key);
    if (firstSection) section.rows.forEach((row) => firstSection.rows.push(row));
    else sectionsByHeader.set(key, section);
  }
  return [...sectionsByHeader.values()];
}

export function isTableReadable({ columns }: CsvTable): boolean {
  return (
    columns.some(({ role }) => role === 'date') &&
    columns.some(({ role }) => isMeasurementRole(role))
  );
}

/** Returns the file's tables with a role for each column. Throws CsvRefusalError. */
export async function readCsvFile(
  bytes: Uint8Array,
  encoding: TextEncoding | null,
  onProgress: ProgressListener,
): Promise<CsvTable[]> {
  const text = decodeText(bytes, encoding);
  // JSON, such as a backup, and XML or HTML
  if (/^\s*(?:\{\s*"|\[\s*\{|<[?!a-z])/i.test(text.slice(0, 100))) {
    throw new CsvRefusalError('notCsv');
  }
  const delimiter = await detectDelimiter(text);
  const rows = await parseRows(text, delimiter, scaleProgress(onProgress, 0, PARSING_PROGRESS));
  const sections = joinSections(
    await findSections(rows, scaleProgress(onProgress, PARSING_PROGRESS, 1)),
  );

  const rowCount = sections.reduce((sum, section) => sum + section.rows.length, 0);
  if (rowCount > MAX_CSV_ROW_COUNT) throw new CsvRefusalError('tooManyRows');
  if (rowCount === 0) throw new CsvRefusalError('noRows');
  if (sections.length > MAX_TABLE_COUNT || sections.every(({ headers }) => headers.length < 2)) {
    throw new CsvRefusalError('notCsv');
  }
  return sections.map(({ headers, rows: sectionRows }) => {
    const isOwnExport = isOwnExportHeader(headers);
    const columns = detectColumns(headers, sectionRows, isOwnExport);
    return { columns, rows: sectionRows, delimiter, isOwnExport };
  });
}
