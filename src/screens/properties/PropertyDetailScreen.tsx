import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { AboutPropertySection } from '../../components/properties/AboutPropertySection';
import { CoverageMatrix } from '../../components/properties/CoverageMatrix';
import { NewInspectionButton } from '../../components/properties/NewInspectionButton';
import { PropertyHeader } from '../../components/properties/PropertyHeader';
import { UnitsSection } from '../../components/properties/UnitsSection';
import { WholePropertySection } from '../../components/properties/WholePropertySection';
import { type CoverageCell, createCoverageRows } from '../../domain/coverage';
import type { PropertyEntry } from '../../domain/portfolio';
import type { Unit } from '../../domain/unit';
import { useAction } from '../../hooks/useAction';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useStartRecord } from '../../hooks/useStartRecord';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';

function PropertyDetail({ property }: { property: PropertyEntry }): ReactElement {
  const navigation = useNavigation();
  const startRecord = useAction(useStartRecord());
  const rows = useMemo(() => createCoverageRows(property), [property]);

  function openCell({ type, inspection }: CoverageCell, unit: Unit | null): void {
    if (inspection) {
      navigation.navigate('InspectionDetail', { inspectionId: inspection.id });
    } else {
      startRecord.run({ propertyId: property.id, unitId: unit?.id ?? null, type });
    }
  }

  return (
    <Screen
      header={<PropertyHeader property={property} />}
      footer={<NewInspectionButton preset={{ propertyId: property.id }} />}
    >
      <ScrollContent>
        <CoverageMatrix rows={rows} region={property.region} onPressCell={openCell} />
        <UnitsSection property={property} rows={rows} />
        <WholePropertySection property={property} />
        <AboutPropertySection property={property} />
      </ScrollContent>
    </Screen>
  );
}

export function PropertyDetailScreen({ route }: RootScreenProps<'PropertyDetail'>): ReactElement {
  const query = usePortfolio();
  const property = query.data?.propertiesById.get(route.params.propertyId);
  if (!property) return <FallbackScreen title={t('properties.detail.title')} query={query} />;
  return <PropertyDetail property={property} />;
}
