import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { CsvRefusalError, MAX_CSV_BYTES } from './refusal';
import type { CsvRefusalReason } from './refusal';

export const TEXT_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1251',
  'windows-1254',
  'shift_jis',
] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

const EXCERPT_SOURCE_BYTES = 65_536;
const EXCERPT_LENGTH = 40;

const FILE_SIGNATURES: readonly (readonly [string, CsvRefusalReason])[] = [
  // ZIP, the container of .xlsx, .ods and .numbers
  ['PK\x03\x04', 'spreadsheet'],
  // Compound File Binary, the container of .xls
  ['\xD0\xCF\x11\xE0', 'spreadsheet'],
  ['%PDF', 'pdf'],
  ['\x89PNG', 'notCsv'],
  ['\xFF\xD8\xFF', 'notCsv'],
];

/** A byte order mark overrides the encoding. With a null encoding the text must be valid UTF-8. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding | null): string {
  if (bytes.length > MAX_CSV_BYTES) throw new CsvRefusalError('tooLarge');
  const leadingBytes = String.fromCharCode(...bytes.subarray(0, 4));
  const refusal = FILE_SIGNATURES.find(([signature]) => leadingBytes.startsWith(signature));
  if (refusal) throw new CsvRefusalError(refusal[1]);

  const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
  if (encoding === null && text.includes('\uFFFD')) throw new CsvRefusalError('encodingRequired');
  return text;
}

/** Returns a short excerpt around the first character that an encoding can change. */
export function decodeExcerpt(bytes: Uint8Array, encoding: TextEncoding): string {
  const text = decodeText(bytes.subarray(0, EXCERPT_SOURCE_BYTES), encoding);
  const index = Math.max(0, text.search(/[^\0-~]/));
  const startIndex = Math.max(text.lastIndexOf('\n', index) + 1, index - EXCERPT_LENGTH / 4);
  return text.slice(startIndex, startIndex + EXCERPT_LENGTH).split(/[\r\n]/)[0] ?? '';
}
