import dayjs from 'dayjs';

import type { Timestamp } from '../dates';

export const BACKUP_KINDS = ['full', 'light'] as const;
export type BackupKind = (typeof BACKUP_KINDS)[number];

export interface BackupIdentity {
  kind: BackupKind;
  createdAt: Timestamp;
}

const FILE_NAME_PATTERN = /^certday-(\w+)-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)(\d\d).*\.certday$/;

/** `certday-full-2027-01-09-143005.certday`, in local time. */
export function formatBackupFileName({ kind, createdAt }: BackupIdentity): string {
  return `certday-${kind}-${dayjs(createdAt).format('YYYY-MM-DD-HHmmss')}.certday`;
}

/** Returns null for the name of any other file. */
export function parseBackupFileName(fileName: string): BackupIdentity | null {
  const [, kindName, date, ...timeParts] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  const kind = BACKUP_KINDS.find((candidate) => candidate === kindName);
  if (!kind || !date) return null;
  return { kind, createdAt: dayjs(`${date}T${timeParts.join(':')}`).toISOString() };
}
