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

/** Advance widths of the wider of DM Sans and IBM Plex Sans at weight 400, rounded up. */
const CHARACTERS_BY_WIDTH_EM: readonly [number, string][] = [
  [0.28, "ijlîïíìı'’‘,.\u00A0"],
  [0.34, 'f·!:;|[]'],
  [0.4, 'rtIİ()/'],
  [0.54, 'skvxzşJLгтузсхьэачя“”«»"?'],
  [0.58, 'aceghnuyäàâãçéèêğñúùüвеёкоблпр-'],
  [0.7, 'м0–'],
  [0.84, 'wжфшщыюМ#…'],
  [1.02, 'mœMWЖФШЩЫЮ@%—'],
];
const WIDTH_EM_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH_EM.flatMap(([widthEm, characters]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);
/** For the characters that the table omits. `other` covers emoji and further scripts. */
const WIDTHS_EM = { space: 0.28, lowercase: 0.63, uppercase: 0.76, japanese: 1, other: 1.3 };
const BOLD_WIDTH_FACTOR = 1.07;
/** The first character after the Latin, Greek and Cyrillic blocks. */
const FIRST_OTHER_SCRIPT_CHARACTER = '\u0530';
const JAPANESE_PATTERN = /[\u3000-\u9FFF\uFF00-\uFFEF]/;
const BREAKABLE_SPACE_PATTERN = /[ \t\r\n]+/;

function getCharacterWidthEm(character: string): number {
  const widthEm = WIDTH_EM_BY_CHARACTER.get(character);
  if (widthEm !== undefined) return widthEm;
  if (character >= FIRST_OTHER_SCRIPT_CHARACTER) {
    return JAPANESE_PATTERN.test(character) ? WIDTHS_EM.japanese : WIDTHS_EM.other;
  }
  return character === character.toLowerCase() ? WIDTHS_EM.lowercase : WIDTHS_EM.uppercase;
}

function estimateLineCount(text: string, lineWidthEm: number): number {
  if (text.length * WIDTHS_EM.other <= lineWidthEm) return 1;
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
      usedEm -= Math.max(1, lineWidthEm - WIDTHS_EM.other);
    }
    usedEm += WIDTHS_EM.space;
  }
  return lineCount;
}

/** Errs towards too many lines, which leaves space on a page instead of overfilling it. */
export function estimateTextHeight(text: string, style: TextStyleName, widthPx: number): number {
  const { fontRole, fontSizePx, lineHeightPx } = TEXT_STYLES[style];
  const widthFactor = fontRole === 'regular' || fontRole === 'axis' ? 1 : BOLD_WIDTH_FACTOR;
  return estimateLineCount(text, widthPx / (fontSizePx * widthFactor)) * lineHeightPx;
}
