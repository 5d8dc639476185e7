import type { Page } from '@playwright/test';

import { pressButton, tapReminder } from './preview';

/** Defaults to the sample portfolio's gas renewal, which has 5 of its 16 items checked. */
export async function openEditor(page: Page, inspectionId = 'alder-2-gas-draft') {
  await tapReminder(page, inspectionId);
  await pressButton(page, 'Edit');
}

/** Holds a row, and drags it to just past the middle of a later one. */
export async function dragRowDown(page: Page, text: string, targetText: string) {
  const source = await page.getByText(text).filter({ visible: true }).boundingBox();
  const target = await page.getByText(targetText).filter({ visible: true }).boundingBox();
  await page.mouse.move(source.x + 20, source.y + source.height / 2);
  await page.mouse.down();
  // The length of the long press.
  await page.waitForTimeout(500);
  await page.mouse.move(source.x + 20, target.y + target.height, { steps: 12 });
  await page.mouse.up();
}
