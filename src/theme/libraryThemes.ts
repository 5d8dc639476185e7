import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { typography } from './typography';

const paperFonts = configureFonts({
  config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal', letterSpacing: 0 },
});

/** Sets every MD3 color role, because Paper's defaults are lilac. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const { primary, danger, neutral } = colors.tones;
  const { surface, textOnTone } = colors;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: paperFonts,
    colors: {
      primary: primary.color,
      onPrimary: textOnTone,
      primaryContainer: primary.color,
      onPrimaryContainer: textOnTone,
      secondary: primary.color,
      onSecondary: textOnTone,
      secondaryContainer: primary.tint,
      onSecondaryContainer: primary.color,
      tertiary: primary.color,
      onTertiary: textOnTone,
      tertiaryContainer: primary.tint,
      onTertiaryContainer: primary.color,
      error: danger.color,
      onError: textOnTone,
      errorContainer: danger.tint,
      onErrorContainer: danger.color,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: neutral.tint,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: neutral.tint,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.divider,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.inverseText,
      inversePrimary: colors.inversePrimary,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.tones.primary.color,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.tones.danger.color,
    },
  };
}
