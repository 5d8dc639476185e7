import { expect, type Page, test } from '@playwright/test';

import { completeGasInspection } from './inspectionActions';
import { openPreview, openTab, pressButton, tapReminder } from './preview';

const IN_MEMORY_URL_PATTERN = /^(blob|data):/;

/** Loads the preview, and returns a list that collects the URL of every later request. */
async function openMonitoredPreview(page: Page) {
  await openPreview(page, { data: 'sample' });
  const requestedUrls: string[] = [];
  page.context().on('request', (request) => {
    if (!IN_MEMORY_URL_PATTERN.test(request.url())) requestedUrls.push(request.url());
  });
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));
  return requestedUrls;
}

test('the monitor records a request to the preview’s own server', async ({ page, baseURL }) => {
  const requestedUrls = await openMonitoredPreview(page);

  await page.evaluate(() => fetch('/metadata.json').then((response) => response.ok));

  expect(requestedUrls).toEqual([`${baseURL}/metadata.json`]);
});

test('opening each tab makes no request', async ({ page }) => {
  const requestedUrls = await openMonitoredPreview(page);

  for (const name of ['Properties', 'Inspections', 'Settings']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  expect(requestedUrls).toEqual([]);
});

test('completing an inspection makes no request', async ({ page }) => {
  const requestedUrls = await openMonitoredPreview(page);

  await openTab(page, 'Properties');
  await pressButton(page, /^Canal View.*units/);
  await completeGasInspection(page);
  await expect(page.getByRole('button', { name: 'Generate PDF' })).toBeVisible();

  expect(requestedUrls).toEqual([]);
});

test('viewing a report with photos makes no request', async ({ page }) => {
  const requestedUrls = await openMonitoredPreview(page);

  await tapReminder(page, 'weaver-1-gas-0');
  await pressButton(page, 'Generate PDF');
  await expect(page.frameLocator('iframe').locator('img').first()).toBeVisible();

  expect(requestedUrls).toEqual([]);
});

test('creating and sharing a full backup makes no request', async ({ page }) => {
  const requestedUrls = await openMonitoredPreview(page);
  const download = page.waitForEvent('download');

  await openTab(page, 'Settings');
  await pressButton(page, /^Create full backup/);
  await pressButton(page, 'Create backup');
  await pressButton(page, 'Share');
  await download;

  expect(requestedUrls).toEqual([]);
});
