import type { System } from '../device/system';
import { getToday } from '../domain/dates';
import { AppError } from '../domain/errors';
import type { Inspection } from '../domain/inspection';
import { createDraft, createRenewalFields, type InitialFields } from '../domain/newInspection';
import { findPendingDraft } from '../domain/renewalChain';
import { resolveTemplate } from '../domain/template';
import { insertChecklistItems, listChecklistItems } from '../storage/checklistItemRepository';
import type { Db } from '../storage/database';
import { getInspection, insertInspection, readChain } from '../storage/inspectionRepository';
import { listProperties } from '../storage/propertyRepository';
import { listStoredTemplates } from '../storage/templateRepository';

import type { Services } from './services';

async function readTemplateItems(db: Db, { propertyId, type }: Inspection): Promise<string[]> {
  if (type === 'custom') return [];
  const property = (await listProperties(db)).find(({ id }) => id === propertyId);
  if (!property) throw new AppError('recordNotFound', `Property not found: id=${propertyId}`);
  return resolveTemplate(await listStoredTemplates(db), property.region, type).items;
}

async function insertDraft(
  db: Db,
  system: System,
  draft: Inspection,
  itemTexts: readonly string[],
): Promise<void> {
  await insertInspection(db, draft);
  await insertChecklistItems(
    db,
    itemTexts.map((text, order) => ({
      id: system.createId(),
      inspectionId: draft.id,
      order,
      text,
      result: null,
      note: null,
    })),
  );
}

/** Creates a draft with a copy of the template for its region and type, and returns its id. */
export function startInspection(
  { device: { system }, database }: Services,
  fields: InitialFields,
): Promise<string> {
  return database.write(async (db) => {
    const draft = createDraft(system.createId(), fields);
    await insertDraft(db, system, draft, await readTemplateItems(db, draft));
    return draft.id;
  });
}

/**
 * Returns the id of the draft at the end of the inspection's chain, which it creates if there is
 * none. The draft has its predecessor's items, or the template's if the predecessor has none.
 */
export function startRenewal(
  { device: { system }, database }: Services,
  inspectionId: string,
): Promise<string> {
  return database.write(async (db) => {
    const chain = await readChain(db, inspectionId);
    const pendingDraft = findPendingDraft(chain);
    if (pendingDraft) return pendingDraft.id;

    const predecessor = await getInspection(db, chain.at(-1)?.id ?? inspectionId);
    const draft = {
      ...createDraft(system.createId(), createRenewalFields(predecessor, getToday())),
      supersedesInspectionId: predecessor.id,
    };
    const items = await listChecklistItems(db, predecessor.id);
    const itemTexts =
      items.length > 0 ? items.map((item) => item.text) : await readTemplateItems(db, draft);
    await insertDraft(db, system, draft, itemTexts);
    return draft.id;
  });
}
