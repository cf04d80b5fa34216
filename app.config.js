const { firebaseFilePaths, hasFirebaseFiles } = require('./plugins/firebaseFiles');

function addCrashlytics(config) {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: firebaseFilePaths.android },
    ios: { ...config.ios, googleServicesFile: firebaseFilePaths.ios },
    extra: { ...config.extra, hasCrashlytics: true },
    plugins: [
      ...config.plugins,
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
    ],
  };
}

/** Extends app.json. A native build with the Firebase plugins fails without the Firebase files. */
module.exports = ({ config }) => {
  const iosBuildProperties = {
    // A build with the iOS 27 SDK asserts at launch without the scene life cycle.
    enableSceneSupport: true,
    ...(hasFirebaseFiles && { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }),
  };
  const baseConfig = {
    ...config,
    plugins: [...config.plugins, ['expo-build-properties', { ios: iosBuildProperties }]],
  };
  return hasFirebaseFiles ? addCrashlytics(baseConfig) : baseConfig;
};
