export interface FileWriter {
  /** Appends. On Android a write may be short without an error: check the size after closing. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileReader {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/**
 * Files are addressed by URI. No method overwrites: an existing destination rejects, and so does a
 * missing source or parent directory.
 */
export interface FileSystem {
  /** Changes between iOS app updates, so store file names and never URIs. */
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;

  /** Creates missing parents, and accepts an existing directory. */
  createDirectory(uri: string): Promise<void>;
  /** Deletes the contents too, and accepts a missing directory. */
  deleteDirectory(uri: string): Promise<void>;
  /** For a directory of files. The name of a subdirectory may be returned too. */
  listFileNames(directoryUri: string): Promise<string[]>;

  /** Returns null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  getAvailableBytes(): Promise<number>;

  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(uri: string): Promise<string>;
  /** Decodes UTF-8 natively. */
  readText(uri: string): Promise<string>;
  openReader(uri: string): Promise<FileReader>;

  /** Creates the file and encodes UTF-8 natively. */
  writeText(uri: string, text: string): Promise<void>;
  /** Creates the file. */
  openWriter(uri: string): Promise<FileWriter>;

  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Accepts a missing file. */
  deleteFile(uri: string): Promise<void>;
}

/** Appends path segments to a directory URI, percent-encoding each. */
export function joinUri(directoryUri: string, ...segments: string[]): string {
  return [directoryUri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

/** Opens the file for `task`, and closes it however the task ends. */
export async function withFileReader<Result>(
  fileSystem: FileSystem,
  uri: string,
  task: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(uri);
  try {
    return await task(reader);
  } finally {
    await reader.close();
  }
}
