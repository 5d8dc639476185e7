import type { Device } from '../../device/device';
import type { SharedFile } from '../../device/documents';
import { reserveExportFile, verifyFileSize } from '../temporaryFiles';

export async function writeTextExport(
  device: Device,
  name: string,
  mimeType: string,
  text: string,
): Promise<SharedFile> {
  const file = await reserveExportFile(device, name, mimeType);
  await device.fileSystem.writeText(file.uri, text);
  await verifyFileSize(device, file.uri, new TextEncoder().encode(text).length);
  return file;
}
