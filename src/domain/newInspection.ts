import { z } from 'zod';

import { type CalendarDate, createTimestamp } from './dates';
import { calendarDateSchema } from './fields';
import {
  type Inspection,
  type InspectionDetails,
  type InspectionSubject,
  inspectionSubjectShape,
  validateCustomTypeName,
} from './inspection';
import { t } from '../i18n/translate';

export const subjectFormSchema: z.ZodType<InspectionSubject, InspectionSubject> = z
  .object({
    ...inspectionSubjectShape,
    propertyId: z.string().min(1, t('newInspection.propertyRequired')),
  })
  .superRefine(validateCustomTypeName);

export const newInspectionFormSchema = z.object({
  subject: subjectFormSchema,
  inspectionDate: calendarDateSchema,
});
export type NewInspectionFormValues = z.output<typeof newInspectionFormSchema>;

export type NewInspectionFields = InspectionSubject &
  Partial<InspectionDetails> &
  Pick<InspectionDetails, 'inspectionDate'>;

/** Returns an unlinked, unsigned draft. Details that `fields` omits are empty. */
export function createDraft(id: string, fields: NewInspectionFields): Inspection {
  const now = createTimestamp();
  return {
    expiryDate: null,
    inspectorName: null,
    inspectorCompany: null,
    inspectorRegNo: null,
    certificateRef: null,
    overallResult: null,
    notes: null,
    ...fields,
    id,
    state: 'draft',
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

type CopiedFields = InspectionSubject &
  Pick<Inspection, 'inspectorName' | 'inspectorCompany' | 'inspectorRegNo' | 'inspectionDate'>;

/** A renewal copies the subject and the inspector, and is never dated before its predecessor. */
export function createRenewalFields(predecessor: CopiedFields, today: CalendarDate): CopiedFields {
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
