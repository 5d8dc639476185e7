import type { ChecklistItem, ItemResult } from '../../domain/checklistItem';

export const MAX_CELL_COUNT = 30;

export interface ProgressSegment {
  result: ItemResult | null;
  itemCount: number;
}

/** One segment an item. Where cells would be too thin, neighbors with one result are merged. */
export function listProgressSegments(items: readonly ChecklistItem[]): ProgressSegment[] {
  const canMerge = items.length > MAX_CELL_COUNT;
  const segments: ProgressSegment[] = [];
  for (const { result } of items) {
    const lastSegment = segments.at(-1);
    if (canMerge && lastSegment?.result === result) lastSegment.itemCount += 1;
    else segments.push({ result, itemCount: 1 });
  }
  return segments;
}
