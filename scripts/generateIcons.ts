/** Renders the PNGs in assets/ from the SVGs in assets/source/. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

interface Layer {
  sourceName: string;
  /** The layer's width as a fraction of the image's. */
  scale: number;
}

interface Icon {
  name: string;
  sizePx: number;
  layers: Layer[];
}

const BACKGROUND: Layer = { sourceName: 'background', scale: 1 };

// An Android launcher shows the central 72/108 of an adaptive icon and may mask all but 66/108.
const ICONS: Icon[] = [
  { name: 'icon', sizePx: 1024, layers: [BACKGROUND, { sourceName: 'logo', scale: 0.78 }] },
  { name: 'adaptive-background', sizePx: 432, layers: [BACKGROUND] },
  { name: 'adaptive-foreground', sizePx: 432, layers: [{ sourceName: 'logo', scale: 0.52 }] },
  { name: 'adaptive-monochrome', sizePx: 432, layers: [{ sourceName: 'silhouette', scale: 0.42 }] },
  { name: 'notification-icon', sizePx: 96, layers: [{ sourceName: 'silhouette', scale: 0.92 }] },
  { name: 'splash', sizePx: 1024, layers: [{ sourceName: 'logo', scale: 1 }] },
];

function createLayerHtml({ sourceName, scale }: Layer): string {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'source', `${sourceName}.svg`), 'utf8');
  return `<div style="position: fixed; inset: ${50 * (1 - scale)}%; line-height: 0">${svg}</div>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const { name, sizePx, layers } of ICONS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.setContent(layers.map(createLayerHtml).join(''));
      const outputPath = path.join(ASSETS_DIRECTORY, `${name}.png`);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
