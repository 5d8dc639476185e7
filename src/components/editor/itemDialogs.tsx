// The sheets that edit a list of items, shared by inspections and templates.
import { t } from '../../i18n/translate';
import type { Choice, Dialogs } from '../../providers/dialogsContext';

import { ItemTextForm } from './ItemTextForm';

type ItemEdit =
  { kind: 'rename'; text: string } | { kind: 'move'; toIndex: number } | { kind: 'delete' };

interface ItemContext {
  text: string;
  index: number;
  itemCount: number;
  photoCount?: number;
}

type ItemAction = 'rename' | 'moveUp' | 'moveDown' | 'delete';

function listActions({ index, itemCount }: ItemContext): Choice<ItemAction>[] {
  const actions: Choice<ItemAction>[] = [
    { value: 'rename', label: t('editor.item.rename'), icon: 'pencil-outline' },
  ];
  if (index > 0) {
    actions.push({ value: 'moveUp', label: t('editor.item.moveUp'), icon: 'arrow-up' });
  }
  if (index < itemCount - 1) {
    actions.push({ value: 'moveDown', label: t('editor.item.moveDown'), icon: 'arrow-down' });
  }
  return [
    ...actions,
    { value: 'delete', label: t('common.delete'), icon: 'trash-can-outline', isDestructive: true },
  ];
}

/** Resolves to null when the user cancels. */
export function requestNewItemText(dialogs: Dialogs): Promise<string | null> {
  return dialogs.openSheet<string>({
    title: t('editor.item.addTitle'),
    hasInput: true,
    renderContent: (close) => (
      <ItemTextForm initialText="" submitLabel={t('editor.item.addConfirm')} onSubmit={close} />
    ),
  });
}

async function requestRename(dialogs: Dialogs, item: ItemContext): Promise<ItemEdit | null> {
  const text = await dialogs.openSheet<string>({
    title: t('editor.item.renameTitle'),
    hasInput: true,
    renderContent: (close) => (
      <ItemTextForm
        initialText={item.text}
        submitLabel={t('editor.item.rename')}
        onSubmit={close}
      />
    ),
  });
  return text === null ? null : { kind: 'rename', text };
}

async function requestDeletion(dialogs: Dialogs, item: ItemContext): Promise<ItemEdit | null> {
  const isConfirmed = await dialogs.confirm({
    title: t('editor.item.deleteTitle'),
    message: t('editor.item.deleteMessage', { text: item.text, count: item.photoCount ?? 0 }),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  return isConfirmed ? { kind: 'delete' } : null;
}

/** Shows an item's actions and any follow-up sheet. Resolves to null when the user cancels. */
export async function requestItemEdit(
  dialogs: Dialogs,
  item: ItemContext,
): Promise<ItemEdit | null> {
  switch (await dialogs.choose({ title: item.text, choices: listActions(item) })) {
    case 'rename':
      return requestRename(dialogs, item);
    case 'moveUp':
      return { kind: 'move', toIndex: item.index - 1 };
    case 'moveDown':
      return { kind: 'move', toIndex: item.index + 1 };
    case 'delete':
      return requestDeletion(dialogs, item);
    case null:
      return null;
  }
}
