// Prints reports to real PDFs and reads them back. Each PDF is kept in test-results/.
import { expect, type Page, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import {
  buildChecklistItem,
  buildInspection,
  buildPhoto,
  buildProperty,
  buildSignature,
} from '../dev/builders';
import type { PrintJob } from '../src/device/documents';
import { renderReport } from '../src/services/report/renderReport';
import { buildReportContent } from '../test/buildReportContent';

import { printPdf, readPdfPages } from './pdf';
import { openPreview, pressButton, tapReminder } from './preview';

const A4_PAGE = { pageWidth: 595, pageHeight: 842, pageMargin: 40 };
const MULTILINGUAL_TEXT =
  'Przewód spalinowy wymaga uszczelnienia, zażółć gęślą jaźń. ' +
  'يجب إعادة فحص فتحة التهوية في المطبخ قبل الشتاء. 厨房通风口被油漆封住，需要在冬季之前清理。 ';

async function printPdfPages(page: Page, job: PrintJob) {
  const bytes = await printPdf(page, job);
  await writeFile(test.info().outputPath('report.pdf'), bytes);
  return readPdfPages(bytes);
}

function printReport(page: Page, overrides) {
  const html = renderReport(buildReportContent(overrides)).toString();
  return printPdfPages(page, { html, ...A4_PAGE });
}

/** Generates the sample gas report through the screens. It has 3 photos and a signature. */
async function printSampleReport(page: Page) {
  await openPreview(page, { data: 'sample' });
  await tapReminder(page, 'weaver-1-gas-0');
  await pressButton(page, 'Generate PDF');
  const job = await page.waitForFunction(() => window.previewDevice.pdfPrinter.jobs[0]);
  return printPdfPages(page, await job.jsonValue());
}

function drawBase64Jpeg(page: Page, size: { width: number; height: number }) {
  return page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = 'lightsteelblue';
    context.fillRect(0, 0, width, height);
    context.fillStyle = 'slategray';
    context.arc(width / 2, height / 2, 150, 0, 2 * Math.PI);
    context.fill();
    return canvas.toDataURL('image/jpeg').split(',')[1];
  }, size);
}

/** 60 items, every third one failed. Every other item has 5 photos of mixed orientation. */
async function printLongReport(page: Page) {
  const items = Array.from({ length: 60 }, (_, order) =>
    buildChecklistItem({
      id: `item-${order + 1}`,
      text: `Check number ${order + 1} of the survey`,
      result: order % 3 === 0 ? 'fail' : 'pass',
    }),
  );
  const photos = Array.from({ length: 150 }, (_, photoIndex) =>
    buildPhoto({
      id: `photo-${photoIndex}`,
      itemId: `item-${2 * Math.floor(photoIndex / 5) + 1}`,
      height: photoIndex % 3 === 0 ? 800 : 450,
    }),
  );
  const base64ByHeight = {
    450: await drawBase64Jpeg(page, { width: 600, height: 450 }),
    800: await drawBase64Jpeg(page, { width: 600, height: 800 }),
  };
  const base64ByPhotoId = new Map(photos.map(({ id, height }) => [id, base64ByHeight[height]]));
  const inspection = buildInspection({ overallResult: 'fail', signature: buildSignature() });
  return printReport(page, { inspection, items, photos, base64ByPhotoId });
}

function joinText(pages) {
  return pages.map(({ text }) => text).join(' ');
}

test('check 8: the PDF has the results, the reference and the photos', async ({ page }) => {
  const pages = await printSampleReport(page);

  expect(joinText(pages)).toContain('GAS-20418');
  expect(joinText(pages)).toMatch(/ 1 \D+ Pass 2 /);
  expect(joinText(pages)).toMatch(/ 10 \D+ N\/A 11 /);
  expect(pages.flatMap(({ imageWidths }) => imageWidths)).toEqual([600, 600, 600]);
});

test('check 8: the signature is vector paths, not an image', async ({ page }) => {
  const inspection = buildInspection({ signature: buildSignature() });

  const [firstPage] = await printReport(page, { inspection });

  expect(firstPage.imageWidths).toEqual([]);
  expect(firstPage.strokedCurveCount).toBeGreaterThan(80);
});

test('prints markup, ampersands and quotes as typed', async ({ page }) => {
  const notes = `<script>document.body.remove()</script> &amp; "Tom" & 'Jo'`;

  const pages = await printReport(page, { inspection: buildInspection({ notes }) });

  expect(joinText(pages)).toContain(notes);
});

test('prints an unsigned draft with no items on one page', async ({ page }) => {
  const inspection = buildInspection({ state: 'draft', overallResult: null, expiryDate: null });

  const pages = await printReport(page, { inspection });

  expect(pages.map(({ text }) => text)).toEqual([expect.stringMatching(/Draft.*Not signed/)]);
});

test('keeps each of 60 items on one page with its photos', async ({ page }) => {
  const pages = await printLongReport(page);

  const pagesWithSplitItems = pages.filter(({ imageWidths }) => imageWidths.length % 5 !== 0);
  expect(pagesWithSplitItems).toEqual([]);
  expect(pages.flatMap(({ imageWidths }) => imageWidths)).toHaveLength(150);
});

test('names all 20 failed items on the first page', async ({ page }) => {
  const [firstPage] = await printLongReport(page);

  expect(firstPage.text).toMatch(/20 items failed 1\. .* 55 and 58\./);
});

test('leaves no page of a long report blank', async ({ page }) => {
  const pages = await printLongReport(page);

  expect(pages.filter(({ text }) => !/Check number|signature/i.test(text))).toEqual([]);
});

test('keeps the longest text in three scripts inside the margins', async ({ page }) => {
  const createText = (length: number) => MULTILINGUAL_TEXT.repeat(50).slice(0, length);
  const line = createText(200);

  const pages = await printReport(page, {
    property: buildProperty({ name: line, addressLine1: 'W'.repeat(200) }),
    unitLabel: line,
    inspection: buildInspection({
      type: 'custom',
      customTypeName: createText(60),
      inspectorName: line,
      certificateRef: 'X'.repeat(200),
      overallResult: 'advisory',
      notes: createText(5000),
      signature: buildSignature(),
      editedAfterSigningAt: '2026-06-02T09:00:00.000Z',
    }),
    items: [
      buildChecklistItem({ text: createText(500), note: createText(5000), result: 'fail' }),
      buildChecklistItem({ id: 'item-2', note: 'يجب إعادة فحص فتحة التهوية في المطبخ.' }),
    ],
    photos: [buildPhoto({ height: 60 }), buildPhoto({ id: 'photo-2', height: 3000 })],
    landlord: { name: line, address: createText(500), phone: null, email: null },
  });

  expect(Math.max(...pages.map(({ textRightEdge }) => textRightEdge))).toBeLessThan(557);
});
