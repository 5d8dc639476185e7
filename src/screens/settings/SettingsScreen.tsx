import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupRows } from '../../components/backup/BackupRows';
import { KeptBackups } from '../../components/backup/KeptBackups';
import { RowCard } from '../../components/common/Card';
import { TabHeader } from '../../components/common/Header';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { ExportRows } from '../../components/settings/ExportRows';
import { HibernationNotice } from '../../components/settings/HibernationNotice';
import {
  AppearanceRow,
  LandlordRow,
  RegionRow,
  RemindersRow,
  TemplatesRow,
} from '../../components/settings/PreferenceRows';
import { ReminderBanner } from '../../components/settings/ReminderBanner';
import { useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n/translate';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { remindersEnabled } = useSettings();

  return (
    <Screen header={<TabHeader overline={t('common.appName')} title={t('common.tabs.settings')} />}>
      <ScrollContent>
        {remindersEnabled && <ReminderBanner />}
        <RowCard>
          <RegionRow />
          <RemindersRow />
          <TemplatesRow />
          <LandlordRow />
        </RowCard>
        <Section title={t('settings.yourData')}>
          <BackupRows />
          <ExportRows />
        </Section>
        <KeptBackups />
        <Section title={t('settings.app')}>
          <RowCard>
            <AppearanceRow />
            <Row
              icon="shield-lock-outline"
              title={t('settings.about.title')}
              subtitle={t('settings.about.rowHint')}
              onPress={() => navigation.navigate('About')}
            />
          </RowCard>
          {remindersEnabled && <HibernationNotice />}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
