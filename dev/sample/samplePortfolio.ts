// An invented portfolio with every status, dated relative to today.
import { addDays, addMonths, type CalendarDate } from '../../src/domain/dates';
import type { Inspection } from '../../src/domain/inspection';
import type { InspectionType } from '../../src/domain/inspectionType';
import type { Records } from '../../src/domain/records';
import type { Unit } from '../../src/domain/unit';
import { buildAttachment, buildProperty, buildUnit } from '../builders';

import { PortfolioBuilder } from './portfolioBuilder';

const PROPERTIES = [
  buildProperty({
    id: 'alder',
    name: 'Alder House',
    addressLine1: '14 Alder Road',
    city: 'Leeds',
    postcode: 'LS6 2QF',
    notes: 'Stopcock is under the stairs. Meters are in the cellar.',
  }),
  buildProperty({ id: 'weaver', name: '7 Weaver Street', city: 'York', postcode: 'YO1 7HZ' }),
  buildProperty({
    id: 'canal',
    name: 'Canal View',
    addressLine1: '2 Wharf Approach',
    city: 'Leeds',
    postcode: 'LS1 4BR',
    requiredTypes: ['eicr', 'alarm'],
  }),
];

function buildUnitWithTenant(
  id: string,
  propertyId: string,
  label: string,
  tenantName: string,
): Unit {
  const tenantEmail = `${tenantName.toLowerCase().replace(' ', '.')}@example.com`;
  return buildUnit({ id, propertyId, label, tenantName, tenantEmail, tenantPhone: '07700 900123' });
}

const alder1 = buildUnitWithTenant('alder-1', 'alder', 'Flat 1', 'Priya Nair');
const alder2 = buildUnitWithTenant('alder-2', 'alder', 'Flat 2', 'Tom Ellis');
const alder3 = buildUnit({ id: 'alder-3', propertyId: 'alder', label: 'Flat 3' });
const weaver = buildUnitWithTenant('weaver-1', 'weaver', 'House', 'Hannah Cole');
const canal1 = buildUnitWithTenant('canal-1', 'canal', 'Apartment 1', 'Jonas Berg');
const canal2 = buildUnitWithTenant('canal-2', 'canal', 'Apartment 2', 'Amira Said');
const canal3 = buildUnit({
  id: 'canal-3',
  propertyId: 'canal',
  label: 'Apartment 3',
  tenantName: 'Leo Marsh',
});

/** Target (a unit, or a property's id), type, and days until the expiry. */
const ROUTINE_INSPECTIONS: [Unit | string, InspectionType, number][] = [
  [alder1, 'gas', 21],
  [alder3, 'gas', 160],
  [alder1, 'eicr', 1220],
  [alder2, 'eicr', 1220],
  ['alder', 'alarm', 236],
  [alder1, 'periodic', 64],
  [alder2, 'periodic', 64],
  [weaver, 'eicr', 700],
  ['weaver', 'alarm', 5],
  [weaver, 'periodic', 150],
  [canal1, 'eicr', 170],
  [canal2, 'eicr', 170],
  ['canal', 'alarm', 300],
  ['canal', 'periodic', 128],
];

function addRoutineInspections(builder: PortfolioBuilder, today: CalendarDate): void {
  for (const [target, type, daysToExpiry] of ROUTINE_INSPECTIONS) {
    const isUnit = typeof target !== 'string';
    const inspection = builder.addInspection({
      id: `${isUnit ? target.id : target}-${type}`,
      propertyId: isUnit ? target.propertyId : target,
      unitId: isUnit ? target.id : null,
      type,
      expiryDate: addDays(today, daysToExpiry),
    });
    builder.addChecklist(inspection);
    if (isUnit && target.tenantName !== null) builder.addDelivery(inspection, target);
  }
}

function addOverdueGasWithDraftRenewal(builder: PortfolioBuilder, today: CalendarDate): void {
  const subject = {
    propertyId: 'alder',
    unitId: alder2.id,
    type: 'gas',
    expiryDate: addDays(today, -3),
  } as const;
  const overdue = builder.addInspection({
    ...subject,
    id: 'alder-2-gas',
    overallResult: 'advisory',
  });
  builder.addChecklist(overdue, (itemIndex) =>
    itemIndex === 7 ? { result: 'fail', note: 'Kitchen vent painted over.' } : undefined,
  );
  builder.addPhotos(overdue, 7, 2);
  builder.addDelivery(overdue, alder2);

  const draft = builder.addInspection(
    {
      ...subject,
      id: 'alder-2-gas-draft',
      inspectionDate: today,
      supersedesInspectionId: overdue.id,
    },
    {
      state: 'draft',
      expiryDate: null,
      overallResult: null,
      certificateRef: null,
      signature: null,
    },
  );
  builder.addChecklist(draft, (itemIndex) => {
    if (itemIndex === 1) return { result: 'fail', note: 'Surface rust under the boiler.' };
    return itemIndex < 5 ? undefined : { result: null };
  });
  builder.addPhotos(draft, 1, 2);
}

function addRenewedGasChain(builder: PortfolioBuilder, today: CalendarDate): void {
  let previous: Inspection | null = null;
  for (const yearsAgo of [2, 1, 0]) {
    const inspection: Inspection = builder.addInspection({
      id: `weaver-1-gas-${yearsAgo}`,
      propertyId: 'weaver',
      unitId: weaver.id,
      type: 'gas',
      expiryDate: addMonths(addDays(today, -6), 12 * (1 - yearsAgo)),
      supersedesInspectionId: previous?.id ?? null,
      notes: 'Boiler serviced on the same visit.',
    });
    builder.addChecklist(inspection, (itemIndex) =>
      itemIndex === 9 ? { result: 'na' } : undefined,
    );
    builder.addPhotos(inspection, 8, 3);
    builder.records.attachments.push(
      buildAttachment({
        id: `${inspection.id}-pdf`,
        inspectionId: inspection.id,
        displayName: 'gas-record-weaver-street.pdf',
        byteCount: 217_000,
      }),
    );
    if (yearsAgo > 0) builder.addDelivery(inspection, weaver);
    previous = inspection;
  }
}

function addFailedEicr(builder: PortfolioBuilder, today: CalendarDate): void {
  const inspection = builder.addInspection({
    id: 'alder-3-eicr',
    propertyId: 'alder',
    unitId: alder3.id,
    type: 'eicr',
    expiryDate: addMonths(addDays(today, -20), 60),
    overallResult: 'fail',
  });
  builder.addChecklist(inspection, (itemIndex) =>
    itemIndex === 8 ? { result: 'fail', note: 'No RCD on the socket circuit (C2).' } : undefined,
  );
  builder.addPhotos(inspection, 8, 1);
}

function addFiledCertificates(builder: PortfolioBuilder, today: CalendarDate): void {
  const certificate = { type: 'custom', signature: null } as const;
  builder.addInspection({
    ...certificate,
    id: 'weaver-epc',
    propertyId: 'weaver',
    customTypeName: 'EPC',
    expiryDate: addMonths(today, 70),
  });
  builder.addInspection({
    ...certificate,
    id: 'alder-licence',
    propertyId: 'alder',
    customTypeName: 'HMO licence',
    inspectionDate: addMonths(today, -64),
    expiryDate: addMonths(today, -4),
    archivedAt: `${addMonths(today, -4)}T12:00:00.000Z`,
  });
}

export function createSamplePortfolio(today: CalendarDate): Records {
  const builder = new PortfolioBuilder();
  addRoutineInspections(builder, today);
  addOverdueGasWithDraftRenewal(builder, today);
  addRenewedGasChain(builder, today);
  addFailedEicr(builder, today);
  addFiledCertificates(builder, today);
  return {
    ...builder.records,
    properties: PROPERTIES,
    units: [alder1, alder2, alder3, weaver, canal1, canal2, canal3],
    landlord: {
      name: 'Siân O’Brien',
      address: '3 Mill Lane, Otley LS21 1AA',
      phone: null,
      email: 'sian@example.com',
    },
  };
}
