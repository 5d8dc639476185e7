import { createTimestamp } from '../domain/dates';
import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';

import { useUpdateTracking } from './useUpdateTracking';

interface ArchiveActions {
  archive: () => Promise<void>;
  unarchive: () => Promise<void>;
}

/** "No longer needed", and its reversal. */
export function useArchiveActions(inspectionId: string): ArchiveActions {
  const dialogs = useDialogs();
  const updateTracking = useUpdateTracking(inspectionId);

  async function unarchive(): Promise<void> {
    await updateTracking({ archivedAt: null });
    dialogs.showSuccess(t('renewal.unarchive.done'));
  }

  async function archive(): Promise<void> {
    await updateTracking({ archivedAt: createTimestamp() });
    dialogs.showSuccess(t('renewal.archive.done'), {
      label: t('common.undo'),
      onPress: () => void unarchive().catch(dialogs.showError),
    });
  }

  return { archive, unarchive };
}
