import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sortByExpiry } from '../../domain/inspectionFilters';
import type { InspectionEntry } from '../../domain/portfolio';
import { t } from '../../i18n/translate';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { InspectionRow } from '../inspections/InspectionRow';

const HISTORY_PAGE_SIZE = 10;

interface InspectionRowsProps {
  inspections: readonly InspectionEntry[];
}

/** A target's current records, by expiry. Renewed and archived ones follow on request. */
export function InspectionRows({ inspections }: InspectionRowsProps): ReactElement {
  const [historyLimit, setHistoryLimit] = useState(0);
  const current = sortByExpiry(inspections.filter(({ isCurrent }) => isCurrent));
  const history = inspections.filter(({ isCurrent }) => !isCurrent);
  const nextPageSize = Math.min(history.length - historyLimit, HISTORY_PAGE_SIZE);
  const toggle =
    nextPageSize > 0
      ? {
          label: t('properties.showEarlier', { count: nextPageSize }),
          onPress: () => setHistoryLimit(historyLimit + nextPageSize),
        }
      : { label: t('properties.hideEarlier'), onPress: () => setHistoryLimit(0) };

  return (
    <RowCard>
      {[...current, ...history.slice(0, historyLimit)].map((inspection) => (
        <InspectionRow key={inspection.id} inspection={inspection} isTargetHidden />
      ))}
      {history.length > 0 && (
        <Button variant="link" icon="history" {...toggle} style={styles.toggle} />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: 48, borderRadius: 0 },
});
