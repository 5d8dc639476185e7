// Each part of the card is memoized, so that a tap or a keystroke renders only its own part.
import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveItem, renumberItems, updateItem } from '../../domain/checklistEdits';
import type { ChecklistItem, ItemResult } from '../../domain/checklistItem';
import type { Photo } from '../../domain/photo';
import { useAction } from '../../hooks/useAction';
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

interface ItemPartProps {
  store: DraftStore;
  itemId: string;
  text: string;
}

const ItemMenu = memo(function ItemMenu({
  store,
  itemId,
  text,
  photoCount,
}: ItemPartProps & { photoCount: number }): ReactElement {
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
});

const ItemResultButtons = memo(function ItemResultButtons({
  store,
  itemId,
  text,
  value,
}: ItemPartProps & { value: ItemResult | null }): ReactElement {
  const changeResult = useCallback(
    (result: ItemResult) => store.changeItems((items) => updateItem(items, itemId, { result })),
    [store, itemId],
  );
  return (
    <ResultButtons
      label={text}
      options={RESULT_OPTIONS}
      hasEqualWidths
      value={value}
      onChange={changeResult}
    />
  );
});

interface ChecklistItemCardProps {
  store: DraftStore;
  item: ChecklistItem;
  index: number;
  photos: Photo[] | undefined;
  previousItem: ChecklistItem | undefined;
  /** True for the item at which "Mark complete" stopped. */
  isResultRequired: boolean;
}

export const ChecklistItemCard = memo(function ChecklistItemCard({
  store,
  item,
  index,
  photos,
  previousItem,
  isResultRequired,
}: ChecklistItemCardProps): ReactElement {
  const { result, note } = item;
  const partProps = { store, itemId: item.id, text: item.text };
  return (
    <Card style={styles.card}>
      <ItemHeading item={item} index={index}>
        <ItemMenu {...partProps} photoCount={photos?.length ?? 0} />
      </ItemHeading>
      <ItemResultButtons {...partProps} value={result} />
      {isResultRequired && result === null && (
        <FieldError message={t('editor.errors.resultRequired')} />
      )}
      {previousItem && <PreviousAnswer item={previousItem} />}
      <ItemEvidence {...partProps} note={note} photos={photos} hasFailed={result === 'fail'} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  // The touch target overlaps the card's padding.
  menu: { margin: -spacing.sm, marginRight: -spacing.md },
});
