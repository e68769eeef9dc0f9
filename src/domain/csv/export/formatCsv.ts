import Papa from 'papaparse';

import { forEachChunk } from '../../progress';
import type { ProgressListener } from '../../progress';
import { ESCAPED_TEXT_PATTERN } from '../formulaEscape';

export type CsvCell = string | number | null;

export interface CsvColumn<TRecord> {
  header: string;
  getCell: (record: TRecord) => CsvCell;
}

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/**
 * Returns the file's text in parts. Excel expects semicolons between cells wherever the decimal
 * separator is a comma.
 */
export async function formatCsv<TRecord>(
  records: readonly TRecord[],
  columns: readonly CsvColumn<TRecord>[],
  decimalSeparator: string,
  onProgress: ProgressListener,
): Promise<string[]> {
  const usesDecimalComma = decimalSeparator === ',';
  const formatCell = (cell: CsvCell): CsvCell =>
    typeof cell === 'number' && usesDecimalComma ? String(cell).replace('.', ',') : cell;
  const formatRows = (rows: CsvCell[][]): string =>
    Papa.unparse(rows, {
      delimiter: usesDecimalComma ? ';' : ',',
      newline: LINE_END,
      escapeFormulae: ESCAPED_TEXT_PATTERN,
      // A spreadsheet set to another delimiter must not split a note into a formula cell.
      quotes: (cell: CsvCell) => typeof cell === 'string' && /[;\t]|,\D/.test(cell),
    }) + LINE_END;

  const parts = [BYTE_ORDER_MARK + formatRows([columns.map(({ header }) => header)])];
  await forEachChunk(records, onProgress, (chunk) => {
    // Null is written as an empty cell.
    const rows = chunk.map((record) => columns.map(({ getCell }) => formatCell(getCell(record))));
    parts.push(formatRows(rows));
  });
  return parts;
}
