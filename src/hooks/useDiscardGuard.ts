import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../providers/dialogsContext';

/**
 * Asks before the screen closes with unsaved changes. Returns a function to call after a save, just
 * before navigating away, so that the question is not asked.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const canLeaveRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (canLeaveRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void dialogs.confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function allowLeaving() {
    canLeaveRef.current = true;
  };
}
