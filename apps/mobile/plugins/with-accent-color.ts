import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

function createColorMod(value: string): ResourceMod {
  return (mod) => {
    Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value });
    return mod;
  };
}

const addThemeItem: ResourceMod = (mod) => {
  Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return mod;
};

/** Replaces AppCompat's teal in Android's picker dialogs and text selection. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark }
) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeItem],
  ]);

export default withAccentColor;
