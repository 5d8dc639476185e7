import { Paths } from 'expo-file-system';

import { AppError, isStorageFullError } from '../../domain/errors';

const LOW_STORAGE_BYTES = 16 * 1024 * 1024;

export function logError(context: string, error: unknown): void {
  console.error(context, error);
}

/** Expo derives `code` from the native exception's class name. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/**
 * Returns `storageFull` when a full disk explains `error`, and `defaultError` otherwise. Several
 * native modules drop the reason for a failed write, so low free space counts as well.
 */
export function classifyWriteError(error: unknown, defaultError = error): unknown {
  const availableBytes = Paths.availableDiskSpace;
  if (!isStorageFullError(error) && availableBytes >= LOW_STORAGE_BYTES) return defaultError;
  return new AppError('storageFull', `Write failed: availableBytes=${availableBytes}`, {
    cause: error,
  });
}
