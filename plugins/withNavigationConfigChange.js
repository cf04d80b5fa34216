const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Connecting a page-turner pedal changes the `navigation` configuration, which would recreate the Activity. */
module.exports = function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set([...attributes['android:configChanges'].split('|'), 'navigation']);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
