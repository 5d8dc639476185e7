import { eq } from 'drizzle-orm';

import { type FileSystem, joinUri } from '../device/fileSystem';

import type { Db } from './database';
import { attachments, checklistItems, inspections, photos } from './schema';

export const STORED_FILE_DIRECTORIES = ['photos', 'attachments'] as const;
export type StoredFileDirectory = (typeof STORED_FILE_DIRECTORIES)[number];

/** An immutable file in the document directory that exactly one row refers to. */
export interface StoredFile {
  directory: StoredFileDirectory;
  fileName: string;
}

/** A record together with everything that cascades from it. */
export interface RecordScope {
  kind: 'property' | 'unit' | 'inspection';
  id: string;
}

const SCOPE_COLUMNS = {
  property: inspections.propertyId,
  unit: inspections.unitId,
  inspection: inspections.id,
};

export function getStoredDirectoryUri(
  fileSystem: FileSystem,
  directory: StoredFileDirectory,
): string {
  return joinUri(fileSystem.documentDirectoryUri, directory);
}

export function getStoredFileUri(fileSystem: FileSystem, file: StoredFile): string {
  return joinUri(fileSystem.documentDirectoryUri, file.directory, file.fileName);
}

/** The path under the document directory, and in a backup: `photos/a.jpg`. */
export function getStoredFilePath({ directory, fileName }: StoredFile): string {
  return `${directory}/${fileName}`;
}

/** Lists the files that these rows refer to. */
export function listFilesOfRows(
  rows: Record<StoredFileDirectory, readonly { fileName: string }[]>,
): StoredFile[] {
  return STORED_FILE_DIRECTORIES.flatMap((directory) =>
    rows[directory].map(({ fileName }) => ({ directory, fileName })),
  );
}

/** Lists the files that rows refer to: those in `scope`, or else all. */
export async function listStoredFiles(db: Db, scope?: RecordScope): Promise<StoredFile[]> {
  const condition = scope && eq(SCOPE_COLUMNS[scope.kind], scope.id);
  const photoRows = await db
    .select({ fileName: photos.fileName })
    .from(photos)
    .innerJoin(checklistItems, eq(checklistItems.id, photos.itemId))
    .innerJoin(inspections, eq(inspections.id, checklistItems.inspectionId))
    .where(condition);
  const attachmentRows = await db
    .select({ fileName: attachments.fileName })
    .from(attachments)
    .innerJoin(inspections, eq(inspections.id, attachments.inspectionId))
    .where(condition);

  return listFilesOfRows({ photos: photoRows, attachments: attachmentRows });
}
