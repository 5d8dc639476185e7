import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type CoverageCell, type CoverageRow, isRecordMissing } from '../../domain/coverage';
import type { Property } from '../../domain/property';
import type { Region } from '../../domain/region';
import { getTenantEmails, type Unit } from '../../domain/unit';
import { formatList } from '../../i18n/format';
import { getShortTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { StatusPill } from '../inspections/StatusPill';

function describeTenant(unit: Unit): string {
  return unit.tenantName ?? getTenantEmails(unit)[0] ?? unit.tenantPhone ?? t('units.noTenant');
}

function describeMissingTypes(cells: readonly CoverageCell[], region: Region): string | null {
  const typeNames = cells.filter(isRecordMissing).map(({ type }) => getShortTypeName(type, region));
  return typeNames.length > 0 ? t('properties.typeMissing', { type: formatList(typeNames) }) : null;
}

interface UnitsSectionProps {
  property: Property;
  rows: readonly CoverageRow[];
}

export function UnitsSection({ property, rows }: UnitsSectionProps): ReactElement {
  const navigation = useNavigation();
  const openUnitForm = (): void => navigation.navigate('UnitForm', { propertyId: property.id });

  return (
    <Section
      title={t('properties.detail.units')}
      action={{ label: t('units.form.addTitle'), icon: 'plus', onPress: openUnitForm }}
    >
      <RowCard>
        {rows.map(({ unit, cells, status }) =>
          unit ? (
            <Row
              key={unit.id}
              icon="door"
              title={unit.label}
              subtitle={[describeTenant(unit), describeMissingTypes(cells, property.region)]}
              badge={<StatusPill status={status} />}
              onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
            />
          ) : (
            <Row
              key={property.id}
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
