import { z } from 'zod';

import { t } from '../i18n/translate';

import type { CalendarDate } from './dates';
import {
  calendarDateSchema,
  createDefaultedSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  timestampSchema,
} from './fields';
import { type InspectionType, inspectionTypeSchema } from './inspectionType';
import { signatureSchema } from './signature';

const MAX_CUSTOM_TYPE_NAME_LENGTH = 60;

export const OVERALL_RESULTS = ['pass', 'fail', 'advisory'] as const;
export type OverallResult = (typeof OVERALL_RESULTS)[number];

/** What was inspected, and where. A null `unitId` means the whole property. */
export const inspectionSubjectShape = {
  propertyId: idSchema,
  unitId: createOptionalSchema(idSchema),
  isCommonAreaOnly: createDefaultedSchema(z.boolean(), false),
  type: inspectionTypeSchema,
  customTypeName: createOptionalTextSchema(MAX_CUSTOM_TYPE_NAME_LENGTH),
};

/** The fields of the Details tab. */
export const inspectionDetailsShape = {
  inspectorName: createOptionalTextSchema(),
  inspectorCompany: createOptionalTextSchema(),
  inspectorRegNo: createOptionalTextSchema(),
  certificateRef: createOptionalTextSchema(),
  inspectionDate: calendarDateSchema,
  expiryDate: createOptionalSchema(calendarDateSchema),
  overallResult: createOptionalSchema(z.enum(OVERALL_RESULTS)),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
};

export function validateCustomTypeName(
  values: { type: InspectionType; customTypeName: string | null },
  context: z.RefinementCtx,
): void {
  if (values.type === 'custom' && values.customTypeName === null) {
    const message = t('validation.customTypeNameRequired');
    context.addIssue({ code: 'custom', path: ['customTypeName'], message });
  }
}

export function validateDateOrder(
  values: { inspectionDate: CalendarDate; expiryDate: CalendarDate | null },
  context: z.RefinementCtx,
): void {
  if (values.expiryDate !== null && values.expiryDate <= values.inspectionDate) {
    const message = t('validation.expiryNotAfterInspection');
    context.addIssue({ code: 'custom', path: ['expiryDate'], message });
  }
}

export const inspectionSchema = z
  .object({
    id: idSchema,
    ...inspectionSubjectShape,
    ...inspectionDetailsShape,
    state: z.enum(['draft', 'complete']),
    signature: createOptionalSchema(signatureSchema),
    editedAfterSigningAt: createOptionalSchema(timestampSchema),
    supersedesInspectionId: createOptionalSchema(idSchema),
    remediatedDate: createOptionalSchema(calendarDateSchema),
    archivedAt: createOptionalSchema(timestampSchema),
    reminderIds: createDefaultedSchema(z.array(z.string()), []),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .superRefine(validateCustomTypeName)
  .superRefine(validateDateOrder);
export type Inspection = z.output<typeof inspectionSchema>;

export type InspectionSubject = Pick<Inspection, keyof typeof inspectionSubjectShape>;
export type InspectionDetails = Pick<Inspection, keyof typeof inspectionDetailsShape>;

export function isExpiryRequired(type: InspectionType): boolean {
  return type !== 'periodic' && type !== 'custom';
}
