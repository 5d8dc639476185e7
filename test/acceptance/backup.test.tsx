import { screen } from '@testing-library/react-native';

import { readStoredFiles } from '../backupActions';
import { BACKUP_RECORD_FILES, buildBackupRecords } from '../backupRecords';
import { confirmRestore, createBackupInSettings } from '../backupScreens';
import { selectDocument } from '../pickedFiles';
import { openProperty } from '../propertyActions';
import { chooseMenuAction } from '../recordActions';
import { readRecords, renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

test('check 11: a full backup brings back a deleted property, its photos and its reminders', async () => {
  const device = await renderApp(buildBackupRecords());
  await createBackupInSettings();
  await pressButton('Share');
  await pressButton('Yes, it’s saved');
  await pressButton('Done');
  const [{ name, uri }] = device.shareSheet.sharedFiles;
  selectDocument(device, name, await device.fileSystem.readBytes(uri));

  await openProperty();
  await chooseMenuAction('Delete property');
  await pressButton('Delete');
  expect(await readStoredFiles(device)).toEqual({});
  expect(device.reminderScheduler.pending).toEqual([]);

  await openTab('Settings');
  await pressButton(/^Restore from file/);
  await pressButton('Choose file');
  await confirmRestore('Restore backup');

  const { pending } = device.reminderScheduler;
  const expectedRecords = buildBackupRecords();
  expectedRecords.inspections[0].reminderIds = pending.map((reminder) => reminder.id);
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await readRecords(device)).toEqual(expectedRecords);
  expect(await readStoredFiles(device)).toEqual(BACKUP_RECORD_FILES);
  expect(pending.map((reminder) => reminder.fireAt)).toEqual([
    new Date('2027-05-02T09:00'),
    new Date('2027-05-18T09:00'),
    new Date('2027-05-25T09:00'),
  ]);
});
