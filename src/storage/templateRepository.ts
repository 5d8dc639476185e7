import { and, eq } from 'drizzle-orm';

import type { ChecklistTemplate } from '../domain/template';

import type { Db } from './database';
import { templates } from './schema';

export async function listStoredTemplates(db: Db): Promise<ChecklistTemplate[]> {
  return db.select().from(templates);
}

export async function saveTemplate(db: Db, template: ChecklistTemplate): Promise<void> {
  const { items, isBuiltIn } = template;
  await db
    .insert(templates)
    .values(template)
    .onConflictDoUpdate({ target: [templates.region, templates.type], set: { items, isBuiltIn } });
}

/** Afterwards the region and type use their built-in template. */
export async function deleteTemplate(db: Db, { region, type }: ChecklistTemplate): Promise<void> {
  await db.delete(templates).where(and(eq(templates.region, region), eq(templates.type, type)));
}
