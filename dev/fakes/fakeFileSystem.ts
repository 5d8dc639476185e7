import { fromByteArray } from 'base64-js';

import {
  type FileReader,
  type FileSystem,
  type FileWriter,
  joinUri,
} from '../../src/device/fileSystem';

const AVAILABLE_BYTES = 32 * 1024 ** 3;

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Files in memory, under the rules of expo-file-system. */
export class FakeFileSystem implements FileSystem {
  readonly documentDirectoryUri = 'file:///documents';
  readonly cacheDirectoryUri = 'file:///cache';
  /** While true, a write leaves an empty file and rejects. */
  isDiskFull = false;

  private readonly chunksByUri = new Map<string, Uint8Array[]>();
  private readonly directoryUris = new Set([this.documentDirectoryUri, this.cacheDirectoryUri]);
  private cacheFileCount = 0;

  /** Adds a file to the cache directory as a picker or printer would, and returns its URI. */
  addCacheFile(extension: string, bytes: Uint8Array): string {
    this.cacheFileCount += 1;
    const uri = joinUri(this.cacheDirectoryUri, `native-${this.cacheFileCount}.${extension}`);
    this.chunksByUri.set(uri, [bytes]);
    return uri;
  }

  /** Lists the URIs of all files under a directory, at any depth. */
  listFileUris(directoryUri: string): string[] {
    return [...this.chunksByUri.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  async createDirectory(uri: string): Promise<void> {
    for (let current = uri; current !== 'file://'; current = getParentUri(current)) {
      this.directoryUris.add(current);
    }
  }

  async deleteDirectory(uri: string): Promise<void> {
    for (const fileUri of this.listFileUris(uri)) this.chunksByUri.delete(fileUri);
    for (const directoryUri of this.directoryUris) {
      if (`${directoryUri}/`.startsWith(`${uri}/`)) this.directoryUris.delete(directoryUri);
    }
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    this.assertDirectoryExists(directoryUri);
    return this.listFileUris(directoryUri)
      .filter((uri) => getParentUri(uri) === directoryUri)
      .map((uri) => decodeURIComponent(uri.slice(directoryUri.length + 1)));
  }

  async getFileSize(uri: string): Promise<number | null> {
    return this.chunksByUri.get(uri)?.reduce((sum, chunk) => sum + chunk.length, 0) ?? null;
  }

  async getAvailableBytes(): Promise<number> {
    return this.isDiskFull ? 0 : AVAILABLE_BYTES;
  }

  async readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    return concatenateChunks(this.getChunks(uri));
  }

  async readBase64(uri: string): Promise<string> {
    return fromByteArray(await this.readBytes(uri));
  }

  async readText(uri: string): Promise<string> {
    // The native call keeps a byte order mark.
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(await this.readBytes(uri));
  }

  async openReader(uri: string): Promise<FileReader> {
    const bytes = await this.readBytes(uri);
    return {
      byteCount: bytes.length,
      read: async (offset, length) => bytes.slice(offset, offset + length),
      close: () => Promise.resolve(),
    };
  }

  async writeText(uri: string, text: string): Promise<void> {
    this.appendChunk(this.createFile(uri), new TextEncoder().encode(text));
  }

  async openWriter(uri: string): Promise<FileWriter> {
    const chunks = this.createFile(uri);
    return {
      write: async (bytes) => this.appendChunk(chunks, bytes.slice()),
      close: () => Promise.resolve(),
    };
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    const sourceChunks = this.getChunks(sourceUri);
    const chunks = this.createFile(destinationUri);
    for (const chunk of sourceChunks) this.appendChunk(chunks, chunk);
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    const chunks = this.getChunks(sourceUri);
    this.createFile(destinationUri);
    this.chunksByUri.set(destinationUri, chunks);
    this.chunksByUri.delete(sourceUri);
  }

  async deleteFile(uri: string): Promise<void> {
    this.chunksByUri.delete(uri);
  }

  private assertDirectoryExists(uri: string): void {
    if (!this.directoryUris.has(uri)) throw new Error(`Directory does not exist: uri=${uri}`);
  }

  private getChunks(uri: string): Uint8Array[] {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) throw new Error(`File does not exist: uri=${uri}`);
    return chunks;
  }

  private createFile(uri: string): Uint8Array[] {
    this.assertDirectoryExists(getParentUri(uri));
    if (this.chunksByUri.has(uri)) throw new Error(`Destination already exists: uri=${uri}`);
    const chunks: Uint8Array[] = [];
    this.chunksByUri.set(uri, chunks);
    return chunks;
  }

  private appendChunk(chunks: Uint8Array[], chunk: Uint8Array): void {
    if (this.isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)');
    chunks.push(chunk);
  }
}
