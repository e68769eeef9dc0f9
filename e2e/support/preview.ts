import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PreviewOptions } from '../../dev/previewOptions';
import type { Language } from '../../src/domain/settings';
import { getTranslator } from '../../src/i18n/i18n';
import { DEFAULT_TIME, DEFAULT_TIME_ZONE_ID } from '../../test/fakes/clock';

export interface PreviewPage {
  page: Page;
  t: TFunction;
  /** Clicks the visible control with exactly this accessible name, or the first that matches. */
  press: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
  enterText: (label: string, text: string) => Promise<void>;
}

/** The clock starts on Tuesday 2027-01-12 at 09:00 in Tashkent, as in the Jest tests. */
export async function openPreview(page: Page, options: PreviewOptions = {}): Promise<PreviewPage> {
  await page.addInitScript((previewOptions) => Object.assign(globalThis, { previewOptions }), {
    time: DEFAULT_TIME,
    timeZoneId: DEFAULT_TIME_ZONE_ID,
    ...options,
  });
  await page.goto('/');
  await page.getByRole('button').first().waitFor();
  return {
    page,
    t: getTranslator((options.language ?? 'en') as Language),
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click(),
    enterText: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
  };
}
