import type { ReactElement } from 'react';

import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { InspectionRows } from '../../components/properties/InspectionRows';
import { NewInspectionButton } from '../../components/properties/NewInspectionButton';
import { NoInspectionsCard } from '../../components/properties/NoInspectionsCard';
import { TenantSection } from '../../components/units/TenantSection';
import { UnitHeader } from '../../components/units/UnitHeader';
import { findUnitEntry } from '../../domain/unitEntry';
import { usePortfolio } from '../../hooks/usePortfolio';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';

export function UnitDetailScreen({ route }: RootScreenProps<'UnitDetail'>): ReactElement {
  const query = usePortfolio();
  const unit = query.data && findUnitEntry(query.data, route.params.unitId);
  if (!unit) return <FallbackScreen title={t('units.detail.title')} query={query} />;

  const preset = { propertyId: unit.propertyId, unitId: unit.id };
  return (
    <Screen header={<UnitHeader unit={unit} />} footer={<NewInspectionButton preset={preset} />}>
      <ScrollContent>
        <TenantSection unit={unit} />
        <Section title={t('units.detail.inspections')}>
          {unit.inspections.length > 0 ? (
            <InspectionRows inspections={unit.inspections} />
          ) : (
            <NoInspectionsCard title={t('units.detail.noInspections')} preset={preset} />
          )}
        </Section>
        {unit.coveringInspections.length > 0 && (
          <Section title={t('labels.wholeProperty')}>
            <InspectionRows inspections={unit.coveringInspections} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
