import type { ReactElement } from 'react';

import type { InspectionEntry } from '../../domain/portfolio';
import { CardSegment } from '../common/Card';
import { List } from '../common/List';
import { InspectionRow } from '../inspections/InspectionRow';

interface InspectionResultsProps {
  inspections: InspectionEntry[];
  header: ReactElement;
  scrollResetKey?: string;
}

/** Any number of inspections, as one virtualized card. */
export function InspectionResults({
  inspections,
  header,
  scrollResetKey,
}: InspectionResultsProps): ReactElement {
  return (
    <List
      data={inspections}
      keyExtractor={(inspection) => inspection.id}
      scrollResetKey={scrollResetKey}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === inspections.length - 1}>
          <InspectionRow inspection={item} />
        </CardSegment>
      )}
    />
  );
}
