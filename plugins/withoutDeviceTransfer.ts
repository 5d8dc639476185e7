import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import { join } from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

export function writeExtractionRules(resourceDirectory: string): Promise<void> {
  return XML.writeXMLAsync({
    path: join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS } },
  });
}

/** From Android 12 on, `allowBackup: false` no longer stops a phone-to-phone transfer. */
const withoutDeviceTransfer: ConfigPlugin = (config) => {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeExtractionRules(
        await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot),
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
};

export default withoutDeviceTransfer;
