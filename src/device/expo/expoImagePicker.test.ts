import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { buildNativeError, mockFullDiskOnce } from '../../../test/nativeModules';

import { expoImagePicker } from './expoImagePicker';

jest.mock('expo-image-picker');

const PHOTO = { uri: 'file:///cache/ImagePicker/1.heic', width: 4032, height: 3024 };
const PICKED = { canceled: false, assets: [{ ...PHOTO, type: 'image' }] };
const CANCELLED = { canceled: true, assets: null };

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('camera', () => {
  test.each([
    ['the photo', PICKED, PHOTO],
    ['null on cancel', CANCELLED, null],
  ])('returns %s', async (_description, result, expected) => {
    launchCameraAsync.mockResolvedValue(result);

    expect(await expoImagePicker.takePhoto()).toEqual(expected);
  });

  test('stays closed when permission is refused', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(expoImagePicker.takePhoto()).rejects.toHaveProperty(
      'code',
      'cameraPermissionDenied',
    );
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('android 9: reports refused storage permission as cameraPermissionDenied', async () => {
    launchCameraAsync.mockRejectedValue(buildNativeError('ERR_USER_REJECTED_PERMISSIONS'));

    await expect(expoImagePicker.takePhoto()).rejects.toHaveProperty(
      'code',
      'cameraPermissionDenied',
    );
  });

  test('reports a failed write on a full disk as storageFull', async () => {
    launchCameraAsync.mockRejectedValue(buildNativeError('ERR_FAILED_TO_WRITE_IMAGE'));
    mockFullDiskOnce();

    await expect(expoImagePicker.takePhoto()).rejects.toHaveProperty('code', 'storageFull');
  });
});

describe('library', () => {
  test.each([
    ['the photos', PICKED, [PHOTO]],
    ['no photos on cancel', CANCELLED, []],
  ])('returns %s', async (_description, result, expected) => {
    launchImageLibraryAsync.mockResolvedValue(result);

    expect(await expoImagePicker.pickPhotos(5)).toEqual(expected);
  });

  test.each([
    [1, false],
    [3, true],
  ])('limits the selection to %i', async (selectionLimit, allowsMultipleSelection) => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    await expoImagePicker.pickPhotos(selectionLimit);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: 'images', selectionLimit, allowsMultipleSelection }),
    );
  });

  test('reports a photo that cannot be loaded as imageUnreadable', async () => {
    launchImageLibraryAsync.mockRejectedValue(buildNativeError('ERR_FAILED_TO_READ_IMAGE'));

    await expect(expoImagePicker.pickPhotos(5)).rejects.toHaveProperty('code', 'imageUnreadable');
  });
});

describe('pending result', () => {
  test.each([
    ['android: returns the photo that outlived the app', PICKED, [PHOTO]],
    ['ios: returns no photos', null, []],
  ])('%s', async (_description, result, expected) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await expoImagePicker.getPendingPhotos()).toEqual(expected);
  });

  test('reports an error result as imageUnreadable', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_PICK_MEDIA', message: '' });

    await expect(expoImagePicker.getPendingPhotos()).rejects.toHaveProperty(
      'code',
      'imageUnreadable',
    );
  });
});
