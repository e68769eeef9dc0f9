import { BACKGROUND_GRADIENT, COLORS } from '../theme/colors';

import { renderFontDeclarations, renderFontFace } from './fonts';
import { PANEL_PADDING_PX, RULE_WIDTH_PX } from './layout/blocks';
import { CELL_PADDING_PX } from './layout/table';
import { TEXT_STYLES } from './layout/text';
import { markup } from './markup';
import type { Markup } from './markup';
import { getPaper } from './paper';
import type { ReportContext } from './types';

/** For white paper. No meaning depends on a hue. */
export const PRINT_COLORS = {
  text: COLORS.onBadge,
  mutedText: '#4B4D68',
  primary: COLORS.background,
  secondary: BACKGROUND_GRADIENT.colors[2],
  rule: '#CFD0DE',
  tint: '#F3F3F9',
};

export const SHARE_BAR_HEIGHT_PX = 6;

function renderTextRules({ formatter }: ReportContext): Markup[] {
  return Object.entries(TEXT_STYLES).map(
    ([name, style]) => markup`
    .${name} { ${renderFontDeclarations(style.fontRole, formatter.language)}
      font-size: ${style.fontSizePx}px; line-height: ${style.lineHeightPx}px;
      ${'isMuted' in style && `color: ${PRINT_COLORS.mutedText};`} }`,
  );
}

/**
 * The body's fixed width gives both engines one scale: WebKit lays a page out 6% narrower than
 * Chromium does, and then shrinks wider content to fit.
 */
export function renderStyles(context: ReportContext): Markup {
  const { text, mutedText, primary, rule, tint } = PRINT_COLORS;
  const marginPt = context.printerAppliesMargins ? 0 : getPaper(context.locale.regionCode).marginPt;
  return markup`${context.fonts.map(renderFontFace)}
    @page { margin: ${marginPt}pt; }
    * { box-sizing: border-box; margin: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
    body { width: ${context.widthPx}px; color: ${text}; background: white;
      overflow-wrap: break-word; font-variant-numeric: lining-nums;
      text-rendering: geometricPrecision; }
    ${renderTextRules(context)}
    .title, .heading { color: ${primary}; }
    .page + .page { page-break-before: always; }
    svg { display: block; }
    .pageHeader { border-bottom: ${RULE_WIDTH_PX}px solid ${rule}; }
    .columns { display: flex; justify-content: space-between; }
    .spread { align-items: flex-end; }
    .spread > :last-child { text-align: right; }
    .panel { padding: ${PANEL_PADDING_PX}px ${1.5 * PANEL_PADDING_PX}px; background: ${tint};
      border: ${RULE_WIDTH_PX}px solid ${rule}; border-radius: 8px; }
    .legend { display: flex; flex-wrap: wrap; align-items: center; }
    .legend > * { display: flex; align-items: center; margin-right: 14px; }
    .legend svg { flex: none; margin-right: 5px; }
    .track { height: ${SHARE_BAR_HEIGHT_PX}px; background: ${rule}; }
    .bar { border-top: ${SHARE_BAR_HEIGHT_PX}px solid ${primary}; }
    table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: 0; }
    th, td { padding: ${CELL_PADDING_PX.vertical}px ${CELL_PADDING_PX.horizontal}px;
      text-align: left; vertical-align: top; border-bottom: ${RULE_WIDTH_PX}px solid ${rule}; }
    th { white-space: pre-line; vertical-align: top; background: ${tint}; border-color: ${text}; }
    tr { page-break-inside: avoid; }
    .singleLine { white-space: nowrap; }
    .annotated td { border-bottom-color: transparent; }
    .muted td { color: ${mutedText}; }
    .muted .value { ${renderFontDeclarations('axis', context.formatter.language)} }`;
}
