import { expect, test } from '@playwright/test';

import { completeGasInspection } from './inspectionActions';
import { enterText, openPreview, pressButton } from './preview';

function listReminderTexts(page) {
  return page.evaluate(() =>
    window.previewDevice.reminderScheduler.pending.map(({ body }) => body),
  );
}

test('leads from first launch to a completed inspection with reminders', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Turn on reminders');

  await pressButton(page, 'Add your first property');
  await enterText(page, 'Property name', 'Mill Cottage');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add unit');
  await enterText(page, 'Unit label', 'Flat 1');
  await enterText(page, 'Tenant email', 'maya@example.com');
  await pressButton(page, 'Save');
  await pressButton(page, /^Flat 1 maya@example.com/);

  await completeGasInspection(page);

  await expect(page.getByRole('button', { name: 'Email to tenant' })).toBeEnabled();
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'Gas safety Expires 9 Jan 2028 Valid' }),
  ).toBeVisible();
  await expect
    .poll(() => listReminderTexts(page))
    .toEqual([
      'Gas safety at Mill Cottage, Flat 1 expires in 30 days',
      'Gas safety at Mill Cottage, Flat 1 expires in 14 days',
      'Gas safety at Mill Cottage, Flat 1 expires in 7 days',
    ]);
});
