import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '../../i18n/translate';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { HeaderButton } from '../common/Header';
import { Text } from '../common/Text';

interface PhotoViewerHeaderProps {
  title: string;
  /** Null hides the button. */
  onDelete: (() => void) | null;
}

export function PhotoViewerHeader({ title, onDelete }: PhotoViewerHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']}>
      <View style={styles.header}>
        <HeaderButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        <Text
          variant="section"
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>
          {onDelete && (
            <HeaderButton
              icon="trash-can-outline"
              label={t('photos.deletion.action')}
              onPress={onDelete}
            />
          )}
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, textAlign: 'center' },
  action: { width: MIN_TOUCH_SIZE },
});
