import { useNavigation } from '@react-navigation/native';

import { formatList } from '../i18n/format';
import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import { useServices } from '../providers/servicesContext';
import { deleteRecord } from '../services/deleteRecord';
import { listStoredFiles, type RecordScope } from '../storage/storedFiles';

import { useWrite } from './useWrite';

interface Deletion extends RecordScope {
  name: string;
  unitCount?: number;
  inspectionCount?: number;
}

function describeDeletion(
  counts: Record<'unit' | 'inspection' | 'photo' | 'attachment', number>,
): string {
  const parts = (['unit', 'inspection', 'photo', 'attachment'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`common.counts.${kind}`, { count: counts[kind] }));
  return parts.length === 0
    ? t('common.deletion.irreversible')
    : t('common.deletion.alsoRemoves', { list: formatList(parts) });
}

/** Returns a function that confirms with the counts, deletes the record and closes the screen. */
export function useDeleteRecord(): (deletion: Deletion) => Promise<void> {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { database } = useServices();
  const writeDeletion = useWrite(async (services, scope: RecordScope) => {
    await deleteRecord(services, scope);
    // Before the queries refresh, which would show this screen as not found.
    navigation.goBack();
  });

  return async function confirmAndDelete({ name, unitCount = 0, inspectionCount = 0, ...scope }) {
    const files = await database.read((db) => listStoredFiles(db, scope));
    const photoCount = files.filter((file) => file.directory === 'photos').length;
    const isConfirmed = await dialogs.confirm({
      title: t('common.deletion.title', { name }),
      message: describeDeletion({
        unit: unitCount,
        inspection: inspectionCount,
        photo: photoCount,
        attachment: files.length - photoCount,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await writeDeletion(scope);
    dialogs.showSuccess(t('common.deletion.done', { name }));
  };
}
