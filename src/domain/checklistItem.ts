import { z } from 'zod';

import { t } from '../i18n/translate';

import {
  createOptionalSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
} from './fields';

const MAX_ITEM_TEXT_LENGTH = 500;

export const ITEM_RESULTS = ['pass', 'fail', 'na'] as const;
export type ItemResult = (typeof ITEM_RESULTS)[number];

export const itemTextSchema = createRequiredTextSchema(
  t('validation.itemTextRequired'),
  MAX_ITEM_TEXT_LENGTH,
);

export const checklistItemSchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  order: z.int(),
  text: itemTextSchema,
  result: createOptionalSchema(z.enum(ITEM_RESULTS)),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

export type ResultCounts = Record<ItemResult | 'unanswered', number>;

export function countResults(items: readonly Pick<ChecklistItem, 'result'>[]): ResultCounts {
  const counts = { pass: 0, fail: 0, na: 0, unanswered: 0 };
  for (const item of items) {
    counts[item.result ?? 'unanswered'] += 1;
  }
  return counts;
}

export function countAnsweredItems(counts: ResultCounts): number {
  return counts.pass + counts.fail + counts.na;
}

export function countItems(counts: ResultCounts): number {
  return countAnsweredItems(counts) + counts.unanswered;
}
