const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

// Name prefixes of the packages that publish untranspiled code.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  '@legendapp',
  'lucide-react-native',
  'sonner-native',
];

/** `*.test.ts`: logic that imports no React Native module. Runs once, in plain Node. */
const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: pathAliases,
  setupFiles: ['<rootDir>/dev/testing/setUpPropertyTests.ts'],
};

/** `*.test.tsx`: screens, hooks, device services and Skia drawing. Runs once per platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    // Skia's environment replaces React Native's, which sets these export conditions.
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...pathAliases,
      // Metro bundles these from their source, where the worklet plugin finds their callbacks.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${transformedPackages.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
