import { expect, test } from '@playwright/test';

import { openPreview } from './support/preview';

test('a reminder delivered from the control panel marks its dose taken', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  const { press, enterText } = await openPreview(page, { sample: 'empty' });
  await press('Medications', 'tab');
  await press('Add medicine');
  await enterText('Name', 'Amlodipine');
  await press('Save');
  await press('Show medicine names');

  await press('Skip to next reminder');
  await page
    .getByRole('group', { name: 'Time for Amlodipine' })
    .getByRole('button', { name: 'Taken' })
    .click();

  await expect(page.getByRole('button', { name: 'This week, 100%, 1 of 1 dose' })).toBeVisible();
});
