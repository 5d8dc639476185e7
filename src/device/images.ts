import type { ImageStyle, StyleProp } from 'react-native';

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ImagePicker {
  /** Returns null on cancel. Rejects with `cameraPermissionDenied`. */
  takePhoto(): Promise<ImageFile | null>;
  /** Returns an empty array on cancel. `maxCount` is at least 1; a picker may exceed it. */
  pickPhotos(maxCount: number): Promise<ImageFile[]>;
  /** Returns, once, the result of a picker behind which Android killed the app. */
  getPendingPhotos(): Promise<ImageFile[]>;
}

export interface ImageResizer {
  /**
   * Writes a JPEG of at most `maxWidth` pixels, without metadata, to the cache directory.
   * Rejects with `imageUnreadable`.
   */
  resizeImage(source: ImageFile, maxWidth: number): Promise<ImageFile>;
}

export interface ImageViewProps {
  uri: string;
  contentFit: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
  /** Called when the file is missing or cannot be decoded. */
  onError: () => void;
}
