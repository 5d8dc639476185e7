import type { ReactElement } from 'react';

import type { Photo } from '../../domain/photo';
import { radius } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

import { PhotoImage } from './PhotoImage';

export const PHOTO_TILE_STYLE = {
  width: 52,
  height: 52,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.button,
  overflow: 'hidden',
} as const;

interface PhotoThumbnailProps {
  photo: Photo;
  label: string;
  onPress: () => void;
  /** When given, the thumbnail is a radio button. */
  isSelected?: boolean;
}

export function PhotoThumbnail({
  photo,
  label,
  onPress,
  isSelected,
}: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.thumbnail,
        isSelected && styles.selected,
        isSelected === false && styles.unselected,
      ]}
    >
      <PhotoImage
        photo={photo}
        contentFit="cover"
        placeholder={<Icon name="image-off-outline" />}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { ...PHOTO_TILE_STYLE, backgroundColor: colors.tones.neutral.tint },
  selected: { borderWidth: 2, borderColor: colors.text },
  unselected: { opacity: 0.55 },
}));
