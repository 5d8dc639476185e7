import type { Page } from '@playwright/test';

import { pressButton, pressRadio } from './preview';

/** Leads from a screen with "New inspection" to the details of a passed gas inspection. */
export async function completeGasInspection(page: Page) {
  await pressButton(page, 'New inspection');
  await pressRadio(page, /^Gas safety/);
  await pressButton(page, 'Start inspection');
  await pressButton(page, 'Pass the rest');
  await page.getByRole('tab', { name: 'Details' }).click();
  await pressButton(page, '9 Jan 2028 · 12 months');
  await pressRadio(page, 'Pass');
  await pressButton(page, 'Mark complete');
}
