import { eq, sql } from 'drizzle-orm';

import type { Attachment } from '../domain/attachment';

import type { Db } from './database';
import { insertRows } from './insertRows';
import { attachments } from './schema';

export async function listAttachments(db: Db, inspectionId: string): Promise<Attachment[]> {
  return db
    .select()
    .from(attachments)
    .where(eq(attachments.inspectionId, inspectionId))
    .orderBy(attachments.createdAt, sql`rowid`);
}

export async function listAllAttachments(db: Db): Promise<Attachment[]> {
  return db
    .select()
    .from(attachments)
    .orderBy(attachments.createdAt, sql`rowid`);
}

export async function insertAttachments(db: Db, rows: readonly Attachment[]): Promise<void> {
  await insertRows(db, attachments, rows);
}

export async function deleteAttachmentRow(db: Db, id: string): Promise<void> {
  await db.delete(attachments).where(eq(attachments.id, id));
}
