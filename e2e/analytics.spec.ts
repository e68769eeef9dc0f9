import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';

import { openPreview } from './support/preview';
import type { PreviewPage } from './support/preview';

/** EXPO_PUBLIC_ANALYTICS_URL in playwright.config.ts. */
const ANALYTICS_PATH = '/analytics';
const PREVIEW_FILE_PATTERN = /^\/($|_expo\/static\/|assets\/|favicon\.ico$)/;
const NOTE = 'Dizzy after lunch';

/** Serves the preview's own files, and records every other request without sending it. */
async function recordOtherRequests(page: Page, baseURL: string) {
  const requests = [];
  await page.route('**/*', (route) => {
    const request = route.request();
    const { origin, pathname } = new URL(request.url());
    const isPreviewFile =
      request.method() === 'GET' && origin === baseURL && PREVIEW_FILE_PATTERN.test(pathname);
    if (isPreviewFile) return route.continue();
    requests.push({ url: request.url(), body: request.postData() });
    return route.fulfill({ status: 204 });
  });
  return requests;
}

async function saveWithNote({ press, enterText, page }: PreviewPage): Promise<void> {
  await enterText('Note', NOTE);
  await press('Save');
  await expect(page.getByRole('button', { name: new RegExp(NOTE) })).toBeVisible();
  await press('Back');
}

async function logEverything(preview: PreviewPage): Promise<void> {
  const { page, press, enterText } = preview;
  await press('Add blood pressure');
  await enterText('Systolic', '137');
  await enterText('Diastolic', '88');
  await saveWithNote(preview);

  await press('Add glucose');
  await enterText('Glucose', '113');
  await press('Fasting', 'radio');
  await saveWithNote(preview);

  await press('Add BMI');
  await enterText('Height', '178');
  await enterText('Weight', '81');
  await saveWithNote(preview);

  await press('Measure pulse');
  await page.waitForFunction(() => previewFakes.pulseCamera.isTorchOn());
  await page.evaluate(() => previewFakes.pulseCamera.fastForward(26_000));
  await saveWithNote(preview);

  await press('Medications', 'tab');
  await press('Add medicine');
  await enterText('Name', 'Amlodipine');
  await press('Save');
  await press('Not now');
  await expect(page.getByRole('button', { name: /^Amlodipine/ }).first()).toBeVisible();
}

test('with analytics off, only the preview’s own files are requested', async ({
  page,
  baseURL,
}) => {
  const requests = await recordOtherRequests(page, baseURL);
  const preview = await openPreview(page);
  await preview.press(/^Share usage statistics/, 'switch');
  await preview.press('I understand');

  await logEverything(preview);

  expect(requests).toEqual([]);
});

test('with analytics on, no payload has a value, note or medicine name', async ({
  page,
  baseURL,
}) => {
  const requests = await recordOtherRequests(page, baseURL);
  const preview = await openPreview(page);
  await preview.press('I understand');

  await logEverything(preview);

  // Whole payloads are compared, so any further property fails the test.
  const { anonymousId } = JSON.parse(requests[0].body).props;
  const formatEvent = (name, props) => JSON.stringify({ name, props: { ...props, anonymousId } });
  const screens = [
    'Home',
    'ReadingEditor',
    'History',
    'PulseMeasure',
    'PulseResult',
    'Medications',
    'MedicationEditor',
  ];
  const entryTypes = ['bloodPressure', 'glucose', 'bmi', 'pulse', 'medication'];
  expect(new Set(requests.map(({ body }) => body))).toEqual(
    new Set([
      ...screens.map((screen) => formatEvent('screenViewed', { screen })),
      ...entryTypes.map((type) => formatEvent('entryAdded', { type })),
      formatEvent('measurementCompleted', { completed: true }),
    ]),
  );
  expect(new Set(requests.map(({ url }) => url))).toEqual(new Set([baseURL + ANALYTICS_PATH]));
});
