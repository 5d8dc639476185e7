import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { getTenantEmails } from '../../domain/unit';
import {
  isSentToNewTenantByDefault,
  listTenantCertificates,
  type UnitEntry,
} from '../../domain/unitEntry';
import { useAction } from '../../hooks/useAction';
import { useEmailReports } from '../../hooks/useEmailReports';
import { describeExpiry } from '../../i18n/describeInspection';
import { getInspectionName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { Row, SwitchRow } from '../common/Row';
import { TYPE_ICONS } from '../inspections/appearance';

function CertificateSelection({ unit }: { unit: UnitEntry }): ReactElement {
  const emailReports = useAction(useEmailReports());
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const certificates = listTenantCertificates(unit);
  const inspectionIds = certificates
    .filter((inspection) => choicesById[inspection.id] ?? isSentToNewTenantByDefault(inspection))
    .map(({ id }) => id);

  return (
    <>
      <RowCard>
        {certificates.map((inspection) => (
          <SwitchRow
            key={inspection.id}
            icon={TYPE_ICONS[inspection.type]}
            tone={inspection.dateStatus === 'overdue' ? 'danger' : 'primary'}
            title={getInspectionName(inspection, unit.property.region)}
            subtitle={describeExpiry(inspection)}
            value={inspectionIds.includes(inspection.id)}
            onChange={(isChosen) => setChoicesById({ ...choicesById, [inspection.id]: isChosen })}
          />
        ))}
      </RowCard>
      <Button
        icon="email-outline"
        label={t('units.newTenant.send', { count: inspectionIds.length })}
        isDisabled={inspectionIds.length === 0}
        isLoading={emailReports.isRunning}
        onPress={() => emailReports.run({ inspectionIds, unitIds: [unit.id] })}
      />
    </>
  );
}

/** Emails the chosen current certificates to the unit's tenants, or says what prevents it. */
export function TenantCertificates({ unit }: { unit: UnitEntry }): ReactElement {
  const navigation = useNavigation();
  const target = { propertyId: unit.propertyId, unitId: unit.id };

  if (listTenantCertificates(unit).length === 0) {
    return (
      <RowCard>
        <Row
          icon="file-certificate-outline"
          tone="neutral"
          title={t('units.newTenant.noCertificatesTitle')}
          subtitle={t('units.newTenant.noCertificatesMessage')}
          onPress={() => navigation.navigate('FileCertificate', target)}
        />
      </RowCard>
    );
  }
  if (getTenantEmails(unit).length === 0) {
    return (
      <RowCard>
        <Row
          icon="email-plus-outline"
          title={t('units.newTenant.noEmailTitle')}
          subtitle={t('units.newTenant.noEmailMessage')}
          onPress={() => navigation.navigate('UnitForm', target)}
        />
      </RowCard>
    );
  }
  return <CertificateSelection unit={unit} />;
}
