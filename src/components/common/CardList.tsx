import type { ReactElement } from 'react';

import { CardSegment } from './Card';
import { List } from './List';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  scrollResetKey?: string;
}

/** Any number of rows, as one virtualized card. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  scrollResetKey,
}: CardListProps<Item>): ReactElement {
  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      scrollResetKey={scrollResetKey}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
