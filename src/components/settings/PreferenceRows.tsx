import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { STANDARD_TYPES } from '../../domain/inspectionType';
import { REGIONS } from '../../domain/region';
import { APPEARANCES } from '../../domain/settings';
import { useAction } from '../../hooks/useAction';
import { useLandlord } from '../../hooks/useLandlord';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useStoredTemplates } from '../../hooks/useTemplates';
import { joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { useDevice } from '../../providers/servicesContext';
import { Row, SwitchRow } from '../common/Row';

export function RegionRow(): ReactElement {
  const dialogs = useDialogs();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const choose = useAction(async () => {
    const region = await dialogs.choose({
      title: t('settings.regionSheetTitle'),
      choices: REGIONS.map((value) => ({ value, label: t(`labels.region.${value}`) })),
      selectedValue: settings.region,
    });
    if (region) await updateSettings({ region });
  });
  return (
    <Row
      icon="earth"
      title={t('settings.region')}
      subtitle={t(`labels.region.${settings.region}`)}
      onPress={choose.run}
    />
  );
}

export function RemindersRow(): ReactElement {
  const { reminderScheduler } = useDevice();
  const { region, remindersEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const toggle = useAction(async (isEnabled: boolean) => {
    if (isEnabled) await reminderScheduler.requestPermission();
    await updateSettings({ remindersEnabled: isEnabled });
  });
  return (
    <SwitchRow
      icon="bell-outline"
      title={t('settings.reminders')}
      subtitle={t('settings.remindersSchedule', { context: region })}
      value={remindersEnabled}
      onChange={toggle.run}
    />
  );
}

export function TemplatesRow(): ReactElement {
  const navigation = useNavigation();
  const editedCount = useStoredTemplates().data?.filter(({ isBuiltIn }) => !isBuiltIn).length ?? 0;
  return (
    <Row
      icon="format-list-checks"
      title={t('settings.templates')}
      subtitle={joinParts([
        t('settings.templateCount', { count: REGIONS.length * STANDARD_TYPES.length }),
        editedCount > 0 ? t('settings.editedTemplateCount', { count: editedCount }) : null,
      ])}
      onPress={() => navigation.navigate('Templates')}
    />
  );
}

export function LandlordRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon="card-account-details-outline"
      title={t('settings.landlord.title')}
      subtitle={useLandlord().data?.name ?? t('settings.landlord.rowHint')}
      onPress={() => navigation.navigate('LandlordForm')}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const dialogs = useDialogs();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const choose = useAction(async () => {
    const appearance = await dialogs.choose({
      title: t('settings.appearance'),
      choices: APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) })),
      selectedValue: settings.appearance,
    });
    if (appearance) await updateSettings({ appearance });
  });
  return (
    <Row
      icon="theme-light-dark"
      title={t('settings.appearance')}
      subtitle={t(`settings.appearances.${settings.appearance}`)}
      onPress={choose.run}
    />
  );
}
