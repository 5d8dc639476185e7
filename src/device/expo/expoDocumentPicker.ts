import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker, PickedDocument } from '../documents';
import { joinUri } from '../fileSystem';

import { expoFileSystem } from './expoFileSystem';
import { classifyWriteError } from './nativeErrors';

async function copyToCache(contentUri: string): Promise<string> {
  // The document's own name is not used, because its provider may report any text.
  const uri = joinUri(expoFileSystem.cacheDirectoryUri, `picked-${randomUUID()}`);
  try {
    await expoFileSystem.copyFile(contentUri, uri);
    return uri;
  } catch (error) {
    await expoFileSystem.deleteFile(uri);
    throw error;
  }
}

async function pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null> {
  // Android's picker copies on the main thread, which freezes the app for a large backup.
  const isCopiedByPicker = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({
    type: mimeTypes.length > 0 ? [...mimeTypes] : '*/*',
    copyToCacheDirectory: isCopiedByPicker,
  }).catch((error: unknown) => {
    throw classifyWriteError(error);
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const uri = isCopiedByPicker ? asset.uri : await copyToCache(asset.uri);
  return { uri, name: asset.name };
}

export const expoDocumentPicker: DocumentPicker = { pickDocument };
