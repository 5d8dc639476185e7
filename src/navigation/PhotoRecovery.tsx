import { useEffect, useEffectEvent } from 'react';

import { useRecoverPhotos } from '../hooks/useRecoverPhotos';
import { useDialogs } from '../providers/dialogsContext';

/** Recovers a pending picker result once. Mount it when navigation is ready. */
export function PhotoRecovery(): null {
  const dialogs = useDialogs();
  const recoverPhotos = useRecoverPhotos();
  const startRecovery = useEffectEvent(() => {
    recoverPhotos().catch(dialogs.showError);
  });

  useEffect(() => {
    startRecovery();
  }, []);

  return null;
}
