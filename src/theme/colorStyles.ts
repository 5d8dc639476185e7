import { createThemedStyles } from './theme';

/** The colors of text and icons. */
export const useContentColorStyles = createThemedStyles((colors) => ({
  text: { color: colors.text },
  textSecondary: { color: colors.textSecondary },
  textOnTone: { color: colors.textOnTone },
  headerText: { color: colors.headerText },
  headerTextSecondary: { color: colors.headerTextSecondary },
  primary: { color: colors.tones.primary.color },
  danger: { color: colors.tones.danger.color },
  warning: { color: colors.tones.warning.color },
  success: { color: colors.tones.success.color },
  neutral: { color: colors.tones.neutral.color },
}));

export type ContentColor = keyof ReturnType<typeof useContentColorStyles>;

/** The background of each tone. */
export const useTintStyles = createThemedStyles(({ tones }) => ({
  primary: { backgroundColor: tones.primary.tint },
  danger: { backgroundColor: tones.danger.tint },
  warning: { backgroundColor: tones.warning.tint },
  success: { backgroundColor: tones.success.tint },
  neutral: { backgroundColor: tones.neutral.tint },
}));
