import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScene } from './scene';
import { SCENES } from './scenes';

for (const scene of SCENES) {
  test(`${scene.name} has no serious accessibility violation`, async ({ page }) => {
    await openScene(page, scene);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html.slice(0, 200)) }));
    expect(seriousViolations).toEqual([]);
  });
}
