import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { createEmailUrl, createPhoneUrl } from '../../domain/contactLinks';
import { getTenantEmails, hasTenant } from '../../domain/unit';
import type { UnitEntry } from '../../domain/unitEntry';
import { useAction } from '../../hooks/useAction';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useDevice } from '../../providers/servicesContext';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

function TenantCard({ unit }: { unit: UnitEntry }): ReactElement {
  const { system } = useDevice();
  const openLink = useAction((url: string) => system.openLink(url));
  const { tenantName, tenantPhone, tenantChangedAt, property } = unit;

  return (
    <RowCard>
      {tenantName !== null && (
        <Row
          icon="account"
          title={tenantName}
          subtitle={
            tenantChangedAt &&
            t('units.tenant.since', { date: formatDate(tenantChangedAt, property.region) })
          }
        />
      )}
      {tenantPhone !== null && (
        <Row
          icon="phone"
          title={tenantPhone}
          subtitle={t('units.tenant.call')}
          onPress={() => openLink.run(createPhoneUrl(tenantPhone))}
        />
      )}
      {getTenantEmails(unit).map((email, emailIndex) => (
        <Row
          key={emailIndex}
          icon="email"
          title={email}
          subtitle={t('units.tenant.sendEmail')}
          onPress={() => openLink.run(createEmailUrl(email))}
        />
      ))}
    </RowCard>
  );
}

export function TenantSection({ unit }: { unit: UnitEntry }): ReactElement {
  const navigation = useNavigation();
  const openNewTenant = (): void => navigation.navigate('NewTenant', { unitId: unit.id });

  return (
    <Section
      title={t('units.tenant.title')}
      action={{ label: t('units.newTenant.title'), icon: 'account-plus', onPress: openNewTenant }}
    >
      {hasTenant(unit) ? (
        <TenantCard unit={unit} />
      ) : (
        <RowCard>
          <Row
            icon="account-plus-outline"
            tone="neutral"
            title={t('units.noTenant')}
            subtitle={t('units.tenant.noTenantHint')}
            onPress={openNewTenant}
          />
        </RowCard>
      )}
    </Section>
  );
}
