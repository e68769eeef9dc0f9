import { expect, test } from '@playwright/test';

import { createHeavyContents } from '../dev/samples/sampleDiary';
import { printReport, readReportFonts } from '../scripts/printReport';
import { LANGUAGES } from '../src/domain/settings';
import { buildPressure, buildReport, LOCALE } from '../src/report/__tests__/buildReport';
import { createFakeClock } from '../test/fakes/clock';

const HTML_TEXT = '<img src=x onerror=alert(1)></td></title>&amp;';
const LONGEST_NOTES = ['W', '血', 'Щи ', 'word '].map((text) => ''.padEnd(500, text));

/** Eight medicines with one change each, and the longest notes. */
function createCrowdedContents(language) {
  const contents = createHeavyContents(0.05, createFakeClock().getNow());
  return {
    ...contents,
    bloodPressure: contents.bloodPressure.map((reading, index) => ({
      ...reading,
      note: LONGEST_NOTES[index % 10] ?? '',
    })),
    medicationChanges: contents.medicationChanges.map((change) => ({
      ...change,
      changedAt: '2027-01-05T09:00:00+05:00',
    })),
    settings: { language },
  };
}

for (const language of LANGUAGES) {
  for (const [paperName, regionCode] of Object.entries({ A4: 'DE', Letter: 'US' })) {
    test(`report in ${language} on ${paperName} overfills no page and has 8 medicines on page 1`, async ({
      page,
    }) => {
      const locale = { ...LOCALE, regionCode, uses24HourClock: regionCode !== 'US' };
      const job = buildReport(createCrowdedContents(language), {
        locale,
        fonts: readReportFonts(language),
      });
      const pdf = await printReport(page, job);

      const pdfPageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
      await expect(page.locator('.page')).toHaveCount(pdfPageCount);
      await expect(page.locator('.page').first().locator('tbody tr')).toHaveCount(8 + 8 / 2);
    });
  }
}

test('report prints HTML in a note and in the name as text', async ({ page }) => {
  const bloodPressure = [buildPressure('05T08:00', '128/82', { note: HTML_TEXT })];
  await page.setContent(buildReport({ bloodPressure }, { personName: HTML_TEXT }).html);

  await expect(page.getByText(`Note: ${HTML_TEXT}`)).toBeVisible();
  await expect(page.locator('.subtitle')).toContainText(HTML_TEXT);
  await expect(page.locator('img')).toHaveCount(0);
});

test('report loads its typefaces without a request', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await printReport(
    page,
    buildReport(createCrowdedContents('en'), { fonts: readReportFonts('en') }),
  );

  const statuses = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(statuses).toEqual(Array(5).fill('loaded'));
  expect(requestedUrls).toEqual([]);
});

test('report policy blocks an image from the preview server', async ({ page, baseURL }) => {
  const failure = page.waitForEvent('requestfailed');
  await page.setContent(buildReport({}).html.replace('</body>', `<img src="${baseURL}/x"></body>`));

  expect((await failure).failure().errorText).toBe('csp');
});
