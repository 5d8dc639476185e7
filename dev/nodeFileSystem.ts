import * as fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import {
  type FileReader,
  type FileSystem,
  type FileWriter,
  joinUri,
} from '../src/device/fileSystem';

/** Like expo-file-system's handles, the calls are synchronous behind an asynchronous interface. */
function toPromise<Result>(call: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(call()));
}

function withPath<Result>(uri: string, call: (path: string) => Result): Promise<Result> {
  return toPromise(() => call(fileURLToPath(uri)));
}

function openReader(path: string): FileReader {
  const descriptor = fs.openSync(path, 'r');
  return {
    byteCount: fs.fstatSync(descriptor).size,
    read: (offset, length) =>
      toPromise(() => {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
      }),
    close: () => toPromise(() => fs.closeSync(descriptor)),
  };
}

function openWriter(path: string): FileWriter {
  const descriptor = fs.openSync(path, 'wx');
  return {
    write: (bytes) => toPromise(() => fs.writeFileSync(descriptor, bytes)),
    close: () => toPromise(() => fs.closeSync(descriptor)),
  };
}

function readBytes(path: string): Uint8Array<ArrayBuffer> {
  const { buffer, byteOffset, length } = fs.readFileSync(path);
  return new Uint8Array(buffer, byteOffset, length);
}

function listFileNames(path: string): string[] {
  const entries = fs.readdirSync(path, { withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

function moveFile(sourcePath: string, destinationPath: string): void {
  if (fs.existsSync(destinationPath)) {
    throw new Error(`Destination already exists: path=${destinationPath}`);
  }
  fs.renameSync(sourcePath, destinationPath);
}

function getAvailableBytes(path: string): number {
  const { bavail, bsize } = fs.statfsSync(path);
  return bavail * bsize;
}

/** Real files under `rootPath`, for service tests and benchmarks. The caller deletes them. */
export function createNodeFileSystem(rootPath: string): FileSystem {
  const rootUri = pathToFileURL(rootPath).href;
  const documentDirectoryUri = joinUri(rootUri, 'documents');
  const cacheDirectoryUri = joinUri(rootUri, 'cache');
  fs.mkdirSync(fileURLToPath(documentDirectoryUri), { recursive: true });
  fs.mkdirSync(fileURLToPath(cacheDirectoryUri), { recursive: true });

  return {
    documentDirectoryUri,
    cacheDirectoryUri,

    createDirectory: (uri) =>
      withPath(uri, (path) => {
        fs.mkdirSync(path, { recursive: true });
      }),
    deleteDirectory: (uri) =>
      withPath(uri, (path) => fs.rmSync(path, { recursive: true, force: true })),
    listFileNames: (uri) => withPath(uri, listFileNames),

    getFileSize: (uri) =>
      withPath(uri, (path) => fs.statSync(path, { throwIfNoEntry: false })?.size ?? null),
    getAvailableBytes: () => withPath(rootUri, getAvailableBytes),

    readBytes: (uri) => withPath(uri, readBytes),
    readBase64: (uri) => withPath(uri, (path) => fs.readFileSync(path, 'base64')),
    readText: (uri) => withPath(uri, (path) => fs.readFileSync(path, 'utf8')),
    openReader: (uri) => withPath(uri, openReader),

    writeText: (uri, text) => withPath(uri, (path) => fs.writeFileSync(path, text, { flag: 'wx' })),
    openWriter: (uri) => withPath(uri, openWriter),

    copyFile: (sourceUri, destinationUri) =>
      withPath(sourceUri, (path) =>
        fs.copyFileSync(path, fileURLToPath(destinationUri), fs.constants.COPYFILE_EXCL),
      ),
    moveFile: (sourceUri, destinationUri) =>
      withPath(sourceUri, (path) => moveFile(path, fileURLToPath(destinationUri))),
    deleteFile: (uri) => withPath(uri, (path) => fs.rmSync(path, { force: true })),
  };
}
