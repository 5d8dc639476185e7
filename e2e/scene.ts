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

const ANIMATION_TIME_MS = 500;

/** Runs in the page. On a busy machine, a snackbar can start to fade in late. */
function waitForStableDom() {
  const stablePeriodMs = 250;
  // A progress bar never stops changing.
  const timeoutMs = 2000;
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, stablePeriodMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, stablePeriodMs);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    setTimeout(resolve, timeoutMs);
  });
}

export async function openScene(page: Page, scene: Scene) {
  await openPreview(page, scene);
  await scene.open?.(page);
  // Removes the hover state, which a phone does not have.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIME_MS);
  await page.evaluate(waitForStableDom);
}
