// fflate's readers check no CRC-32, and its `Unzip` ends a stored entry early wherever the data
// resembles a zip signature. So entries are located through the central directory.
import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import type { FileReader } from '../../device/fileSystem';
import { BackupRefusal } from '../../domain/backup/refusal';

import { type ArchiveEntry, createDataView } from './centralDirectory';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
// Deflate expands about 1,000 times at most, so this also bounds the output of one chunk.
const INFLATE_CHUNK_BYTES = 16 * 1024;

function createDamageRefusal({ name }: ArchiveEntry, problem: string): BackupRefusal {
  return new BackupRefusal('damagedEntry', `${problem}: entry=${name}`, { name });
}

async function findDataOffset(reader: FileReader, entry: ArchiveEntry): Promise<number> {
  const dataLimit = reader.byteCount - entry.compressedByteCount;
  if (entry.localHeaderOffset + LOCAL_HEADER_BYTES > dataLimit) {
    throw createDamageRefusal(entry, 'Entry exceeds the file');
  }
  const header = createDataView(await reader.read(entry.localHeaderOffset, LOCAL_HEADER_BYTES));
  if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw createDamageRefusal(entry, 'Invalid local header');
  }
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.localHeaderOffset + LOCAL_HEADER_BYTES + nameAndExtraLength;
}

async function inflateEntry(
  reader: FileReader,
  entry: ArchiveEntry,
  dataOffset: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteCount);
  let length = 0;
  const inflate = new Inflate((chunk) => {
    // Throws as soon as the output exceeds the declared size.
    bytes.set(chunk, length);
    length += chunk.length;
  });

  const dataEnd = dataOffset + entry.compressedByteCount;
  for (let offset = dataOffset; offset < dataEnd; offset += INFLATE_CHUNK_BYTES) {
    const chunkEnd = Math.min(offset + INFLATE_CHUNK_BYTES, dataEnd);
    const chunk = await reader.read(offset, chunkEnd - offset);
    try {
      inflate.push(chunk, chunkEnd === dataEnd);
    } catch (error) {
      throw createDamageRefusal(entry, `Invalid deflate stream (${String(error)})`);
    }
  }
  return bytes.subarray(0, length);
}

/**
 * Returns an entry's content, verified by size and CRC-32. It allocates `entry.byteCount` bytes, so
 * check that against a limit first. Rejects with `BackupRefusal`.
 */
export async function readEntry(reader: FileReader, entry: ArchiveEntry): Promise<Uint8Array> {
  if (!entry.isDeflated && entry.compressedByteCount !== entry.byteCount) {
    throw createDamageRefusal(entry, 'Stored size mismatch');
  }
  const dataOffset = await findDataOffset(reader, entry);
  const bytes = entry.isDeflated
    ? await inflateEntry(reader, entry, dataOffset)
    : await reader.read(dataOffset, entry.byteCount);

  if (bytes.length !== entry.byteCount) throw createDamageRefusal(entry, 'Size mismatch');
  if (computeCrc32(bytes) >>> 0 !== entry.crc32) {
    throw createDamageRefusal(entry, 'CRC-32 mismatch');
  }
  return bytes;
}
