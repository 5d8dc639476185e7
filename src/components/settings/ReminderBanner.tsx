import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useReminderStatus, useSyncReminders } from '../../hooks/useReminderStatus';
import { t } from '../../i18n/translate';
import { useDevice } from '../../providers/servicesContext';
import { Banner } from '../common/Banner';

/** Says why reminders will not arrive, with the action that fixes it. Renders nothing otherwise. */
export function ReminderBanner(): ReactElement | null {
  const { reminderScheduler, system } = useDevice();
  const status = useReminderStatus();
  const syncReminders = useSyncReminders();
  const openSettings = useAction(() => system.openSettings());
  const requestPermission = useAction(async () => {
    await reminderScheduler.requestPermission();
    syncReminders();
  });

  if (status && status.permission !== 'granted') {
    // iOS lists an app's notification switch in its settings only after the app has asked.
    const action =
      status.permission === 'askable'
        ? { label: t('settings.permissionBanner.allow'), onPress: requestPermission.run }
        : { label: t('common.openSettings'), onPress: openSettings.run };
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('settings.permissionBanner.title')}
        message={t('settings.permissionBanner.message')}
        action={action}
      />
    );
  }
  if (!status?.hasFailed) return null;
  return (
    <Banner
      tone="danger"
      icon="bell-alert-outline"
      title={t('settings.failureBanner.title')}
      message={t('settings.failureBanner.message')}
      action={{ label: t('common.retry'), onPress: syncReminders }}
    />
  );
}
