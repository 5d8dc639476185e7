// The rules between rows, which a schema for one row cannot express.
import { t } from '../../i18n/translate';
import { indexById } from '../collections';
import type { Inspection } from '../inspection';
import type { Records } from '../records';

import { TABLE_NAMES, type TableName } from './backupFormat';
import { BackupRefusal, type RefusalReason } from './refusal';

function validateRows<Row>(
  reason: RefusalReason,
  tableName: TableName,
  rows: readonly Row[],
  isValid: (row: Row) => boolean,
): void {
  const rowIndex = rows.findIndex((row) => !isValid(row));
  if (rowIndex === -1) return;
  throw new BackupRefusal(reason, `Invalid row: ${tableName}[${rowIndex}], reason=${reason}`, {
    record: t(`backup.recordNames.${tableName}`, { number: rowIndex + 1 }),
  });
}

/** Returns a predicate that is false for a key that it has seen before. Null may repeat. */
function createUniquenessCheck<Row>(getKey: (row: Row) => string | null): (row: Row) => boolean {
  const seenKeys = new Set<string>();
  return function isUnique(row) {
    const key = getKey(row);
    if (key === null) return true;
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  };
}

function validateUniqueKeys<Row>(
  tableName: TableName,
  rows: readonly Row[],
  getKey: (row: Row) => string,
): void {
  validateRows('duplicate', tableName, rows, createUniquenessCheck(getKey));
}

function validateUniqueness(records: Records): void {
  for (const tableName of TABLE_NAMES) {
    validateUniqueKeys<{ id: string }>(tableName, records[tableName], (row) => row.id);
  }
  validateUniqueKeys('photos', records.photos, (photo) => photo.fileName);
  validateUniqueKeys('attachments', records.attachments, (attachment) => attachment.fileName);
  validateUniqueKeys('templates', records.templates, ({ region, type }) => `${region}/${type}`);
}

function validateReferences(records: Records): void {
  const { units, inspections, checklistItems, photos, attachments, deliveries } = records;
  const propertiesById = indexById(records.properties);
  const unitsById = indexById(units);
  const inspectionsById = indexById(inspections);
  const itemsById = indexById(checklistItems);

  function hasTarget({ propertyId, unitId }: Inspection): boolean {
    return unitId === null
      ? propertiesById.has(propertyId)
      : unitsById.get(unitId)?.propertyId === propertyId;
  }
  function hasInspection({ inspectionId }: { inspectionId: string }): boolean {
    return inspectionsById.has(inspectionId);
  }

  const reason = 'danglingReference';
  validateRows(reason, 'units', units, (unit) => propertiesById.has(unit.propertyId));
  validateRows(reason, 'inspections', inspections, hasTarget);
  validateRows(reason, 'checklistItems', checklistItems, hasInspection);
  validateRows(reason, 'photos', photos, (photo) => itemsById.has(photo.itemId));
  validateRows(reason, 'attachments', attachments, hasInspection);
  validateRows(reason, 'deliveries', deliveries, hasInspection);
  validateRows(reason, 'deliveries', deliveries, ({ unitId }) => !unitId || unitsById.has(unitId));
}

/** Requires at most one successor for each record. The records of a cycle are not returned. */
function findIdsInChains(inspections: readonly Inspection[]): Set<string> {
  const successorIds = new Map(inspections.map((row) => [row.supersedesInspectionId, row.id]));
  const ids = new Set<string>();
  for (const first of inspections.filter((row) => row.supersedesInspectionId === null)) {
    for (let id: string | undefined = first.id; id !== undefined; id = successorIds.get(id)) {
      ids.add(id);
    }
  }
  return ids;
}

function validateRenewalChains(inspections: readonly Inspection[]): void {
  const inspectionsById = indexById(inspections);
  function hasTargetOfPredecessor(inspection: Inspection): boolean {
    const { supersedesInspectionId, propertyId, unitId } = inspection;
    if (supersedesInspectionId === null) return true;
    const predecessor = inspectionsById.get(supersedesInspectionId);
    return predecessor?.propertyId === propertyId && predecessor.unitId === unitId;
  }
  const isOnlySuccessor = createUniquenessCheck((row: Inspection) => row.supersedesInspectionId);

  const reason = 'invalidRenewal';
  validateRows(reason, 'inspections', inspections, hasTargetOfPredecessor);
  validateRows(reason, 'inspections', inspections, isOnlySuccessor);
  const idsInChains = findIdsInChains(inspections);
  validateRows(reason, 'inspections', inspections, ({ id }) => idsInChains.has(id));
}

/** Throws `BackupRefusal` for the first row that breaks a rule. */
export function validateIntegrity(records: Records): void {
  validateUniqueness(records);
  validateReferences(records);
  validateRenewalChains(records.inspections);
}
