import { t } from '../i18n/translate';

import { countResults } from './checklistItem';
import {
  type DateLimits,
  DETAIL_FIELDS,
  type DetailErrors,
  type DetailField,
  type DraftContent,
  findDetailErrors,
  findNoteError,
} from './draftContent';
import { type InspectionDetails, isExpiryRequired } from './inspection';
import type { InspectionType } from './inspectionType';

/** Where a value is missing or invalid. */
export type CompletionError =
  { tab: 'checklist'; itemId: string } | { tab: 'details'; field: DetailField };

/** The errors of `findDetailErrors`, plus the values that only a complete inspection needs. */
export function findDetailCompletionErrors(
  details: InspectionDetails,
  type: InspectionType,
  limits: DateLimits,
): DetailErrors {
  const errors = findDetailErrors(details, limits);
  if (details.expiryDate === null && isExpiryRequired(type)) {
    errors.expiryDate = t('editor.errors.expiryRequired');
  }
  if (details.overallResult === null) {
    errors.overallResult = t('editor.errors.overallResultRequired');
  }
  return errors;
}

/** Searches in screen order. Returns null when the inspection can be completed. */
export function findFirstCompletionError(
  { details, items }: DraftContent,
  type: InspectionType,
  limits: DateLimits,
): CompletionError | null {
  const item = items.find(({ result, note }) => result === null || findNoteError(note));
  if (item) return { tab: 'checklist', itemId: item.id };

  const errors = findDetailCompletionErrors(details, type, limits);
  const field = DETAIL_FIELDS.find((name) => errors[name] !== undefined);
  return field ? { tab: 'details', field } : null;
}

/** The number of failed items that contradict an overall Pass. */
export function countFailuresUnderPass({ details, items }: DraftContent): number {
  return details.overallResult === 'pass' ? countResults(items).fail : 0;
}
