/**
 * Text that a spreadsheet would evaluate, also after spaces or in full-width form. A leading
 * apostrophe is escaped too, so that removing one always restores the text.
 */
export const ESCAPED_TEXT_PATTERN = /^(?:['\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function unescapeFormula(cell: string): string {
  const isEscaped = cell.startsWith("'") && ESCAPED_TEXT_PATTERN.test(cell.slice(1));
  return isEscaped ? cell.slice(1) : cell;
}
