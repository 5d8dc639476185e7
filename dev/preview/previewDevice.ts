import type { SharedFile } from '../../src/device/documents';
import type { ImageFile } from '../../src/device/images';
import { AppError } from '../../src/domain/errors';
import { FakeDevice } from '../fakes/fakeDevice';
import type { FakeFileSystem } from '../fakes/fakeFileSystem';

import { drawJpeg } from './canvas';
import { PreviewDocumentView, PreviewImageView } from './previewViews';

function openFileInput(accept: string, isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: isMultiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function readFileBytes(file: File): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

async function downloadFile(fileSystem: FakeFileSystem, file: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([await fileSystem.readBytes(file.uri)]));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

async function resizeImage(
  fileSystem: FakeFileSystem,
  source: ImageFile,
  maxWidth: number,
): Promise<ImageFile> {
  const blob = new Blob([await fileSystem.readBytes(source.uri)]);
  const bitmap = await createImageBitmap(blob).catch((cause: unknown) => {
    throw new AppError('imageUnreadable', `Decoding failed: uri=${source.uri}`, { cause });
  });
  const width = Math.min(bitmap.width, maxWidth);
  const height = Math.round((bitmap.height * width) / bitmap.width);
  const bytes = await drawJpeg(width, height, (context) =>
    context.drawImage(bitmap, 0, 0, width, height),
  );
  return { uri: fileSystem.addCacheFile('jpg', bytes), width, height };
}

/** `setTimeout` would add 4 ms to each of a chain of calls. */
function waitForNextTask(): Promise<unknown> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** A fake device whose pickers open a file input and whose share sheet downloads. */
export function createPreviewDevice(): FakeDevice {
  const device = new FakeDevice();
  const { fileSystem } = device;

  // Like expo-sqlite, a statement never completes within the task that started it.
  device.openSqlConnection = () =>
    Promise.resolve({
      async executeSql(sql, params) {
        await waitForNextTask();
        return device.sqlConnection.executeSql(sql, params);
      },
    });
  device.imagePicker.selectPhotos = async (maxCount) => {
    const files = await openFileInput('image/*', maxCount > 1);
    // The resizer below reads the dimensions from the image itself.
    return Promise.all(
      files.map(async (file) => ({
        uri: fileSystem.addCacheFile('jpg', await readFileBytes(file)),
        width: 0,
        height: 0,
      })),
    );
  };
  device.documentPicker.selectDocument = async (mimeTypes) => {
    const [file] = await openFileInput(mimeTypes.join(), false);
    return file ? { name: file.name, bytes: await readFileBytes(file) } : null;
  };
  device.shareSheet.receiveFile = (file) => downloadFile(fileSystem, file);
  device.imageResizer = {
    resizeImage: (source, maxWidth) => resizeImage(fileSystem, source, maxWidth),
  };
  device.ImageView = PreviewImageView;
  device.fileViewer = { kind: 'inline', DocumentView: PreviewDocumentView };
  device.system.regionCode = new Intl.Locale(navigator.language).region ?? null;
  return device;
}
