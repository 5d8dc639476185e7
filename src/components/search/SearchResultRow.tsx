import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SearchResult } from '../../domain/search';
import { joinParts } from '../../i18n/format';
import { formatAddress, formatInspector, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Row } from '../common/Row';
import { InspectionRow } from '../inspections/InspectionRow';

export function SearchResultRow({ result }: { result: SearchResult }): ReactElement {
  const navigation = useNavigation();
  switch (result.kind) {
    case 'property':
      return (
        <Row
          icon="home-city"
          title={result.property.name}
          subtitle={formatAddress(result.property)}
          onPress={() => navigation.navigate('PropertyDetail', { propertyId: result.id })}
        />
      );
    case 'unit':
      return (
        <Row
          icon="door"
          title={getTargetName(result)}
          subtitle={result.unit.tenantName}
          onPress={() => navigation.navigate('UnitDetail', { unitId: result.id })}
        />
      );
    case 'inspection': {
      const { inspectorName, inspectorCompany, certificateRef } = result.inspection;
      const detail = joinParts([inspectorCompany ?? inspectorName, certificateRef]);
      return <InspectionRow inspection={result.inspection} detail={detail} />;
    }
    case 'inspector': {
      const { inspector, inspectionCount } = result;
      return (
        <Row
          icon="account-hard-hat"
          title={formatInspector(inspector)}
          subtitle={t('common.counts.inspection', { count: inspectionCount })}
          onPress={() => navigation.navigate('Inspector', inspector)}
        />
      );
    }
  }
}
