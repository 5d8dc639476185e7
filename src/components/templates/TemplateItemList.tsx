import type { ReactElement } from 'react';

import { moveItem, removeItem, updateItem } from '../../domain/checklistEdits';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { useDevice } from '../../providers/servicesContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { DraggableItemList } from '../editor/DraggableItemList';
import { ItemActionsButton } from '../editor/ItemActionsButton';
import { requestItemEdit, requestNewItemText } from '../editor/itemDialogs';

/** A template stores only text. The id identifies a row while it is being edited. */
export interface TemplateItem {
  id: string;
  text: string;
}

interface TemplateItemListProps {
  items: TemplateItem[];
  onChange: (items: TemplateItem[]) => void;
}

export function TemplateItemList({ items, onChange }: TemplateItemListProps): ReactElement {
  const dialogs = useDialogs();
  const { system } = useDevice();

  const addItem = useAction(async () => {
    const text = await requestNewItemText(dialogs);
    if (text !== null) onChange([...items, { id: system.createId(), text }]);
  });

  const editItem = useAction(async ({ id, text }: TemplateItem, index: number) => {
    const edit = await requestItemEdit(dialogs, { text, index, itemCount: items.length });
    if (edit?.kind === 'rename') onChange(updateItem(items, id, { text: edit.text }));
    else if (edit?.kind === 'move') onChange(moveItem(items, index, edit.toIndex));
    else if (edit?.kind === 'delete') onChange(removeItem(items, id));
  });

  const addAction = { label: t('editor.item.add'), icon: 'plus', onPress: addItem.run } as const;
  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="playlist-plus"
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
          action={addAction}
        />
      </ScrollContent>
    );
  }

  return (
    <DraggableItemList
      items={items}
      onMove={(fromIndex, toIndex) => onChange(moveItem(items, fromIndex, toIndex))}
      renderActions={(item, index) => (
        <ItemActionsButton text={item.text} onPress={() => editItem.run(item, index)} />
      )}
      header={
        <Text variant="secondary" color="textSecondary">
          {t('templates.hint')}
        </Text>
      }
      footer={<Button variant="tonal" {...addAction} />}
    />
  );
}
