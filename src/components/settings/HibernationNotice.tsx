import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n/translate';
import { useDevice } from '../../providers/servicesContext';
import { Banner } from '../common/Banner';

/** Android 12 and later hibernates an app that is unused for a few months, and drops its alarms. */
export function HibernationNotice(): ReactElement | null {
  const { system } = useDevice();
  const openSettings = useAction(() => system.openSettings());
  if (Platform.OS !== 'android') return null;
  return (
    <Banner
      tone="primary"
      icon="sleep"
      title={t('settings.hibernation.title')}
      message={t('settings.hibernation.message')}
      action={{ label: t('common.openSettings'), onPress: openSettings.run }}
    />
  );
}
