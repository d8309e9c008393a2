import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
} from 'expo/config-plugins';

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const COLOR_NAME = 'colorAccent';

/** Sets the theme's accent colour, which Android's date and time dialogs use. AppCompat's default is teal. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
    config = withAndroidColors(config, (colorsConfig) => {
        colorsConfig.modResults = assignColorValue(colorsConfig.modResults, { name: COLOR_NAME, value: light });
        return colorsConfig;
    });
    config = withAndroidColorsNight(config, (colorsConfig) => {
        colorsConfig.modResults = assignColorValue(colorsConfig.modResults, { name: COLOR_NAME, value: dark });
        return colorsConfig;
    });
    return withAndroidStyles(config, (stylesConfig) => {
        stylesConfig.modResults = assignStylesValue(stylesConfig.modResults, {
            add: true,
            parent: getAppThemeGroup(),
            name: COLOR_NAME,
            value: `@color/${COLOR_NAME}`,
        });
        return stylesConfig;
    });
};

export default withAndroidAccentColor;
