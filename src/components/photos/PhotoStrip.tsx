import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { MAX_PHOTOS_PER_ITEM, type Photo } from '../../domain/photo';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { t } from '../../i18n/translate';
import type { PhotoTarget } from '../../services/photos';
import { spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

import { PHOTO_TILE_STYLE, PhotoThumbnail } from './PhotoThumbnail';

/** Stays enabled at the limit, where a press explains the limit. */
function AddPhotoTile({
  photoCount,
  ...target
}: PhotoTarget & { photoCount: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { openPicker, isSaving } = useAddPhotos(target, photoCount);
  const isFull = photoCount >= MAX_PHOTOS_PER_ITEM;

  return (
    <Touchable
      aria-label={t('photos.add')}
      aria-busy={isSaving}
      onPress={openPicker}
      style={styles.addTile}
    >
      {isSaving ? (
        <ActivityIndicator aria-hidden color={colors.tones.primary.color} />
      ) : (
        <Icon name="camera-plus-outline" color={isFull ? 'neutral' : 'primary'} />
      )}
    </Touchable>
  );
}

interface PhotoStripProps extends PhotoTarget {
  /** The photos of this item. */
  photos: readonly Photo[];
  isReadOnly: boolean;
}

export function PhotoStrip({ photos, isReadOnly, ...target }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { inspectionId } = target;

  return (
    <View style={styles.strip}>
      {photos.map((photo, photoIndex) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          label={t('photos.label', { number: photoIndex + 1, total: photos.length })}
          onPress={() => navigation.navigate('PhotoViewer', { inspectionId, photoId: photo.id })}
        />
      ))}
      {!isReadOnly && (
        <>
          <AddPhotoTile {...target} photoCount={photos.length} />
          <Text variant="secondary" color="textSecondary" style={styles.counter}>
            {t('photos.position', { number: photos.length, total: MAX_PHOTOS_PER_ITEM })}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  addTile: {
    ...PHOTO_TILE_STYLE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  counter: { marginLeft: 'auto' },
}));
