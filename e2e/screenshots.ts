import { expect, test } from '@playwright/test';

import { listLayoutFaults } from './support/layoutFaults';
import { loadScenes, showScene } from './support/scenes';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'en', viewport: PHONE, options: { language: 'en' } },
  { name: 'large-text', viewport: PHONE, options: { language: 'en', fontScale: 2 } },
  { name: 'de-320', viewport: SMALL_PHONE, options: { language: 'de' } },
  { name: 'ru-320', viewport: SMALL_PHONE, options: { language: 'ru' } },
  { name: 'ja-320', viewport: SMALL_PHONE, options: { language: 'ja' } },
];

for (const variant of VARIANTS) {
  for (const scene of loadScenes()) {
    const fileName = `${variant.name}/${scene.name}`;
    test(fileName, async ({ page }) => {
      await page.setViewportSize(variant.viewport);
      await showScene(page, scene, variant.options);
      await page.screenshot({ path: `screenshots/${fileName}.png` });

      expect(await page.evaluate(listLayoutFaults)).toEqual([]);
    });
  }
}
