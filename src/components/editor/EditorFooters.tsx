import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, useAction } from '../../hooks/useAction';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useReopenInspection } from '../../hooks/useReopenInspection';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Button } from '../common/Button';

export function DraftFooter({ complete }: { complete: Action<[]> }): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.footer}>
      <Button
        variant="tonal"
        label={t('editor.finishLater')}
        onPress={() => {
          // A second tap must not close the screen below.
          if (navigation.isFocused()) navigation.goBack();
        }}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.secondary}
      />
      <Button
        label={t('editor.markComplete')}
        icon={isCompact ? undefined : 'check'}
        isLoading={complete.isRunning}
        onPress={complete.run}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.primary}
      />
    </View>
  );
}

export function ReopenFooter({ inspectionId }: { inspectionId: string }): ReactElement {
  const reopen = useAction(useReopenInspection());
  return (
    <Button
      variant="tonal"
      icon="lock-open-variant-outline"
      label={t('editor.reopen')}
      isLoading={reopen.isRunning}
      onPress={() => reopen.run(inspectionId)}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.md },
  secondary: { flexShrink: 1 },
  primary: { flexGrow: 1, flexShrink: 1 },
});
