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

/** Connects fflate's synchronous `Zip` to a file, with one write for each entry. */
class ZipFileStream {
  byteCount = 0;
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly writer: FileWriter) {}

  addEntry(name: string, bytes: Uint8Array): Promise<void> {
    // Stored, because JPEG and PDF files are compressed already. Without a JIT, the crc-32
    // package is several times faster than the checksum of fflate's ZipPassThrough.
    const entry: ZipInputFile = {
      filename: name,
      compression: 0,
      size: bytes.length,
      crc: computeCrc32(bytes) >>> 0,
    };
    this.zip.add(entry);
    // fflate's type excludes a view of shared memory, which `slice` rules out.
    entry.ondata?.(null, bytes.slice(), true);
    return this.flushChunks();
  }

  writeDirectory(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    const chunks = this.pendingChunks.splice(0);
    const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
    this.byteCount += length;
    if (this.byteCount > MAX_ARCHIVE_BYTES) {
      throw new AppError('archiveTooLarge', `Archive too large: byteCount=${this.byteCount}`, {
        values: { cause: t('backup.limits.archiveSize') },
      });
    }

    const bytes = new Uint8Array(length);
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    await this.writer.write(bytes);
  }
}

/**
 * Streams the files into a new zip at `uri`, holding one of them in memory at a time, and returns
 * its size in bytes. A failure or cancellation leaves no file.
 */
export async function writeArchive(
  fileSystem: FileSystem,
  uri: string,
  sources: readonly ArchiveSource[],
  control: TaskControl,
): Promise<number> {
  if (sources.length > MAX_ENTRY_COUNT) {
    throw new AppError('archiveTooLarge', `Too many entries: entryCount=${sources.length}`, {
      values: { cause: t('backup.limits.entryCount') },
    });
  }

  const writer = await fileSystem.openWriter(uri);
  const stream = new ZipFileStream(writer);
  try {
    try {
      await runSteps(control, t('backup.stages.packing'), sources, async ({ name, sourceUri }) => {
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
