const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidStyles,
  withDangerousMod,
} = require('expo/config-plugins');

const APP_THEME_ITEMS = {
  'android:popupMenuStyle': '@style/DrawtubePopupMenu',
  'android:dropDownListViewStyle': '@style/DrawtubeMenuList',
  'android:colorControlHighlight': '@color/drawtube_highlight',
  'android:forceDarkAllowed': 'false',
};

function withThemeItems(config) {
  return withAndroidStyles(config, (modConfig) => {
    for (const [name, value] of Object.entries(APP_THEME_ITEMS)) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(
        modConfig.modResults,
        {
          add: true,
          parent: AndroidConfig.Styles.getAppThemeGroup(),
          name,
          value,
        },
      );
    }
    return modConfig;
  });
}

/** Themes the native surfaces that take no colour from props, using the resources in night-theme/. */
module.exports = function withNightTheme(config) {
  return withDangerousMod(withThemeItems(config), [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res',
      );
      await fs.cp(path.join(__dirname, 'night-theme'), resourceDirectory, {
        recursive: true,
      });
      return modConfig;
    },
  ]);
};
