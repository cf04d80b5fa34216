const path = require('node:path');

const { expo: releaseConfig } = require('../app.json');

// Native settings are omitted: a phone runs this entry inside a development build of the root project.
module.exports = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  version: releaseConfig.version,
  scheme: releaseConfig.scheme,
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  platforms: [...releaseConfig.platforms, 'web'],
  ios: { bundleIdentifier: releaseConfig.ios.bundleIdentifier },
  android: { package: releaseConfig.android.package },
  web: { output: 'single', favicon: path.join(__dirname, '../assets/images/splash-icon.png') },
};
