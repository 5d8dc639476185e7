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

export interface PrintRequest {
  page: Html;
  region: Region;
  fileName: string;
}

/** Prints a PDF on the region's paper size, and returns its URI. The caller moves or deletes it. */
export function printToCache(
  device: Device,
  { page, region }: Omit<PrintRequest, 'fileName'>,
): Promise<string> {
  return device.pdfPrinter.printToFile({
    html: page.toString(),
    ...PAGE_SIZES[region],
    pageMargin: PAGE_MARGIN,
  });
}

/** Prints a PDF to be shared. The file lasts until the next launch. */
export async function printDocument(device: Device, request: PrintRequest): Promise<SharedFile> {
  const file = await reserveExportFile(device, request.fileName, 'application/pdf');
  await device.fileSystem.moveFile(await printToCache(device, request), file.uri);
  return file;
}
