import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n/translate';
import { radius, readableColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The blue area that reaches under the status bar. */
export function HeaderSurface({
  isRounded = false,
  children,
}: PropsWithChildren<{ isRounded?: boolean }>): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.surface,
        isRounded && styles.rounded,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** The small line above the title. */
  overline: string;
}

/** The header of the four tab screens. */
export function TabHeader({ title, overline, children }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <HeaderSurface isRounded>
      <View style={styles.tabContent}>
        <View>
          <Text
            variant="secondary"
            color="headerTextSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {overline}
          </Text>
          <Text
            variant="screenTitle"
            color="headerText"
            role="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        {children}
      </View>
    </HeaderSurface>
  );
}

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function HeaderButton(props: HeaderButtonProps): ReactElement {
  return <IconButton {...props} color="headerText" />;
}

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Forms close with a cross. Other screens go back with an arrow. */
  isForm?: boolean;
  /** Usually `HeaderButton`s. */
  actions?: ReactNode;
}

/** The header of every pushed screen. */
export function StackHeader({
  title,
  subtitle,
  isForm = false,
  actions,
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <View style={styles.stackContent}>
        <HeaderButton
          icon={isForm ? 'close' : 'arrow-left'}
          label={isForm ? t('common.close') : t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.stackTitles}>
          <Text
            variant="section"
            color="headerText"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="secondary"
              color="headerTextSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </HeaderSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.header },
  rounded: { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  tabContent: { ...readableColumn, padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  stackContent: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
  },
  stackTitles: { flex: 1, paddingHorizontal: spacing.xs },
}));
