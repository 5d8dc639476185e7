import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { reserveUniqueFileName } from '../../domain/fileNames';
import type { SharedFile } from '../documents';
import type { DirectoryExporter } from '../sharing';

import { classifyWriteError, hasErrorCode } from './nativeErrors';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

/** Returns false when the directory already has a file of the same name. */
async function copyUnlessNameExists(source: File, directory: Directory): Promise<boolean> {
  try {
    await source.copy(directory);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    throw classifyWriteError(error);
  }
}

async function exportFile(file: SharedFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;

  // A copy into a picked directory always takes the source's name. To keep an earlier export of
  // that name, the source has a numbered name while it is copied.
  const source = new File(file.uri);
  const usedNames = new Set([file.name.toLowerCase()]);
  try {
    while (!(await copyUnlessNameExists(source, directory))) {
      source.rename(reserveUniqueFileName(file.name, usedNames));
    }
  } finally {
    if (source.name !== file.name) source.rename(file.name);
  }
  return true;
}

export function createDirectoryExporter(): DirectoryExporter | null {
  return Platform.OS === 'android' ? { exportFile } : null;
}
