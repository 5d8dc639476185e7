import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { ItemResult } from '../domain/checklistItem';
import { createTimestamp } from '../domain/dates';
import { AppError } from '../domain/errors';
import type { Inspection } from '../domain/inspection';
import type { InspectionSummary } from '../domain/portfolio';
import {
  type ChainLink,
  type ChainRecord,
  findChain,
  listChangedLinks,
} from '../domain/renewalChain';

import type { Db } from './database';
import { selectAsJson } from './jsonRow';
import { checklistItems, inspections } from './schema';

const { signature, editedAfterSigningAt, notes, reminderIds, ...summaryColumns } =
  getTableColumns(inspections);

function countItemsWithResult(result: ItemResult | null): SQL<number> {
  const condition =
    result === null ? isNull(checklistItems.result) : eq(checklistItems.result, result);
  return sql<number>`count(${checklistItems.inspectionId}) filter (where ${condition})`;
}

export async function listInspectionSummaries(
  db: Db,
  condition?: SQL,
): Promise<InspectionSummary[]> {
  const resultCounts = selectAsJson({
    pass: countItemsWithResult('pass'),
    fail: countItemsWithResult('fail'),
    na: countItemsWithResult('na'),
    unanswered: countItemsWithResult(null),
  });
  const rows = await db
    .select({ summary: selectAsJson({ ...summaryColumns, resultCounts }) })
    .from(inspections)
    .leftJoin(checklistItems, eq(checklistItems.inspectionId, inspections.id))
    .where(condition)
    .groupBy(inspections.id);
  return rows.map((row) => row.summary);
}

export async function findInspection(db: Db, id: string): Promise<Inspection | null> {
  const [inspection] = await db.select().from(inspections).where(eq(inspections.id, id));
  return inspection ?? null;
}

function createNotFoundError(id: string): AppError {
  return new AppError('recordNotFound', `Inspection not found: id=${id}`);
}

export async function getInspection(db: Db, id: string): Promise<Inspection> {
  const inspection = await findInspection(db, id);
  if (!inspection) throw createNotFoundError(id);
  return inspection;
}

/** The ids of the inspections that renewal links connect to this one, in either direction. */
function selectLinkedIds(id: string): SQL {
  return sql`(
    WITH RECURSIVE linked (id, predecessor_id) AS (
      SELECT id, supersedes_inspection_id FROM inspections WHERE id = ${id}
      UNION
      SELECT other.id, other.supersedes_inspection_id FROM linked JOIN inspections AS other
        ON other.id = linked.predecessor_id OR other.supersedes_inspection_id = linked.id
    )
    SELECT id FROM linked
  )`;
}

/** Returns the renewal chain that contains the inspection, oldest first. */
export async function readChain(db: Db, id: string): Promise<ChainRecord[]> {
  const records = await db
    .select({
      id: inspections.id,
      supersedesInspectionId: inspections.supersedesInspectionId,
      inspectionDate: inspections.inspectionDate,
      state: inspections.state,
    })
    .from(inspections)
    .where(inArray(inspections.id, selectLinkedIds(id)));
  if (records.length === 0) throw createNotFoundError(id);
  return findChain(records, id);
}

export async function insertInspection(db: Db, inspection: Inspection): Promise<void> {
  await db.insert(inspections).values(inspection);
}

export async function updateInspection(
  db: Db,
  id: string,
  changes: Partial<Omit<Inspection, 'id' | 'createdAt' | 'updatedAt'>>,
): Promise<void> {
  await db
    .update(inspections)
    .set({ ...changes, updatedAt: createTimestamp() })
    .where(eq(inspections.id, id));
}

/** Links the records into one chain, in the given order. */
export async function saveChain(db: Db, chain: readonly ChainLink[]): Promise<void> {
  const links = listChangedLinks(chain);
  // The unique index allows one successor a record, also between two statements.
  for (const { id } of links) {
    await updateInspection(db, id, { supersedesInspectionId: null });
  }
  for (const { id, supersedesInspectionId } of links) {
    await updateInspection(db, id, { supersedesInspectionId });
  }
}

/**
 * Call in the transaction of every change to what the inspector signs: items, photos and details.
 * Rejects unless the inspection is a draft.
 */
export async function markContentEdited(db: Db, id: string): Promise<void> {
  const now = createTimestamp();
  const updatedRows = await db
    .update(inspections)
    .set({
      updatedAt: now,
      editedAfterSigningAt: sql`case when ${isNotNull(inspections.signature)} then ${now} end`,
    })
    .where(and(eq(inspections.id, id), eq(inspections.state, 'draft')))
    .returning({ id: inspections.id });
  if (updatedRows.length === 0) {
    const { state } = await getInspection(db, id);
    throw new AppError('inspectionReadOnly', `Inspection is read-only: id=${id}, state=${state}`);
  }
}

export async function deleteInspectionRow(db: Db, id: string): Promise<void> {
  await db.delete(inspections).where(eq(inspections.id, id));
}

/** Leaves `updatedAt` alone: scheduling is not a change by the user. */
export async function setReminderIds(db: Db, id: string, ids: string[]): Promise<void> {
  await db.update(inspections).set({ reminderIds: ids }).where(eq(inspections.id, id));
}

export async function clearAllReminderIds(db: Db): Promise<void> {
  await db.update(inspections).set({ reminderIds: [] }).where(ne(inspections.reminderIds, []));
}
