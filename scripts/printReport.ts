import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

import type { Language } from '../src/domain/settings';
import { listFontFamilies } from '../src/report/fonts';
import type { EmbeddedFont, PrintJob } from '../src/services/reportPrinter';
import type { FontFamily } from '../src/theme/typography';

const POINTS_PER_INCH = 72;

/** Node cannot import src/theme/fontAssets.ts, whose modules require the font files. */
const FONT_DIRECTORIES: Record<FontFamily, string> = {
  Raleway_700Bold: 'raleway/700Bold',
  DMSans_400Regular: 'dm-sans/400Regular',
  DMSans_600SemiBold: 'dm-sans/600SemiBold',
  IBMPlexSans_400Regular: 'ibm-plex-sans/400Regular',
  IBMPlexSans_600SemiBold: 'ibm-plex-sans/600SemiBold',
};

export function readReportFonts(language: Language): EmbeddedFont[] {
  const { resolve } = createRequire(__filename);
  return listFontFamilies(language).map((family) => {
    const filePath = resolve(`@expo-google-fonts/${FONT_DIRECTORIES[family]}/${family}.ttf`);
    return { family, base64: readFileSync(filePath, 'base64') };
  });
}

/** Prints as Android does: the paper size comes from the job and the margins from the HTML. */
export async function printReport(page: Page, { html, paper }: PrintJob): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({
    width: `${paper.widthPt / POINTS_PER_INCH}in`,
    height: `${paper.heightPt / POINTS_PER_INCH}in`,
  });
}
