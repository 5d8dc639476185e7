// Valid records with plain defaults, for tests and sample data. By default they belong together.
import type { Attachment } from '../src/domain/attachment';
import type { ChecklistItem } from '../src/domain/checklistItem';
import type { Delivery } from '../src/domain/delivery';
import type { Inspection } from '../src/domain/inspection';
import { EMPTY_LANDLORD } from '../src/domain/landlord';
import type { Photo } from '../src/domain/photo';
import { DEFAULT_REQUIRED_TYPES, type Property } from '../src/domain/property';
import type { Records } from '../src/domain/records';
import type { Signature } from '../src/domain/signature';
import type { Unit } from '../src/domain/unit';

const CREATED_AT = '2026-06-01T09:00:00.000Z';

export function createEmptyRecords(): Records {
  return {
    properties: [],
    units: [],
    inspections: [],
    checklistItems: [],
    photos: [],
    templates: [],
    landlord: EMPTY_LANDLORD,
    attachments: [],
    deliveries: [],
  };
}

export function buildProperty(overrides: Partial<Property> = {}): Property {
  return {
    id: 'property-1',
    name: 'Alder House',
    addressLine1: null,
    addressLine2: null,
    city: null,
    postcode: null,
    region: 'UK',
    requiredTypes: DEFAULT_REQUIRED_TYPES[overrides.region ?? 'UK'],
    notes: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  return {
    id: 'unit-1',
    propertyId: 'property-1',
    label: 'Flat 1',
    tenantName: null,
    tenantEmail: null,
    additionalTenantEmails: [],
    tenantPhone: null,
    tenantChangedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** A complete, passed gas inspection of the whole property. */
export function buildInspection(overrides: Partial<Inspection> = {}): Inspection {
  return {
    id: 'inspection-1',
    propertyId: 'property-1',
    unitId: null,
    isCommonAreaOnly: false,
    type: 'gas',
    customTypeName: null,
    inspectionDate: '2026-06-01',
    expiryDate: '2027-06-01',
    inspectorName: null,
    inspectorCompany: null,
    inspectorRegNo: null,
    certificateRef: null,
    overallResult: 'pass',
    state: 'complete',
    notes: null,
    signature: null,
    editedAfterSigningAt: null,
    supersedesInspectionId: null,
    remediatedDate: null,
    archivedAt: null,
    reminderIds: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {
    id: 'item-1',
    inspectionId: 'inspection-1',
    order: 0,
    text: 'Ventilation is adequate',
    result: null,
    note: null,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? 'photo-1';
  return {
    id,
    itemId: 'item-1',
    fileName: `${id}.jpg`,
    width: 600,
    height: 450,
    takenAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const id = overrides.id ?? 'attachment-1';
  return {
    id,
    inspectionId: 'inspection-1',
    fileName: `${id}.pdf`,
    displayName: 'gas-record.pdf',
    mimeType: 'application/pdf',
    byteCount: 1024,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: 'delivery-1',
    inspectionId: 'inspection-1',
    unitId: 'unit-1',
    unitLabel: 'Flat 1',
    deliveredDate: '2026-06-01',
    method: 'email',
    recipientName: null,
    recipientEmails: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** A looping stroke with an underline. */
export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  const strokePoints = Array.from({ length: 90 }, (_, step) => ({
    x: Math.round(60 + step * 2.4 + 16 * Math.cos(step * 0.42)),
    y: Math.round(128 - (48 - step * 0.42) * Math.sin(step * 0.42) * Math.cos(step * 0.05)),
  }));
  const underline = [
    { x: 70, y: 180 },
    { x: 170, y: 172 },
    { x: 275, y: 174 },
  ];
  return {
    strokes: [strokePoints, underline],
    canvasWidth: 330,
    canvasHeight: 240,
    signedAt: CREATED_AT,
    ...overrides,
  };
}
