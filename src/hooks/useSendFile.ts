import type { SharedFile } from '../device/documents';
import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import { useDevice } from '../providers/servicesContext';

export type FileDestination = 'share' | 'directory';

/**
 * Returns a function that hands a file to the share sheet, or copies it to a directory. It resolves
 * to false when the user is known to have cancelled, which the share sheet never reports.
 */
export function useSendFile(): (
  file: SharedFile,
  destination: FileDestination,
) => Promise<boolean> {
  const { shareSheet, directoryExporter } = useDevice();
  const dialogs = useDialogs();

  return async function sendFile(file, destination) {
    if (destination === 'share' || !directoryExporter) {
      await shareSheet.shareFile(file);
      return true;
    }
    const isExported = await directoryExporter.exportFile(file);
    if (isExported) dialogs.showSuccess(t('backup.savedToDirectory'));
    return isExported;
  };
}
