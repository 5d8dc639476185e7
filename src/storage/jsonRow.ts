import { Column, getTableColumns, is, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

type Field = Column | SQL;

/** SQLite stores a boolean as an integer, and JSON as text. */
function toJsonValue(field: Field): Field {
  if (!is(field, Column)) return field;
  if (field.dataType === 'boolean') return sql`json(iif(${field}, 'true', 'false'))`;
  return field.dataType === 'json' ? sql`json(${field})` : field;
}

/**
 * Selects `fields` as one JSON value, for queries with thousands of rows. Without a JIT,
 * `JSON.parse` is several times faster than Drizzle's mapping of each column.
 */
export function selectAsJson<Fields extends Record<string, Field>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const pairs = Object.entries(fields).map(([name, field]) => sql`${name}, ${toJsonValue(field)}`);
  return sql`json_object(${sql.join(pairs, sql`, `)})`.mapWith(
    (json: string) => JSON.parse(json) as SelectResultFields<Fields>,
  );
}

/** Reads every row of `table` through `selectAsJson`. */
export async function readTable<Table extends SQLiteTable>(
  db: Db,
  table: Table,
): Promise<Table['$inferSelect'][]> {
  const results = await db.select({ row: selectAsJson(getTableColumns(table)) }).from(table);
  return results.map(({ row }) => row);
}
