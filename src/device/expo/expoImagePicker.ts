import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from '../../domain/errors';
import type { ImageFile, ImagePicker } from '../images';

import { classifyWriteError, hasErrorCode } from './nativeErrors';

function toImageFiles(result: ImagePickerResult): ImageFile[] {
  if (result.canceled) return [];
  return result.assets.map(({ uri, width, height }) => ({ uri, width, height }));
}

async function takePhoto(): Promise<ImageFile | null> {
  // The iOS camera rejects without prompting.
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError('cameraPermissionDenied', 'Camera permission: granted=false');

  try {
    return toImageFiles(await launchCameraAsync({ mediaTypes: 'images' }))[0] ?? null;
  } catch (error) {
    // Android 9 and earlier ask for storage permission as well.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) {
      throw new AppError('cameraPermissionDenied', 'Storage permission: granted=false');
    }
    throw classifyWriteError(error);
  }
}

// The system's picker needs no permission.
async function pickPhotos(maxCount: number): Promise<ImageFile[]> {
  try {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return toImageFiles(result);
  } catch (cause) {
    const message = `Photo picker failed: maxCount=${maxCount}`;
    throw classifyWriteError(cause, new AppError('imageUnreadable', message, { cause }));
  }
}

async function getPendingPhotos(): Promise<ImageFile[]> {
  const result = await getPendingResultAsync();
  if (!result) return [];
  if ('code' in result) {
    throw new AppError('imageUnreadable', `Pending picker result failed: code=${result.code}`);
  }
  return toImageFiles(result);
}

export const expoImagePicker: ImagePicker = { takePhoto, pickPhotos, getPendingPhotos };
