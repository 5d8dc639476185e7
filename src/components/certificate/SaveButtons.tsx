import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Button } from '../common/Button';

export type NextStep = 'openRecord' | 'addAnother';

interface SaveButtonsProps {
  canAddAnother: boolean;
  isSaving: boolean;
  onSave: (nextStep: NextStep) => void;
}

export function SaveButtons({ canAddAnother, isSaving, onSave }: SaveButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      {canAddAnother && (
        <Button
          variant="tonal"
          label={t('certificate.saveAndAddAnother')}
          isDisabled={isSaving}
          onPress={() => onSave('addAnother')}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.button}
        />
      )}
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={() => onSave('openRecord')}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
