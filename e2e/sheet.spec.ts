import { expect, test } from '@playwright/test';

import { openPreview, openTab, pressButton } from './preview';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a sheet opens and leaves the screen with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openPreview(page, { data: 'empty' });
    await openTab(page, 'Settings');

    await pressButton(page, /^Region/);
    await expect(page.getByRole('radio', { name: 'United States' })).toBeInViewport();
    await pressButton(page, 'Close');

    await expect(page.getByText('Region for new properties')).toHaveCount(0);
  });
}
