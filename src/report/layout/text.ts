import type { FontRole } from '../../theme/typography';

interface TextStyle {
  fontRole: FontRole;
  fontSizePx: number;
  lineHeightPx: number;
  isMuted?: true;
}

/** Each name is also a CSS class. */
export const TEXT_STYLES = {
  title: { fontRole: 'heading', fontSizePx: 26, lineHeightPx: 32 },
  heading: { fontRole: 'heading', fontSizePx: 16, lineHeightPx: 22 },
  body: { fontRole: 'regular', fontSizePx: 12, lineHeightPx: 16 },
  strong: { fontRole: 'strong', fontSizePx: 12, lineHeightPx: 16 },
  small: { fontRole: 'regular', fontSizePx: 11, lineHeightPx: 16 },
  subtitle: { fontRole: 'strong', fontSizePx: 14, lineHeightPx: 19 },
  caption: { fontRole: 'regular', fontSizePx: 10, lineHeightPx: 14, isMuted: true },
  label: { fontRole: 'strong', fontSizePx: 10.5, lineHeightPx: 14, isMuted: true },
  figure: { fontRole: 'figure', fontSizePx: 24, lineHeightPx: 30 },
  smallFigure: { fontRole: 'figure', fontSizePx: 16, lineHeightPx: 21 },
  value: { fontRole: 'figure', fontSizePx: 12, lineHeightPx: 16 },
  number: { fontRole: 'axis', fontSizePx: 11, lineHeightPx: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

/** Advance widths, rounded up over the report's typefaces and the phones' system fonts. */
const WIDTHS_EM = { space: 0.3, narrow: 0.42, regular: 0.61, capital: 0.74, wide: 1, symbol: 1.3 };
const NARROW_CHARACTERS = new Set("fijlrtIı.,:;!|'‘’()-·\u00A0");
const WIDE_CHARACTERS = new Set('mwMWœæŒÆжмфшщыюЖМФШЩЫЮ@%—…');
/** Armenian, the first script after Cyrillic. */
const FIRST_OTHER_SCRIPT_CHARACTER = '\u0530';
const JAPANESE_PATTERN = /[\u3000-\u9FFF\uFF00-\uFFEF]/;
const BREAKABLE_SPACE_PATTERN = /[ \t\r\n]+/;

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.has(character)) return WIDTHS_EM.narrow;
  if (WIDE_CHARACTERS.has(character)) return WIDTHS_EM.wide;
  if (character >= FIRST_OTHER_SCRIPT_CHARACTER) {
    return JAPANESE_PATTERN.test(character) ? WIDTHS_EM.wide : WIDTHS_EM.symbol;
  }
  return character === character.toLowerCase() ? WIDTHS_EM.regular : WIDTHS_EM.capital;
}

function estimateLineCount(text: string, lineWidthEm: number): number {
  if (text.length * WIDTHS_EM.symbol <= lineWidthEm) return 1;
  let lineCount = 1;
  let usedEm = 0;
  for (const word of text.split(BREAKABLE_SPACE_PATTERN)) {
    let wordEm = 0;
    for (const character of word) wordEm += getCharacterWidthEm(character);
    if (usedEm > 0 && usedEm + wordEm > lineWidthEm) {
      lineCount += 1;
      usedEm = 0;
    }
    usedEm += wordEm;
    // A word that exceeds a line breaks between characters, and the last one may not fit.
    for (; usedEm > lineWidthEm; lineCount += 1) {
      usedEm -= Math.max(1, lineWidthEm - WIDTHS_EM.symbol);
    }
    usedEm += WIDTHS_EM.space;
  }
  return lineCount;
}

/** Errs towards too many lines, which leaves space on a page instead of overfilling it. */
export function estimateTextHeight(text: string, style: TextStyleName, widthPx: number): number {
  const { fontSizePx, lineHeightPx } = TEXT_STYLES[style];
  return estimateLineCount(text, widthPx / fontSizePx) * lineHeightPx;
}
