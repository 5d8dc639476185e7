import { test } from '@playwright/test';

import { openScene } from './scene';
import { SCENES } from './scenes';

// A phone's status bar and home indicator.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

for (const scene of SCENES) {
  test(scene.name, { tag: scene.isMain ? '@main' : [] }, async ({ page, context }, { project }) => {
    const session = await context.newCDPSession(page);
    const insets = project.name === 'small' ? SMALL_PHONE_INSETS : SAFE_AREA_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await openScene(page, scene);

    await page.screenshot({ path: `screenshots/${project.name}/${scene.name}.png` });
  });
}
