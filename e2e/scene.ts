import type { Page } from '@playwright/test';

import { openPreview, type PreviewOptions } from './preview';

/** One screen in one state. Every scene is captured as a screenshot and checked by axe. */
export interface Scene extends PreviewOptions {
  name: string;
  /** Main screens are also captured on a small phone and on a tablet. */
  isMain?: boolean;
  /** Leads from launch to the state. */
  open?: (page: Page) => Promise<void>;
}

const ANIMATION_TIME_MS = 700;

export async function openScene(page: Page, scene: Scene) {
  await openPreview(page, scene);
  await scene.open?.(page);
  // Removes the hover state, which a phone does not have.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIME_MS);
}
