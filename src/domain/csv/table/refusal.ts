export const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 200_000;

export type CsvRefusalReason =
  'tooLarge' | 'tooManyRows' | 'spreadsheet' | 'pdf' | 'notCsv' | 'encodingRequired' | 'noRows';

/** The whole file is refused. Problems of single rows are reported as skipped rows instead. */
export class CsvRefusalError extends Error {
  constructor(readonly reason: CsvRefusalReason) {
    super(`CSV file refused with reason=${reason}`);
    this.name = 'CsvRefusalError';
  }
}
