import { expect, test } from '@playwright/test';

import { runExpo } from './bundles';

interface ManifestElement {
  $: Record<string, string>;
}

/** The files that `expo prebuild` would write, after every config plugin has run. */
interface NativeFiles {
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
  android: {
    manifest: { manifest: Record<'uses-permission' | 'application', ManifestElement[]> };
    gradleProperties: object[];
  };
}

let nativeFiles: NativeFiles;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const output = await runExpo(['config', '--type', 'introspect', '--json']);
  nativeFiles = (JSON.parse(output) as { _internal: { modResults: NativeFiles } })._internal
    .modResults;
});

function listPermissions({ isRemoved }: { isRemoved: boolean }): (string | undefined)[] {
  return nativeFiles.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
    .sort();
}

test('Info.plist declares the scene life cycle', () => {
  expect(nativeFiles.ios.infoPlist).toHaveProperty(
    'UIApplicationSceneManifest.UISceneConfigurations',
  );
});

test('Info.plist has a usage text for each linked capability, and no other', () => {
  const usageKeys = Object.keys(nativeFiles.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    // expo-dev-launcher removes this key from a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Info.plist registers the scheme of the sign-in redirect', () => {
  expect(nativeFiles.ios.infoPlist.CFBundleURLTypes).toContainEqual({
    CFBundleURLSchemes: expect.arrayContaining(['lucarne']),
  });
});

test('Info.plist permits the background task', () => {
  expect(nativeFiles.ios.infoPlist).toMatchObject({
    UIBackgroundModes: expect.arrayContaining(['processing']),
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  });
});

test('the iOS app requests no entitlement', () => {
  expect(nativeFiles.ios.entitlements).toEqual({});
});

test('the Android manifest requests only the permissions that the app uses', () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'CAMERA',
    'INTERNET',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test('the Android manifest removes the unused permissions that libraries declare', () => {
  expect(listPermissions({ isRemoved: true })).toEqual([
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Android manifest disables backups', () => {
  const [application] = nativeFiles.android.manifest.manifest.application;

  expect(application?.$['android:allowBackup']).toBe('false');
});

test('the Android build excludes the barcode scanner', () => {
  expect(nativeFiles.android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
  );
});
