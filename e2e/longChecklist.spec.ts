// A checklist of 60 items recycles its cards, which only a real layout shows.
import { expect, type Page, test } from '@playwright/test';

import { openEditor } from './editorActions';
import { enterText, openPreview, openTab, pressButton, pressRadio } from './preview';

const LIST_HEIGHT = 20_000;

function getLastItem(page: Page) {
  return page.getByRole('heading', { name: 'Check 60' });
}

async function scrollChecklist(page: Page, deltaY: number) {
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, deltaY);
}

async function scrollToEnd(page: Page) {
  // The list grows as it measures its cards.
  await expect(async () => {
    await scrollChecklist(page, LIST_HEIGHT);
    await expect(getLastItem(page)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { data: 'usual' });
  await openEditor(page, 'long-draft');
});

test('ends with the Add item button', async ({ page }) => {
  await scrollToEnd(page);

  await expect(page.getByRole('button', { name: 'Add item' })).toBeInViewport();
});

test('an open note does not move to a recycled card', async ({ page }) => {
  await pressButton(page, 'Add note');

  await scrollToEnd(page);

  await expect(page.getByRole('textbox', { name: /^Note on/ })).toHaveCount(0);
});

test('a note is still there after its card was recycled', async ({ page }) => {
  await pressRadio(page, 'Fail');
  await enterText(page, /^Note on/, 'Cracked seal');
  await scrollToEnd(page);

  await scrollChecklist(page, -LIST_HEIGHT);

  await expect(page.getByRole('textbox', { name: /^Note on/ })).toHaveValue('Cracked seal');
});

test('keeps the scroll position while another tab is shown', async ({ page }) => {
  await scrollToEnd(page);

  await openTab(page, 'Details');
  await openTab(page, 'Checklist');

  await expect(getLastItem(page)).toBeInViewport();
});

test('Mark complete scrolls to an unanswered item that was never rendered', async ({ page }) => {
  await pressButton(page, 'Pass the rest');
  await scrollToEnd(page);
  await pressButton(page, 'Add item');
  await page.getByRole('textbox').fill('Loft hatch');
  await pressButton(page, 'Add');
  await expect(page.getByText('60 of 61 checked')).toBeVisible();
  await pressButton(page, 'Finish later');
  await pressButton(page, 'Edit');

  await pressButton(page, 'Mark complete');

  await expect(page.getByText(/^Choose Pass, Fail or N\/A/)).toBeInViewport();
});
