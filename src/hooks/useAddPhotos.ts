import { useState } from 'react';

import { assertPhotoLimit, MAX_PHOTOS_PER_ITEM } from '../domain/photo';
import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import { useDevice } from '../providers/servicesContext';
import { deleteCacheFiles } from '../services/cacheFiles';
import { addPhotos, type PhotoSource, type PhotoTarget, pickImages } from '../services/photos';

import { useAction } from './useAction';
import { useEditorWrite } from './useWrite';

interface PhotoInput {
  openPicker: () => void;
  /** True while the picked images are resized and stored. */
  isSaving: boolean;
}

/** Asks for a source, opens its picker and stores the result. `photoCount` is the item's so far. */
export function useAddPhotos(target: PhotoTarget, photoCount: number): PhotoInput {
  const dialogs = useDialogs();
  const device = useDevice();
  const writePhotos = useEditorWrite(addPhotos);
  const [isSaving, setIsSaving] = useState(false);

  const add = useAction(async () => {
    assertPhotoLimit(photoCount + 1);
    const maxCount = MAX_PHOTOS_PER_ITEM - photoCount;
    const source = await dialogs.choose<PhotoSource>({
      title: t('photos.add'),
      choices: [
        { value: 'camera', icon: 'camera-outline', label: t('photos.source.camera') },
        {
          value: 'library',
          icon: 'image-multiple-outline',
          label: t('photos.source.library'),
          description: t('photos.source.libraryHint', { count: maxCount }),
        },
      ],
    });
    if (source === null) return;

    const images = await pickImages(device, target, source, maxCount);
    if (images.length === 0) return;

    // Some Android pickers ignore `maxCount`. The photos that fit are kept, and the rest refused.
    await deleteCacheFiles(device, images.slice(maxCount));
    setIsSaving(true);
    await writePhotos({ ...target, images: images.slice(0, maxCount) }).finally(() =>
      setIsSaving(false),
    );
    assertPhotoLimit(photoCount + images.length);
    device.system.playHaptic('success');
  });

  return { openPicker: add.run, isSaving };
}
