import type { ReactElement } from 'react';

import { useAddPhotos } from '../../hooks/useAddPhotos';
import { t } from '../../i18n/translate';
import type { PhotoTarget } from '../../services/photos';
import { Button } from '../common/Button';

/** The link on an item that has no photos. */
export function AddPhotoButton(target: PhotoTarget): ReactElement {
  const { openPicker, isSaving } = useAddPhotos(target, 0);
  return (
    <Button
      variant="link"
      icon="camera-plus-outline"
      label={t('photos.add')}
      isLoading={isSaving}
      onPress={openPicker}
    />
  );
}
