import { buf as computeCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import type { FileSystem, FileWriter } from '../../device/fileSystem';
import { AppError } from '../../domain/errors';
import { t } from '../../i18n/translate';
import { runSteps, type TaskControl } from '../longTask';
import { verifyFileSize } from '../temporaryFiles';

import { MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT } from './archiveLimits';

export interface ArchiveSource {
  /** The path in the archive, with `/` between directories. Must be unique. */
  name: string;
  sourceUri: string;
}

/** Reads the file and appends it. Await each call before the next. */
export type AddArchiveFile = (source: ArchiveSource) => Promise<void>;

function validateEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new AppError('archiveTooLarge', `Too many entries: entryCount=${entryCount}`, {
      values: { cause: t('backup.limits.entryCount') },
    });
  }
}

function validateArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new AppError('archiveTooLarge', `Archive too large: byteCount=${byteCount}`, {
      values: { cause: t('backup.limits.archiveSize') },
    });
  }
}

/** Connects fflate's synchronous `Zip` to a file, without copying the content of an entry. */
class ZipFileStream {
  byteCount = 0;
  private entryCount = 0;
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly writer: FileWriter) {}

  addEntry(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    this.entryCount += 1;
    validateEntryCount(this.entryCount);
    // Stored, because JPEG and PDF files are compressed already. Without a JIT, the crc-32
    // package is several times faster than the checksum of fflate's ZipPassThrough.
    const entry: ZipInputFile = {
      filename: name,
      compression: 0,
      size: bytes.length,
      crc: computeCrc32(bytes) >>> 0,
    };
    this.zip.add(entry);
    entry.ondata?.(null, bytes, true);
    return this.flushChunks();
  }

  writeDirectory(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      this.byteCount += chunk.length;
      validateArchiveSize(this.byteCount);
      await this.writer.write(chunk);
    }
  }
}

/**
 * Streams the files that `addFiles` adds into a new zip at `uri`, holding one of them in memory at
 * a time, and returns its size in bytes. A failure or cancellation leaves no file.
 */
export async function streamArchive(
  fileSystem: FileSystem,
  uri: string,
  addFiles: (addFile: AddArchiveFile) => Promise<void>,
): Promise<number> {
  const writer = await fileSystem.openWriter(uri);
  const stream = new ZipFileStream(writer);
  try {
    try {
      await addFiles(async ({ name, sourceUri }) => {
        await stream.addEntry(name, await fileSystem.readBytes(sourceUri));
      });
      await stream.writeDirectory();
    } finally {
      await writer.close();
    }
    await verifyFileSize({ fileSystem }, uri, stream.byteCount);
    return stream.byteCount;
  } catch (error) {
    // A failed deletion must not replace the error that caused it.
    await Promise.allSettled([fileSystem.deleteFile(uri)]);
    throw error;
  }
}

/** `streamArchive` for files that exist already, with progress and cancellation. */
export async function writeArchive(
  fileSystem: FileSystem,
  uri: string,
  sources: readonly ArchiveSource[],
  control: TaskControl,
): Promise<number> {
  validateEntryCount(sources.length);
  return streamArchive(fileSystem, uri, (addFile) =>
    runSteps(control, t('backup.stages.packing'), sources, addFile),
  );
}
