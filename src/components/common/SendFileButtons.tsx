import type { ReactElement } from 'react';

import type { SharedFile } from '../../device/documents';
import { useAction } from '../../hooks/useAction';
import { type FileDestination, useSendFile } from '../../hooks/useSendFile';
import { t } from '../../i18n/translate';
import { useDevice } from '../../providers/servicesContext';

import { Button } from './Button';

interface SendFileButtonsProps {
  file: SharedFile;
  /** Called once the share sheet has closed, or the file has been copied. */
  onSent?: () => Promise<void>;
}

/** A screen's footer: Share, and "Save to folder" where the platform needs it. */
export function SendFileButtons({ file, onSent }: SendFileButtonsProps): ReactElement {
  const { directoryExporter } = useDevice();
  const sendFile = useSendFile();

  async function sendTo(destination: FileDestination): Promise<void> {
    if (await sendFile(file, destination)) await onSent?.();
  }
  const share = useAction(() => sendTo('share'));
  const save = useAction(() => sendTo('directory'));

  return (
    <>
      <Button
        label={t('common.share')}
        icon="share-variant"
        isDisabled={save.isRunning}
        onPress={share.run}
      />
      {directoryExporter && (
        <Button
          label={t('backup.saveToDirectory')}
          icon="folder-download-outline"
          variant="tonal"
          isLoading={save.isRunning}
          onPress={save.run}
        />
      )}
    </>
  );
}
