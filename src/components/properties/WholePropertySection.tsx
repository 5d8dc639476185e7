import type { ReactElement } from 'react';

import type { PropertyEntry } from '../../domain/portfolio';
import { t } from '../../i18n/translate';
import { Section } from '../common/Section';

import { InspectionRows } from './InspectionRows';
import { NoInspectionsCard } from './NoInspectionsCard';

/** The property's own records. Those of the shared areas are apart, as they cover no unit. */
export function WholePropertySection({ property }: { property: PropertyEntry }): ReactElement {
  const inspections = property.inspections.filter(({ unitId }) => unitId === null);
  const commonAreaInspections = inspections.filter(({ isCommonAreaOnly }) => isCommonAreaOnly);
  const coveringInspections = inspections.filter(({ isCommonAreaOnly }) => !isCommonAreaOnly);

  return (
    <>
      <Section title={t('labels.wholeProperty')}>
        {coveringInspections.length > 0 ? (
          <InspectionRows inspections={coveringInspections} />
        ) : (
          <NoInspectionsCard
            title={t('properties.detail.noInspections')}
            preset={{ propertyId: property.id, unitId: null }}
          />
        )}
      </Section>
      {commonAreaInspections.length > 0 && (
        <Section title={t('labels.commonAreas')}>
          <InspectionRows inspections={commonAreaInspections} />
        </Section>
      )}
    </>
  );
}
