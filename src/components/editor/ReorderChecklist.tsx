import type { ReactElement } from 'react';

import { moveItem, renumberItems } from '../../domain/checklistEdits';
import { useDraftState } from '../../hooks/useDraftStore';
import { t } from '../../i18n/translate';
import type { DraftStore } from '../../services/draftStore';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

import { DraggableItemList } from './DraggableItemList';

export function ReorderChecklist({ store }: { store: DraftStore }): ReactElement {
  const items = useDraftState(store, (state) => state.items);

  function move(fromIndex: number, toIndex: number): void {
    store.changeItems((current) => renumberItems(moveItem(current, fromIndex, toIndex)));
  }

  return (
    <DraggableItemList
      items={items}
      onMove={move}
      header={
        <Text variant="secondary" color="textSecondary">
          {t('editor.reorderHint')}
        </Text>
      }
      renderActions={({ text }, index) => (
        <>
          <IconButton
            icon="arrow-up"
            label={t('editor.item.moveUpLabel', { text })}
            isDisabled={index === 0}
            onPress={() => move(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('editor.item.moveDownLabel', { text })}
            isDisabled={index === items.length - 1}
            onPress={() => move(index, index + 1)}
          />
        </>
      )}
    />
  );
}
