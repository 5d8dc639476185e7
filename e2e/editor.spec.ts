import { expect, test } from '@playwright/test';

import { dragRowDown, openEditor } from './editorActions';
import { openPreview, openTab, pressButton } from './preview';

test('Mark complete scrolls to the first unanswered item', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await openEditor(page);
  await openTab(page, 'Details');

  await pressButton(page, 'Mark complete');

  await expect(page.getByText(/^Choose Pass, Fail or N\/A/)).toBeInViewport();
});

test('Mark complete scrolls to the missing overall result on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { data: 'sample' });
  await openEditor(page);
  await pressButton(page, 'Pass the rest');
  await pressButton(page, 'Mark complete');
  await pressButton(page, '9 Jan 2028 · 12 months');

  await pressButton(page, 'Mark complete');

  await expect(page.getByText(/^Choose an overall result/)).toBeInViewport();
});

test('dragging an item reorders the checklist', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await openEditor(page);
  await pressButton(page, 'Reorder');

  await dragRowDown(page, 'Emergency control valve', 'Gas tightness test');

  await expect(page.getByRole('button', { name: /^Move up/ }).nth(2)).toHaveAccessibleName(
    'Move up: Emergency control valve can be reached',
  );
});
