import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { PhotoViewerHeader } from '../../components/photos/PhotoViewerHeader';
import type { Photo } from '../../domain/photo';
import type { InspectionRecord } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useInspectionRecord } from '../../hooks/useInspectionRecord';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../providers/dialogsContext';
import { ThemeProvider } from '../../providers/ThemeProvider';
import { deletePhoto } from '../../services/photos';

interface ItemPhotoViewerProps {
  record: InspectionRecord;
  initialPhoto: Photo;
}

/** Shows the photos of the item that `initialPhoto` belongs to. */
function ItemPhotoViewer({ record, initialPhoto }: ItemPhotoViewerProps): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const writeDeletion = useWrite(deletePhoto);
  const { inspection, items } = record;
  const item = items.find(({ id }) => id === initialPhoto.itemId);
  const photos = record.photos.filter(({ itemId }) => itemId === initialPhoto.itemId);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhoto.id),
  );
  const activeIndex = Math.min(selectedIndex, photos.length - 1);
  const activePhoto = photos[activeIndex];

  const remove = useAction(async (photo: Photo) => {
    const isConfirmed = await dialogs.confirm({
      title: t('photos.deletion.title'),
      message: t('common.deletion.irreversible'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeDeletion({ inspectionId: inspection.id, photo });
    if (photos.length === 1) navigation.goBack();
    dialogs.showSuccess(t('photos.deletion.done'));
  });

  // There is no photo while the screen closes, after the last one was deleted.
  const header = activePhoto && (
    <PhotoViewerHeader
      title={t('photos.position', { number: activeIndex + 1, total: photos.length })}
      onDelete={inspection.state === 'draft' ? () => remove.run(activePhoto) : null}
    />
  );
  return (
    <ThemeProvider appearance="dark">
      <Screen header={header}>
        {activePhoto && (
          <PhotoGallery
            key={photos.length}
            photos={photos}
            caption={item?.text ?? ''}
            activeIndex={activeIndex}
            onIndexChange={setSelectedIndex}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}

export function PhotoViewerScreen({
  route,
  navigation,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { inspectionId, photoId } = route.params;
  const query = useInspectionRecord(inspectionId);

  // From iOS 26 the back swipe covers the whole screen, and would take the gallery's swipes.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  // Kept in state, so that the viewer stays open when this photo is deleted.
  const [initialPhoto, setInitialPhoto] = useState<Photo>();
  const storedPhoto = query.data?.photos.find(({ id }) => id === photoId);
  if (storedPhoto && !initialPhoto) setInitialPhoto(storedPhoto);

  if (!query.data || !initialPhoto) {
    return <FallbackScreen title={t('photos.viewerTitle')} query={query} />;
  }
  return <ItemPhotoViewer record={query.data} initialPhoto={initialPhoto} />;
}
