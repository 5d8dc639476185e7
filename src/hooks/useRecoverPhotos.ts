import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import type { ImageFile } from '../device/images';
import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import { useDevice } from '../providers/servicesContext';
import { addAttachment } from '../services/attachments';
import { createPhotoAttachment } from '../services/pendingAttachments';
import { addPhotos, type PhotoTarget } from '../services/photos';
import { readPickerTarget } from '../storage/pickerTargetStore';

import { RECOVERED_ATTACHMENT_KEY } from './usePickAttachment';
import { useWrite } from './useWrite';

/**
 * Returns a function that stores the result of a picker behind which Android killed the app, and
 * reopens the screen that the user was on.
 */
export function useRecoverPhotos(): () => Promise<void> {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const device = useDevice();
  const queryClient = useQueryClient();
  const writePhotos = useWrite(addPhotos);
  const writeAttachment = useWrite(addAttachment);

  async function recoverItemPhotos(target: PhotoTarget, images: ImageFile[]): Promise<void> {
    await writePhotos({ ...target, images });
    navigation.navigate('InspectionEdit', { inspectionId: target.inspectionId });
    dialogs.showSuccess(t('photos.recovered', { count: images.length }));
  }

  async function recoverAttachment(inspectionId: string | null, image: ImageFile): Promise<void> {
    const attachment = await createPhotoAttachment(device, image);
    if (inspectionId === null) {
      queryClient.setQueryData(RECOVERED_ATTACHMENT_KEY, attachment);
      navigation.navigate('FileCertificate');
      await dialogs.showMessage({
        title: t('attachments.recovered.title'),
        message: t('attachments.recovered.message'),
      });
      return;
    }
    await writeAttachment({ inspectionId, attachment });
    navigation.navigate('InspectionDetail', { inspectionId });
    dialogs.showSuccess(t('attachments.added', { name: attachment.displayName }));
  }

  return async function recoverPhotos() {
    const images = await device.imagePicker.getPendingPhotos();
    const [firstImage] = images;
    if (!firstImage) return;

    const target = await readPickerTarget(device);
    if (target?.kind === 'item') await recoverItemPhotos(target, images);
    if (target?.kind === 'attachment') await recoverAttachment(target.inspectionId, firstImage);
  };
}
