import { expect, test } from '@playwright/test';

import { chooseFile, createBackup } from './backupSteps';
import { openPreview, openTab, pressButton } from './preview';

test('a backup moves the portfolio to a new phone', async ({ page, context }) => {
  await openPreview(page, { data: 'sample' });
  await createBackup(page);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  const backupPath = await (await download).path();

  const newPhone = await context.newPage();
  await openPreview(newPhone);
  await pressButton(newPhone, 'Restore from a backup');
  await chooseFile(newPhone, backupPath);
  await pressButton(newPhone, 'Restore');
  await pressButton(newPhone, 'Restore backup');
  await pressButton(newPhone, 'Turn on reminders');
  await openTab(newPhone, 'Properties');

  await expect(newPhone.getByRole('button', { name: /^7 Weaver Street/ })).toBeVisible();
});
