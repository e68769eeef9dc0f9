import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/previewOptions';

import { openPreview } from './preview';
import type { PreviewPage } from './preview';

/** One state of one screen. It finds controls through t(), so that it runs in every language. */
export interface Scene {
  name: string;
  options?: PreviewOptions;
  open?: (preview: PreviewPage) => Promise<unknown>;
}

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const MAX_PAGE_HEIGHT = 2600;
const SETTLE_DURATION_MS = 400;

/** Returns the SCENES of every file in e2e/scenes/. */
export function loadScenes(): Scene[] {
  const requireScene = createRequire(`${SCENE_DIRECTORY}/`);
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => requireScene(`./${fileName}`).SCENES);
}

function measureScrollOverflow(): number {
  const container = document.querySelector('[aria-modal]') ?? document;
  const scrollViews = [...container.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Opens the scene, then lengthens the window until its scrolling content is in view. */
export async function showScene(
  page: Page,
  scene: Scene,
  options: PreviewOptions = {},
): Promise<void> {
  const preview = await openPreview(page, { ...scene.options, ...options });
  await scene.open?.(preview);
  await page.waitForTimeout(SETTLE_DURATION_MS);

  const overflow = await page.evaluate(measureScrollOverflow);
  const viewport = page.viewportSize();
  if (overflow === 0 || viewport === null) return;
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + overflow, MAX_PAGE_HEIGHT),
  });
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
