import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTypeCoverage, type TypeCoverage } from '../../domain/coverage';
import type { PropertyEntry } from '../../domain/portfolio';
import type { Region } from '../../domain/region';
import { getWorstStatus } from '../../domain/status';
import { joinParts } from '../../i18n/format';
import { getShortTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { RowContent } from '../common/Row';
import { STATUS_APPEARANCES } from '../inspections/appearance';
import { StatusPill } from '../inspections/StatusPill';

import { MISSING_APPEARANCE } from './appearance';

const COVERAGE_APPEARANCES = {
  ...STATUS_APPEARANCES,
  missing: MISSING_APPEARANCE,
  partial: STATUS_APPEARANCES.none,
};

function TypeBadge({ type, status, region }: TypeCoverage & { region: Region }): ReactElement {
  const typeName = getShortTypeName(type, region);
  const statusName =
    status === 'missing' || status === 'partial'
      ? t(`properties.${status}`)
      : t(`labels.status.${status}`);
  return (
    <Pill
      {...COVERAGE_APPEARANCES[status]}
      label={status === 'missing' ? t('properties.typeMissing', { type: typeName }) : typeName}
      accessibilityLabel={t('properties.typeStatus', { type: typeName, status: statusName })}
    />
  );
}

/** Opens Property Detail. */
export function PropertyCard({ property }: { property: PropertyEntry }): ReactElement {
  const navigation = useNavigation();
  const typeCoverage = listTypeCoverage(property);
  const unitCount = property.units.length;
  return (
    <Card onPress={() => navigation.navigate('PropertyDetail', { propertyId: property.id })}>
      <RowContent
        icon="home-city"
        title={property.name}
        subtitle={joinParts([
          property.city,
          unitCount > 0 ? t('common.counts.unit', { count: unitCount }) : t('properties.noUnits'),
        ])}
        badge={<StatusPill status={getWorstStatus(property.inspections)} />}
      />
      {typeCoverage.length > 0 && (
        <View style={styles.badges}>
          {typeCoverage.map((coverage) => (
            <TypeBadge key={coverage.type} {...coverage} region={property.region} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
