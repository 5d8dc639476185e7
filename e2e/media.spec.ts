import { expect, test } from '@playwright/test';

import { openEditor } from './editorActions';
import { addLibraryPhotos, drawSignature, openSignatureTab } from './mediaActions';
import { openPreview, pressButton } from './preview';

test.beforeEach(({ page }) => openPreview(page, { data: 'sample' }));

async function openPhotoViewer(page) {
  await openEditor(page);
  await pressButton(page, 'Photo 1 of 2');
  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
  // The gallery mounts after the header.
  await expect(page.getByTestId('child-0').locator('img')).toBeVisible();
}

function measureStrokes(page) {
  return page
    .getByRole('img', { name: /^Signature pad/ })
    .locator('path')
    .first()
    .boundingBox();
}

test('stores a picked image 600 pixels wide', async ({ page }) => {
  await openEditor(page);

  await addLibraryPhotos(page, 1);

  const image = page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 600);
});

test('swipes to the next photo', async ({ page }) => {
  await openPhotoViewer(page);

  await page.mouse.move(360, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

test('zooms a photo on a double tap', async ({ page }) => {
  await openPhotoViewer(page);
  const image = page.getByTestId('child-0').locator('img');

  await page.mouse.dblclick(195, 400, { delay: 20 });

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(780);
});

test('saves a drawn stroke as a curve and a tap as a dot', async ({ page }) => {
  await openSignatureTab(page);

  await drawSignature(page);
  await pressButton(page, 'Save');

  const path = page.getByRole('img', { name: 'Inspector’s signature' }).locator('path');
  await expect(path).toHaveAttribute('d', /^M[^M]+Q[^M]+M[\d. ]+h0\.1$/);
});

test('draws under the finger after the pad is resized', async ({ page }) => {
  await openSignatureTab(page);
  await drawSignature(page);
  await page.setViewportSize({ width: 700, height: 844 });
  const pad = page.getByRole('img', { name: /^Signature pad/ });
  await expect.poll(async () => (await pad.boundingBox()).width).toBeGreaterThan(500);
  const strokes = await measureStrokes(page);
  const tapY = strokes.y + strokes.height + 30;

  await page.mouse.click(strokes.x + strokes.width / 2, tapY);

  const { y, height } = await measureStrokes(page);
  expect(Math.abs(y + height - tapY)).toBeLessThan(6);
});
