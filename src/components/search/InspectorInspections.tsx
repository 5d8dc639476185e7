import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InspectorEntry } from '../../domain/search';
import { useBackHandler } from '../../hooks/useBackHandler';
import { joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { RowContent } from '../common/Row';
import { InspectionResults } from '../inspectionList/InspectionResults';

interface InspectorInspectionsProps {
  inspector: InspectorEntry;
  onClose: () => void;
}

/** Replaces the search results with one inspector's inspections, newest first. */
export function InspectorInspections({
  inspector,
  onClose,
}: InspectorInspectionsProps): ReactElement {
  const { name, company, inspections } = inspector;
  useBackHandler(useIsFocused() ? onClose : null);

  return (
    <InspectionResults
      inspections={inspections}
      header={
        <View style={styles.header}>
          <Card>
            <RowContent
              icon="account-hard-hat"
              title={joinParts([name, company])}
              subtitle={t('common.counts.inspection', { count: inspections.length })}
              trailing={
                <IconButton
                  isTrailing
                  icon="close"
                  label={t('search.allResults')}
                  onPress={onClose}
                />
              }
            />
          </Card>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
