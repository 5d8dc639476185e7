import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CoverageRow } from '../../domain/coverage';
import { getTenantEmails, type Unit } from '../../domain/unit';
import { t } from '../../i18n/translate';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { StatusPill } from '../inspections/StatusPill';

function describeTenant(unit: Unit): string {
  return unit.tenantName ?? getTenantEmails(unit)[0] ?? unit.tenantPhone ?? t('units.noTenant');
}

interface UnitsSectionProps {
  propertyId: string;
  rows: readonly CoverageRow[];
}

export function UnitsSection({ propertyId, rows }: UnitsSectionProps): ReactElement {
  const navigation = useNavigation();
  const openUnitForm = (): void => navigation.navigate('UnitForm', { propertyId });

  return (
    <Section
      title={t('properties.detail.units')}
      action={{ label: t('units.form.addTitle'), icon: 'plus', onPress: openUnitForm }}
    >
      <RowCard>
        {rows.map(({ unit, status }) =>
          unit ? (
            <Row
              key={unit.id}
              icon="door"
              title={unit.label}
              subtitle={describeTenant(unit)}
              badge={<StatusPill status={status} />}
              onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
            />
          ) : (
            <Row
              key={propertyId}
              icon="door"
              tone="neutral"
              title={t('properties.detail.noUnitsTitle')}
              subtitle={t('properties.detail.noUnitsMessage')}
              onPress={openUnitForm}
            />
          ),
        )}
      </RowCard>
    </Section>
  );
}
