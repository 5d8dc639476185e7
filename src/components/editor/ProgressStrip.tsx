import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDraftState } from '../../hooks/useDraftStore';
import type { DraftStore } from '../../services/draftStore';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

import { listProgressSegments, MAX_CELL_COUNT, type ProgressSegment } from './progressSegments';

const SegmentBar = memo(function SegmentBar({ result, itemCount }: ProgressSegment): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, result !== null && styles[result], { flex: itemCount }]} />;
});

/** The checklist's results as colors, in order. */
export function ProgressStrip({ store }: { store: DraftStore }): ReactElement {
  const styles = useStyles();
  const items = useDraftState(store, (state) => state.items);
  return (
    <View aria-hidden style={[styles.strip, items.length > MAX_CELL_COUNT && styles.dense]}>
      {listProgressSegments(items).map((segment, segmentIndex) => (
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
