import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, FileSystem, FileWriter } from '../fileSystem';

import { classifyWriteError } from './nativeErrors';

async function runWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw classifyWriteError(error);
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Rejects an existing file, which `write` and `open` would overwrite. */
function createFile(uri: string): File {
  const file = new File(uri);
  file.create();
  return file;
}

// `Directory.list` parses every entry's URL in JavaScript, which takes seconds for 10,000 photos.
function listFileNames(directoryUri: string): string[] {
  const { exists, files } = new Directory(directoryUri).info();
  if (!exists) throw new Error(`Directory does not exist: uri=${directoryUri}`);
  return files ?? [];
}

function openReader(uri: string): FileReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    read: async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

// Uses a handle, because `File.write` with `append` crashes iOS when the disk is full.
function openWriter(uri: string): FileWriter {
  const handle = createFile(uri).open(FileMode.WriteOnly);
  return {
    write: (bytes) => runWrite(() => handle.writeBytes(bytes)),
    close: () => runWrite(() => handle.close()),
  };
}

// `File` and `Directory` take a whole URI as it is, but would encode further arguments again.
export const expoFileSystem: FileSystem = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,

  createDirectory: (uri) =>
    runWrite(() => new Directory(uri).create({ intermediates: true, idempotent: true })),
  deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),
  listFileNames: async (directoryUri) => listFileNames(directoryUri),

  getFileSize: async (uri) => {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  getAvailableBytes: async () => Paths.availableDiskSpace,

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  readText: async (uri) => new File(uri).text(),
  openReader: async (uri) => openReader(uri),

  writeText: (uri, text) => runWrite(() => createFile(uri).write(text)),
  openWriter: (uri) => runWrite(() => openWriter(uri)),

  copyFile: (sourceUri, destinationUri) =>
    runWrite(() => new File(sourceUri).copy(new File(destinationUri))),
  moveFile: (sourceUri, destinationUri) =>
    runWrite(() => new File(sourceUri).move(new File(destinationUri))),
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
};
