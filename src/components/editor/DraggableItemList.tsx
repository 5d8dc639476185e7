import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { useDevice } from '../../providers/servicesContext';
import { CARD_SHADOW, MIN_TOUCH_SIZE, radius, readableColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const LONG_PRESS_MS = 200;
// The pan starts just after the long press, which leaves scrolling and the back swipe alone.
const PAN_DELAY_MS = LONG_PRESS_MS + 20;

function DraggableRow({ text, children }: { text: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { system } = useDevice();
  const startDrag = useReorderableDrag();
  return (
    <View style={styles.row}>
      <Pressable
        delayLongPress={LONG_PRESS_MS}
        onLongPress={() => {
          system.playHaptic('selection');
          startDrag();
        }}
        style={styles.dragArea}
      >
        <Icon name="drag-horizontal-variant" />
        <Text style={styles.text}>{text}</Text>
      </Pressable>
      {children}
    </View>
  );
}

interface DraggableItemListProps<Item> {
  items: Item[];
  onMove: (fromIndex: number, toIndex: number) => void;
  /** The buttons at the end of a row. They must offer a way to move it without dragging. */
  renderActions: (item: Item, index: number) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A screen body of compact rows, which a long press lifts for dragging. */
export function DraggableItemList<Item extends { id: string; text: string }>({
  items,
  onMove,
  renderActions,
  header,
  footer,
}: DraggableItemListProps<Item>): ReactElement {
  const styles = useStyles();
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <DraggableRow text={item.text}>{renderActions(item, index)}</DraggableRow>
      )}
      onReorder={({ from, to }) => onMove(from, to)}
      panGesture={panGesture}
      initialNumToRender={12}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { ...readableColumn, padding: spacing.lg },
  header: { marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  dragArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    userSelect: 'none',
  },
  text: { flex: 1 },
}));
