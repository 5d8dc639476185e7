import { addDays, addMonths, type CalendarDate } from '../../src/domain/dates';
import { STANDARD_TYPES, type StandardType } from '../../src/domain/inspectionType';
import type { Records } from '../../src/domain/records';
import type { Unit } from '../../src/domain/unit';
import { buildProperty, buildUnit } from '../builders';

import { PortfolioBuilder } from './portfolioBuilder';

const UNITS_PER_PROPERTY = 5;
const YEARS_OF_HISTORY = 5;
const ITEMS_PER_INSPECTION = 15;
const PHOTOS_PER_INSPECTION = 5;
const LONG_CHECKLIST_LENGTH = 60;
const STREET_NAMES = ['Alder', 'Birch', 'Canal', 'Derwent', 'Elm', 'Foundry', 'Grange'];

function addChain(
  builder: PortfolioBuilder,
  unit: Unit,
  type: StandardType,
  lastExpiryDate: CalendarDate,
): void {
  let supersedesInspectionId: string | null = null;
  for (let yearsAgo = YEARS_OF_HISTORY - 1; yearsAgo >= 0; yearsAgo -= 1) {
    const expiryDate = addMonths(lastExpiryDate, -12 * yearsAgo);
    const id = `${unit.id}-${type}-${yearsAgo}`;
    const inspection = builder.addInspection({
      id,
      propertyId: unit.propertyId,
      unitId: unit.id,
      type,
      inspectionDate: addMonths(expiryDate, -12),
      expiryDate,
      supersedesInspectionId,
    });
    builder.addChecklist(inspection, undefined, ITEMS_PER_INSPECTION);
    builder.addPhotos(inspection, yearsAgo, PHOTOS_PER_INSPECTION);
    if (type === 'gas' || type === 'eicr') builder.addDelivery(inspection, unit);
    supersedesInspectionId = id;
  }
}

function addLongDraft(builder: PortfolioBuilder, today: CalendarDate): void {
  const draft = builder.addInspection(
    {
      id: 'long-draft',
      propertyId: 'property-0',
      type: 'custom',
      customTypeName: 'Full survey',
      inspectionDate: today,
      expiryDate: today,
    },
    { state: 'draft', expiryDate: null, overallResult: null, signature: null },
  );
  builder.addChecklist(draft, () => ({ result: null }), LONG_CHECKLIST_LENGTH);
}

/** Each unit adds 20 inspections, 300 items and 100 photos. One more draft has 60 items. */
export function createGeneratedPortfolio(unitCount: number, today: CalendarDate): Records {
  const builder = new PortfolioBuilder();
  for (let unitIndex = 0; unitIndex < unitCount; unitIndex += 1) {
    const propertyIndex = Math.floor(unitIndex / UNITS_PER_PROPERTY);
    const propertyId = `property-${propertyIndex}`;
    if (unitIndex % UNITS_PER_PROPERTY === 0) {
      const name = `${propertyIndex + 1} ${STREET_NAMES[propertyIndex % STREET_NAMES.length] ?? ''} Road`;
      builder.records.properties.push(buildProperty({ id: propertyId, name, city: 'Leeds' }));
    }
    const unit = buildUnit({
      id: `unit-${unitIndex}`,
      propertyId,
      label: `Flat ${(unitIndex % UNITS_PER_PROPERTY) + 1}`,
      tenantName: `Tenant ${unitIndex + 1}`,
      tenantEmail: `tenant${unitIndex + 1}@example.com`,
    });
    builder.records.units.push(unit);
    for (const [typeIndex, type] of STANDARD_TYPES.entries()) {
      // Spreads the expiries from 15 days ago to a year ahead.
      const daysToExpiry = ((unitIndex * 37 + typeIndex * 91) % 375) - 15;
      addChain(builder, unit, type, addDays(today, daysToExpiry));
    }
  }
  addLongDraft(builder, today);
  return builder.records;
}
