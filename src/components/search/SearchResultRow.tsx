import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { SearchResult } from '../../domain/search';
import { joinParts } from '../../i18n/format';
import { formatAddress, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { useToday } from '../../providers/todayContext';
import { Row } from '../common/Row';
import { getInspectionRowContent } from '../inspections/InspectionRow';

interface SearchResultRowProps {
  result: SearchResult;
  onSelectInspector: (inspectorId: string) => void;
}

/** Every kind is a `Row`, so that the list can recycle a row for a result of another kind. */
export function SearchResultRow({ result, onSelectInspector }: SearchResultRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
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
      return (
        <Row
          {...getInspectionRowContent({ inspection: result.inspection, detail }, today)}
          onPress={() => navigation.navigate('InspectionDetail', { inspectionId: result.id })}
        />
      );
    }
    case 'inspector': {
      const { name, company, inspections } = result.inspector;
      return (
        <Row
          icon="account-hard-hat"
          title={joinParts([name, company])}
          subtitle={t('common.counts.inspection', { count: inspections.length })}
          onPress={() => {
            Keyboard.dismiss();
            onSelectInspector(result.id);
          }}
        />
      );
    }
  }
}
