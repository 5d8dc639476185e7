import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUSION_STATEMENTS = `    // Keeps the database, photos and attachments out of iCloud backups.
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)

`;

function addBackupExclusion(appDelegate: string): string {
  if (appDelegate.includes(EXCLUSION_STATEMENTS)) return appDelegate;
  if (!appDelegate.includes(LAUNCH_RETURN_STATEMENT)) {
    throw new Error(`Unsupported AppDelegate: missing "${LAUNCH_RETURN_STATEMENT.trim()}"`);
  }
  return appDelegate.replace(
    LAUNCH_RETURN_STATEMENT,
    EXCLUSION_STATEMENTS + LAUNCH_RETURN_STATEMENT,
  );
}

/** Excludes the Documents directory from backups at launch, which expo-file-system cannot do. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    const { modResults } = appDelegateConfig;
    modResults.contents = addBackupExclusion(modResults.contents);
    return appDelegateConfig;
  });

export default withoutICloudBackup;
