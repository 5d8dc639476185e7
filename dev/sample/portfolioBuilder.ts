import type { ChecklistItem } from '../../src/domain/checklistItem';
import { addMonths, type CalendarDate, toLocalTime } from '../../src/domain/dates';
import { DEFAULT_CHECKLISTS } from '../../src/domain/defaultChecklists';
import type { Inspection } from '../../src/domain/inspection';
import type { InspectionType } from '../../src/domain/inspectionType';
import type { Unit } from '../../src/domain/unit';
import {
  buildChecklistItem,
  buildDelivery,
  buildInspection,
  buildPhoto,
  buildSignature,
  createEmptyRecords,
} from '../builders';

const VALIDITY_MONTHS: Record<InspectionType, number> = {
  gas: 12,
  eicr: 60,
  alarm: 12,
  periodic: 6,
  custom: 120,
};

const INSPECTORS = {
  gas: {
    inspectorName: 'Rosa Okafor',
    inspectorCompany: 'Okafor Heating',
    inspectorRegNo: '000000',
  },
  eicr: {
    inspectorName: 'Martin Hale',
    inspectorCompany: 'Hale Electrical',
    inspectorRegNo: 'EL-0000',
  },
  alarm: { inspectorName: 'Siân O’Brien' },
  periodic: { inspectorName: 'Siân O’Brien' },
  custom: { inspectorName: 'Dev Anand', inspectorCompany: 'Northern Surveys' },
};

type InspectionSeed = Partial<Inspection> &
  Pick<Inspection, 'id' | 'propertyId' | 'type'> & { expiryDate: CalendarDate };

/** Collects the rows of an invented UK portfolio. */
export class PortfolioBuilder {
  readonly records = createEmptyRecords();

  /** Adds a signed, passed inspection, dated one usual period before its expiry. */
  addInspection(seed: InspectionSeed, overrides: Partial<Inspection> = {}): Inspection {
    const inspectionDate =
      seed.inspectionDate ?? addMonths(seed.expiryDate, -VALIDITY_MONTHS[seed.type]);
    const timestamp = toLocalTime(inspectionDate, 10).toISOString();
    const inspection = buildInspection({
      ...INSPECTORS[seed.type],
      certificateRef: `${seed.type.toUpperCase()}-${20400 + this.records.inspections.length}`,
      signature: buildSignature({ signedAt: timestamp }),
      inspectionDate,
      createdAt: timestamp,
      updatedAt: timestamp,
      ...seed,
      ...overrides,
    });
    this.records.inspections.push(inspection);
    return inspection;
  }

  /** Adds the type's checklist, repeated to `itemCount` if given. Items pass unless overridden. */
  addChecklist(
    inspection: Inspection,
    getOverrides: (itemIndex: number) => Partial<ChecklistItem> | undefined = () => undefined,
    itemCount?: number,
  ): ChecklistItem[] {
    const texts = inspection.type === 'custom' ? [] : DEFAULT_CHECKLISTS.UK[inspection.type];
    const items = Array.from({ length: itemCount ?? texts.length }, (_, order) =>
      buildChecklistItem({
        id: `${inspection.id}-item-${order}`,
        inspectionId: inspection.id,
        order,
        text: texts[order % texts.length] ?? `Check ${order + 1}`,
        result: 'pass',
        ...getOverrides(order),
      }),
    );
    this.records.checklistItems.push(...items);
    return items;
  }

  addPhotos(inspection: Inspection, itemIndex: number, photoCount: number): void {
    const itemId = `${inspection.id}-item-${itemIndex}`;
    for (let photoIndex = 0; photoIndex < photoCount; photoIndex += 1) {
      this.records.photos.push(
        buildPhoto({ id: `${itemId}-photo-${photoIndex}`, itemId, takenAt: inspection.createdAt }),
      );
    }
  }

  addDelivery(inspection: Inspection, unit: Unit): void {
    this.records.deliveries.push(
      buildDelivery({
        id: `${inspection.id}-delivery-${unit.id}`,
        inspectionId: inspection.id,
        unitId: unit.id,
        unitLabel: unit.label,
        deliveredDate: inspection.inspectionDate,
        recipientName: unit.tenantName,
        recipientEmails: unit.tenantEmail === null ? [] : [unit.tenantEmail],
        createdAt: inspection.createdAt,
      }),
    );
  }
}
