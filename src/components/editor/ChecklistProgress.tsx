import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { replaceResults } from '../../domain/checklistEdits';
import type { ItemResult } from '../../domain/checklistItem';
import { useDraftState } from '../../hooks/useDraftStore';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import type { DraftStore } from '../../services/draftStore';
import { radius, readableColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

const MAX_SPACED_CELLS = 30;

const ProgressCell = memo(function ProgressCell({ result }: { result: ItemResult | null }) {
  const styles = useStyles();
  return <View style={[styles.cell, result !== null && styles[result]]} />;
});

interface ChecklistProgressProps {
  store: DraftStore;
  isReordering: boolean;
  onToggleReordering: () => void;
}

/** The count, the checklist's two actions, and a strip with one cell per item. */
export function ChecklistProgress({
  store,
  isReordering,
  onToggleReordering,
}: ChecklistProgressProps): ReactElement {
  const styles = useStyles();
  const dialogs = useDialogs();
  const items = useDraftState(store, (state) => state.items);
  const unansweredIds = new Set(items.filter(({ result }) => result === null).map(({ id }) => id));
  const answeredCount = items.length - unansweredIds.size;

  function changeResults(from: ItemResult | null, to: ItemResult | null): void {
    store.changeItems((current) => replaceResults(current, unansweredIds, { from, to }));
  }

  function passUnansweredItems(): void {
    changeResults(null, 'pass');
    dialogs.showSuccess(t('editor.passedTheRest', { count: unansweredIds.size }), {
      label: t('common.undo'),
      onPress: () => changeResults('pass', null),
    });
  }

  return (
    <View style={styles.surface}>
      <View style={styles.content}>
        <View style={styles.summary}>
          <Text variant="action" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.count}>
            {t('labels.checkedCount', { answeredCount, itemCount: items.length })}
          </Text>
          {unansweredIds.size > 0 && !isReordering && (
            <Button
              variant="link"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              label={t('editor.passTheRest')}
              onPress={passUnansweredItems}
            />
          )}
          {items.length > 1 && (
            <Button
              variant="link"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              label={isReordering ? t('common.done') : t('editor.reorder')}
              onPress={onToggleReordering}
            />
          )}
        </View>
        <View aria-hidden style={[styles.strip, items.length > MAX_SPACED_CELLS && styles.dense]}>
          {items.map(({ id, result }) => (
            <ProgressCell key={id} result={result} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface },
  content: { ...readableColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginRight: -spacing.xs,
  },
  count: { flexGrow: 1, paddingVertical: spacing.md },
  strip: { flexDirection: 'row', gap: 3, marginTop: -spacing.xs },
  dense: { gap: 1 },
  cell: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  pass: { backgroundColor: colors.tones.success.color },
  fail: { backgroundColor: colors.tones.danger.color },
  na: { backgroundColor: colors.tones.neutral.color },
}));
