import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { EMPTY_FILTERS, type InspectionFilters } from '../domain/inspectionFilters';
import type { Portfolio } from '../domain/portfolio';
import type { TabParams } from '../navigation/routes';

/** The Inspection List's filters. Navigating to the list with a status replaces all three. */
export function useInspectionFilters(
  portfolio: Portfolio,
): [InspectionFilters, (filters: InspectionFilters) => void] {
  const { params } = useRoute<RouteProp<TabParams, 'Inspections'>>();
  const initialFilters = { ...EMPTY_FILTERS, ...params };
  const [selection, setSelection] = useState({ params, filters: initialFilters });

  // Every navigation passes a new `params` object, also when its status is the same.
  const filters = selection.params === params ? selection.filters : initialFilters;
  const isPropertyDeleted =
    filters.propertyId !== null && !portfolio.propertiesById.has(filters.propertyId);

  return [
    isPropertyDeleted ? { ...filters, propertyId: null } : filters,
    (nextFilters) => setSelection({ params, filters: nextFilters }),
  ];
}
