import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { Photo } from '../../domain/photo';
import { t } from '../../i18n/translate';
import { readableColumn, spacing } from '../../theme/metrics';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';

import { PhotoImage } from './PhotoImage';
import { PhotoThumbnail } from './PhotoThumbnail';

const MAX_ZOOM_SCALE = 4;

function MissingPhoto(): ReactElement {
  return (
    <EmptyState
      icon="image-off-outline"
      tone="neutral"
      title={t('photos.missing.title')}
      message={t('photos.missing.message')}
    />
  );
}

interface PhotoGalleryProps {
  /** Must not change while mounted. */
  photos: Photo[];
  caption: string;
  activeIndex: number;
  onIndexChange: (photoIndex: number) => void;
}

/** Photos to swipe and zoom, above thumbnails that select one without a gesture. */
export function PhotoGallery({
  photos,
  caption,
  activeIndex,
  onIndexChange,
}: PhotoGalleryProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [frameSize, setFrameSize] = useState({ width, height });
  const galleryRef = useRef<GalleryRefType>(null);

  function renderPhoto(photo: Photo): ReactElement {
    return (
      <View style={fitContainer(photo.width / photo.height, frameSize)}>
        <PhotoImage photo={photo} contentFit="contain" placeholder={<MissingPhoto />} />
      </View>
    );
  }

  function selectPhoto(photoIndex: number): void {
    galleryRef.current?.setIndex(photoIndex);
    onIndexChange(photoIndex);
  }

  return (
    <>
      <View style={styles.frame} onLayout={(event) => setFrameSize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          initialIndex={activeIndex}
          gap={spacing.lg}
          maxScale={MAX_ZOOM_SCALE}
          onIndexChange={onIndexChange}
        />
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Text numberOfLines={3} style={styles.caption}>
          {caption}
        </Text>
        {photos.length > 1 && (
          <View role="radiogroup" aria-label={caption} style={styles.thumbnails}>
            {photos.map((photo, photoIndex) => (
              <PhotoThumbnail
                key={photo.id}
                photo={photo}
                label={t('photos.label', { number: photoIndex + 1, total: photos.length })}
                isSelected={photoIndex === activeIndex}
                onPress={() => selectPhoto(photoIndex)}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  footer: { ...readableColumn, gap: spacing.md, padding: spacing.lg },
  caption: { textAlign: 'center' },
  thumbnails: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
});
