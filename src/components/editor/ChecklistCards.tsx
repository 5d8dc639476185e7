import { Fragment, type ReactElement, type RefObject, useMemo } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { indexNotableItems } from '../../domain/checklistEdits';
import type { ChecklistItem } from '../../domain/checklistItem';
import { groupBy } from '../../domain/collections';
import type { Photo } from '../../domain/photo';
import { useDraftState } from '../../hooks/useDraftStore';
import { useIncrementalCount } from '../../hooks/useIncrementalCount';
import { t } from '../../i18n/translate';
import type { DraftStore } from '../../services/draftStore';
import { Button } from '../common/Button';

import { ChecklistItemCard } from './ChecklistItemCard';
import { ScrollAnchor } from './ScrollAnchor';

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
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  onAddItem: () => void;
}

// Not virtualized: a recycled card would lose the focus of its note.
export function ChecklistCards({
  store,
  photos,
  previousItems,
  errorItemId,
  attemptNumber,
  scrollRef,
  onAddItem,
}: ChecklistCardsProps): ReactElement {
  const items = useDraftState(store, (state) => state.items);
  const renderedCount = useIncrementalCount(items.length);
  const photosByItemId = useMemo(() => groupBy(photos, (photo) => photo.itemId), [photos]);
  const previousItemsByText = useMemo(() => indexNotableItems(previousItems), [previousItems]);

  return (
    <>
      {items.slice(0, renderedCount).map((item, index) => (
        <Fragment key={item.id}>
          {item.id === errorItemId && <ScrollAnchor key={attemptNumber} scrollRef={scrollRef} />}
          <ChecklistItemCard
            store={store}
            item={item}
            index={index}
            photos={photosByItemId.get(item.id)}
            previousItem={previousItemsByText.get(item.text)}
            isResultRequired={item.id === errorItemId}
          />
        </Fragment>
      ))}
      {renderedCount === items.length && (
        <Button variant="tonal" icon="plus" label={t('editor.item.add')} onPress={onAddItem} />
      )}
    </>
  );
}
