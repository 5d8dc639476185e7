import type { BackupIdentity } from '../domain/backup/backupFileName';
import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';

import { useSettings, useUpdateSettings } from './useSettings';

/**
 * Returns a function that asks whether a backup was saved off the phone, which the share sheet does
 * not report, and resolves to the answer. Only Yes, for a full backup, sets `lastFullBackupAt`.
 */
export function useConfirmBackupSaved(): (backup: BackupIdentity) => Promise<boolean> {
  const dialogs = useDialogs();
  const { lastFullBackupAt } = useSettings();
  const updateSettings = useUpdateSettings();

  return async function confirmBackupSaved({ kind, createdAt }) {
    const isSaved = await dialogs.confirm({
      title: t('backup.savedQuestion.title'),
      message: t('backup.savedQuestion.message'),
      confirmLabel: t('backup.savedQuestion.confirm'),
      cancelLabel: t('backup.savedQuestion.cancel'),
    });
    const isNewest = lastFullBackupAt === null || createdAt > lastFullBackupAt;
    if (isSaved && kind === 'full' && isNewest) {
      await updateSettings({ lastFullBackupAt: createdAt });
    }
    return isSaved;
  };
}
