// Helpers for the tests of the Expo adapters.
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export function setPlatform(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
}

/** Lasts for one reading of the free space. */
export function mockFullDiskOnce() {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(4096);
}

export function buildNativeError(code: string) {
  return Object.assign(new Error(`Native call rejected: code=${code}`), { code });
}

/** Keeps a logged error from failing the test, and returns the spy. */
export function spyOnErrorLog() {
  return jest.spyOn(console, 'error').mockClear().mockImplementation();
}
