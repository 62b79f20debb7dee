const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidColors,
  withAndroidStyles,
  withDangerousMod,
  withInfoPlist,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin<{ color: string }>} ColorPlugin */

const ANDROID_COLOR_NAME = 'splashscreen_background';
const IOS_COLOR_NAME = 'LaunchBackground';

/** @type {ColorPlugin} */
function withAndroidBackground(config, { color }) {
  const configWithColor = withAndroidColors(config, (colorConfig) => {
    AndroidConfig.Colors.assignColorValue(colorConfig.modResults, { name: ANDROID_COLOR_NAME, value: color });
    return colorConfig;
  });
  return withAndroidStyles(configWithColor, (styleConfig) => {
    AndroidConfig.Styles.assignStylesValue(styleConfig.modResults, {
      add: true,
      parent: { name: 'Theme.App.SplashScreen' },
      name: 'android:windowBackground',
      value: `@color/${ANDROID_COLOR_NAME}`,
    });
    return styleConfig;
  });
}

/** @type {ColorPlugin} */
function withIosBackground(config, { color }) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => `0x${hexDigits}`);
  const colorSet = {
    colors: [
      {
        idiom: 'universal',
        color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
      },
    ],
    info: { author: 'expo', version: 1 },
  };
  const configWithColor = withDangerousMod(config, [
    'ios',
    (fileConfig) => {
      const { platformProjectRoot, projectName } = fileConfig.modRequest;
      const directory = join(
        platformProjectRoot,
        projectName,
        'Images.xcassets',
        `${IOS_COLOR_NAME}.colorset`,
      );
      mkdirSync(directory, { recursive: true });
      writeFileSync(join(directory, 'Contents.json'), JSON.stringify(colorSet));
      return fileConfig;
    },
  ]);
  return withInfoPlist(configWithColor, (plistConfig) => {
    delete plistConfig.modResults.UILaunchStoryboardName;
    plistConfig.modResults.UILaunchScreen = { UIColorName: IOS_COLOR_NAME };
    return plistConfig;
  });
}

/**
 * Replaces the template's placeholder launch image with the `#RRGGBB` color in `options.color`.
 * @type {ColorPlugin}
 */
module.exports = (config, options) => withIosBackground(withAndroidBackground(config, options), options);
