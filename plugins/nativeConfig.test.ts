/** @jest-environment node */
// Checks the native files that app.config.ts and all of its plugins produce.
import { execFileSync } from 'node:child_process';

function introspectConfig(variant: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1' } },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { ...android, ...ios, manifest: android.manifest.manifest };
}

/** Removed permissions are also dropped from the libraries' manifests. */
function listPermissions(manifest, state: 'declared' | 'removed') {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'removed'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const release = introspectConfig('');
const development = introspectConfig('development');

describe('Android release manifest', () => {
  test('removes network, microphone and overlay permissions', () => {
    expect(listPermissions(release.manifest, 'removed')).toEqual([
      'INTERNET',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('declares only vibration, and the storage access that older cameras need', () => {
    expect(listPermissions(release.manifest, 'declared')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('refers to the rules that turn device transfer off', () => {
    expect(release.manifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test('turns cloud backup off', () => {
    expect(release.manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('Android development manifest', () => {
  test('keeps network access for Metro', () => {
    expect(listPermissions(development.manifest, 'declared')).toContain('INTERNET');
  });

  test('installs beside the release build', () => {
    expect([release, development].map(({ manifest }) => manifest.$.package)).toEqual([
      'com.certday.app',
      'com.certday.app.dev',
    ]);
  });
});

describe('Android theme', () => {
  test('takes its accent from a color resource', () => {
    const appTheme = release.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

    expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });

  test.each([
    ['colors', '#0958d9'],
    ['colorsNight', '#65a9f3'],
  ])('defines the accent in %s as %s', (resourceFile, color) => {
    expect(release[resourceFile].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: color,
    });
  });
});

describe('iOS release', () => {
  test('asks only for the camera and photos, in the app’s own words', () => {
    const descriptions = Object.entries(release.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('stay on this device'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('stay on this device'),
    });
  });

  test('has no push or iCloud entitlement', () => {
    expect(release.entitlements).toEqual({});
  });

  test('adopts the scene life cycle', () => {
    expect(release.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  test('rotates on an iPad', () => {
    expect(release.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});
