import type { Language } from '../domain/settings';
import type { EmbeddedFont } from '../services/reportPrinter';
import { getFont } from '../theme/typography';
import type { FontFamily, FontRole } from '../theme/typography';

import { markup } from './markup';
import type { Markup } from './markup';

const FONT_WEIGHTS: Record<FontRole, number> = {
  heading: 700,
  regular: 400,
  strong: 600,
  figure: 600,
  axis: 400,
};

/** The typefaces that a report in this language embeds. */
export function listFontFamilies(language: Language): FontFamily[] {
  const fontRoles = Object.keys(FONT_WEIGHTS) as FontRole[];
  return [...new Set(fontRoles.flatMap((role) => getFont(role, language).fontFamily ?? []))];
}

/**
 * Each file is one weight, so the declared range prevents synthetic bold. With `swap`, a page that
 * is printed before a font is decoded has fallback text and not blank text.
 */
export function renderFontFace({ family, base64 }: EmbeddedFont): Markup {
  return markup`@font-face { font-family: ${family}; font-weight: 400 700; font-display: swap;
    src: url(data:font/ttf;base64,${base64}); }`;
}

/** Characters that the typeface lacks use the system font, chosen by the document's language. */
export function renderFontDeclarations(fontRole: FontRole, language: Language): Markup {
  const families = [getFont(fontRole, language).fontFamily ?? [], 'sans-serif'].flat();
  return markup`font-family: ${families.join(', ')}; font-weight: ${FONT_WEIGHTS[fontRole]};`;
}
