import type { Page } from '@playwright/test';

import { openEditor } from './editorActions';
import { openTab, pressButton } from './preview';

export async function openSignatureTab(page: Page, inspectionId?: string) {
  await openEditor(page, inspectionId);
  await openTab(page, 'Signature');
}

/** Draws a looping stroke and then taps a dot. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: /^Signature pad/ });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.2, y + height * 0.5);
  await page.mouse.down();
  for (let step = 1; step <= 36; step += 1) {
    await page.mouse.move(
      x + width * (0.15 + step * 0.016 + 0.05 * Math.cos(step * 0.7)),
      y + height * (0.5 - (0.25 - step * 0.005) * Math.sin(step * 0.7)),
    );
  }
  await page.mouse.up();
  await page.mouse.click(x + width * 0.85, y + height * 0.55);
}

/** Presses the button and answers the file input that it opens. */
export async function chooseFiles(page: Page, buttonName: RegExp, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** Picks generated 1,200 by 1,600 pixel images for the first item that has no photos. */
export async function addLibraryPhotos(page: Page, photoCount: number) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'lightslategray';
    context.fillRect(0, 0, 1200, 1600);
    context.fillStyle = 'whitesmoke';
    context.fillRect(300, 400, 600, 800);
    return canvas.toDataURL('image/jpeg');
  });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  const files = Array(photoCount).fill({ name: 'boiler.jpg', mimeType: 'image/jpeg', buffer });
  await pressButton(page, 'Add photo');
  await chooseFiles(page, /Choose from library/, files);
  await page
    .getByRole('button', { name: `Photo ${photoCount} of ${photoCount}` })
    .first()
    .waitFor();
}
