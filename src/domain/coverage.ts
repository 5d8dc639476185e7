// Which units have a current record of each standard type, and which required ones are missing.
import { groupBy } from './collections';
import { compareDates } from './dates';
import { STANDARD_TYPES, type StandardType } from './inspectionType';
import type { InspectionEntry, Portfolio, PropertyEntry } from './portfolio';
import { type CurrentStatus, getWorstStatus } from './status';
import type { Unit } from './unit';

export interface CoverageCell {
  type: StandardType;
  isRequired: boolean;
  /** The current complete record with the worst status; else a draft; else null. */
  inspection: InspectionEntry | null;
}

export interface CoverageRow {
  /** Null for a property without units. */
  unit: Unit | null;
  /** In the order of `STANDARD_TYPES`. */
  cells: CoverageCell[];
  /** The worst status of all current records that cover the row, custom types included. */
  status: CurrentStatus | null;
}

export interface MissingRecord {
  /** Null for a property without units. */
  unit: Unit | null;
  type: StandardType;
  /** A draft that would supply the record once complete. Open it instead of starting another. */
  draft: InspectionEntry | null;
}

export interface PropertyMissingRecords {
  property: PropertyEntry;
  records: MissingRecord[];
}

export interface TypeCoverage {
  type: StandardType;
  /** When a unit has no record, a required type is `missing` and any other is `partial`. */
  status: CurrentStatus | 'missing' | 'partial';
}

/** True for a current whole-property record that is not limited to the shared areas. */
export function isCoveringAllUnits(inspection: InspectionEntry): boolean {
  return inspection.isCurrent && inspection.unitId === null && !inspection.isCommonAreaOnly;
}

/** Among records with the same status, the one that expires first. */
function findWorstInspection(inspections: readonly InspectionEntry[]): InspectionEntry | null {
  const worstStatus = getWorstStatus(inspections);
  const [worstInspection] = inspections
    .filter((inspection) => getWorstStatus([inspection]) === worstStatus)
    .sort((first, second) => compareDates(first.expiryDate, second.expiryDate));
  return worstInspection ?? null;
}

function selectShownInspection(inspections: readonly InspectionEntry[]): InspectionEntry | null {
  const completeInspections = inspections.filter(({ state }) => state === 'complete');
  return findWorstInspection(completeInspections.length > 0 ? completeInspections : inspections);
}

/** Returns the matrix of units and types. A property without units is one row. */
export function createCoverageRows(property: PropertyEntry): CoverageRow[] {
  const wholePropertyInspections = property.inspections.filter(isCoveringAllUnits);
  const inspectionsByUnitId = groupBy(
    property.inspections.filter(({ isCurrent }) => isCurrent),
    ({ unitId }) => unitId,
  );
  const units = property.units.length > 0 ? property.units : [null];

  return units.map((unit) => {
    const unitInspections = unit ? (inspectionsByUnitId.get(unit.id) ?? []) : [];
    const inspections = [...unitInspections, ...wholePropertyInspections];
    const cells = STANDARD_TYPES.map((type) => ({
      type,
      isRequired: property.requiredTypes.includes(type),
      inspection: selectShownInspection(inspections.filter((entry) => entry.type === type)),
    }));
    return { unit, cells, status: getWorstStatus(inspections) };
  });
}

export function isRecordMissing({ isRequired, inspection }: CoverageCell): boolean {
  return isRequired && inspection?.state !== 'complete';
}

/** Lists the required records for which no current, complete inspection exists, unit by unit. */
export function listPropertyMissingRecords(property: PropertyEntry): MissingRecord[] {
  return createCoverageRows(property).flatMap(({ unit, cells }) =>
    cells
      .filter(isRecordMissing)
      .map(({ type, inspection }) => ({ unit, type, draft: inspection })),
  );
}

/** Lists each property that lacks a required record. */
export function listMissingRecords(portfolio: Portfolio): PropertyMissingRecords[] {
  return portfolio.properties
    .map((property) => ({ property, records: listPropertyMissingRecords(property) }))
    .filter(({ records }) => records.length > 0);
}

function getTypeStatus(
  cells: readonly CoverageCell[],
  commonAreaInspections: readonly InspectionEntry[],
): TypeCoverage['status'] | null {
  const shownInspections = cells.flatMap(({ inspection }) => inspection ?? []);
  const status = getWorstStatus([...shownInspections, ...commonAreaInspections]);
  const emptyCell = cells.find(({ inspection }) => inspection === null);
  if (!emptyCell || status === 'overdue' || status === 'failed') return status;
  if (emptyCell.isRequired) return 'missing';
  return status === 'valid' || status === 'no_expiry' ? 'partial' : status;
}

/** Summarizes each type that the property requires or has a current record of. */
export function listTypeCoverage(property: PropertyEntry): TypeCoverage[] {
  const cells = createCoverageRows(property).flatMap((row) => row.cells);
  const commonAreaInspections = property.inspections.filter((entry) => entry.isCommonAreaOnly);

  return STANDARD_TYPES.flatMap((type) => {
    const status = getTypeStatus(
      cells.filter((cell) => cell.type === type),
      commonAreaInspections.filter((inspection) => inspection.type === type),
    );
    return status === null ? [] : [{ type, status }];
  });
}
