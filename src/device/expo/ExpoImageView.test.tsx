import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { ExpoImageView } from './ExpoImageView';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

const URI = 'file:///documents/photos/1.jpg';

function renderImage(onError = jest.fn()) {
  render(<ExpoImageView uri={URI} contentFit="cover" style={null} onError={onError} />);
  return screen.UNSAFE_getByType(Image);
}

test('resets a recycled view when the file changes', () => {
  expect(renderImage().props).toMatchObject({ source: { uri: URI }, recyclingKey: URI });
});

test('keeps no copy of the photo on disk', () => {
  expect(renderImage().props.cachePolicy).toBe('memory');
});

test('reports a file that cannot be shown', () => {
  const onError = jest.fn();

  fireEvent(renderImage(onError), 'error');

  expect(onError).toHaveBeenCalledTimes(1);
});
