import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Android's own dialogs and pickers take the theme's accent, which is teal unless it is set. */
const withAndroidAccent: ConfigPlugin = (config) =>
  withAndroidStyles(config, (styles) => ({
    ...styles,
    modResults: assignStylesValue(styles.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));

export default withAndroidAccent;
