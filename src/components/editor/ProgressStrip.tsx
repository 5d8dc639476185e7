import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChecklistItem, ItemResult } from '../../domain/checklistItem';
import { useDraftState } from '../../hooks/useDraftStore';
import type { DraftStore } from '../../services/draftStore';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const MAX_CELL_COUNT = 30;

interface Segment {
  result: ItemResult | null;
  itemCount: number;
}

/** One segment an item. Where cells would be too thin, neighbors with one result are merged. */
function listSegments(items: readonly ChecklistItem[]): Segment[] {
  const canMerge = items.length > MAX_CELL_COUNT;
  const segments: Segment[] = [];
  for (const { result } of items) {
    const lastSegment = segments.at(-1);
    if (canMerge && lastSegment?.result === result) lastSegment.itemCount += 1;
    else segments.push({ result, itemCount: 1 });
  }
  return segments;
}

const SegmentBar = memo(function SegmentBar({ result, itemCount }: Segment): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, result !== null && styles[result], { flex: itemCount }]} />;
});

/** The checklist's results as colors, in order. */
export function ProgressStrip({ store }: { store: DraftStore }): ReactElement {
  const styles = useStyles();
  const items = useDraftState(store, (state) => state.items);
  return (
    <View aria-hidden style={[styles.strip, items.length > MAX_CELL_COUNT && styles.dense]}>
      {listSegments(items).map((segment, segmentIndex) => (
        <SegmentBar key={segmentIndex} {...segment} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 3, marginTop: -spacing.xs },
  dense: { gap: 1 },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  pass: { backgroundColor: colors.tones.success.color },
  fail: { backgroundColor: colors.tones.danger.color },
  na: { backgroundColor: colors.tones.neutral.color },
}));
