import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { loadScenes, showScene } from './support/scenes';

for (const scene of loadScenes()) {
  test(`axe finds no serious violation in ${scene.name}`, async ({ page }) => {
    await showScene(page, scene);
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html.slice(0, 200)) }));
    expect(seriousViolations).toEqual([]);
  });
}
