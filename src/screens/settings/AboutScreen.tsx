import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { Card, RowCard } from '../../components/common/Card';
import { StackHeader } from '../../components/common/Header';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { t } from '../../i18n/translate';
import { useDevice } from '../../providers/servicesContext';
import { spacing } from '../../theme/metrics';

const PRIVACY_POINTS = [
  { key: 'local', icon: 'cellphone-lock' },
  { key: 'noCollection', icon: 'cloud-off-outline' },
  { key: 'sharing', icon: 'share-variant' },
  { key: 'backup', icon: 'archive-arrow-down-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { system } = useDevice();
  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <AppIcon />
          <Text variant="title">{t('common.appName')}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('settings.about.version', { version: system.appVersion })}
          </Text>
        </View>
        <Section title={t('settings.about.privacy')}>
          <RowCard>
            {PRIVACY_POINTS.map(({ key, icon }) => (
              <Row
                key={key}
                icon={icon}
                title={t(`settings.about.${key}Title`)}
                subtitle={t(`settings.about.${key}Message`)}
              />
            ))}
          </RowCard>
        </Section>
        <Section title={t('settings.about.checklists')}>
          <Card>
            <Text color="textSecondary">{t('settings.about.checklistsMessage')}</Text>
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
});
