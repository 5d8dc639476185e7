import { expect, test } from '@playwright/test';

import { openPreview, openTab, pressButton } from './preview';

/** Runs in the page. Resolves to the page's text at the first commit that includes `text`. */
function readTextOnAppearance(text: string) {
  return new Promise((resolve) => {
    new MutationObserver(() => {
      if (document.body.textContent.includes(text)) resolve(document.body.textContent);
    }).observe(document.body, { subtree: true, childList: true });
  });
}

test('a pushed screen shows its header before its body', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await openTab(page, 'Properties');
  const firstTextPromise = page.evaluate(readTextOnAppearance, '14 Alder Road');

  await pressButton(page, /^Alder House/);

  await expect(page.getByText('Priya Nair')).toBeVisible();
  expect(await firstTextPromise).not.toContain('Priya Nair');
});
