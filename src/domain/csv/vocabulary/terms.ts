const ASCII_PATTERN = /^[ -~]*$/;
const DIACRITIC_PATTERN = /[\u0300-\u036F]/g;
const INVISIBLE_PATTERN = /[\u200B-\u200F\u202A-\u202E\uFEFF]/g;
const APOSTROPHE_PATTERN = /['`\u2018\u2019\u02BB\u02BC]/g;
const NON_LETTER_PATTERN = /[^a-z\u0430-\u04FF\u3041-\u30FA\u30FC\u4E00-\u9FFF]+/g;
const JAPANESE_PATTERN = /[\u3041-\u9FFF]/;

/** Removes differences of letter case, character width and diacritics. */
export function foldText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase().trim();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/ı/g, 'i')
    .replace(/ß/g, 'ss')
    .normalize('NFC')
    .trim();
}

/** Returns the folded words, separated by single spaces. Digits and punctuation are dropped. */
export function toWords(text: string): string {
  return foldText(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(APOSTROPHE_PATTERN, '')
    .replace(NON_LETTER_PATTERN, ' ')
    .trim();
}

function toTermSource(term: string): string {
  // Japanese has no spaces, so its terms match anywhere.
  if (JAPANESE_PATTERN.test(term)) return toWords(term);
  const start = term.startsWith('*') ? '' : '(?:^|[^a-z\u0430-\u04FF])';
  const end = term.endsWith('*') ? '' : '(?![a-z\u0430-\u04FF])';
  return start + toWords(term).replace(/ /g, ' ?') + end;
}

/**
 * Compiles comma-separated terms into a pattern for the result of toWords. A term matches whole
 * words, except on a side that has an asterisk.
 */
export function compileTerms(...termLists: string[]): RegExp {
  const terms = termLists.flatMap((termList) => termList.split(','));
  return new RegExp(terms.map((term) => toTermSource(term.trim())).join('|'));
}
