import {
  buildAttachment,
  buildChecklistItem,
  buildDelivery,
  buildInspection,
  buildPhoto,
  buildProperty,
  buildSignature,
  buildUnit,
} from '../dev/builders';
import type { Records } from '../src/domain/records';

/** A row in every table, with a renewal that is stored before its predecessor. */
export function buildBackupRecords(): Records {
  const strokes = [[{ x: 10.5, y: 20 }]];
  return {
    properties: [buildProperty({ postcode: 'LS6 1AB', requiredTypes: ['gas'] })],
    units: [
      buildUnit({
        tenantName: 'Siân O’Brien',
        tenantEmail: 'sian@example.com',
        additionalTenantEmails: ['tom@example.com'],
      }),
    ],
    inspections: [
      buildInspection({
        unitId: 'unit-1',
        certificateRef: 'LGSR-20417',
        signature: buildSignature({ strokes }),
        supersedesInspectionId: 'inspection-0',
      }),
      buildInspection({
        id: 'inspection-0',
        unitId: 'unit-1',
        inspectionDate: '2025-06-01',
        expiryDate: '2026-06-01',
      }),
    ],
    checklistItems: [buildChecklistItem({ result: 'pass', note: 'Vent cleared' })],
    photos: [buildPhoto(), buildPhoto({ id: 'photo-2' })],
    templates: [{ id: 'UK-gas', region: 'UK', type: 'gas', items: ['Flue'], isBuiltIn: false }],
    landlord: { name: 'Ada Hale', address: '1 Mill Lane\nYork', phone: null, email: null },
    attachments: [buildAttachment()],
    deliveries: [buildDelivery({ recipientEmails: ['sian@example.com'] })],
  };
}

/** The files that `seedDevice` writes for those records. */
export const BACKUP_RECORD_FILES = {
  'photos/photo-1.jpg': 'content of photo-1.jpg',
  'photos/photo-2.jpg': 'content of photo-2.jpg',
  'attachments/attachment-1.pdf': 'content of attachment-1.pdf',
};
