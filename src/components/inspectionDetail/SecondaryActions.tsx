import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPrimaryAction } from '../../domain/inspectionActions';
import { canRenew } from '../../domain/renewalChain';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useReportActions } from '../../hooks/useReportActions';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';
import { EmailTenantButton } from '../report/EmailTenantButton';

import type { DetailProps } from './detailProps';
import { useRenewAction } from './useRenewAction';

// Three tiles fit on the smallest phone. With larger text they wrap, and then become rows.
const MIN_TILE_WIDTH = 88;
const DISC_SIZE = 40;

interface ActionTileProps {
  label: string;
  icon: IconName;
  isLoading: boolean;
  onPress: () => void;
}

function ActionTile({ label, icon, isLoading, onPress }: ActionTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isRow = useHasLargeText();
  const { tones } = useTheme().colors;
  return (
    <Card
      accessibilityLabel={label}
      isBusy={isLoading}
      onPress={onPress}
      style={isRow ? styles.row : [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={tones.primary.color} style={styles.spinner} />
      ) : (
        <IconDisc icon={icon} size={DISC_SIZE} />
      )}
      <Text variant="label" style={isRow ? styles.rowLabel : styles.label}>
        {label}
      </Text>
    </Card>
  );
}

/** The common actions that are not in the footer. */
export function SecondaryActions({ inspection, record, portfolio }: DetailProps): ReactElement {
  const { viewReport, shareReport } = useReportActions(record);
  const renewAction = useRenewAction(inspection, portfolio);
  const primaryAction = getPrimaryAction(inspection);

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile
          label={t('inspectionDetail.generatePdf')}
          icon="file-pdf-box"
          isLoading={viewReport.isRunning}
          onPress={viewReport.run}
        />
        <ActionTile
          label={t('common.share')}
          icon="share-variant"
          isLoading={shareReport.isRunning}
          onPress={shareReport.run}
        />
        {canRenew(inspection) && primaryAction !== 'renew' && <ActionTile {...renewAction} />}
      </View>
      {primaryAction !== 'email' && <EmailTenantButton record={record} variant="tonal" />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, padding: 10 },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  rowLabel: { flex: 1 },
  spinner: { width: DISC_SIZE, height: DISC_SIZE },
  label: { textAlign: 'center' },
});
