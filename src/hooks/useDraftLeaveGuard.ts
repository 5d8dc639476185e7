import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import type { DraftStore } from '../services/draftStore';

import { useDraftState } from './useDraftStore';

/**
 * Saves before the editor closes, and asks if anything would still be lost. Returns a function
 * that turns the guard off.
 */
export function useDraftLeaveGuard(store: DraftStore, hasUnsavedStrokes: boolean): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  // A `writing` change is stored without the screen. Guarding it would render the stack twice.
  const hasUnsavedInput = useDraftState(
    store,
    ({ status }) => status !== 'saved' && status !== 'writing',
  );
  const canLeaveRef = useRef(false);
  const isLeavingRef = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    const status = await store.save();
    const isContentLost = status === 'invalid' || status === 'failed';
    if (!isContentLost && !hasUnsavedStrokes) return true;
    return dialogs.confirmDiscard(t(`editor.discard.${isContentLost ? status : 'signature'}`));
  }

  async function leaveScreen(action: NavigationAction): Promise<void> {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    if (canLeaveRef.current || (await confirmLeaving())) navigation.dispatch(action);
    isLeavingRef.current = false;
  }

  usePreventRemove(
    hasUnsavedInput || hasUnsavedStrokes,
    ({ data }) => void leaveScreen(data.action),
  );

  return function allowLeaving() {
    canLeaveRef.current = true;
  };
}
