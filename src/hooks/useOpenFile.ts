import { useNavigation } from '@react-navigation/native';

import type { SharedFile } from '../device/documents';
import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import { useDevice } from '../providers/servicesContext';

/** Returns a function that shows a file: in the app on iOS, and in another app on Android. */
export function useOpenFile(): (file: SharedFile) => Promise<void> {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { fileViewer, shareSheet } = useDevice();

  return async function openFile(file) {
    if (fileViewer.kind === 'inline') {
      navigation.navigate('DocumentViewer', { file });
      return;
    }
    if (await fileViewer.openFile(file)) return;
    dialogs.showNotice(t('attachments.viewer.noApp'));
    await shareSheet.shareFile(file);
  };
}
