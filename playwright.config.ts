import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    // Replays the clip that PULSE_RECORDING names; the clip is not part of the repository.
    { name: 'recording', testMatch: 'recording.ts' },
  ],
  webServer: {
    command: `expo export --platform web --output-dir dist dev && expo serve dev/dist --port ${PORT}`,
    port: PORT,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_ANALYTICS_URL: '/analytics' },
  },
});
