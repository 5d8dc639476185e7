// Generates valid portfolios in which every field varies.
import fc from 'fast-check';

import { createEmptyRecords } from '../dev/builders';
import { ATTACHMENT_MIME_TYPES } from '../src/domain/attachment';
import { ITEM_RESULTS } from '../src/domain/checklistItem';
import { DELIVERY_METHODS } from '../src/domain/delivery';
import { OVERALL_RESULTS } from '../src/domain/inspection';
import { INSPECTION_TYPES, STANDARD_TYPES } from '../src/domain/inspectionType';
import type { Records } from '../src/domain/records';
import { REGIONS } from '../src/domain/region';

function createTimestamps(minDate: string, maxDate: string) {
  return fc
    .date({ min: new Date(minDate), max: new Date(maxDate), noInvalidDate: true })
    .map((date) => date.toISOString());
}

// Neither JSON.parse nor a form produces an object without a prototype.
function createObject(shape) {
  return fc.record(shape, { noNullPrototype: true });
}

function createList(item, maxLength = 2) {
  return fc.array(item, { maxLength });
}

const text = fc
  .oneof(fc.string({ maxLength: 20 }), fc.string({ unit: 'grapheme', maxLength: 6 }))
  .map((value) => value.trim())
  .filter((value) => value !== '');
const optionalText = fc.option(text);
const email = fc.nat().map((number) => `tenant${number}@example.com`);
const timestamp = createTimestamps('2000-01-01', '2026-12-31');
const pastDate = timestamp.map((value) => value.slice(0, 10));
const laterDate = createTimestamps('2027-01-01', '2040-01-01').map((value) => value.slice(0, 10));
const size = fc.integer({ min: 1, max: 4000 });
const coordinate = fc.integer({ min: -100, max: 4000 }).map((tenths) => tenths / 10);
const region = fc.constantFrom(...REGIONS);
const times = { createdAt: timestamp, updatedAt: timestamp };

const item = createObject({
  order: fc.nat(),
  text,
  result: fc.constantFrom(null, ...ITEM_RESULTS),
  note: optionalText,
  photos: createList(createObject({ width: size, height: size, takenAt: timestamp })),
});

const inspection = createObject({
  isCommonAreaOnly: fc.boolean(),
  type: fc.constantFrom(...INSPECTION_TYPES),
  customTypeName: text,
  inspectionDate: pastDate,
  expiryDate: fc.option(laterDate),
  inspectorName: optionalText,
  inspectorCompany: optionalText,
  inspectorRegNo: optionalText,
  certificateRef: optionalText,
  overallResult: fc.constantFrom(null, ...OVERALL_RESULTS),
  state: fc.constantFrom('draft', 'complete'),
  notes: optionalText,
  signature: fc.option(
    createObject({
      strokes: createList(createList(createObject({ x: coordinate, y: coordinate }))),
      canvasWidth: size,
      canvasHeight: size,
      signedAt: timestamp,
    }),
  ),
  editedAfterSigningAt: fc.option(timestamp),
  remediatedDate: fc.option(pastDate),
  archivedAt: fc.option(timestamp),
  ...times,
  isRenewal: fc.boolean(),
  items: createList(item),
  attachments: createList(
    createObject({
      displayName: text,
      mimeType: fc.constantFrom(...ATTACHMENT_MIME_TYPES),
      byteCount: size,
      createdAt: timestamp,
    }),
  ),
  deliveries: createList(
    createObject({
      unitLabel: optionalText,
      deliveredDate: pastDate,
      method: fc.constantFrom(...DELIVERY_METHODS),
      recipientName: optionalText,
      recipientEmails: createList(email),
      createdAt: timestamp,
    }),
  ),
});

const unit = createObject({
  label: text,
  tenantName: optionalText,
  tenantEmail: fc.option(email),
  additionalTenantEmails: createList(email),
  tenantPhone: optionalText,
  tenantChangedAt: fc.option(timestamp),
  ...times,
  inspections: createList(inspection, 3),
});

const property = createObject({
  name: text,
  addressLine1: optionalText,
  addressLine2: optionalText,
  city: optionalText,
  postcode: optionalText,
  region,
  requiredTypes: fc.subarray([...STANDARD_TYPES]),
  notes: optionalText,
  ...times,
  units: createList(unit),
  inspections: createList(inspection),
});

const templates = fc.uniqueArray(
  createObject({
    region,
    type: fc.constantFrom(...STANDARD_TYPES),
    items: createList(text),
    isBuiltIn: fc.boolean(),
  }),
  { maxLength: 3, selector: (template) => template.region + template.type },
);

const landlord = createObject({
  name: optionalText,
  address: optionalText,
  phone: optionalText,
  email: fc.option(email),
});

/** Appends the row with an id, and a file name if it has a file. Returns the id. */
function addRow(rows, row, fileExtension?: string): string {
  const id = `row-${rows.length}`;
  rows.push({ ...row, id, ...(fileExtension && { fileName: `${id}.${fileExtension}` }) });
  return id;
}

function addInspections(records: Records, inspections, target) {
  let previousId = null;
  for (const { isRenewal, items, attachments, deliveries, ...fields } of inspections) {
    const supersedesInspectionId = isRenewal ? previousId : null;
    const row = { ...fields, ...target, supersedesInspectionId, reminderIds: [] };
    const inspectionId = addRow(records.inspections, row);
    for (const { photos, ...itemFields } of items) {
      const itemId = addRow(records.checklistItems, { ...itemFields, inspectionId });
      for (const photo of photos) addRow(records.photos, { ...photo, itemId }, 'jpg');
    }
    for (const attachment of attachments) {
      addRow(records.attachments, { ...attachment, inspectionId }, 'pdf');
    }
    for (const delivery of deliveries) {
      addRow(records.deliveries, { ...delivery, inspectionId, unitId: target.unitId });
    }
    previousId = inspectionId;
  }
}

function flattenTree(tree): Records {
  const records = { ...createEmptyRecords(), landlord: tree.landlord };
  for (const template of tree.templates) addRow(records.templates, template);
  for (const { units, inspections, ...fields } of tree.properties) {
    const propertyId = addRow(records.properties, fields);
    addInspections(records, inspections, { propertyId, unitId: null });
    for (const { inspections: unitInspections, ...unitFields } of units) {
      const unitId = addRow(records.units, { ...unitFields, propertyId });
      addInspections(records, unitInspections, { propertyId, unitId });
    }
  }
  return records;
}

export const arbitraryRecords = createObject({
  properties: createList(property, 3),
  templates,
  landlord,
}).map(flattenTree);
