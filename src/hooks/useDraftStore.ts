import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { InspectionRecord } from '../domain/records';
import { useServices } from '../providers/servicesContext';
import { type DraftState, DraftStore } from '../services/draftStore';
import type { RenewalNeighbors } from '../storage/renewalNeighbors';

import { useRefreshEditedRecord } from './useInspectionRecord';
import { useSyncReminders } from './useReminderStatus';

/** Creates the editor's store, which also saves when the screen or the app leaves the front. */
export function useDraftStore(record: InspectionRecord, neighbors: RenewalNeighbors): DraftStore {
  const services = useServices();
  const isFocused = useIsFocused();
  const refreshRecord = useRefreshEditedRecord();
  const syncReminders = useSyncReminders();
  const signedAt = record.inspection.signature?.signedAt;
  const limits = {
    predecessorDate: neighbors.predecessor?.inspectionDate ?? null,
    successorDate: neighbors.successorDate,
    region: record.property.region,
  };

  const [store] = useState(
    () =>
      new DraftStore(services, record, limits, async ({ hasExpiryChanged }) => {
        await refreshRecord(record.inspection.id);
        if (hasExpiryChanged) syncReminders();
      }),
  );

  const reload = useEffectEvent(() => store.reload(record, limits));
  useEffect(() => {
    if (isFocused) reload();
    else void store.save();
  }, [store, isFocused]);

  useEffect(() => store.setSignedAt(signedAt), [store, signedAt]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void store.save();
    });
    return () => subscription.remove();
  }, [store]);

  return store;
}

/** Renders the caller only when the result of `select` changes. It must not create objects. */
export function useDraftState<Value>(
  store: DraftStore,
  select: (state: DraftState) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
