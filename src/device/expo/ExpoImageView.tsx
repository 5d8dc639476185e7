import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { ImageViewProps } from '../images';

export function ExpoImageView({ uri, contentFit, style, onError }: ImageViewProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      // Without a key, a recycled view shows its previous image until this one has loaded.
      recyclingKey={uri}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      contentFit={contentFit}
      style={style}
      onError={onError}
      accessibilityIgnoresInvertColors
    />
  );
}
