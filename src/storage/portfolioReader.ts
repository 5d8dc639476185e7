import { inArray, sql } from 'drizzle-orm';

import { indexById } from '../domain/collections';
import type { CalendarDate } from '../domain/dates';
import { createPortfolio, type InspectionSummary, type Portfolio } from '../domain/portfolio';

import { changeLog } from './changeLog';
import type { Db } from './database';
import { listDeliveries } from './deliveryRepository';
import { listInspectionSummaries } from './inspectionRepository';
import { listProperties } from './propertyRepository';
import { inspections } from './schema';
import { listUnits } from './unitRepository';

type SummariesById = Map<string, InspectionSummary>;

interface PortfolioRead {
  changeCount: number;
  summariesById: SummariesById;
  portfolio: Portfolio;
}

const lastReads = new WeakMap<Db, PortfolioRead>();

/** The number of rows that this connection has inserted, updated or deleted. */
async function readChangeCount(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(sql`SELECT total_changes()`);
  if (!row) throw new Error('No row returned: statement=total_changes');
  return row[0];
}

/** Reads only the inspections in the change log. A logged id without a row has been deleted. */
async function updateSummaries(db: Db, summariesById: SummariesById): Promise<void> {
  const changes = db.selectDistinct().from(changeLog);
  const changedSummariesById = indexById(
    await listInspectionSummaries(db, inArray(inspections.id, changes)),
  );
  for (const { inspectionId } of await changes) {
    const summary = changedSummariesById.get(inspectionId);
    if (summary) summariesById.set(inspectionId, summary);
    else summariesById.delete(inspectionId);
  }
}

/**
 * Returns the same object until a row or the date changes, so that the screens and the reminders
 * share one read. Not for use in a transaction: a rollback would not undo what it has cached.
 */
export async function readPortfolio(db: Db, today: CalendarDate): Promise<Portfolio> {
  const lastRead = lastReads.get(db);
  const changeCount = await readChangeCount(db);
  if (lastRead?.changeCount === changeCount && lastRead.portfolio.today === today) {
    return lastRead.portfolio;
  }

  if (lastRead) await updateSummaries(db, lastRead.summariesById);
  const summariesById = lastRead?.summariesById ?? indexById(await listInspectionSummaries(db));
  await db.delete(changeLog);

  const rows = {
    properties: await listProperties(db),
    units: await listUnits(db),
    inspections: [...summariesById.values()],
    deliveries: await listDeliveries(db),
  };
  const portfolio = createPortfolio(rows, today);
  // Emptying the log has raised the count.
  lastReads.set(db, { changeCount: await readChangeCount(db), summariesById, portfolio });
  return portfolio;
}
