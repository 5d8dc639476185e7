import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveItem, renumberItems, updateItem } from '../../domain/checklistEdits';
import type { ChecklistItem, ItemResult } from '../../domain/checklistItem';
import type { Photo } from '../../domain/photo';
import { useAction } from '../../hooks/useAction';
import { useDraftState } from '../../hooks/useDraftStore';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import type { DraftStore } from '../../services/draftStore';
import { spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { FieldError } from '../common/Field';
import { ResultButtons, type ResultOption } from '../common/ResultButtons';

import { ItemActionsButton } from './ItemActionsButton';
import { requestItemEdit } from './itemDialogs';
import { ItemEvidence } from './ItemEvidence';
import { ItemHeading } from './ItemHeading';
import { PreviousAnswer } from './PreviousAnswer';

const RESULT_OPTIONS: ResultOption<ItemResult>[] = [
  { value: 'pass', label: t('labels.itemResult.pass'), tone: 'success', icon: 'check' },
  { value: 'fail', label: t('labels.itemResult.fail'), tone: 'danger', icon: 'close' },
  { value: 'na', label: t('labels.itemResult.na'), tone: 'neutral' },
];

interface ItemMenuProps {
  store: DraftStore;
  itemId: string;
  text: string;
  photoCount: number;
}

function ItemMenu({ store, itemId, text, photoCount }: ItemMenuProps): ReactElement {
  const dialogs = useDialogs();

  const editItem = useAction(async () => {
    const { items } = store.getState();
    const index = items.findIndex(({ id }) => id === itemId);
    const itemCount = items.length;
    const edit = await requestItemEdit(dialogs, { text, index, itemCount, photoCount });
    if (edit?.kind === 'rename') {
      store.changeItems((current) => updateItem(current, itemId, { text: edit.text }));
    } else if (edit?.kind === 'move') {
      store.changeItems((current) => renumberItems(moveItem(current, index, edit.toIndex)));
    } else if (edit?.kind === 'delete') {
      await store.deleteItem(itemId);
    }
  });

  return (
    <View style={styles.menu}>
      <ItemActionsButton text={text} onPress={editItem.run} />
    </View>
  );
}

interface ChecklistItemCardProps {
  store: DraftStore;
  index: number;
  photosByItemId: ReadonlyMap<string, Photo[]>;
  previousItemsByText: ReadonlyMap<string, ChecklistItem>;
  /** True for the item at which "Mark complete" stopped. */
  isResultRequired: boolean;
}

export function ChecklistItemCard({
  store,
  index,
  photosByItemId,
  previousItemsByText,
  isResultRequired,
}: ChecklistItemCardProps): ReactElement | null {
  const item = useDraftState(store, ({ items }) => items[index]);
  // After a deletion, the last card can render before the list drops it.
  if (!item) return null;

  const { id: itemId, text, result, note } = item;
  const photos = photosByItemId.get(itemId);
  const previousItem = previousItemsByText.get(text);

  function changeResult(nextResult: ItemResult): void {
    store.changeItems((items) => updateItem(items, itemId, { result: nextResult }));
  }

  return (
    <Card style={styles.card}>
      <ItemHeading index={index} text={text} result={result}>
        <ItemMenu store={store} itemId={itemId} text={text} photoCount={photos?.length ?? 0} />
      </ItemHeading>
      <ResultButtons
        label={text}
        options={RESULT_OPTIONS}
        hasEqualWidths
        value={result}
        onChange={changeResult}
      />
      {isResultRequired && result === null && (
        <FieldError message={t('editor.errors.resultRequired')} />
      )}
      {previousItem && <PreviousAnswer item={previousItem} />}
      {/* The key keeps an open note and a photo being saved out of a recycled card. */}
      <ItemEvidence
        key={itemId}
        store={store}
        itemId={itemId}
        text={text}
        note={note}
        photos={photos}
        hasFailed={result === 'fail'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: spacing.md },
  // The touch target overlaps the card's padding.
  menu: { margin: -spacing.sm, marginRight: -spacing.md },
});
