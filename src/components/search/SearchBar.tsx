import { type ReactElement, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { t } from '../../i18n/translate';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

// The bar is in a header, which does not scroll.
const MAX_FONT_SCALE = 1.4;

/** Looks like `SearchInput`, and opens the screen that has it. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable aria-label={t('search.placeholder')} onPress={onPress} style={styles.bar}>
      <Icon name="magnify" />
      <Text
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.placeholder}
      >
        {isCompact ? t('search.label') : t('search.placeholder')}
      </Text>
    </Touchable>
  );
}

interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ value, onChangeText }: SearchInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.bar, styles.inputBar]}>
      <Icon name="magnify" />
      <TextInput
        ref={inputRef}
        value={value}
        onChangeText={onChangeText}
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.inputPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="search"
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('search.clear')} onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  inputBar: { flex: 1 },
  placeholder: { flex: 1, paddingRight: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
