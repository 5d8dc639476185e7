import type { ReactElement } from 'react';
import { View } from 'react-native';

import { replaceResults } from '../../domain/checklistEdits';
import type { ItemResult } from '../../domain/checklistItem';
import { useDraftState } from '../../hooks/useDraftStore';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import type { DraftState, DraftStore } from '../../services/draftStore';
import { MIN_TOUCH_SIZE, readableColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

import { ProgressStrip } from './ProgressStrip';

function listUnansweredIds({ items }: DraftState): string[] {
  return items.filter(({ result }) => result === null).map(({ id }) => id);
}

interface ChecklistProgressProps {
  store: DraftStore;
  isReordering: boolean;
  onToggleReordering: () => void;
}

/** The count, the checklist's two actions, and the strip of results. */
export function ChecklistProgress({
  store,
  isReordering,
  onToggleReordering,
}: ChecklistProgressProps): ReactElement {
  const styles = useStyles();
  const dialogs = useDialogs();
  const itemCount = useDraftState(store, ({ items }) => items.length);
  const unansweredCount = useDraftState(store, (state) => listUnansweredIds(state).length);
  const answeredCount = itemCount - unansweredCount;

  function passUnansweredItems(): void {
    const itemIds = new Set(listUnansweredIds(store.getState()));
    function changeResults(from: ItemResult | null, to: ItemResult | null): void {
      store.changeItems((items) => replaceResults(items, itemIds, { from, to }));
    }

    changeResults(null, 'pass');
    dialogs.showSuccess(t('editor.passedTheRest', { count: itemIds.size }), {
      label: t('common.undo'),
      onPress: () => changeResults('pass', null),
    });
  }

  return (
    <View style={styles.surface}>
      <View style={styles.content}>
        <View style={styles.summary}>
          <Text variant="action" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.count}>
            {t('labels.checkedCount', { answeredCount, itemCount })}
          </Text>
          {unansweredCount > 0 && !isReordering && (
            <Button
              variant="link"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              label={t('editor.passTheRest')}
              onPress={passUnansweredItems}
            />
          )}
          {itemCount > 1 && (
            <Button
              variant="link"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              label={isReordering ? t('common.done') : t('editor.reorder')}
              onPress={onToggleReordering}
            />
          )}
        </View>
        <ProgressStrip store={store} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { ...readableColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    columnGap: spacing.sm,
    marginRight: -spacing.xs,
  },
  // The count wraps before an action does, because a second line of actions is 44 pt tall.
  count: { flex: 1, minWidth: 88, paddingVertical: spacing.sm },
}));
