import { expect, test } from '@playwright/test';

import { openPreview, openTab, pressButton } from './preview';

test('a tile opens its list at the top after the list was scrolled', async ({ page }) => {
  await openPreview(page, { data: 'usual' });
  await pressButton(page, /^Total:/);
  const statusFilter = page.getByRole('button', { name: /^Status:/ });
  await statusFilter.hover();
  await page.mouse.wheel(0, 3000);
  await expect(statusFilter).not.toBeInViewport();

  await openTab(page, 'Dashboard');
  await pressButton(page, /^Expiring soon:/);

  await expect(statusFilter).toBeInViewport();
  await expect(statusFilter).toHaveText(/Expiring soon/);
});
