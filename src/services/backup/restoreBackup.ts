import type { Device } from '../../device/device';
import { withFileReader } from '../../device/fileSystem';
import type { Settings } from '../../domain/settings';
import { t } from '../../i18n/translate';
import { replaceAllRecords } from '../../storage/allRecords';
import { markOnboardingComplete, updateSettings } from '../../storage/settingsStore';
import { runSteps, startStage, type TaskControl } from '../longTask';
import { deleteOrphanFiles } from '../recordFiles';
import type { Services } from '../services';
import { withTemporaryDirectory } from '../temporaryFiles';

import { FileExtractor } from './fileExtractor';
import type { Backup } from './readBackup';

interface RestoreRequest {
  backup: Backup;
  control: TaskControl;
}

interface RestoreOutcome {
  areSettingsRestored: boolean;
  /** True when reminders are on and only lack a permission that can still be requested. */
  canOfferReminders: boolean;
}

async function replaceFilesAndRows(
  { device, database }: Services,
  { backup, control }: RestoreRequest,
  stagingDirectoryUri: string,
): Promise<void> {
  const { uri, data, files } = backup;
  const extractor = new FileExtractor(device, stagingDirectoryUri);
  try {
    await extractor.createDirectories();
    await withFileReader(device.fileSystem, uri, (reader) =>
      runSteps(control, t('backup.stages.extracting'), files, (file) =>
        extractor.extractFile(reader, file),
      ),
    );

    await startStage(control, t('backup.stages.replacing'), { canCancel: false });
    const photos = extractor.applyFileNames('photos', data.photos);
    const attachments = extractor.applyFileNames('attachments', data.attachments);
    // The commit point.
    await database.write((db) => replaceAllRecords(db, { ...data, photos, attachments }));
  } catch (error) {
    await extractor.deleteAddedFiles();
    throw error;
  }
}

/** A picked full backup was saved elsewhere. A kept one, in the document directory, may not be. */
function getRestoredSettings({ fileSystem }: Device, { uri, manifest, data }: Backup): Settings {
  const isKept = uri.startsWith(fileSystem.documentDirectoryUri);
  if (isKept || manifest.kind !== 'full') return data.settings;
  return { ...data.settings, lastFullBackupAt: manifest.createdAt };
}

/** Never rejects, because the records have been replaced by now. Returns false on failure. */
async function restoreSettings(device: Device, settings: Settings): Promise<boolean> {
  try {
    await markOnboardingComplete(device);
    await updateSettings(device, settings);
    return true;
  } catch (error) {
    device.system.logError('Failed to restore settings', error);
    return false;
  }
}

/** Replaces everything on the phone. When it rejects, nothing has changed. */
export async function restoreBackup(
  services: Services,
  request: RestoreRequest,
): Promise<RestoreOutcome> {
  const { device, fileQueue, reminders } = services;
  await fileQueue.run(() =>
    withTemporaryDirectory(device, (uri) => replaceFilesAndRows(services, request, uri)),
  );

  const settings = getRestoredSettings(device, request.backup);
  const areSettingsRestored = await restoreSettings(device, settings);
  // Every launch repeats these two, so a crash here loses nothing.
  const { permission } = await reminders.rebuildReminders();
  await deleteOrphanFiles(services);
  return {
    areSettingsRestored,
    canOfferReminders: settings.remindersEnabled && permission === 'askable',
  };
}
