import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageViewProps } from '../../device/images';
import type { Photo } from '../../domain/photo';
import { useDevice } from '../../providers/servicesContext';
import { getStoredFileUri } from '../../storage/storedFiles';

interface PhotoImageProps {
  photo: Photo;
  contentFit: ImageViewProps['contentFit'];
  /** Shown when the file is missing or cannot be decoded. */
  placeholder: ReactElement;
}

/** Fills its parent, which describes the photo to screen readers. */
export function PhotoImage({ photo, contentFit, placeholder }: PhotoImageProps): ReactElement {
  const { fileSystem, ImageView } = useDevice();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = getStoredFileUri(fileSystem, { directory: 'photos', fileName: photo.fileName });

  if (failedUri === uri) return placeholder;
  return (
    <View aria-hidden style={styles.image}>
      <ImageView
        uri={uri}
        contentFit={contentFit}
        style={styles.image}
        onError={() => setFailedUri(uri)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
