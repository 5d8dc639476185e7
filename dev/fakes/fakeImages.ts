import type { ImageFile, ImagePicker, ImageResizer } from '../../src/device/images';
import { AppError } from '../../src/domain/errors';

import type { FakeFileSystem } from './fakeFileSystem';

export class FakeImagePicker implements ImagePicker {
  isCameraDenied = false;
  openCount = 0;
  /** The result that Android kept when it killed the app. */
  pendingPhotos: ImageFile[] = [];
  /** Stands for the user's choice. By default the user cancels. */
  selectPhotos: (maxCount: number) => Promise<ImageFile[]> = async () => [];

  async takePhoto(): Promise<ImageFile | null> {
    if (this.isCameraDenied) {
      throw new AppError('cameraPermissionDenied', 'Camera permission: granted=false');
    }
    const [photo] = await this.pickPhotos(1);
    return photo ?? null;
  }

  pickPhotos(maxCount: number): Promise<ImageFile[]> {
    this.openCount += 1;
    return this.selectPhotos(maxCount);
  }

  async getPendingPhotos(): Promise<ImageFile[]> {
    return this.pendingPhotos.splice(0);
  }
}

/** Scales the dimensions and keeps the bytes. An empty file stands for an unreadable image. */
export class FakeImageResizer implements ImageResizer {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async resizeImage(source: ImageFile, maxWidth: number): Promise<ImageFile> {
    const bytes = await this.fileSystem.readBytes(source.uri);
    if (bytes.length === 0)
      throw new AppError('imageUnreadable', `Decoding failed: uri=${source.uri}`);
    const width = Math.min(source.width, maxWidth);
    const height = Math.round((source.height * width) / source.width);
    return { uri: this.fileSystem.addCacheFile('jpg', bytes), width, height };
  }
}
