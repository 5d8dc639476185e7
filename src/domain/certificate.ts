// A filed certificate is a complete inspection with no items.
import { z } from 'zod';

import { formatDate } from '../i18n/format';
import { t } from '../i18n/translate';

import type { PendingAttachment } from './attachment';
import { calendarDateSchema } from './fields';
import {
  type Inspection,
  inspectionDetailsShape,
  isExpiryRequired,
  OVERALL_RESULTS,
  validateDateOrder,
} from './inspection';
import {
  createDraft,
  createFormTextSchema,
  type InitialFields,
  subjectFormSchema,
} from './newInspection';
import type { InspectionEntry } from './portfolio';

const certificateFormSchema = z.object({
  subject: subjectFormSchema,
  dates: z
    .object({ inspectionDate: calendarDateSchema, expiryDate: calendarDateSchema.nullable() })
    .superRefine(validateDateOrder),
  overallResult: z.enum(OVERALL_RESULTS).nullable(),
  certificateRef: createFormTextSchema(inspectionDetailsShape.certificateRef),
  inspector: z.object({
    inspectorName: createFormTextSchema(inspectionDetailsShape.inspectorName),
    inspectorCompany: createFormTextSchema(inspectionDetailsShape.inspectorCompany),
    inspectorRegNo: createFormTextSchema(inspectionDetailsShape.inspectorRegNo),
  }),
  // Each file was validated when it was picked.
  attachments: z.custom<PendingAttachment[]>(),
});
export type CertificateFormValues = z.output<typeof certificateFormSchema>;

/** `predecessor` is the record that the certificate renews, if any. */
export function createCertificateFormSchema(
  predecessor: InspectionEntry | null,
): typeof certificateFormSchema {
  return certificateFormSchema.superRefine(({ subject, dates, overallResult }, context) => {
    function addError(path: string[], message: string): void {
      context.addIssue({ code: 'custom', path, message });
    }

    if (predecessor && dates.inspectionDate < predecessor.inspectionDate) {
      const date = formatDate(predecessor.inspectionDate, predecessor.property.region);
      addError(['dates', 'inspectionDate'], t('editor.errors.beforePredecessor', { date }));
    }
    if (dates.expiryDate === null && isExpiryRequired(subject.type)) {
      addError(['dates', 'expiryDate'], t('certificate.expiryRequired'));
    }
    if (overallResult === null) addError(['overallResult'], t('certificate.resultRequired'));
  });
}

export function createCertificateFormValues({
  inspectionDate,
  inspectorName = null,
  inspectorCompany = null,
  inspectorRegNo = null,
  ...subject
}: InitialFields): CertificateFormValues {
  return {
    subject,
    dates: { inspectionDate, expiryDate: null },
    overallResult: null,
    certificateRef: '',
    inspector: { inspectorName, inspectorCompany, inspectorRegNo },
    attachments: [],
  };
}

export function createCertificate(id: string, values: CertificateFormValues): Inspection {
  const { subject, dates, inspector, overallResult, certificateRef } = values;
  return {
    ...createDraft(id, { ...subject, ...inspector, inspectionDate: dates.inspectionDate }),
    expiryDate: dates.expiryDate,
    overallResult,
    certificateRef,
    state: 'complete',
  };
}
