import type { BackupIdentity } from './backupFileName';
import type { Manifest } from './backupFormat';

/** The tables whose row counts mean something to the user. */
export const SUMMARY_TABLE_NAMES = [
  'properties',
  'units',
  'inspections',
  'photos',
  'attachments',
] as const;
export type SummaryTableName = (typeof SUMMARY_TABLE_NAMES)[number];

export type RecordCounts = Record<SummaryTableName, number>;

export interface BackupSummary extends BackupIdentity {
  counts: RecordCounts;
  missingFileCount: number;
}

export function summarizeManifest(manifest: Manifest): BackupSummary {
  const { kind, createdAt, counts, missingFileNames } = manifest;
  return {
    kind,
    createdAt,
    counts: {
      properties: counts.properties ?? 0,
      units: counts.units ?? 0,
      inspections: counts.inspections ?? 0,
      photos: counts.photos ?? 0,
      attachments: counts.attachments ?? 0,
    },
    missingFileCount: missingFileNames?.length ?? 0,
  };
}
