import { useNavigation, useNavigationState, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { t } from '../i18n/translate';
import { useDialogs } from '../providers/dialogsContext';
import { useDevice } from '../providers/servicesContext';
import type { Backup } from '../services/backup/readBackup';
import { restoreBackup } from '../services/backup/restoreBackup';

import { type LongTask, useLongTask } from './useLongTask';
import { useSyncReminders } from './useReminderStatus';
import { useHasCompletedOnboarding } from './useSettings';
import { useWrite } from './useWrite';

interface Restore extends Pick<LongTask, 'progress' | 'cancel'> {
  restore: (backup: Backup) => Promise<void>;
}

/** Returns a function that closes every screen, since their records may be gone. */
function useResetNavigation(): () => void {
  const navigation = useNavigation();
  const [isRequested, setIsRequested] = useState(false);
  const routeName = useHasCompletedOnboarding() ? 'Tabs' : 'Onboarding';
  // On first launch, the navigator gains the tabs a render after onboarding is complete.
  const hasRoute = useNavigationState((state) => state.routeNames.includes(routeName));

  useEffect(() => {
    if (isRequested && hasRoute) navigation.reset({ index: 0, routes: [{ name: routeName }] });
  }, [isRequested, hasRoute, navigation, routeName]);

  return () => setIsRequested(true);
}

/** A restore on a new phone skips the onboarding step that asks for the permission. */
function useOfferReminders(): () => Promise<void> {
  const { reminderScheduler } = useDevice();
  const dialogs = useDialogs();
  const syncReminders = useSyncReminders();

  return async function offerReminders() {
    const isConfirmed = await dialogs.confirm({
      title: t('backup.restore.permissionTitle'),
      message: t('backup.restore.permissionMessage'),
      confirmLabel: t('backup.restore.permissionConfirm'),
      cancelLabel: t('backup.restore.permissionCancel'),
    });
    if (!isConfirmed) return;
    await reminderScheduler.requestPermission();
    syncReminders();
  };
}

/** While a restore runs, going back cancels it if it still can, and the screen stays. */
export function useRestoreBackup(): Restore {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { progress, run, cancel } = useLongTask();
  const writeRestore = useWrite(restoreBackup);
  const resetNavigation = useResetNavigation();
  const offerReminders = useOfferReminders();

  usePreventRemove(progress !== null, ({ data }) => {
    if (data.action.type === 'RESET') navigation.dispatch(data.action);
    else if (progress?.canCancel) cancel();
  });

  async function restore(backup: Backup): Promise<void> {
    const outcome = await run((control) => writeRestore({ backup, control }));
    if (!outcome) {
      dialogs.showNotice(t('backup.restore.cancelled'));
      return;
    }
    resetNavigation();
    if (outcome.areSettingsRestored) dialogs.showSuccess(t('backup.restore.done'));
    else dialogs.showNotice(t('backup.restore.doneWithoutSettings'));
    if (outcome.canOfferReminders) await offerReminders();
  }

  return { progress, cancel, restore };
}
