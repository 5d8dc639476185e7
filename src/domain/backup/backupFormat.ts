// The two JSON entries of a backup. docs/backup-format.md describes them.
import { z } from 'zod';

import { attachmentSchema, MAX_ATTACHMENT_BYTES } from '../attachment';
import { checklistItemSchema } from '../checklistItem';
import { deliverySchema } from '../delivery';
import { timestampSchema } from '../fields';
import { inspectionSchema } from '../inspection';
import { EMPTY_LANDLORD, landlordSchema } from '../landlord';
import { photoSchema } from '../photo';
import { propertySchema } from '../property';
import type { Records } from '../records';
import { SCHEMA_VERSION, type Settings, settingsSchema } from '../settings';
import { templateSchema } from '../template';
import { unitSchema } from '../unit';

import { BACKUP_KINDS, type BackupIdentity } from './backupFileName';

export const BACKUP_FORMAT = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DATA_ENTRY_NAME = 'data.json';

const MAX_DATA_BYTES = 100 * 1024 * 1024;

export function getMaxEntryBytes(entryName: string): number {
  return entryName === DATA_ENTRY_NAME ? MAX_DATA_BYTES : MAX_ATTACHMENT_BYTES;
}

/** The arrays in `data.json`. */
export const TABLE_NAMES = [
  'properties',
  'units',
  'inspections',
  'checklistItems',
  'photos',
  'templates',
  'attachments',
  'deliveries',
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

/** The only part of the manifest that every later format must keep. */
export const versionsSchema = z.object({
  format: z.int().positive(),
  schemaVersion: z.int().positive(),
});

export const manifestSchema = versionsSchema.extend({
  kind: z.enum(BACKUP_KINDS),
  createdAt: timestampSchema,
  counts: z.record(z.string(), z.int().nullish()),
  missingFileNames: z.array(z.string()).nullish(),
});
export type Manifest = z.output<typeof manifestSchema>;

export interface BackupData extends Records {
  settings: Settings;
}

function createOptionalTableSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(rowSchema)
    .nullish()
    .transform((rows) => rows ?? []);
}

export const backupDataSchema: z.ZodType<BackupData> = z.object({
  settings: settingsSchema,
  properties: z.array(propertySchema),
  units: z.array(unitSchema),
  // Reminder ids belong to the phone that scheduled them.
  inspections: z.array(inspectionSchema.transform((row) => ({ ...row, reminderIds: [] }))),
  checklistItems: z.array(checklistItemSchema),
  photos: z.array(photoSchema),
  templates: createOptionalTableSchema(templateSchema),
  landlord: landlordSchema.nullish().transform((landlord) => landlord ?? EMPTY_LANDLORD),
  attachments: createOptionalTableSchema(attachmentSchema),
  deliveries: createOptionalTableSchema(deliverySchema),
});

export function createManifest(
  { kind, createdAt }: BackupIdentity,
  records: Records,
  missingFileNames: string[],
): Manifest {
  return {
    format: BACKUP_FORMAT,
    kind,
    createdAt,
    schemaVersion: SCHEMA_VERSION,
    counts: Object.fromEntries(TABLE_NAMES.map((name) => [name, records[name].length])),
    missingFileNames: missingFileNames.length > 0 ? missingFileNames : undefined,
  };
}
