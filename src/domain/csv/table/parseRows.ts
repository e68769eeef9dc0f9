import Papa from 'papaparse';

import type { ProgressListener } from '../../progress';

import { CsvRefusalError, MAX_CSV_ROW_COUNT } from './refusal';
import type { CsvRow } from './types';

/** Characters given to the parser at a time. A quoted cell must fit within it. */
const CHUNK_LENGTH = 32_768;
const MAX_LINE_LENGTH = 65_536;
const MAX_COLUMN_COUNT = 1000;
/** Allowance for titles and headers; readCsvFile applies the exact limit to the data rows. */
const MAX_NON_DATA_ROW_COUNT = 1000;
/** Bounds the time spent on blank lines. A spreadsheet has at most 1,048,576 rows. */
const MAX_LINE_COUNT = 1_100_000;
/** Each unbalanced quote costs one more pass over a chunk. */
const MAX_MALFORMED_LINE_COUNT = 200;

interface ParserState {
  rows: CsvRow[];
  cursor: number;
  lineNumber: number;
}

/**
 * Papa Parse takes one line ending, and a quote only as a cell's first character. This converts
 * lone carriage returns and drops spaces before an opening quote, outside quoted cells.
 */
function normalizeSeparators(text: string, delimiter: string): string {
  if (!/\r(?!\n)/.test(text) && !text.includes(`${delimiter} "`)) return text;
  const pattern = new RegExp(`(?<=^|[${delimiter}\r\n]) {0,8}("[^"]*(?:""[^"]*)*")|\r(?!\n)`, 'g');
  return text.replace(pattern, (_, quotedCell?: string) => quotedCell ?? '\n');
}

function findLineEnd(text: string, startIndex: number): number {
  const newlineIndex = text.indexOf('\n', startIndex);
  return newlineIndex === -1 ? text.length : newlineIndex + 1;
}

function addRow(state: ParserState, cells: string[], rowText: string, delimiter: string): void {
  if (cells.length > MAX_COLUMN_COUNT) cells.length = MAX_COLUMN_COUNT;
  if (rowText.endsWith('\r\n') && !rowText.endsWith('"\r\n')) {
    cells.push((cells.pop() ?? '').replace(/\r$/, ''));
  }
  if (cells.some((cell) => cell.trim() !== '')) {
    // Space-delimited files align their columns with runs of spaces.
    const rowCells = delimiter === ' ' ? cells.filter((cell) => cell !== '') : cells;
    state.rows.push({ lineNumber: state.lineNumber, cells: rowCells });
  }
  state.cursor += rowText.length;
  for (let index = rowText.indexOf('\n'); index !== -1; index = rowText.indexOf('\n', index + 1)) {
    state.lineNumber += 1;
  }
}

/** Stops before a row with unbalanced quotes, which may only be cut off by the end of the chunk. */
function parseChunk(state: ParserState, chunk: string, delimiter: string, fastMode: boolean): void {
  let rowStart = 0;
  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    fastMode,
    step: ({ data, errors, meta }, parser) => {
      if (errors.length > 0) return parser.abort();
      addRow(state, data, chunk.slice(rowStart, meta.cursor), delimiter);
      rowStart = meta.cursor;
    },
  });
}

/** Returns the rows that are not blank. */
export async function parseRows(
  sourceText: string,
  delimiter: string,
  onProgress: ProgressListener,
): Promise<CsvRow[]> {
  const text = normalizeSeparators(sourceText, delimiter);
  const state: ParserState = { rows: [], cursor: 0, lineNumber: 1 };
  let malformedLineCount = 0;
  while (state.cursor < text.length) {
    // Papa Parse drops a leading byte order mark without counting it in its cursor.
    while (text[state.cursor] === '\uFEFF') state.cursor += 1;
    const chunkStart = state.cursor;
    const chunk = text.slice(chunkStart, findLineEnd(text, chunkStart + CHUNK_LENGTH));
    if (chunk.length > CHUNK_LENGTH + MAX_LINE_LENGTH) throw new CsvRefusalError('notCsv');
    parseChunk(state, chunk, delimiter, false);

    if (state.cursor === chunkStart) {
      // Fast mode reads quotes as ordinary text, so an unclosed one cannot absorb later rows.
      parseChunk(state, text.slice(chunkStart, findLineEnd(text, chunkStart)), delimiter, true);
      malformedLineCount += 1;
    }
    if (malformedLineCount > MAX_MALFORMED_LINE_COUNT) throw new CsvRefusalError('notCsv');
    if (
      state.rows.length > MAX_CSV_ROW_COUNT + MAX_NON_DATA_ROW_COUNT ||
      state.lineNumber > MAX_LINE_COUNT
    ) {
      throw new CsvRefusalError('tooManyRows');
    }
    await onProgress(state.cursor / text.length);
  }
  return state.rows;
}
