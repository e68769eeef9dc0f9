import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';

import { openPreview } from './support/preview';

function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function typeDigits(page: Page, digits: string) {
  const preview = await openPreview(page, { sample: 'empty' });
  await preview.press('Add blood pressure');
  await expect(getInput(page, 'Systolic')).toBeFocused();
  await page.keyboard.type(digits);
  return preview;
}

for (const [digits, rowName] of [
  ['1288266', /^128\/82.*66/],
  ['9560104', /^95\/60.*104/],
  ['15010058', /^150\/100.*58/],
] as const) {
  test(`Add, the digits ${digits} and Save log a reading`, async ({ page }) => {
    const { press } = await typeDigits(page, digits);
    await press('Save');
    await expect(page.getByRole('button', { name: rowName })).toBeVisible();
  });
}

test('a value above the limit keeps the focus and shows its error', async ({ page }) => {
  await typeDigits(page, '280');
  await expect(page.getByRole('alert')).toContainText('from 60 to 260');
  await expect(getInput(page, 'Systolic')).toBeFocused();
});

test('a correction replaces the number and leaves the focus in it', async ({ page }) => {
  await typeDigits(page, '12882');
  await getInput(page, 'Systolic').click();
  await page.waitForFunction(() => getSelection()?.toString() === '128');
  await page.keyboard.type('138');
  await expect(getInput(page, 'Systolic')).toHaveValue('138');
  await expect(getInput(page, 'Systolic')).toBeFocused();
});

test('a refused Save scrolls the error into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { press, enterText } = await typeDigits(page, '128');
  await enterText('Note', 'After a walk');
  await press('Save');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
