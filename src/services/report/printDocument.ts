import type { Device } from '../../device/device';
import type { SharedFile } from '../../device/documents';
import type { Region } from '../../domain/region';
import { reserveExportFile } from '../temporaryFiles';

import type { Html } from './html';

// In points: A4 and US Letter.
const PAGE_SIZES = {
  UK: { pageWidth: 595, pageHeight: 842 },
  US: { pageWidth: 612, pageHeight: 792 },
};
const PAGE_MARGIN = 40;

interface PrintRequest {
  page: Html;
  region: Region;
  fileName: string;
}

/** Prints a PDF on the region's paper size. The file lasts until the next launch. */
export async function printDocument(
  device: Device,
  { page, region, fileName }: PrintRequest,
): Promise<SharedFile> {
  const file = await reserveExportFile(device, fileName, 'application/pdf');
  const printedUri = await device.pdfPrinter.printToFile({
    html: page.toString(),
    ...PAGE_SIZES[region],
    pageMargin: PAGE_MARGIN,
  });
  await device.fileSystem.moveFile(printedUri, file.uri);
  return file;
}
