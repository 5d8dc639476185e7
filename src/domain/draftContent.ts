// The part of an inspection that the editor changes, and the rules for storing it.
import { z } from 'zod';

import { formatDate } from '../i18n/format';
import { t } from '../i18n/translate';

import { type ChecklistItem, checklistItemSchema } from './checklistItem';
import { indexById } from './collections';
import type { CalendarDate } from './dates';
import { type InspectionDetails, inspectionDetailsShape, validateDateOrder } from './inspection';
import type { InspectionRecord } from './records';
import type { Region } from './region';

const detailsSchema = z.object(inspectionDetailsShape);
const orderedDetailsSchema = detailsSchema.superRefine(validateDateOrder);
const noteSchema = checklistItemSchema.shape.note;

export const DETAIL_FIELDS = detailsSchema.keyof().options;
export type DetailField = keyof InspectionDetails;
export type DetailErrors = Partial<Record<DetailField, string>>;

export interface DraftContent {
  details: InspectionDetails;
  items: ChecklistItem[];
}

/** The inspection dates of a record's neighbors in its renewal chain. */
export interface DateLimits {
  predecessorDate: CalendarDate | null;
  successorDate: CalendarDate | null;
  region: Region;
}

export interface DraftChanges {
  details: Partial<InspectionDetails>;
  addedItems: ChecklistItem[];
  updatedItems: ChecklistItem[];
}

export function getDraftContent({ inspection, items }: InspectionRecord): DraftContent {
  return { details: detailsSchema.parse(inspection), items };
}

function findChainOrderError(date: CalendarDate, limits: DateLimits): string | undefined {
  const { predecessorDate, successorDate, region } = limits;
  if (predecessorDate !== null && date < predecessorDate) {
    return t('editor.errors.beforePredecessor', { date: formatDate(predecessorDate, region) });
  }
  if (successorDate !== null && date > successorDate) {
    return t('editor.errors.afterSuccessor', { date: formatDate(successorDate, region) });
  }
  return undefined;
}

export function findDetailErrors(details: InspectionDetails, limits: DateLimits): DetailErrors {
  const issues = orderedDetailsSchema.safeParse(details).error?.issues ?? [];
  const errors: DetailErrors = {};
  for (const field of DETAIL_FIELDS) {
    errors[field] = issues.find((issue) => issue.path[0] === field)?.message;
  }
  errors.inspectionDate ??= findChainOrderError(details.inspectionDate, limits);
  return errors;
}

export function findNoteError(note: string | null): string | undefined {
  return noteSchema.safeParse(note).error?.issues[0]?.message;
}

export function hasInvalidValues({ details, items }: DraftContent, limits: DateLimits): boolean {
  return (
    Object.values(findDetailErrors(details, limits)).some(Boolean) ||
    items.some((item) => findNoteError(item.note) !== undefined)
  );
}

function pickDetails(
  details: InspectionDetails,
  fields: DetailField[],
): Partial<InspectionDetails> {
  return Object.fromEntries(fields.map((field) => [field, details[field]]));
}

/** Normalizes the input. An invalid value gives way to the stored one, the dates as a pair. */
export function getStorableContent(
  input: DraftContent,
  stored: DraftContent,
  limits: DateLimits,
): DraftContent {
  const errors = findDetailErrors(input.details, limits);
  const invalidFields = DETAIL_FIELDS.filter((field) => errors[field] !== undefined);
  if (errors.inspectionDate ?? errors.expiryDate)
    invalidFields.push('inspectionDate', 'expiryDate');

  const storedItemsById = indexById(stored.items);
  return {
    details: detailsSchema.parse({
      ...input.details,
      ...pickDetails(stored.details, invalidFields),
    }),
    items: input.items.map((item) => {
      const note = noteSchema.safeParse(item.note);
      const storedNote = storedItemsById.get(item.id)?.note ?? null;
      return { ...item, note: note.success ? note.data : storedNote };
    }),
  };
}

function isSameItem(first: ChecklistItem, second: ChecklistItem): boolean {
  return (['order', 'text', 'result', 'note'] as const).every((key) => first[key] === second[key]);
}

/** Returns null when nothing differs. Deleted items are not reported. */
export function findDraftChanges(stored: DraftContent, next: DraftContent): DraftChanges | null {
  const storedItemsById = indexById(stored.items);
  const fields = DETAIL_FIELDS.filter((field) => stored.details[field] !== next.details[field]);
  const addedItems = next.items.filter((item) => !storedItemsById.has(item.id));
  const updatedItems = next.items.filter(
    (item) => !isSameItem(item, storedItemsById.get(item.id) ?? item),
  );
  if (fields.length + addedItems.length + updatedItems.length === 0) return null;
  return { details: pickDetails(next.details, fields), addedItems, updatedItems };
}

/**
 * False when the changes only fill in a certificate reference or an expiry date that was empty in
 * `signedDetails`. The engineer often supplies those after signing.
 */
export function isSignedContentChanged(
  changes: DraftChanges,
  signedDetails: InspectionDetails,
): boolean {
  if (changes.addedItems.length > 0 || changes.updatedItems.length > 0) return true;
  return DETAIL_FIELDS.filter((field) => field in changes.details).some(
    (field) =>
      (field !== 'certificateRef' && field !== 'expiryDate') || signedDetails[field] !== null,
  );
}
