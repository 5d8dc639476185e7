import {
  type AnySQLiteColumn,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Attachment } from '../domain/attachment';
import type { ItemResult } from '../domain/checklistItem';
import type { Delivery } from '../domain/delivery';
import type { Inspection, OverallResult } from '../domain/inspection';
import type { InspectionType, StandardType } from '../domain/inspectionType';
import type { Region } from '../domain/region';
import type { Signature } from '../domain/signature';

export const properties = sqliteTable('properties', {
  id: text().primaryKey(),
  name: text().notNull(),
  addressLine1: text(),
  addressLine2: text(),
  city: text(),
  postcode: text(),
  region: text().$type<Region>().notNull(),
  requiredTypes: text({ mode: 'json' }).$type<StandardType[]>().notNull(),
  notes: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const units = sqliteTable(
  'units',
  {
    id: text().primaryKey(),
    propertyId: text()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    tenantName: text(),
    tenantEmail: text(),
    additionalTenantEmails: text({ mode: 'json' }).$type<string[]>().notNull(),
    tenantPhone: text(),
    tenantChangedAt: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('units_by_property').on(table.propertyId)],
);

export const inspections = sqliteTable(
  'inspections',
  {
    id: text().primaryKey(),
    propertyId: text()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    unitId: text().references(() => units.id, { onDelete: 'cascade' }),
    isCommonAreaOnly: integer({ mode: 'boolean' }).notNull(),
    type: text().$type<InspectionType>().notNull(),
    customTypeName: text(),
    inspectionDate: text().notNull(),
    expiryDate: text(),
    inspectorName: text(),
    inspectorCompany: text(),
    inspectorRegNo: text(),
    certificateRef: text(),
    overallResult: text().$type<OverallResult>(),
    state: text().$type<Inspection['state']>().notNull(),
    supersedesInspectionId: text().references((): AnySQLiteColumn => inspections.id, {
      onDelete: 'set null',
    }),
    remediatedDate: text(),
    archivedAt: text(),
    editedAfterSigningAt: text(),
    reminderIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    // The large columns come last, so that list queries do not read their overflow pages.
    notes: text(),
    signature: text({ mode: 'json' }).$type<Signature>(),
  },
  (table) => [
    index('inspections_by_property').on(table.propertyId),
    index('inspections_by_unit').on(table.unitId),
    uniqueIndex('inspections_by_predecessor').on(table.supersedesInspectionId),
  ],
);

export const checklistItems = sqliteTable(
  'checklist_items',
  {
    id: text().primaryKey(),
    inspectionId: text()
      .notNull()
      .references(() => inspections.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    text: text().notNull(),
    result: text().$type<ItemResult>(),
    note: text(),
  },
  // `result` makes this a covering index for the result counts.
  (table) => [index('checklist_items_by_inspection').on(table.inspectionId, table.result)],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    itemId: text()
      .notNull()
      .references(() => checklistItems.id, { onDelete: 'cascade' }),
    fileName: text().notNull().unique(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: text().notNull(),
  },
  (table) => [index('photos_by_item').on(table.itemId)],
);

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    inspectionId: text()
      .notNull()
      .references(() => inspections.id, { onDelete: 'cascade' }),
    fileName: text().notNull().unique(),
    displayName: text().notNull(),
    mimeType: text().$type<Attachment['mimeType']>().notNull(),
    byteCount: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('attachments_by_inspection').on(table.inspectionId)],
);

export const deliveries = sqliteTable(
  'deliveries',
  {
    id: text().primaryKey(),
    inspectionId: text()
      .notNull()
      .references(() => inspections.id, { onDelete: 'cascade' }),
    unitId: text().references(() => units.id, { onDelete: 'set null' }),
    unitLabel: text(),
    deliveredDate: text().notNull(),
    method: text().$type<Delivery['method']>().notNull(),
    recipientName: text(),
    recipientEmails: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('deliveries_by_inspection').on(table.inspectionId),
    index('deliveries_by_unit').on(table.unitId),
  ],
);

/** A region and type without a row here uses its built-in template. */
export const templates = sqliteTable(
  'templates',
  {
    id: text().primaryKey(),
    region: text().$type<Region>().notNull(),
    type: text().$type<StandardType>().notNull(),
    items: text({ mode: 'json' }).$type<string[]>().notNull(),
    isBuiltIn: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [uniqueIndex('templates_by_region_and_type').on(table.region, table.type)],
);

/** Holds at most one row. */
export const landlords = sqliteTable('landlords', {
  name: text(),
  address: text(),
  phone: text(),
  email: text(),
});
