import { isCoveringAllUnits } from './coverage';
import { INSPECTION_TYPES } from './inspectionType';
import type { InspectionEntry, Portfolio, PropertyEntry } from './portfolio';
import type { Unit } from './unit';

/** A unit with its property and its inspections, newest first. */
export interface UnitEntry extends Unit {
  property: PropertyEntry;
  inspections: InspectionEntry[];
  /** The current whole-property records that cover the unit. */
  coveringInspections: InspectionEntry[];
}

export function findUnitEntry(portfolio: Portfolio, unitId: string): UnitEntry | null {
  const unit = portfolio.unitsById.get(unitId);
  const property = unit && portfolio.propertiesById.get(unit.propertyId);
  if (!property) return null;
  return {
    ...unit,
    property,
    inspections: property.inspections.filter((inspection) => inspection.unitId === unitId),
    coveringInspections: property.inspections.filter(isCoveringAllUnits),
  };
}

/** The current, complete records of the unit and of its whole property, shared areas included. */
export function listTenantCertificates(unit: UnitEntry): InspectionEntry[] {
  return unit.property.inspections
    .filter(
      ({ isCurrent, state, unitId }) =>
        isCurrent && state === 'complete' && (unitId === null || unitId === unit.id),
    )
    .sort(
      (first, second) =>
        INSPECTION_TYPES.indexOf(first.type) - INSPECTION_TYPES.indexOf(second.type),
    );
}

/** Other types are opt-in: a periodic report describes how the previous tenant lived. */
export function isSentToNewTenantByDefault({ type, dateStatus }: InspectionEntry): boolean {
  return (type === 'gas' || type === 'eicr') && dateStatus !== 'overdue';
}
