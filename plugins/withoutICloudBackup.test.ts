/** @jest-environment node */
import { withBuildProperties } from 'expo-build-properties';
import { execFileSync } from 'node:child_process';

import withoutICloudBackup from './withoutICloudBackup';

const TEMPLATE_APP_DELEGATE = execFileSync(
  'tar',
  ['-xzOf', require.resolve('expo/template.tgz'), 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

function withSceneSupport(config) {
  return withBuildProperties(config, { ios: { enableSceneSupport: true } });
}

async function transformAppDelegate(contents: string, plugins) {
  let config = { name: 'Certday', slug: 'certday', _internal: { projectRoot: process.cwd() } };
  for (const plugin of plugins) config = plugin(config);
  const { modResults } = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { language: 'swift', contents },
  });
  return modResults.contents;
}

test('excludes Documents just before the launch method returns', async () => {
  const appDelegate = await transformAppDelegate(TEMPLATE_APP_DELEGATE, [withoutICloudBackup]);

  expect(appDelegate).toContain(`
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)

    return super.application(application, didFinishLaunchingWithOptions: launchOptions)`);
});

test.each([
  ['before', [withoutICloudBackup, withSceneSupport]],
  ['after', [withSceneSupport, withoutICloudBackup]],
])('works when listed %s scene support', async (_order, plugins) => {
  const appDelegate = await transformAppDelegate(TEMPLATE_APP_DELEGATE, plugins);

  expect(appDelegate).toContain('isExcludedFromBackup = true');
  expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
});

test('changes nothing on a second prebuild', async () => {
  const appDelegate = await transformAppDelegate(TEMPLATE_APP_DELEGATE, [withoutICloudBackup]);

  expect(await transformAppDelegate(appDelegate, [withoutICloudBackup])).toBe(appDelegate);
});

test('fails the build for an unfamiliar AppDelegate', async () => {
  await expect(transformAppDelegate('class AppDelegate {}', [withoutICloudBackup])).rejects.toThrow(
    'Unsupported AppDelegate',
  );
});
