import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { UnitEntry } from '../../domain/unitEntry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n/translate';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { TYPE_ICONS } from '../inspections/appearance';

import { TenantCertificates } from './TenantCertificates';

interface NewTenantStepsProps {
  unit: UnitEntry;
  header: ReactElement;
}

/** What the app offers once a new tenant is saved. */
export function NewTenantSteps({ unit, header }: NewTenantStepsProps): ReactElement {
  const navigation = useNavigation();
  const title = t('units.newTenant.movedIn', { name: unit.tenantName ?? '' });
  useAnnouncement(title);

  return (
    <Screen
      header={header}
      footer={
        <Button variant="tonal" label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <ScrollContent>
        <Banner
          tone="success"
          icon="check-circle"
          title={title}
          message={t('units.newTenant.nextSteps')}
        />
        <Section title={t('units.newTenant.certificates')}>
          <TenantCertificates unit={unit} />
        </Section>
        <Section title={t('units.newTenant.alarms')}>
          <RowCard>
            <Row
              icon={TYPE_ICONS.alarm}
              title={t('units.newTenant.startAlarmCheck')}
              subtitle={t('units.newTenant.alarmCheckHint')}
              onPress={() =>
                navigation.navigate('NewInspection', {
                  propertyId: unit.propertyId,
                  unitId: unit.id,
                  type: 'alarm',
                })
              }
            />
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
