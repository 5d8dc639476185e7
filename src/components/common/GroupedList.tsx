import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';

import { CardSegment } from './Card';
import { List } from './List';
import { Text } from './Text';

interface ListGroup<Item> {
  /** Unique within the list. */
  title: string;
  items: readonly Item[];
}

type ListRow<Item> = { key: string } & (
  | { type: 'heading'; title: string; itemCount: number }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

function createRows<Item extends { id: string }>({
  title,
  items,
}: ListGroup<Item>): ListRow<Item>[] {
  if (items.length === 0) return [];
  const itemRows = items.map((item, itemIndex): ListRow<Item> => ({
    type: 'item',
    key: `${title}/${item.id}`,
    item,
    isFirst: itemIndex === 0,
    isLast: itemIndex === items.length - 1,
  }));
  return [{ type: 'heading', key: title, title, itemCount: items.length }, ...itemRows];
}

interface GroupedListProps<Item> {
  groups: readonly ListGroup<Item>[];
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized list with a heading, a count and a card for each group that has items. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderItem,
}: GroupedListProps<Item>): ReactElement {
  return (
    <List
      data={groups.flatMap(createRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row, index }) =>
        row.type === 'heading' ? (
          <View style={[styles.heading, index > 0 && styles.laterHeading]}>
            <Text variant="section" role="heading" style={styles.title}>
              {row.title}
            </Text>
            <Text variant="label" color="textSecondary">
              {row.itemCount}
            </Text>
          </View>
        ) : (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            {renderItem(row.item)}
          </CardSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  laterHeading: { paddingTop: spacing.xl },
  title: { flexShrink: 1 },
});
