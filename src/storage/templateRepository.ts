import type { Db } from './database';
import { templates } from './schema';
import type { ChecklistTemplate } from '../domain/template';

export async function listStoredTemplates(db: Db): Promise<ChecklistTemplate[]> {
  return db.select().from(templates);
}
