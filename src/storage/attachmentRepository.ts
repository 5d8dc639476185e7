import { eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { attachments } from './schema';
import type { Attachment } from '../domain/attachment';

export async function listAttachments(db: Db, inspectionId: string): Promise<Attachment[]> {
  return db
    .select()
    .from(attachments)
    .where(eq(attachments.inspectionId, inspectionId))
    .orderBy(attachments.createdAt, sql`rowid`);
}
