// Backup and restore through the screens.
import type { FakeDevice } from '../dev/fakes/fakeDevice';

import { flushUpdates } from './renderApp';
import { openTab, pressButton } from './userActions';

export async function openBackupScreen(kind = 'full') {
  await openTab('Settings');
  await pressButton(new RegExp(`^Create ${kind} backup`));
}

export async function createBackupInSettings(kind = 'full') {
  await openBackupScreen(kind);
  await pressButton('Create backup');
}

export async function confirmRestore(confirmLabel = 'Replace and restore') {
  await pressButton('Restore');
  await pressButton(confirmLabel);
  await flushUpdates();
}

export function listKeptFileNames({ fileSystem }: FakeDevice) {
  return fileSystem.listFileNames('file:///documents/backups');
}

/** Holds the next call of `target[methodName]`. Returns a function that lets it proceed. */
export function holdNextCall(target, methodName: string) {
  const callMethod = target[methodName].bind(target);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  jest
    .spyOn(target, methodName)
    .mockImplementationOnce((...args) => released.then(() => callMethod(...args)));

  return async function releaseCall() {
    release();
    await flushUpdates();
  };
}
