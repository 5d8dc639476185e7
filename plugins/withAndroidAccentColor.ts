import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;

const NAME = 'colorAccent';

const withAccentStyle: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: NAME,
      value: `@color/${NAME}`,
    }),
  }));

/** Colors Android's date dialog and text selection handles, which are teal by default. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, accent) => {
  const lightConfig = withAndroidColors(config, (colorsConfig) => ({
    ...colorsConfig,
    modResults: Colors.assignColorValue(colorsConfig.modResults, {
      name: NAME,
      value: accent.light,
    }),
  }));
  const darkConfig = withAndroidColorsNight(lightConfig, (colorsConfig) => ({
    ...colorsConfig,
    modResults: Colors.assignColorValue(colorsConfig.modResults, {
      name: NAME,
      value: accent.dark,
    }),
  }));
  return withAccentStyle(darkConfig);
};

export default withAndroidAccentColor;
