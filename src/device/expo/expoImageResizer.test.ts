import { ImageManipulator } from 'expo-image-manipulator';

import { expoImageResizer } from './expoImageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE = { uri: 'file:///cache/source.heic', width: 0, height: 0 };
const OUTPUT_URI = 'file:///cache/ImageManipulator/1.jpg';

/** The native objects that have not been released. */
const retainedObjects = new Set();
const decodeImage = jest.fn();
const saveImage = jest.fn();

function retainObject(members) {
  const object = { ...members, release: () => retainedObjects.delete(object) };
  retainedObjects.add(object);
  return object;
}

function createContext() {
  const decoding = decodeImage();
  let targetWidth;
  const context = retainObject({
    resize: ({ width }) => {
      targetWidth = width;
      return context;
    },
    renderAsync: async () => {
      const decoded = await decoding;
      const width = targetWidth ?? decoded.width;
      const size = { width, height: (decoded.height * width) / decoded.width };
      return retainObject({
        ...size,
        saveAsync: async (options) => ({ uri: await saveImage(options), ...size, base64: null }),
      });
    },
  });
  return context;
}

beforeEach(() => {
  jest.clearAllMocks();
  retainedObjects.clear();
  ImageManipulator.manipulate.mockImplementation(createContext);
  decodeImage.mockResolvedValue({ width: 4000, height: 3000 });
  saveImage.mockResolvedValue(OUTPUT_URI);
});

test.each([
  [4000, 3000, 600, 450],
  [3000, 4000, 600, 800],
  [600, 400, 600, 400],
  [320, 240, 320, 240],
])('turns a decoded %i × %i into %i × %i', async (decodedWidth, decodedHeight, width, height) => {
  decodeImage.mockResolvedValue({ width: decodedWidth, height: decodedHeight });

  const image = await expoImageResizer.resizeImage(SOURCE, 600);

  expect(image).toEqual({ uri: OUTPUT_URI, width, height });
});

test('saves a JPEG', async () => {
  await expoImageResizer.resizeImage(SOURCE, 600);

  expect(saveImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('decodes an image only after the previous one has been released', async () => {
  const retainedCounts = [];
  ImageManipulator.manipulate.mockImplementation(() => {
    retainedCounts.push(retainedObjects.size);
    return createContext();
  });

  await Promise.all([1, 2, 3].map(() => expoImageResizer.resizeImage(SOURCE, 600)));

  expect(retainedCounts).toEqual([0, 0, 0]);
});

describe.each([
  ['imageUnreadable', () => decodeImage.mockRejectedValue(new Error('Could not load the image'))],
  ['storageFull', () => saveImage.mockRejectedValue(new Error('write failed: ENOSPC'))],
])('%s', (code, arrangeFailure) => {
  test('rejects with that code', async () => {
    arrangeFailure();

    await expect(expoImageResizer.resizeImage(SOURCE, 600)).rejects.toHaveProperty('code', code);
  });

  test('releases every native object', async () => {
    arrangeFailure();

    await Promise.allSettled([expoImageResizer.resizeImage(SOURCE, 600)]);

    expect(retainedObjects.size).toBe(0);
  });
});
