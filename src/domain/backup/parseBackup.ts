// Turns the text of a backup's JSON entries into valid values, or throws `BackupRefusal`.
import type { z } from 'zod';

import { t } from '../../i18n/translate';
import { SCHEMA_VERSION } from '../settings';

import {
  BACKUP_FORMAT,
  type BackupData,
  backupDataSchema,
  DATA_ENTRY_NAME,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  TABLE_NAMES,
  versionsSchema,
} from './backupFormat';
import { validateIntegrity } from './recordIntegrity';
import { BackupRefusal, type RefusalReason } from './refusal';

const SECTION_NAMES = [...TABLE_NAMES, 'settings', 'landlord'] as const;

function createJsonRefusal(name: string, problem: string): BackupRefusal {
  return new BackupRefusal('invalidJson', `Invalid content: entry=${name}, ${problem}`, { name });
}

function parseJson(entryName: string, text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw createJsonRefusal(entryName, String(error));
  }
}

function validateVersions({ format, schemaVersion }: z.output<typeof versionsSchema>): void {
  if (format > BACKUP_FORMAT || schemaVersion > SCHEMA_VERSION) {
    const message = `Unsupported version: format=${format}, schemaVersion=${schemaVersion}`;
    throw new BackupRefusal('newerVersion', message);
  }
}

export function parseManifest(text: string): Manifest {
  const json = parseJson(MANIFEST_ENTRY_NAME, text);
  // Versions first: a newer manifest may differ in any other field.
  const versions = versionsSchema.safeParse(json);
  if (versions.success) validateVersions(versions.data);

  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) throw createJsonRefusal(MANIFEST_ENTRY_NAME, manifest.error.message);
  return manifest.data;
}

function getIssueReason(issue: z.core.$ZodIssue): RefusalReason {
  if (issue.code === 'invalid_format' && ['date', 'datetime'].includes(issue.format)) {
    return 'invalidDate';
  }
  return issue.path.at(-1) === 'fileName' ? 'invalidFileName' : 'invalidField';
}

/** Names the record and field of the first issue, whose path is like `units.2.label`. */
function createDataRefusal({ issues: [issue] }: z.ZodError): BackupRefusal {
  const path = issue?.path ?? [];
  const problem = `path=${path.join('.')}`;
  const sectionName = SECTION_NAMES.find((name) => name === path[0]);
  const field = path.slice(1).find((segment) => typeof segment === 'string');
  if (!issue || !sectionName || !field) return createJsonRefusal(DATA_ENTRY_NAME, problem);

  const record = t(`backup.recordNames.${sectionName}`, { number: Number(path[1]) + 1 });
  return new BackupRefusal(getIssueReason(issue), `Invalid field: ${problem}`, { record, field });
}

function validateCounts(data: BackupData, { counts }: Manifest): void {
  for (const tableName of TABLE_NAMES) {
    const rowCount = data[tableName].length;
    const expectedCount = counts[tableName] ?? 0;
    if (rowCount !== expectedCount) {
      const message = `Count mismatch: ${tableName}=${rowCount}, expected=${expectedCount}`;
      throw new BackupRefusal('countMismatch', message);
    }
  }
}

export function parseBackupData(text: string, manifest: Manifest): BackupData {
  const result = backupDataSchema.safeParse(parseJson(DATA_ENTRY_NAME, text));
  if (!result.success) throw createDataRefusal(result.error);

  const { data } = result;
  validateVersions({ format: manifest.format, schemaVersion: data.settings.schemaVersion });
  validateCounts(data, manifest);
  validateIntegrity(data);
  return data;
}
