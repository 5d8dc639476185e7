import { useNavigation } from '@react-navigation/native';

import { countItems } from '../domain/checklistItem';
import type { InspectionEntry } from '../domain/portfolio';
import { findPendingDraft } from '../domain/renewalChain';
import { useServices } from '../providers/servicesContext';
import { startRenewal } from '../services/startInspection';
import { readChain } from '../storage/inspectionRepository';

import { useWrite } from './useWrite';

/**
 * Returns a function that opens the inspection's renewal: the draft already begun, or else a new
 * draft, or for a record without items the certificate form.
 */
export function useRenewInspection(): (inspection: InspectionEntry) => Promise<void> {
  const navigation = useNavigation();
  const { database } = useServices();
  const writeRenewal = useWrite(startRenewal);

  return async function renewInspection({ id, resultCounts }) {
    const pendingDraft = findPendingDraft(await database.read((db) => readChain(db, id)));
    if (!pendingDraft && countItems(resultCounts) === 0) {
      navigation.navigate('FileCertificate', { renewedInspectionId: id });
      return;
    }
    const inspectionId = pendingDraft?.id ?? (await writeRenewal(id));
    navigation.navigate('InspectionEdit', { inspectionId });
  };
}
