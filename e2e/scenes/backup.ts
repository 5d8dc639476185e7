import {
  chooseFile,
  createBackup,
  FIXTURE_PATH,
  openBackupScreen,
  openRestoreScreen,
} from '../backupSteps';
import { pressButton } from '../preview';
import type { Scene } from '../scene';

function addDirectoryExporter(device) {
  device.directoryExporter = { exportFile: async () => true };
}

/** Slows each call of a file system method, and never returns from the one after `callCount`. */
function stallFileSystem(page, methodName: string, callCount: number) {
  return page.evaluate(
    ([name, count]) => {
      const { fileSystem } = window.previewDevice;
      const callMethod = fileSystem[name].bind(fileSystem);
      let remainingCount = count;
      fileSystem[name] = async (...args) => {
        remainingCount -= 1;
        await new Promise((resolve) => remainingCount >= 0 && setTimeout(resolve, 60));
        return callMethod(...args);
      };
    },
    [methodName, callCount],
  );
}

async function shareBackup(page) {
  await createBackup(page);
  await pressButton(page, 'Share');
}

async function keepBackup(page, kind = 'full') {
  await createBackup(page, kind);
  await pressButton(page, 'Back');
}

async function reviewFixture(page) {
  await openRestoreScreen(page);
  await chooseFile(page, FIXTURE_PATH);
  await page.getByText('Full backup', { exact: true }).waitFor();
}

export const backupScenes: Scene[] = [
  { name: 'backup-full', data: 'sample', isMain: true, open: (page) => openBackupScreen(page) },
  {
    name: 'backup-light-replacing',
    data: 'sample',
    open: async (page) => {
      await keepBackup(page, 'light');
      await openBackupScreen(page, 'light');
    },
  },
  {
    name: 'backup-progress',
    data: 'sample',
    open: async (page) => {
      await openBackupScreen(page);
      await stallFileSystem(page, 'readBytes', 5);
      await pressButton(page, 'Create backup');
      await page.getByText(/^5 of \d+$/).waitFor();
    },
  },
  {
    name: 'backup-storage-full',
    data: 'sample',
    beforeLaunch: (device) => {
      device.fileSystem.isDiskFull = true;
    },
    open: async (page) => {
      await openBackupScreen(page);
      await pressButton(page, 'Create backup');
    },
  },
  {
    name: 'backup-ready',
    data: 'sample',
    isMain: true,
    beforeLaunch: addDirectoryExporter,
    open: (page) => createBackup(page),
  },
  {
    name: 'backup-missing-files',
    data: 'sample',
    beforeLaunch: (device) => device.fileSystem.deleteDirectory('file:///documents/photos'),
    open: (page) => createBackup(page),
  },
  { name: 'backup-saved-question', data: 'sample', open: shareBackup },
  {
    name: 'backup-saved',
    data: 'sample',
    open: async (page) => {
      await shareBackup(page);
      await pressButton(page, 'Yes, it’s saved');
    },
  },
  {
    name: 'backup-kept',
    data: 'sample',
    open: async (page) => {
      await keepBackup(page);
      await keepBackup(page, 'light');
      await page.getByText(/^These would be lost/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'backup-kept-actions',
    data: 'sample',
    beforeLaunch: addDirectoryExporter,
    open: async (page) => {
      await keepBackup(page);
      await pressButton(page, /^Full backup/);
    },
  },
  { name: 'restore-pick', data: 'sample', open: openRestoreScreen },
  {
    name: 'restore-checking',
    data: 'sample',
    open: async (page) => {
      await openRestoreScreen(page);
      await stallFileSystem(page, 'openReader', 0);
      await chooseFile(page, FIXTURE_PATH);
    },
  },
  {
    name: 'restore-refused',
    data: 'sample',
    open: async (page) => {
      await openRestoreScreen(page);
      const buffer = Buffer.from('%PDF-1.7');
      await chooseFile(page, {
        name: 'Tenancy agreement.pdf',
        mimeType: 'application/pdf',
        buffer,
      });
    },
  },
  { name: 'restore-review', data: 'sample', isMain: true, open: reviewFixture },
  {
    name: 'restore-review-light',
    data: 'sample',
    open: async (page) => {
      await keepBackup(page, 'light');
      await pressButton(page, /^Light backup/);
      await pressButton(page, 'Restore');
    },
  },
  {
    name: 'restore-confirm',
    data: 'sample',
    open: async (page) => {
      await reviewFixture(page);
      await pressButton(page, 'Restore');
    },
  },
  {
    name: 'restore-progress',
    data: 'sample',
    open: async (page) => {
      await reviewFixture(page);
      await stallFileSystem(page, 'moveFile', 2);
      await pressButton(page, 'Restore');
      await pressButton(page, 'Replace and restore');
      await page.getByText('2 of 3').waitFor();
    },
  },
  {
    name: 'restore-first-launch-done',
    open: async (page) => {
      await pressButton(page, 'Restore from a backup');
      await chooseFile(page, FIXTURE_PATH);
      await pressButton(page, 'Restore');
      await pressButton(page, 'Restore backup');
      await page.getByText('Turn on reminders on this phone?').waitFor();
    },
  },
];
