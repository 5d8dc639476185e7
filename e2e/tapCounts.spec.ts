import { expect, type Page, test } from '@playwright/test';

import { openPreview, pressButton, pressRadio } from './preview';

const MAX_TAP_COUNT = 8;

/** Counts the taps and keystrokes that the page receives from now on. */
async function startCountingInput(page: Page) {
  await page.evaluate(() => {
    window.inputCounts = { tapCount: 0, keystrokeCount: 0 };
    addEventListener('pointerdown', () => (window.inputCounts.tapCount += 1), true);
    addEventListener('keydown', () => (window.inputCounts.keystrokeCount += 1), true);
  });
}

async function expectFewTapsAndNoTyping(page: Page) {
  const { tapCount, keystrokeCount } = await page.evaluate(() => window.inputCounts);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(keystrokeCount).toBe(0);
}

test('renewing a gas record from the Dashboard takes at most 8 taps', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await startCountingInput(page);

  await pressButton(page, /^Gas safety.*Flat 1/);
  await pressButton(page, 'Renew');
  await pressButton(page, 'Pass the rest');
  await page.getByRole('tab', { name: 'Details' }).click();
  await pressButton(page, /Keeps the anniversary/);
  await pressRadio(page, 'Pass');
  await pressButton(page, 'Mark complete');

  await expect(page.getByText('Expires 30 Jan 2028', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('img', { name: 'Pass: 16' })).toBeVisible();
  await expectFewTapsAndNoTyping(page);
});

test('filing a missing certificate with its PDF takes at most 8 taps', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await startCountingInput(page);

  await pressButton(page, /^Canal View.*1 missing/);
  await pressButton(page, /^File a certificate/);
  await pressButton(page, /5 years$/);
  await pressRadio(page, 'Pass');
  await pressButton(page, /^Attach the certificate/);
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a file/);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'eicr.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7 certificate'),
  });
  await expect(page.getByRole('button', { name: 'Remove eicr.pdf' })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByText('Canal View · Apartment 3', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Actions for eicr.pdf' })).toBeVisible();
  await expectFewTapsAndNoTyping(page);
});
