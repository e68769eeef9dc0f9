import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { parseRecording } from '../test/fakes/recording';

import { openPreview } from './support/preview';

const MAX_ERROR_BPM = 5;
/** The recording plays in real time, and slower on a busy machine. */
const CHECK_TIMEOUT_MS = 90_000;

// Wide enough for the control panel.
test.use({ viewport: { width: 1280, height: 900 } });

test('a fingertip recording is saved within 5 BPM and survives a reload', async ({ page }) => {
  const recordingPath = process.env.PULSE_RECORDING;
  if (!recordingPath) throw new Error('Set PULSE_RECORDING to the path of a recording');
  const { referenceBpm } = parseRecording(readFileSync(recordingPath, 'utf8'));
  if (referenceBpm === null) throw new Error(`${recordingPath} has no referenceBpmLast10s`);

  const { t, press } = await openPreview(page);
  await press(t('onboarding.accept'));
  await page.getByLabel('Replay a recording').setInputFiles(recordingPath);
  await expect(page.getByText(/frames, reference BPM/)).toBeVisible();
  await press(t('home.measurePulse'));
  await page
    .getByRole('button', { name: t('common.save'), exact: true })
    .click({ timeout: CHECK_TIMEOUT_MS });

  const historyRow = page.getByRole('button', { name: /^\d+ BPM/ });
  const savedBpm = Number.parseInt(String(await historyRow.getAttribute('aria-label')), 10);
  expect(Math.abs(savedBpm - referenceBpm)).toBeLessThanOrEqual(MAX_ERROR_BPM);

  await page.reload();
  await press(new RegExp(`^Pulse.*\\b${savedBpm} BPM`));
  await expect(historyRow).toHaveAccessibleName(new RegExp(`^${savedBpm} BPM`));
});
