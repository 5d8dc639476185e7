import { z } from 'zod';

import { createDefaultedSchema, createOptionalSchema, timestampSchema } from './fields';
import { type Region, regionSchema } from './region';

/** The version of the records' shape, in the database and in backups. */
export const SCHEMA_VERSION = 1;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  region: regionSchema,
  remindersEnabled: z.boolean(),
  schemaVersion: z.int(),
  appearance: createDefaultedSchema(z.enum(APPEARANCES), 'system'),
  /** When the last full backup that the user saved off the phone was made. */
  lastFullBackupAt: createOptionalSchema(timestampSchema),
});
export type Settings = z.output<typeof settingsSchema>;

export function createDefaultSettings(region: Region): Settings {
  return settingsSchema.parse({ region, remindersEnabled: true, schemaVersion: SCHEMA_VERSION });
}
