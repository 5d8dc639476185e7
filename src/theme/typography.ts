import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { StyleSheet } from 'react-native';

/** Loaded before the first screen, by family name. */
export const FONT_SOURCES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  MaterialDesignIcons,
};

// Each weight is a family of its own, so no style sets fontWeight.
export const typography = StyleSheet.create({
  count: { fontFamily: 'Inter_800ExtraBold', fontSize: 27, lineHeight: 32 },
  screenTitle: { fontFamily: 'Inter_700Bold', fontSize: 23, lineHeight: 30 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 19, lineHeight: 26 },
  section: { fontFamily: 'Inter_700Bold', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  action: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 16 },
});

/** Text in headers and other bars grows less than content, to leave the content room. */
export const MAX_BAR_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof typography;
