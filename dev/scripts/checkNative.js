// Checks what can be checked of the iOS and Android builds without their SDKs.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');

const { listInvalidWorkletCaptures } = require('./workletCaptures');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/native');

function runCommand(command, environment = {}) {
  return execFileSync('npx', command.split(' '), {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
}

function readBundleSources(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

function createFirebaseEnvironment({ hasFiles }) {
  const filePath = path.join(ROOT_DIRECTORY, 'dist', hasFiles ? 'firebase-file' : 'missing-firebase-file');
  mkdirSync(path.dirname(filePath), { recursive: true });
  if (hasFiles) writeFileSync(filePath, '<plist version="1.0"><dict></dict></plist>');
  return { GOOGLE_SERVICES_JSON: filePath, GOOGLE_SERVICE_INFO_PLIST: filePath };
}

function listLinkedFirebasePackages(platform, environment) {
  const output = runCommand(
    `expo-modules-autolinking react-native-config --json --platform ${platform}`,
    environment,
  );
  return Object.keys(JSON.parse(output).dependencies).filter((name) => name.includes('firebase'));
}

function introspectConfig(environment) {
  return JSON.parse(runCommand('expo config --type introspect --json', environment));
}

const { ios, android } = introspectConfig(createFirebaseEnvironment({ hasFiles: false }))._internal
  .modResults;

describe('release bundles', () => {
  before(() =>
    runCommand(
      'expo export --platform ios --platform android --no-bytecode --source-maps --output-dir dist/native',
    ),
  );

  for (const platform of ['ios', 'android']) {
    test(`${platform} includes the app`, () => {
      assert.ok(readBundleSources(platform).includes('/src/App.tsx'));
    });

    test(`${platform} includes nothing from dev/`, () => {
      assert.deepEqual(
        readBundleSources(platform).filter((source) => source.startsWith('/dev/')),
        [],
      );
    });
  }
});

test('a worklet captures only worklets that are defined before it', () => {
  assert.deepEqual(listInvalidWorkletCaptures(ROOT_DIRECTORY), []);
});

describe('Info.plist', () => {
  const { infoPlist } = ios;

  test('exports the chart file type', () => {
    const [{ UTTypeIdentifier, UTTypeTagSpecification }] = infoPlist.UTExportedTypeDeclarations;
    assert.equal(UTTypeIdentifier, 'app.warpline.bandchart');
    assert.deepEqual(UTTypeTagSpecification['public.filename-extension'], ['bandchart']);
  });

  test('opens chart files and backups', () => {
    const contentTypes = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
    assert.deepEqual(contentTypes, ['app.warpline.bandchart', 'public.zip-archive']);
  });

  test('receives a copy of an opened file', () => {
    assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  });

  test('adopts the scene life cycle', () => {
    assert.ok(infoPlist.UIApplicationSceneManifest);
  });
});

describe('AndroidManifest.xml', () => {
  const { manifest } = android.manifest;
  const [mainActivity] = manifest.application[0].activity;
  const filterData = mainActivity['intent-filter'].map((filter) => (filter.data ?? []).map((data) => data.$));

  test('has a MIME type filter without a path pattern', () => {
    const mimeTypeLists = filterData
      .filter((entries) => entries.some((entry) => entry['android:mimeType']))
      .filter((entries) => entries.every((entry) => !entry['android:pathPattern']))
      .map((entries) => entries.flatMap((entry) => entry['android:mimeType'] ?? []));
    assert.deepEqual(mimeTypeLists, [
      ['application/x-bandchart', 'application/octet-stream', 'application/zip'],
    ]);
  });

  test('has a path pattern filter for chart files', () => {
    const pathPatterns = filterData.flat().flatMap((entry) => entry['android:pathPattern'] ?? []);
    assert.deepEqual(pathPatterns, ['.*\\\\.bandchart']);
  });

  test('handles the navigation configuration change', () => {
    assert.ok(mainActivity.$['android:configChanges'].split('|').includes('navigation'));
  });

  test('requests only the network and vibration permissions', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    assert.deepEqual(permissions.sort(), ['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });
});

test('a right-to-left system language does not mirror the layout', () => {
  const androidSetting = android.strings.resources.string.find(
    ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
  );
  assert.equal(androidSetting._, 'false');
  assert.equal(ios.infoPlist.ExpoLocalization_supportsRTL, false);
});

describe('Crashlytics', () => {
  test('is enabled in the app config when the Firebase files exist', () => {
    assert.equal(introspectConfig(createFirebaseEnvironment({ hasFiles: true })).extra.hasCrashlytics, true);
  });

  for (const platform of ['ios', 'android']) {
    test(`is linked on ${platform} when the Firebase files exist`, () => {
      assert.deepEqual(listLinkedFirebasePackages(platform, createFirebaseEnvironment({ hasFiles: true })), [
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
      ]);
    });

    test(`is not linked on ${platform} without the Firebase files`, () => {
      assert.deepEqual(
        listLinkedFirebasePackages(platform, createFirebaseEnvironment({ hasFiles: false })),
        [],
      );
    });
  }
});
