// What the user picks in the camera, the photo library and the file picker.
import type { FakeDevice } from '../dev/fakes/fakeDevice';

export const PDF_BYTES = new TextEncoder().encode('%PDF-1.7 certificate');
export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 4);
export const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** The fake resizer cannot decode an empty file. */
export const UNREADABLE_IMAGE_BYTES = new Uint8Array();

/** A 12-megapixel image in the cache directory. */
export function createCameraImage(device: FakeDevice, bytes = JPEG_BYTES) {
  return { uri: device.fileSystem.addCacheFile('jpg', bytes), width: 4000, height: 3000 };
}

export function selectImages(device: FakeDevice, imageCount: number, bytes = JPEG_BYTES) {
  device.imagePicker.selectPhotos = async () =>
    Array.from({ length: imageCount }, () => createCameraImage(device, bytes));
}

export function selectDocument(device: FakeDevice, name: string, bytes = PDF_BYTES) {
  device.documentPicker.selectDocument = async () => ({ name, bytes });
}
