import type { Paper } from '../services/reportPrinter';

const MARGIN_PT = 36;
const PX_PER_PT = 96 / 72;

const A4: Paper = { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
const LETTER: Paper = { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT };

/** The regions for which Unicode CLDR lists US Letter. */
// prettier-ignore
const LETTER_REGIONS = [
  'BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE',
];

export function getPaper(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4;
}

/** The area inside the margins, in CSS pixels. */
export function getContentSize(paper: Paper): { widthPx: number; heightPx: number } {
  const toContentPx = (lengthPt: number): number =>
    Math.floor((lengthPt - 2 * paper.marginPt) * PX_PER_PT);
  return { widthPx: toContentPx(paper.widthPt), heightPx: toContentPx(paper.heightPt) };
}
