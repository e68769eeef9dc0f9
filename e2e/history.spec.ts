import { expect, test } from '@playwright/test';

import { MAX_CHART_POINT_COUNT } from '../src/domain/charts/chartPoints';
import { buildBPReading } from '../test/fakes/readings';

import { openHistory, swipeRow } from './support/history';
import { openPreview } from './support/preview';

test('a swipe deletes a row and Undo restores it', async ({ page }) => {
  const preview = await openPreview(page, { contents: { bloodPressure: [buildBPReading()] } });
  await openHistory(preview, 'bloodPressure');
  const row = page.getByRole('button', { name: /^128\/82 mmHg/ });

  await swipeRow(row);
  await expect(page.getByText('No data for this period')).toBeVisible();
  await preview.press('Undo');

  await expect(row).toBeVisible();
});

test('a swipe does not open the editor, and a later tap does', async ({ page }) => {
  const preview = await openPreview(page, { contents: { bloodPressure: [buildBPReading()] } });
  await openHistory(preview, 'bloodPressure');
  await page.evaluate(() => Object.assign(previewFakes.storage, { failsWrites: true }));
  const row = page.getByRole('button', { name: /^128\/82 mmHg/ });
  const systolicInput = page.getByRole('textbox', { name: 'Systolic' });

  await swipeRow(row);
  await preview.press('Dismiss');
  await expect(systolicInput).toBeHidden();
  await row.click();

  await expect(systolicInput).toBeVisible();
});

test.describe('All with ten years of readings', () => {
  test.beforeEach(async ({ page }) => {
    await openHistory(await openPreview(page, { sample: 'tenYears' }), 'bloodPressure', 'all');
    await expect(page.getByText(/^Average of 14\d{3} readings$/)).toBeVisible();
  });

  test('draws a bounded number of chart points', async ({ page }) => {
    const line = page
      .getByRole('img', { name: /^Chart of/ })
      .locator('path[fill="none"]')
      .first();

    const pointCount = (await line.getAttribute('d')).split('L').length;

    expect(pointCount).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
  });

  test('mounts only the rows near the viewport', async ({ page }) => {
    await page.mouse.move(195, 700);
    await page.mouse.wheel(0, 60_000);
    await expect(page.getByRole('heading', { name: /2026$/ }).first()).toBeVisible();

    expect(await page.getByRole('button', { name: /^\d+\/\d+ mmHg/ }).count()).toBeLessThan(60);
  });
});
