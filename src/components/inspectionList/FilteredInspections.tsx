import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EMPTY_FILTERS,
  filterInspections,
  hasActiveFilter,
  sortByExpiry,
} from '../../domain/inspectionFilters';
import type { Portfolio } from '../../domain/portfolio';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useInspectionFilters } from '../../hooks/useInspectionFilters';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { InspectionRow } from '../inspections/InspectionRow';

import { FilterBar } from './FilterBar';

export function FilteredInspections({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const [filters, setFilters] = useInspectionFilters(portfolio);
  const { status, type, propertyId } = filters;
  const inspections = useMemo(
    () => sortByExpiry(filterInspections(portfolio.inspections, { status, type, propertyId })),
    [portfolio, status, type, propertyId],
  );
  const isFiltered = hasActiveFilter(filters);
  const matchCountText = t('inspectionList.matchCount', {
    matchCount: inspections.length,
    totalCount: portfolio.inspections.length,
  });
  useAnnouncement(isFiltered ? matchCountText : undefined);

  const filterBar = (
    <FilterBar filters={filters} properties={portfolio.properties} onChange={setFilters} />
  );
  const clearAction = {
    label: t('inspectionList.clearFilters'),
    onPress: () => setFilters(EMPTY_FILTERS),
  };

  if (inspections.length === 0) {
    return (
      <ScrollContent>
        {filterBar}
        <EmptyState
          icon="filter-outline"
          title={t('inspectionList.noMatch.title')}
          message={t('inspectionList.noMatch.message')}
          action={clearAction}
        />
      </ScrollContent>
    );
  }
  return (
    <CardList
      items={inspections}
      renderRow={(inspection) => <InspectionRow inspection={inspection} />}
      scrollResetKey={JSON.stringify(filters)}
      header={
        <View style={!isFiltered && styles.unfilteredHeader}>
          {filterBar}
          {isFiltered && (
            <View style={styles.matchLine}>
              <Text variant="secondary" color="textSecondary">
                {matchCountText}
              </Text>
              <Button variant="link" {...clearAction} />
            </View>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  unfilteredHeader: { paddingBottom: spacing.md },
  matchLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
