import type { ResultCounts } from './checklistItem';
import { groupBy, indexById } from './collections';
import { type CalendarDate, compareDates } from './dates';
import type { Delivery } from './delivery';
import type { Inspection } from './inspection';
import type { Property } from './property';
import {
  type DateStatus,
  getDateStatus,
  getInspectionStatus,
  getStatusBoundaries,
  type InspectionStatus,
} from './status';
import type { Unit } from './unit';

/** An inspection without the large fields that no list shows. */
export interface InspectionSummary extends Omit<
  Inspection,
  'signature' | 'editedAfterSigningAt' | 'notes' | 'reminderIds'
> {
  resultCounts: ResultCounts;
}

interface PortfolioRows {
  properties: Property[];
  units: Unit[];
  inspections: InspectionSummary[];
  deliveries: Delivery[];
}

/** An inspection with its target and its status on one day. */
export interface InspectionEntry extends InspectionSummary {
  property: Property;
  unit: Unit | null;
  dateStatus: DateStatus;
  status: InspectionStatus;
  /** Neither superseded nor archived. */
  isCurrent: boolean;
  /** The inspection date of the next complete record in its chain. */
  renewedDate: CalendarDate | null;
}

export interface PropertyEntry extends Property {
  units: Unit[];
  inspections: InspectionEntry[];
}

/** What every list is computed from. Names are in natural order, inspections newest first. */
export interface Portfolio {
  today: CalendarDate;
  properties: PropertyEntry[];
  units: Unit[];
  inspections: InspectionEntry[];
  deliveries: Delivery[];
  propertiesById: Map<string, PropertyEntry>;
  unitsById: Map<string, Unit>;
  inspectionsById: Map<string, InspectionEntry>;
}

const nameCollator = new Intl.Collator('en', { numeric: true });

function compareNewestFirst(first: InspectionSummary, second: InspectionSummary): number {
  return (
    compareDates(second.inspectionDate, first.inspectionDate) ||
    compareDates(second.createdAt, first.createdAt)
  );
}

/** Maps the id of each superseded inspection to the date of the record that superseded it. */
function findRenewedDates(inspections: readonly InspectionSummary[]): Map<string, CalendarDate> {
  const inspectionsById = indexById(inspections);
  const renewedDates = new Map<string, CalendarDate>();
  for (const renewal of inspections) {
    if (renewal.state !== 'complete') continue;
    let predecessorId = renewal.supersedesInspectionId;
    while (predecessorId !== null && !renewedDates.has(predecessorId)) {
      renewedDates.set(predecessorId, renewal.inspectionDate);
      const predecessor = inspectionsById.get(predecessorId);
      // A complete predecessor supersedes the earlier records in its own iteration.
      predecessorId = predecessor?.state === 'draft' ? predecessor.supersedesInspectionId : null;
    }
  }
  return renewedDates;
}

function createInspectionEntries(rows: PortfolioRows, today: CalendarDate): InspectionEntry[] {
  const propertiesById = indexById(rows.properties);
  const unitsById = indexById(rows.units);
  const renewedDates = findRenewedDates(rows.inspections);
  const boundaries = getStatusBoundaries(today);

  return rows.inspections.map((inspection) => {
    const property = propertiesById.get(inspection.propertyId);
    if (!property) {
      throw new Error(`Dangling reference: propertyId=${inspection.propertyId}`);
    }
    const renewedDate = renewedDates.get(inspection.id) ?? null;
    const dateStatus = getDateStatus(inspection.expiryDate, boundaries);
    return {
      ...inspection,
      property,
      unit: inspection.unitId === null ? null : (unitsById.get(inspection.unitId) ?? null),
      dateStatus,
      status: getInspectionStatus(inspection, dateStatus, renewedDate !== null),
      isCurrent: renewedDate === null && inspection.archivedAt === null,
      renewedDate,
    };
  });
}

export function createPortfolio(rows: PortfolioRows, today: CalendarDate): Portfolio {
  const inspections = createInspectionEntries(rows, today).sort(compareNewestFirst);
  const units = [...rows.units].sort((first, second) =>
    nameCollator.compare(first.label, second.label),
  );
  const unitsByPropertyId = groupBy(units, (unit) => unit.propertyId);
  const inspectionsByPropertyId = groupBy(inspections, (inspection) => inspection.propertyId);
  const properties = rows.properties
    .map((property) => ({
      ...property,
      units: unitsByPropertyId.get(property.id) ?? [],
      inspections: inspectionsByPropertyId.get(property.id) ?? [],
    }))
    .sort((first, second) => nameCollator.compare(first.name, second.name));

  return {
    today,
    properties,
    units,
    inspections,
    deliveries: rows.deliveries,
    propertiesById: indexById(properties),
    unitsById: indexById(units),
    inspectionsById: indexById(inspections),
  };
}
