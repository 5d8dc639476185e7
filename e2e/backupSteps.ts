import type { Page } from '@playwright/test';

import { openTab, pressButton } from './preview';

export const FIXTURE_PATH = 'test/fixtures/format-1.certday';

export async function openBackupScreen(page: Page, kind = 'full') {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`Create ${kind} backup`));
}

export async function createBackup(page: Page, kind = 'full') {
  await openBackupScreen(page, kind);
  await pressButton(page, 'Create backup');
  await page.getByText('Your backup is ready').waitFor();
}

export async function openRestoreScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /Restore from file/);
}

export async function chooseFile(page: Page, file) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await chooser).setFiles(file);
}
