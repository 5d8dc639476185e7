import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useConfirmBackupSaved } from '../../hooks/useConfirmBackupSaved';
import { useDeleteKeptBackup } from '../../hooks/useKeptBackups';
import { type FileDestination, useSendFile } from '../../hooks/useSendFile';
import { useSettings } from '../../hooks/useSettings';
import { formatDate, formatFileSize, joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { type Choice, useDialogs } from '../../providers/dialogsContext';
import { useDevice } from '../../providers/servicesContext';
import type { KeptBackup } from '../../services/backup/keptBackups';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

import { BACKUP_ICONS } from './backupIcons';

type BackupAction = 'restore' | FileDestination | 'delete';

function listChoices(canSaveToDirectory: boolean): Choice<BackupAction>[] {
  const choices: Choice<BackupAction>[] = [
    { value: 'restore', label: t('backup.kept.restore'), icon: 'backup-restore' },
    { value: 'share', label: t('common.share'), icon: 'share-variant' },
    { value: 'directory', label: t('backup.saveToDirectory'), icon: 'folder-download-outline' },
    { value: 'delete', label: t('common.delete'), icon: 'trash-can-outline', isDestructive: true },
  ];
  return choices.filter(({ value }) => value !== 'directory' || canSaveToDirectory);
}

export function KeptBackupRow({ backup }: { backup: KeptBackup }): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { directoryExporter } = useDevice();
  const sendFile = useSendFile();
  const confirmBackupSaved = useConfirmBackupSaved();
  const deleteKeptBackup = useDeleteKeptBackup();
  const title = t(`backup.kinds.${backup.kind}`);
  const date = formatDate(backup.createdAt, useSettings().region, 'withTime');

  async function sendBackup(destination: FileDestination): Promise<void> {
    const isSaved =
      (await sendFile(backup.file, destination)) && (await confirmBackupSaved(backup));
    if (isSaved) dialogs.showSuccess(t('backup.savedQuestion.done'));
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('backup.kept.deleteTitle'),
      message: t('backup.kept.deleteMessage', { date }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteKeptBackup(backup);
    dialogs.showSuccess(t('backup.kept.deleted'));
  }

  const openActions = useAction(async () => {
    const action = await dialogs.choose({
      title: joinParts([title, date]),
      choices: listChoices(directoryExporter !== null),
    });
    if (action === 'restore') navigation.navigate('Restore', { file: backup.file });
    else if (action === 'delete') await confirmAndDelete();
    else if (action !== null) await sendBackup(action);
  });

  return (
    <Row
      icon={BACKUP_ICONS[backup.kind]}
      tone="neutral"
      title={title}
      subtitle={joinParts([date, formatFileSize(backup.byteCount)])}
      trailing={<Icon name="dots-vertical" />}
      onPress={openActions.run}
    />
  );
}
