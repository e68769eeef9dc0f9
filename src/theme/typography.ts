import type { Language } from '../domain/settings';

export type FontFamily =
  | 'Raleway_700Bold'
  | 'DMSans_400Regular'
  | 'DMSans_600SemiBold'
  | 'IBMPlexSans_400Regular'
  | 'IBMPlexSans_600SemiBold';

export type FontRole = 'heading' | 'regular' | 'strong' | 'figure' | 'axis';

export interface Font {
  /** Undefined selects the system font. */
  fontFamily?: FontFamily;
  fontWeight?: '400' | '600' | '700';
}

interface TextVariantStyle {
  fontRole: FontRole;
  fontSize: number;
  lineHeight: number;
  /** Text that is already large grows less, as it does in both systems' own apps. */
  maxScale: number;
}

const LATIN_FONTS: Record<FontRole, Font> = {
  heading: { fontFamily: 'Raleway_700Bold' },
  regular: { fontFamily: 'DMSans_400Regular' },
  strong: { fontFamily: 'DMSans_600SemiBold' },
  figure: { fontFamily: 'IBMPlexSans_600SemiBold' },
  axis: { fontFamily: 'IBMPlexSans_400Regular' },
};

const FONTS_BY_LANGUAGE: Partial<Record<Language, Record<FontRole, Font>>> = {
  // DM Sans has no Cyrillic.
  ru: { ...LATIN_FONTS, regular: LATIN_FONTS.axis, strong: LATIN_FONTS.figure },
  ja: {
    ...LATIN_FONTS,
    heading: { fontWeight: '700' },
    regular: { fontWeight: '400' },
    strong: { fontWeight: '600' },
  },
};

export const TEXT_VARIANTS = {
  title: { fontRole: 'heading', fontSize: 28, lineHeight: 34, maxScale: 1.3 },
  heading: { fontRole: 'heading', fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  body: { fontRole: 'regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontRole: 'strong', fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontRole: 'regular', fontSize: 14, lineHeight: 19, maxScale: 2 },
  captionStrong: { fontRole: 'strong', fontSize: 14, lineHeight: 19, maxScale: 2 },
  tabLabel: { fontRole: 'strong', fontSize: 12, lineHeight: 16, maxScale: 1.2 },
  axis: { fontRole: 'axis', fontSize: 12, lineHeight: 16, maxScale: 1.3 },
  figureLive: { fontRole: 'figure', fontSize: 76, lineHeight: 88, maxScale: 1 },
  figureMain: { fontRole: 'figure', fontSize: 42, lineHeight: 52, maxScale: 1.3 },
  figureCard: { fontRole: 'figure', fontSize: 32, lineHeight: 40, maxScale: 1.5 },
  figureRow: { fontRole: 'figure', fontSize: 21, lineHeight: 27, maxScale: 1.8 },
  figureSmall: { fontRole: 'figure', fontSize: 18, lineHeight: 24, maxScale: 1.8 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getFont(fontRole: FontRole, language: Language): Font {
  return (FONTS_BY_LANGUAGE[language] ?? LATIN_FONTS)[fontRole];
}
