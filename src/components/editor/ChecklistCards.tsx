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

export function ChecklistCards({
  store,
  photos,
  previousItems,
  errorItemId,
  attemptNumber,
  onAddItem,
}: ChecklistCardsProps): ReactElement {
  const items = useDraftState(store, (state) => state.items);
  const photosByItemId = groupBy(photos, (photo) => photo.itemId);
  const previousItemsByText = indexNotableItems(previousItems);
  const errorIndex = items.findIndex(({ id }) => id === errorItemId);

  return (
    <List
      hasInputs
      data={items}
      keyExtractor={(item) => item.id}
      scrollTarget={errorIndex < 0 ? undefined : { index: errorIndex, requestId: attemptNumber }}
      renderItem={({ item, index }) => (
        <ChecklistItemCard
          store={store}
          item={item}
          index={index}
          photos={photosByItemId.get(item.id)}
          previousItem={previousItemsByText.get(item.text)}
          isResultRequired={item.id === errorItemId}
        />
      )}
      ListFooterComponent={
        <Button variant="tonal" icon="plus" label={t('editor.item.add')} onPress={onAddItem} />
      }
    />
  );
}
