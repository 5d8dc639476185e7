// Pure edits of a checklist. An item that does not change keeps its identity.
import type { ChecklistItem, ItemResult } from './checklistItem';

export function updateItem<Item extends { id: string }>(
  items: readonly Item[],
  itemId: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
}

export function removeItem<Item extends { id: string }>(
  items: readonly Item[],
  itemId: string,
): Item[] {
  return items.filter((item) => item.id !== itemId);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Sets each item's `order` to its index. */
export function renumberItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  return items.map((item, order) => (item.order === order ? item : { ...item, order }));
}

export function appendItem(
  items: readonly ChecklistItem[],
  item: Pick<ChecklistItem, 'id' | 'inspectionId' | 'text'>,
): ChecklistItem[] {
  const order = (items.at(-1)?.order ?? -1) + 1;
  return [...items, { ...item, order, result: null, note: null }];
}

/** Changes the result of those of `itemIds` that still have the result `from`. */
export function replaceResults(
  items: readonly ChecklistItem[],
  itemIds: ReadonlySet<string>,
  { from, to }: Record<'from' | 'to', ItemResult | null>,
): ChecklistItem[] {
  return items.map((item) =>
    itemIds.has(item.id) && item.result === from ? { ...item, result: to } : item,
  );
}

/** The previous inspection's items that failed or had a note, by their text. */
export function indexNotableItems(items: readonly ChecklistItem[]): Map<string, ChecklistItem> {
  const notableItems = items.filter(({ result, note }) => result === 'fail' || note !== null);
  return new Map(notableItems.map((item) => [item.text, item]));
}
