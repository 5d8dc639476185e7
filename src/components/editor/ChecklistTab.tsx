import { type ReactElement, useState } from 'react';

import { appendItem } from '../../domain/checklistEdits';
import { useAction } from '../../hooks/useAction';
import { useDraftState } from '../../hooks/useDraftStore';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { useDevice } from '../../providers/servicesContext';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

import { ChecklistCards, type ChecklistProps } from './ChecklistCards';
import { ChecklistProgress } from './ChecklistProgress';
import { requestNewItemText } from './itemDialogs';
import { ReorderChecklist } from './ReorderChecklist';

export function ChecklistTab(props: ChecklistProps): ReactElement {
  const { store, attemptNumber } = props;
  const dialogs = useDialogs();
  const { system } = useDevice();
  const isEmpty = useDraftState(store, (state) => state.items.length === 0);
  // A later attempt to complete ends reordering, so that its error can be seen.
  const [reorderingAttemptNumber, setReorderingAttemptNumber] = useState<number | null>(null);
  const isReordering = reorderingAttemptNumber === attemptNumber;

  const addItem = useAction(async () => {
    const text = await requestNewItemText(dialogs);
    if (text === null) return;
    const item = { id: system.createId(), inspectionId: store.inspectionId, text };
    store.changeItems((current) => appendItem(current, item));
  });

  if (isEmpty) {
    return (
      <ScrollContent>
        <EmptyState
          icon="playlist-plus"
          title={t('editor.emptyChecklist.title')}
          message={t('editor.emptyChecklist.message')}
          action={{ label: t('editor.item.add'), icon: 'plus', onPress: addItem.run }}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <ChecklistProgress
        store={store}
        isReordering={isReordering}
        onToggleReordering={() => setReorderingAttemptNumber(isReordering ? null : attemptNumber)}
      />
      {isReordering ? (
        <ReorderChecklist store={store} />
      ) : (
        <ChecklistCards {...props} onAddItem={addItem.run} />
      )}
    </>
  );
}
