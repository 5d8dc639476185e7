import type { ReactElement } from 'react';

import { InspectionRows } from './InspectionRows';
import { NoInspectionsCard } from './NoInspectionsCard';
import type { PropertyEntry } from '../../domain/portfolio';
import { t } from '../../i18n/translate';
import { Section } from '../common/Section';

export function WholePropertySection({ property }: { property: PropertyEntry }): ReactElement {
  const inspections = property.inspections.filter(({ unitId }) => unitId === null);
  return (
    <Section title={t('labels.wholeProperty')}>
      {inspections.length > 0 ? (
        <InspectionRows inspections={inspections} />
      ) : (
        <NoInspectionsCard
          title={t('properties.detail.noInspections')}
          preset={{ propertyId: property.id, unitId: null }}
        />
      )}
    </Section>
  );
}
