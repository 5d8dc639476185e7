import { z } from 'zod';

import { t } from '../i18n/translate';

import { type CalendarDate, createTimestamp } from './dates';
import { calendarDateSchema, idSchema } from './fields';
import {
  type Inspection,
  type InspectionSubject,
  inspectionSubjectShape,
  validateCustomTypeName,
} from './inspection';
import type { Inspector } from './inspector';

/** Narrows the input of an optional text field to what a controlled input holds: text or null. */
export function createFormTextSchema(
  schema: z.ZodType<string | null, string | null | undefined>,
): z.ZodType<string | null, string | null> {
  return z.preprocess((text: string | null) => text, schema);
}

export const subjectFormSchema = z
  .object({
    propertyId: z.string().min(1, t('newInspection.propertyRequired')),
    unitId: idSchema.nullable(),
    isCommonAreaOnly: z.boolean(),
    type: inspectionSubjectShape.type,
    customTypeName: createFormTextSchema(inspectionSubjectShape.customTypeName),
  })
  .superRefine(validateCustomTypeName);

export const newInspectionFormSchema = z.object({
  subject: subjectFormSchema,
  inspectionDate: calendarDateSchema,
});
export type NewInspectionFormValues = z.output<typeof newInspectionFormSchema>;

/** What a record starts with. */
export type InitialFields = InspectionSubject &
  Partial<Inspector> &
  Pick<Inspection, 'inspectionDate'>;

/** Returns an unlinked, unsigned draft. */
export function createDraft(id: string, fields: InitialFields): Inspection {
  const now = createTimestamp();
  return {
    inspectorName: null,
    inspectorCompany: null,
    inspectorRegNo: null,
    ...fields,
    id,
    state: 'draft',
    expiryDate: null,
    certificateRef: null,
    overallResult: null,
    notes: null,
    signature: null,
    editedAfterSigningAt: null,
    supersedesInspectionId: null,
    remediatedDate: null,
    archivedAt: null,
    reminderIds: [],
    createdAt: now,
    updatedAt: now,
  };
}

/** A renewal copies the subject and the inspector, and is never dated before its predecessor. */
export function createRenewalFields(
  predecessor: Required<InitialFields>,
  today: CalendarDate,
): InitialFields {
  return {
    propertyId: predecessor.propertyId,
    unitId: predecessor.unitId,
    isCommonAreaOnly: predecessor.isCommonAreaOnly,
    type: predecessor.type,
    customTypeName: predecessor.customTypeName,
    inspectorName: predecessor.inspectorName,
    inspectorCompany: predecessor.inspectorCompany,
    inspectorRegNo: predecessor.inspectorRegNo,
    inspectionDate: predecessor.inspectionDate > today ? predecessor.inspectionDate : today,
  };
}
