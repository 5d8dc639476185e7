import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import { updateInspection } from '../storage/inspectionRepository';

import { useWrite } from './useWrite';

/** Returns a function that turns a complete inspection back into a draft. It does not navigate. */
export function useReopenInspection(): (inspectionId: string) => Promise<void> {
  const dialogs = useDialogs();
  const writeDraftState = useWrite(({ database }, inspectionId: string) =>
    database.write((db) => updateInspection(db, inspectionId, { state: 'draft' })),
  );
  return async function reopenInspection(inspectionId) {
    await writeDraftState(inspectionId);
    dialogs.showSuccess(t('editor.reopened'));
  };
}
