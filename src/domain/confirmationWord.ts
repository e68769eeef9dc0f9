const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f\s'`‘’ʻʼ]/g;

/** toLowerCase alone turns the Turkish İ into i with a combining dot, and leaves ı distinct. */
function normalizeWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFKD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/ı/g, 'i');
}

/** Ignores case, accents, spaces and the apostrophe of Uzbek o‘, which keyboards vary. */
export function isConfirmationWord(typedText: string, expectedWord: string): boolean {
  return normalizeWord(typedText) === normalizeWord(expectedWord);
}
