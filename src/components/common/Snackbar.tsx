import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SnackbarAction } from '../../providers/dialogsContext';
import { radius, readableColumn, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

// Clears the tab bar.
const MIN_BOTTOM_OFFSET = 72;

interface SnackbarProps {
  message: string;
  action?: SnackbarAction;
  footerHeight: number;
  onDismiss: () => void;
}

export function Snackbar({
  message,
  action,
  footerHeight,
  onDismiss,
}: SnackbarProps): ReactElement {
  useAnnouncement(message);
  return (
    <PaperSnackbar
      visible
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={action && { ...action, labelStyle: typography.action }}
      onDismiss={onDismiss}
      wrapperStyle={[readableColumn, { bottom: Math.max(footerHeight, MIN_BOTTOM_OFFSET) }]}
      style={styles.snackbar}
    >
      {message}
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.button },
});
