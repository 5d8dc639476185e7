// Reads a zip's list of entries by random access. Offsets follow PKWARE's APPNOTE.TXT, section 4.3.
import { strFromU8 } from 'fflate';

import type { FileReader } from '../../device/fileSystem';
import { BackupRefusal } from '../../domain/backup/refusal';

import { MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT } from './archiveLimits';

export interface ArchiveEntry {
  name: string;
  isDeflated: boolean;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  localHeaderOffset: number;
}

interface DirectoryLocation {
  offset: number;
  byteCount: number;
  entryCount: number;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_PLACEHOLDER = 0xffffffff;
const HEADER_SIGNATURE = 0x02014b50;
const HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = MAX_ENTRY_COUNT * 512;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** The end record is last in the file, but for a comment whose length it states. */
function findEndRecordOffset(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    const hasSignature = tail.getUint32(offset, true) === END_RECORD_SIGNATURE;
    const commentLength = tail.getUint16(offset + 20, true);
    if (hasSignature && offset + END_RECORD_BYTES + commentLength === tail.byteLength) {
      return offset;
    }
  }
  throw new BackupRefusal('notZip', 'End of central directory record not found');
}

async function locateDirectory(reader: FileReader): Promise<DirectoryLocation> {
  const maxTailLength = ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES;
  const tailOffset = Math.max(0, reader.byteCount - maxTailLength);
  const tail = createDataView(await reader.read(tailOffset, reader.byteCount - tailOffset));
  const recordOffset = findEndRecordOffset(tail);

  const locatorOffset = recordOffset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    throw new BackupRefusal('zip64', 'Unsupported ZIP64 end of central directory');
  }

  const entryCount = tail.getUint16(recordOffset + 10, true);
  const byteCount = tail.getUint32(recordOffset + 12, true);
  const offset = tail.getUint32(recordOffset + 16, true);
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new BackupRefusal('tooManyEntries', `Too many entries: entryCount=${entryCount}`);
  }
  if (byteCount > MAX_DIRECTORY_BYTES || offset + byteCount !== tailOffset + recordOffset) {
    const message = `Invalid central directory: offset=${offset}, byteCount=${byteCount}`;
    throw new BackupRefusal('damagedDirectory', message);
  }
  return { offset, byteCount, entryCount };
}

function parseEntry(header: DataView, name: string): ArchiveEntry {
  const method = header.getUint16(10, true);
  const compressedByteCount = header.getUint32(20, true);
  const byteCount = header.getUint32(24, true);
  const localHeaderOffset = header.getUint32(42, true);

  if (header.getUint16(8, true) & ENCRYPTED_FLAG) {
    throw new BackupRefusal('encrypted', `Encrypted entry: entry=${name}`);
  }
  if ([compressedByteCount, byteCount, localHeaderOffset].includes(ZIP64_PLACEHOLDER)) {
    throw new BackupRefusal('zip64', `Unsupported ZIP64 entry: entry=${name}`);
  }
  if (method !== STORED_METHOD && method !== DEFLATED_METHOD) {
    throw new BackupRefusal('compression', `Unsupported method: entry=${name}, method=${method}`);
  }
  if (name.split('/').includes('..')) {
    throw new BackupRefusal('unsafeEntryName', `Parent segment in name: entry=${name}`);
  }

  const isDeflated = method === DEFLATED_METHOD;
  const crc32 = header.getUint32(16, true);
  return { name, isDeflated, crc32, byteCount, compressedByteCount, localHeaderOffset };
}

function parseEntries(directory: Uint8Array, entryCount: number): Map<string, ArchiveEntry> {
  const entries = new Map<string, ArchiveEntry>();
  let offset = 0;
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
    const nameOffset = offset + HEADER_BYTES;
    const header = createDataView(directory.subarray(offset, nameOffset));
    if (header.byteLength < HEADER_BYTES || header.getUint32(0, true) !== HEADER_SIGNATURE) {
      throw new BackupRefusal('damagedDirectory', `Invalid header: entryIndex=${entryIndex}`);
    }
    const nameEnd = nameOffset + header.getUint16(28, true);
    // Some Windows tools separate directories with a backslash.
    const name = strFromU8(directory.subarray(nameOffset, nameEnd)).replaceAll('\\', '/');
    if (entries.has(name)) {
      throw new BackupRefusal('damagedDirectory', `Duplicate name: entry=${name}`);
    }
    entries.set(name, parseEntry(header, name));
    offset = nameEnd + header.getUint16(30, true) + header.getUint16(32, true);
  }
  return entries;
}

function validateTotalSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new BackupRefusal('archiveTooLarge', `Archive too large: byteCount=${byteCount}`);
  }
}

/** Returns the entries by name. Rejects with `BackupRefusal`. */
export async function readCentralDirectory(reader: FileReader): Promise<Map<string, ArchiveEntry>> {
  if (reader.byteCount === 0) throw new BackupRefusal('empty', 'Empty file: byteCount=0');
  validateTotalSize(reader.byteCount);

  const { offset, byteCount, entryCount } = await locateDirectory(reader);
  const entries = parseEntries(await reader.read(offset, byteCount), entryCount);
  validateTotalSize([...entries.values()].reduce((sum, entry) => sum + entry.byteCount, 0));
  return entries;
}
