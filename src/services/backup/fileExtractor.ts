import type { Device } from '../../device/device';
import { type FileReader, joinUri } from '../../device/fileSystem';
import {
  getStoredDirectoryUri,
  getStoredFilePath,
  getStoredFileUri,
  STORED_FILE_DIRECTORIES,
  type StoredFile,
  type StoredFileDirectory,
} from '../../storage/storedFiles';
import { readEntry } from '../archive/archiveReader';
import { deleteStoredFiles } from '../recordFiles';
import { writeFileBytes } from '../temporaryFiles';

import type { ArchivedFile } from './readBackup';

const EXTENSION_PATTERN = /\.\w{1,8}$/;

/** Copies the bytes natively into aligned words, and pads the last word with zeros. */
function toWords(bytes: Uint8Array): Int32Array {
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}

/** Compares words, because a loop over bytes takes as long as the CRC-32 without a JIT. */
function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  const firstWords = toWords(first);
  const secondWords = toWords(second);
  const wordCount = firstWords.length;
  for (let index = 0; index < wordCount; index += 1) {
    if (firstWords[index] !== secondWords[index]) return false;
  }
  return true;
}

/** Adds a backup's files beside the current ones, overwriting none, and can undo that. */
export class FileExtractor {
  private readonly addedFiles: StoredFile[] = [];
  private readonly newFileNamesByPath = new Map<string, string>();

  constructor(
    private readonly device: Device,
    private readonly stagingDirectoryUri: string,
  ) {}

  async createDirectories(): Promise<void> {
    const { fileSystem } = this.device;
    for (const directory of STORED_FILE_DIRECTORIES) {
      await fileSystem.createDirectory(getStoredDirectoryUri(fileSystem, directory));
    }
  }

  /** Where the name is taken by different content, the file gets a new name. */
  async extractFile(reader: FileReader, file: ArchivedFile): Promise<void> {
    const { fileSystem, system } = this.device;
    const bytes = await readEntry(reader, file.entry);
    const uri = getStoredFileUri(fileSystem, file);

    if ((await fileSystem.getFileSize(uri)) === null) {
      await this.addFile(file, bytes);
    } else if (!areBytesEqual(await fileSystem.readBytes(uri), bytes)) {
      const fileName = system.createId() + (EXTENSION_PATTERN.exec(file.fileName)?.[0] ?? '');
      this.newFileNamesByPath.set(getStoredFilePath(file), fileName);
      await this.addFile({ directory: file.directory, fileName }, bytes);
    }
  }

  /** Returns the rows with the names under which their files were stored. */
  applyFileNames<Row extends { fileName: string }>(
    directory: StoredFileDirectory,
    rows: readonly Row[],
  ): Row[] {
    return rows.map((row) => {
      const path = getStoredFilePath({ directory, fileName: row.fileName });
      return { ...row, fileName: this.newFileNamesByPath.get(path) ?? row.fileName };
    });
  }

  /** Never rejects. */
  deleteAddedFiles(): Promise<void> {
    return deleteStoredFiles(this.device, this.addedFiles);
  }

  // After a light restore, a current row may already refer to the name. Staging ensures that a
  // crash cannot leave that row with a partial file.
  private async addFile(file: StoredFile, bytes: Uint8Array): Promise<void> {
    const { fileSystem } = this.device;
    const stagingUri = joinUri(this.stagingDirectoryUri, file.fileName);
    await writeFileBytes(this.device, stagingUri, bytes);
    this.addedFiles.push(file);
    await fileSystem.moveFile(stagingUri, getStoredFileUri(fileSystem, file));
  }
}
