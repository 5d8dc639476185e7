import type { ReactElement } from 'react';

import { indexNotableItems } from '../../domain/checklistEdits';
import type { ChecklistItem } from '../../domain/checklistItem';
import { groupBy } from '../../domain/collections';
import type { Photo } from '../../domain/photo';
import { useDraftState } from '../../hooks/useDraftStore';
import { t } from '../../i18n/translate';
import type { DraftStore } from '../../services/draftStore';
import { Button } from '../common/Button';
import { List } from '../common/List';

import { ChecklistItemCard } from './ChecklistItemCard';

export interface ChecklistProps {
  store: DraftStore;
  photos: Photo[];
  /** The items of the inspection that this one renews. */
  previousItems: ChecklistItem[];
  /** The item at which "Mark complete" stopped. Each new `attemptNumber` scrolls to it again. */
  errorItemId: string | null;
  attemptNumber: number;
}

interface ChecklistCardsProps extends ChecklistProps {
  onAddItem: () => void;
}

/** The list holds only indexes, so that a tap or a keystroke renders one card and not the list. */
export function ChecklistCards({
  store,
  photos,
  previousItems,
  errorItemId,
  attemptNumber,
  onAddItem,
}: ChecklistCardsProps): ReactElement {
  const itemCount = useDraftState(store, ({ items }) => items.length);
  const errorIndex = useDraftState(store, ({ items }) =>
    items.findIndex(({ id }) => id === errorItemId),
  );
  const photosByItemId = groupBy(photos, (photo) => photo.itemId);
  const previousItemsByText = indexNotableItems(previousItems);

  return (
    <List
      hasInputs
      data={Array.from({ length: itemCount }, (_, index) => index)}
      keyExtractor={String}
      scrollTarget={errorIndex < 0 ? undefined : { index: errorIndex, requestId: attemptNumber }}
      renderItem={({ index }) => (
        <ChecklistItemCard
          store={store}
          index={index}
          photosByItemId={photosByItemId}
          previousItemsByText={previousItemsByText}
          isResultRequired={index === errorIndex}
        />
      )}
      ListFooterComponent={
        <Button variant="tonal" icon="plus" label={t('editor.item.add')} onPress={onAddItem} />
      }
    />
  );
}
