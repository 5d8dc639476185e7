import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n/translate';
import { radius } from '../../theme/metrics';

import { Button } from './Button';
import { Text } from './Text';

interface ProgressPanelProps {
  title: string;
  detail?: string;
  /** From 0 to 1. Null when the amount of work is unknown. */
  fraction: number | null;
  onCancel?: () => void;
}

/** The progress of long work, for a `Card`. */
export function ProgressPanel({
  title,
  detail,
  fraction,
  onCancel,
}: ProgressPanelProps): ReactElement {
  useAnnouncement(title);
  return (
    <>
      <Text variant="rowTitle">{title}</Text>
      <View style={styles.bar}>
        <ProgressBar
          accessibilityLabel={title}
          indeterminate={fraction === null}
          animatedValue={fraction ?? undefined}
          style={styles.bar}
        />
      </View>
      {detail !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      )}
      {onCancel && <Button label={t('common.cancel')} variant="tonal" onPress={onCancel} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill },
});
