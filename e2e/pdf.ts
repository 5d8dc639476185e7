import type { Page } from '@playwright/test';

import type { PrintJob } from '../src/device/documents';

const POINTS_PER_INCH = 72;

/** Prints as Android's print view does, which is Chromium too. */
export async function printPdf(page: Page, { html, pageWidth, pageHeight, pageMargin }: PrintJob) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.addStyleTag({ content: `@page { margin: ${pageMargin}pt; }` });
  const bytes = await printPage.pdf({
    width: `${pageWidth / POINTS_PER_INCH}in`,
    height: `${pageHeight / POINTS_PER_INCH}in`,
  });
  await printPage.close();
  return bytes;
}

/** Returns, for each page, its text, its images and the curves that it strokes as vectors. */
export async function readPdfPages(bytes: Buffer) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const { fnArray, argsArray } = await page.getOperatorList();
    const strokedSegments = fnArray.flatMap((operator, index) =>
      operator === OPS.constructPath && fnArray[index + 1] === OPS.stroke
        ? argsArray[index][0]
        : [],
    );
    // PDF.js inserts blank items of arbitrary width between runs of opposite direction.
    const visibleItems = items.filter((item) => item.str.trim() !== '');
    pages.push({
      text: items
        .map((item) => item.str + (item.hasEOL ? ' ' : ''))
        .join('')
        .replace(/\s+/g, ' '),
      textRightEdge: Math.max(...visibleItems.map((item) => item.transform[4] + item.width)),
      imageWidths: fnArray.flatMap((operator, index) =>
        operator === OPS.paintImageXObject ? [argsArray[index][1]] : [],
      ),
      strokedCurveCount: strokedSegments.filter((segment) => segment === OPS.curveTo).length,
    });
  }
  await pdf.destroy();
  return pages;
}
